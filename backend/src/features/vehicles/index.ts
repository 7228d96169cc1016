import type { Feature } from '../../lib/feature';
import { vehicleRoutes } from './routes';

export { toVehicle } from './serializers';

export const vehiclesFeature: Feature = { routes: vehicleRoutes };
