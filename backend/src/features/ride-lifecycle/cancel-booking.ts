import {
  canRiderCancel,
  getRiderCancellationEvent,
  getRiderCancellationReason,
  getSettlement,
  type SettlementReason,
} from '@ekraah/core/bookings';
import type { Booking, BookingEndReason } from '@ekraah/core/entities';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import {
  assertTransition,
  endBooking,
  getBooking,
  lockBooking,
  requireBookingRole,
  toDriverNotice,
  toRiderNotice,
  type LockedBooking,
} from '../bookings';
import { createNotices, type NewNotice } from '../notices';
import { settleBooking } from '../payments';
import { assertAutoCancelNotDue } from '../rides';
import { completeRideIfFinished } from './complete-ride';
import { assertExpectedRefund, type CancellationRequest } from './expected-refund';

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
    assertAutoCancelNotDue(locked.ride, transaction.clock.now());
    await cancelAsRider(transaction, locked, request);
  });
  return getBooking(context, riderId, bookingId);
}

export async function cancelAsRider(
  transaction: Transaction,
  locked: LockedBooking,
  request: CancellationRequest = {},
): Promise<void> {
  const { ride, booking } = locked;
  const endReason = getRiderCancellationEvent(booking.status);
  const settlementReason = getRiderCancellationReason(ride.departAt, transaction.clock.now());
  assertTransition(booking, endReason);
  assertExpectedRefund(request, getSettlement(booking, settlementReason).refundInr);
  await cancelLockedBooking(transaction, locked, endReason, settlementReason);
}

export function cancelAsSupport(transaction: Transaction, locked: LockedBooking): Promise<void> {
  return cancelLockedBooking(transaction, locked, 'support_cancelled', 'support_cancelled');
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
    await cancelLockedBooking(transaction, locked, 'support_cancelled', 'dispute');
  } else {
    await settleBooking(transaction, locked, 'dispute');
  }
  return getSettlement(locked.booking, 'dispute').refundInr;
}

async function cancelLockedBooking(
  transaction: Transaction,
  locked: LockedBooking,
  endReason: BookingEndReason,
  settlementReason: SettlementReason,
): Promise<void> {
  const { ride, booking } = locked;
  await endBooking(transaction, booking, endReason);
  const { refundInr, earningInr } = await settleBooking(transaction, locked, settlementReason);

  const notices: NewNotice[] = [];
  if (booking.status === 'requested') notices.push(toDriverNotice(booking, 'request_withdrawn'));
  if (booking.status === 'confirmed') {
    notices.push(
      toDriverNotice(booking, 'booking_cancelled', { amountInr: earningInr }),
      toRiderNotice(booking, 'refund_issued', { amountInr: refundInr }),
    );
  }
  await createNotices(transaction, notices);
  await completeRideIfFinished(transaction, ride);
}
