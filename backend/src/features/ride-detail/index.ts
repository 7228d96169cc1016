import type { Feature } from '../../lib/feature';
import { rideDetailRoutes } from './routes';

export const rideDetailFeature: Feature = { routes: rideDetailRoutes };
