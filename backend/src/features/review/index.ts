import type { Feature } from '../../lib/feature';
import { reviewRoutes } from './routes';

export const reviewFeature: Feature = { routes: reviewRoutes };
