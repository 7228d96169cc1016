import type { Feature } from '../../lib/feature';
import { savedPlaceRoutes } from './routes';

export const savedPlacesFeature: Feature = { routes: savedPlaceRoutes };
