import type { Dispute, DisputeRequest, DisputeState } from '@ekraah/core/api/disputes';
import { getDisputeDeadline } from '@ekraah/core/bookings';
import { findDisputeRefusal } from '@ekraah/core/disputes';
import { runTransaction, type Context, type DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { lockBooking, requireBookingRole, toDriverNotice } from '../bookings';
import { createNotices } from '../notices';
import { lockUser } from '../users';

const REFUSAL_MESSAGES = {
  nothing_to_dispute: 'has no payment left to refund',
  dispute_too_early: 'cannot be disputed before its pickupAt',
  dispute_too_late: 'is past its dispute deadline',
};

export async function getDisputeState(
  context: DataContext,
  riderId: string,
  bookingId: string,
): Promise<DisputeState> {
  await requireBookingRole(context, bookingId, riderId, 'rider');
  const { dispute, ride, ...booking } = await context.db.booking.findUniqueOrThrow({
    where: { id: bookingId },
    include: { dispute: true, ride: { select: { endedAt: true } } },
  });
  return {
    dispute: dispute && toDispute(dispute, booking),
    canDispute: !dispute && !findDisputeRefusal(booking, ride.endedAt, context.clock.now()),
    amountInr: booking.paidInr - booking.refundedInr,
    deadline: ride.endedAt && getDisputeDeadline(ride.endedAt).toISOString(),
  };
}

export async function openDispute(
  context: Context,
  riderId: string,
  bookingId: string,
  { reason, description }: DisputeRequest,
): Promise<DisputeState> {
  const identity = await requireBookingRole(context, bookingId, riderId, 'rider');

  await runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    // A payout holds the driver's lock, so it cannot miss a dispute opened at the deadline.
    await lockUser(transaction, identity.driverId);
    const { ride, booking } = await lockBooking(transaction, identity);
    if (await db.reviewCase.findUnique({ where: { bookingId } })) {
      throw new ApiError('already_disputed', `Booking ${bookingId} already has a dispute`);
    }
    const refusal = findDisputeRefusal(booking, ride.endedAt, clock.now());
    if (refusal) throw new ApiError(refusal, `Booking ${bookingId} ${REFUSAL_MESSAGES[refusal]}`);

    await db.reviewCase.create({
      data: {
        kind: 'dispute',
        userId: riderId,
        rideId: ride.id,
        bookingId,
        driverId: booking.driverId,
        disputeReason: reason,
        description: description === '' ? null : description,
        openedAt: clock.now(),
      },
    });
    const amountInr = booking.paidInr - booking.refundedInr;
    await createNotices(transaction, [toDriverNotice(booking, 'dispute_opened', { amountInr })]);
  });
  return getDisputeState(context, riderId, bookingId);
}

function toDispute(dispute: Row.ReviewCase, booking: Row.Booking): Dispute {
  // A cancellation of the ride also refunds in full, whatever the reviewer then decides.
  const outcome = booking.refundedInr === booking.paidInr ? 'refunded' : 'dismissed';
  return {
    reason: dispute.disputeReason ?? 'other',
    description: dispute.description,
    status: dispute.closedAt ? outcome : 'open',
    openedAt: dispute.openedAt.toISOString(),
  };
}
