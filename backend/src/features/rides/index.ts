import type { Feature } from '../../lib/feature';
import { rideRoutes } from './routes';

export {
  assertRideDriver,
  getRide,
  listRideMemberIds,
  lockRide,
  lockRides,
  requireRideMember,
} from './access';
export { runWithOfferLock } from './edit-ride';
export { assertAutoCancelNotDue, assertRideEditable, findHeldRideIds } from './held-rides';
export { assertOfferValid, buildRideFields, routeOffer, type RoutedOffer } from './offers';
export { insertRides, RIDE_PUBLISHED_JOB, updateRides } from './ride-writes';
export {
  assertNoConflictingRides,
  assertNoScheduleConflict,
  findConflictingRides,
} from './schedule-conflicts';
export { toRide } from './serializers';

export const ridesFeature: Feature = { routes: rideRoutes };
