import type { Feature } from '../../lib/feature';
import { ratingRoutes } from './routes';

export const ratingsFeature: Feature = { routes: ratingRoutes };
