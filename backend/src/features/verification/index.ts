import type { Feature } from '../../lib/feature';
import { deleteAbandonedImages } from './document-images';
import { verificationRoutes } from './routes';

export { decideDocument } from './decide-document';
export { readImageForReview } from './document-images';
export { listVerificationQueue, loadVerificationCase } from './review-queue';
export { refreshVerification, reopenDocuments } from './verification-state';

export const verificationFeature: Feature = {
  routes: verificationRoutes,
  sweepTasks: [deleteAbandonedImages],
};
