import type { Feature } from '../../lib/feature';
import { deleteExpiredReceipts } from './receipts';
import { publishingRoutes } from './routes';

export const publishingFeature: Feature = {
  routes: publishingRoutes,
  sweepTasks: [deleteExpiredReceipts],
};
