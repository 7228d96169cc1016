import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { defineRoute } from '../../lib/feature';
import { getBooking } from './access';
import { acceptRequest, declineRequest } from './answer-request';
import { createBooking } from './create-booking';

export const bookingRoutes = [
  defineRoute(bookingEndpoints.createBooking, (context, { user, body }) =>
    createBooking(context, user.id, body.lockId),
  ),
  defineRoute(bookingEndpoints.getBooking, (context, { user, params }) =>
    getBooking(context, user.id, params.id),
  ),
  defineRoute(bookingEndpoints.acceptRequest, (context, { user, params }) =>
    acceptRequest(context, user.id, params.id),
  ),
  defineRoute(bookingEndpoints.declineRequest, (context, { user, params, body }) =>
    declineRequest(context, user.id, params.id, body),
  ),
];
