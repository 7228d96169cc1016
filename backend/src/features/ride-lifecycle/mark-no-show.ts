import { getNoShowAllowedAt } from '@ekraah/core/bookings';
import type { Booking } from '@ekraah/core/entities';
import { runTransaction, type Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import {
  assertTransition,
  freeSeats,
  getBooking,
  lockBooking,
  requireBookingRole,
  toRiderNotice,
  transitionBooking,
} from '../bookings';
import { createNotices } from '../notices';
import { settleBooking } from '../payments';
import { completeFinishedRides } from './complete-ride';
import { assertRideStarted } from './ride-transitions';

export async function markNoShow(
  context: Context,
  driverId: string,
  bookingId: string,
): Promise<Booking> {
  const identity = await requireBookingRole(context, bookingId, driverId, 'driver');

  await runTransaction(context, async (transaction) => {
    const { ride, booking } = await lockBooking(transaction, identity);
    if (booking.status === 'no_show') return;
    const now = transaction.clock.now();
    assertTransition(booking, 'rider_absent');
    assertRideStarted(ride);
    assertWaitElapsed(booking, now);

    await transitionBooking(transaction, booking, 'rider_absent', { endedAt: now });
    await freeSeats(transaction, [booking]);
    const { refundInr } = await settleBooking(transaction, { ride, booking }, 'no_show');
    await createNotices(transaction, [
      toRiderNotice(booking, 'marked_no_show', { amountInr: refundInr }),
    ]);
    await completeFinishedRides(transaction, [ride]);
  });
  return getBooking(context, driverId, bookingId);
}

function assertWaitElapsed({ id, pickupAt, carArrivedAt }: Row.Booking, now: Date): void {
  if (!carArrivedAt) {
    throw new ApiError(
      'car_not_at_pickup',
      `No ping was within 1 km of the pickup of booking ${id}`,
    );
  }
  const allowedAt = getNoShowAllowedAt(pickupAt, carArrivedAt);
  if (now < allowedAt) {
    throw new ApiError('no_show_too_early', `A no-show is allowed from ${allowedAt.toISOString()}`);
  }
}
