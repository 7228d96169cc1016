import type { Feature } from '../../lib/feature';
import { storeMissingOutlines } from './ride-index/outline-sweep';
import { startRideIndex } from './ride-index/ride-index';
import { searchRoutes } from './routes';

export {
  encodeOutline,
  getOutlineToleranceKm,
  ROUNDING_MARGIN_KM,
} from './ride-index/outline-encoding';
export { resetRideIndex } from './ride-index/ride-index';
export { findBestMatches, searchRides } from './search-rides';
export { loadTripMatcher } from './single-ride';

export const searchFeature: Feature = {
  routes: searchRoutes,
  sweepTasks: [storeMissingOutlines],
  onStart: startRideIndex,
};
