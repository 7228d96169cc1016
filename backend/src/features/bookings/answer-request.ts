import { getCaptureDeadline } from '@ekraah/core/bookings';
import type { Booking } from '@ekraah/core/entities';
import { runTransaction, type Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { createNotices } from '../notices';
import { requestReconciliation } from '../payments';
import { assertCanJoinRide } from '../quotes';
import { getBooking, requireBookingRole } from './access';
import { lockBooking } from './locking';
import { toRiderNotice } from './notices';
import { reconcileBeforeResponse } from './payment-events';
import { endBookings, syncClaimExpiry } from './transitions';

/** The booking is `confirmed`, or stays `requested` with `acceptedAt` while the gateway is slow. */
export async function acceptRequest(
  context: Context,
  driverId: string,
  bookingId: string,
): Promise<Booking> {
  const identity = await requireBookingRole(context, bookingId, driverId, 'driver');

  await runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const { ride, booking } = await lockBooking(transaction, identity);
    if (booking.acceptedAt && !booking.endedAt) return;
    const approvalDeadline = requireOpenRequest(booking);
    const rider = await db.user.findUniqueOrThrow({ where: { id: booking.riderId } });
    await assertCanJoinRide(transaction, ride, rider, {
      ...booking,
      seatCount: booking.seatNos.length,
    });

    const acceptedAt = clock.now();
    const acceptedBooking = await db.booking.update({
      where: { id: bookingId },
      data: { acceptedAt, expiresAt: getCaptureDeadline(acceptedAt, approvalDeadline) },
    });
    await syncClaimExpiry(transaction, acceptedBooking);
    await requestReconciliation(transaction, [bookingId]);
  });

  await reconcileBeforeResponse(context, bookingId);
  const booking = await getBooking(context, driverId, bookingId);
  if (booking.status === 'cancelled') {
    throw new ApiError(
      booking.endReason === 'payment_failed' ? 'capture_failed' : 'booking_state_conflict',
      `Booking ${bookingId} was cancelled before its payment was captured`,
    );
  }
  return booking;
}

export async function declineRequest(
  context: Context,
  driverId: string,
  bookingId: string,
  { reason }: { reason?: string },
): Promise<Booking> {
  const identity = await requireBookingRole(context, bookingId, driverId, 'driver');
  const declineReason = reason === '' ? undefined : reason;

  await runTransaction(context, async (transaction) => {
    const { booking } = await lockBooking(transaction, identity);
    if (booking.endReason === 'request_declined') return;
    requireOpenRequest(booking);
    await endBookings(transaction, [{ booking, endReason: 'request_declined', declineReason }]);
    await createNotices(transaction, [
      toRiderNotice(booking, 'request_declined', { reason: declineReason }),
    ]);
  });
  return getBooking(context, driverId, bookingId);
}

/** Refuses a booking that does not await the driver's answer, and returns its deadline. */
function requireOpenRequest({ id, status, endReason, acceptedAt, expiresAt }: Row.Booking): Date {
  if (endReason === 'request_expired') {
    throw new ApiError('request_expired', `The deadline to answer booking ${id} has passed`);
  }
  if (status !== 'requested' || acceptedAt || !expiresAt) {
    throw new ApiError('booking_state_conflict', `Booking ${id} is not an unanswered request`);
  }
  return expiresAt;
}
