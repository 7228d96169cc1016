import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { rideLifecycleEndpoints } from '@ekraah/core/api/ride-lifecycle';
import { defineRoute } from '../../lib/feature';
import { cancelBooking } from './cancel-booking';
import { cancelRide, previewRideCancellation } from './cancel-ride';
import { endRide } from './complete-ride';
import { dropRider } from './drop-rider';
import { markNoShow } from './mark-no-show';
import { pickUpRider } from './pick-up-rider';
import { startRide } from './start-ride';

export const rideLifecycleRoutes = [
  defineRoute(rideLifecycleEndpoints.startRide, (context, { user, params, body }) =>
    startRide(context, user.id, params.id, body),
  ),
  defineRoute(rideLifecycleEndpoints.previewRideCancellation, (context, { user, params }) =>
    previewRideCancellation(context, user.id, params.id),
  ),
  defineRoute(rideLifecycleEndpoints.cancelRide, (context, { user, params, body }) =>
    cancelRide(context, user.id, params.id, body),
  ),
  defineRoute(rideLifecycleEndpoints.endRide, (context, { user, params }) =>
    endRide(context, user.id, params.id),
  ),
  defineRoute(bookingEndpoints.cancelBooking, (context, { user, params, body }) =>
    cancelBooking(context, user.id, params.id, body),
  ),
  defineRoute(bookingEndpoints.pickUpRider, (context, { user, params, body }) =>
    pickUpRider(context, user.id, params.id, body),
  ),
  defineRoute(bookingEndpoints.dropRider, (context, { user, params }) =>
    dropRider(context, user.id, params.id),
  ),
  defineRoute(bookingEndpoints.markNoShow, (context, { user, params }) =>
    markNoShow(context, user.id, params.id),
  ),
];
