import { defineCacheRefresh } from '../../lib/cache-refresh';
import type { Feature } from '../../lib/feature';
import { getCorridorNetwork } from './corridor-network';
import { reloadRegions } from './regions/loaded-regions';
import { routingRoutes } from './routes';

export { getCorridorNetwork };
export { getRoadLabel } from './directions/maneuvers';
export { getRouteSteps } from './directions/published-route';
export { buildNetworkData, isHighway } from './network/build-network';
export {
  UNITS_PER_DEGREE,
  type Road,
  type RoadData,
  type TurnRestriction,
} from './network/network-data';
export { NumberList } from './network/number-list';
export { RoadNetwork } from './network/road-network';
export { RESTRICTED_ENTRY_SECONDS } from './network/turn-graph';
export { findRoutePath, planRoute, type PlannedRoute } from './plan-route';
export { getImportedNetworks, getRoadsVersion, reloadRegions } from './regions/loaded-regions';
export { NETWORK_FORMAT_VERSION, saveNetworkData } from './regions/region-store';
export { canCarStopAt, findRouteStops } from './stopping';
export { retimeRoute } from './timing/route-timing';

const regionRefresh = defineCacheRefresh(reloadRegions);

export const routingFeature: Feature = {
  routes: routingRoutes,
  onStart(context) {
    // Built now, so that the first request does not wait for it.
    getCorridorNetwork();
    return regionRefresh.onStart(context);
  },
  onStop: regionRefresh.onStop,
};
