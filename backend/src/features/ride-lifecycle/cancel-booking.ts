import {
  canRiderCancel,
  getRiderCancellationEvent,
  getRiderCancellationReason,
  getSettlement,
  type Settlement,
  type SettlementReason,
} from '@ekraah/core/bookings';
import type { Booking, BookingEndReason } from '@ekraah/core/entities';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import {
  assertTransition,
  endBookings,
  getBooking,
  lockBooking,
  requireBookingRole,
  toDriverNotice,
  toRiderNotice,
  type LockedBooking,
} from '../bookings';
import { createNotices, type NewNotice } from '../notices';
import { settleBooking, settleBookings } from '../payments';
import { assertAutoCancelNotDue } from '../rides';
import { completeFinishedRides } from './complete-ride';
import { assertExpectedRefund, type CancellationRequest } from './expected-refund';

interface BookingCancellation extends LockedBooking {
  endReason: BookingEndReason;
  /** Decides how the payment is split. */
  reason: SettlementReason;
}

export async function cancelBooking(
  context: Context,
  riderId: string,
  bookingId: string,
  request: CancellationRequest,
): Promise<Booking> {
  const identity = await requireBookingRole(context, bookingId, riderId, 'rider');

  await runTransaction(context, async (transaction) => {
    const locked = await lockBooking(transaction, identity);
    const { endReason } = locked.booking;
    if (endReason === 'rider_cancelled' || endReason === 'request_withdrawn') return;
    const now = transaction.clock.now();
    assertAutoCancelNotDue(locked.ride, now);

    const cancellation = toRiderCancellation(locked, now);
    assertTransition(locked.booking, cancellation.endReason);
    assertExpectedRefund(request, getSettlement(locked.booking, cancellation.reason).refundInr);
    await cancelLockedBookings(transaction, [cancellation]);
  });
  return getBooking(context, riderId, bookingId);
}

export function toRiderCancellation(locked: LockedBooking, now: Date): BookingCancellation {
  return {
    ...locked,
    endReason: getRiderCancellationEvent(locked.booking.status),
    reason: getRiderCancellationReason(locked.ride.departAt, now),
  };
}

export function toSupportCancellation(locked: LockedBooking): BookingCancellation {
  return { ...locked, endReason: 'support_cancelled', reason: 'support_cancelled' };
}

/**
 * Refunds all that is left of a booking's payment and takes back its earning. A rider who is still
 * waiting for the car also gives up the seat. Returns the rupees that this call refunded.
 */
export async function refundDisputedBooking(
  transaction: Transaction,
  identity: Pick<Row.Booking, 'id' | 'rideId'>,
): Promise<number> {
  const locked = await lockBooking(transaction, identity);
  if (canRiderCancel(locked.booking.status)) {
    await cancelLockedBookings(transaction, [
      { ...toSupportCancellation(locked), reason: 'dispute' },
    ]);
  } else {
    await settleBooking(transaction, locked, 'dispute');
  }
  return getSettlement(locked.booking, 'dispute').refundInr;
}

/** Cancels live bookings of one rider, who has at most one on each ride. */
export async function cancelLockedBookings(
  transaction: Transaction,
  cancellations: BookingCancellation[],
): Promise<void> {
  await endBookings(transaction, cancellations);
  const settlements = await settleBookings(transaction, cancellations);
  await createNotices(transaction, settlements.flatMap(buildCancellationNotices));
  await completeFinishedRides(
    transaction,
    cancellations.map(({ ride }) => ride),
  );
}

function buildCancellationNotices(settlement: LockedBooking & Settlement): NewNotice[] {
  const { booking, refundInr, earningInr } = settlement;
  if (booking.status === 'requested') return [toDriverNotice(booking, 'request_withdrawn')];
  if (booking.status !== 'confirmed') return [];
  return [
    toDriverNotice(booking, 'booking_cancelled', { amountInr: earningInr }),
    toRiderNotice(booking, 'refund_issued', { amountInr: refundInr }),
  ];
}
