import type { Feature } from '../../lib/feature';
import { countPendingPayments, RECONCILE_PAYMENT_JOB } from '../payments';
import { expireDueClaims } from './locking';
import { reconcileBooking, reconcileDueBookings } from './payment-events';
import { bookingRoutes } from './routes';

export { getBooking, requireBookingRole, requireOwnSeatLock } from './access';
export { lockBooking, lockRideSeats, lockSeatsOfRides, type LockedBooking } from './locking';
export { toDriverNotice, toRiderNotice } from './notices';
export { BOOKING_INCLUDE, toBooking } from './serializers';
export {
  assertTransition,
  endBookings,
  freeSeats,
  transitionBooking,
  transitionBookings,
} from './transitions';

export const bookingsFeature: Feature = {
  routes: bookingRoutes,
  jobHandlers: [{ jobName: RECONCILE_PAYMENT_JOB, handleJob: reconcileBooking }],
  sweepTasks: [expireDueClaims],
  sweepQueues: [
    { name: 'payments', processPending: reconcileDueBookings, countPending: countPendingPayments },
  ],
};
