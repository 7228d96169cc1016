import type { Feature } from '../../lib/feature';
import { tripRoutes } from './routes';

export const tripsFeature: Feature = { routes: tripRoutes };
