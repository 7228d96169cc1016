import { bookingEndpoints } from '@ekraah/core/api/bookings';
import { defineRoute } from '../../lib/feature';
import { lockSeats } from './lock-seats';
import { releaseSeatLock } from './release-locks';

export const seatLockRoutes = [
  defineRoute(bookingEndpoints.lockSeats, (context, { user, body }) =>
    lockSeats(context, user.id, body),
  ),
  defineRoute(bookingEndpoints.releaseSeatLock, (context, { user, params }) =>
    releaseSeatLock(context, user.id, params.id),
  ),
];
