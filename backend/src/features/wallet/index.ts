import type { Feature } from '../../lib/feature';
import { walletRoutes } from './routes';

export { getUnpaidTotals } from './summary';

export const walletFeature: Feature = { routes: walletRoutes };
