import type { Feature } from '../../lib/feature';
import { cancelUnstartedRides, reportOverdueRides } from './ride-deadlines';
import { rideLifecycleRoutes } from './routes';

export { refundDisputedBooking } from './cancel-booking';
export { cancelLockedRides } from './cancel-ride';
export { recordPickupArrivals } from './pickup-arrivals';
export { assertRideStarted } from './ride-transitions';
export { cancelRideAsSupport, completeRideAsSupport } from './support-actions';
export {
  cancelUserTrips,
  previewSupportCancellation,
  previewUserTripCancellation,
} from './user-trips';

export const rideLifecycleFeature: Feature = {
  routes: rideLifecycleRoutes,
  sweepTasks: [cancelUnstartedRides, reportOverdueRides],
};
