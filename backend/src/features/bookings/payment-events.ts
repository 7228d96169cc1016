import {
  BOARDING_CODE_LENGTH,
  getApprovalDeadline,
  isAwaitingConfirmation,
} from '@ekraah/core/bookings';
import { SECOND_MS } from '@ekraah/core/time';
import type { Context, Transaction } from '../../lib/context';
import { generateDigits } from '../../lib/crypto';
import type { Row } from '../../lib/database';
import { awaitWithTimeout } from '../../lib/timeout';
import { createNotices } from '../notices';
import {
  reconcileDuePayments,
  reconcilePayment,
  recordCapture,
  settleBooking,
  type OrderState,
} from '../payments';
import { failBookings } from './failures';
import { lockBooking, type LockedBooking } from './locking';
import { toDriverNotice, toRiderNotice } from './notices';
import { syncClaimExpiry, transitionBooking } from './transitions';

const RESPONSE_TIMEOUT_MS = 5 * SECOND_MS;

export function reconcileBooking(context: Context, bookingId: string): Promise<boolean> {
  return reconcilePayment(context, bookingId, applyOrderState);
}

export function reconcileDueBookings(context: Context): Promise<number> {
  return reconcileDuePayments(context, applyOrderState);
}

/** Lets a response include the gateway's answer. It never rejects, since a job retries the work. */
export async function reconcileBeforeResponse(context: Context, bookingId: string): Promise<void> {
  try {
    const reconciliation = reconcileBooking(context, bookingId);
    await awaitWithTimeout(reconciliation, RESPONSE_TIMEOUT_MS, 'reconcileBooking');
  } catch (error) {
    context.logger.warn({ err: error, bookingId }, 'Payment reconciliation was left to its job');
  }
}

async function applyOrderState(
  transaction: Transaction,
  { id, rideId }: Row.Booking,
  state: OrderState,
): Promise<Row.Booking> {
  const { ride, booking } = await lockBooking(transaction, { id, rideId });
  const hasOrderFailed = state === 'failed' || state === 'released';

  if (state === 'authorized' && booking.status === 'created' && ride.mode === 'approval') {
    await openRequest(transaction, { ride, booking });
  } else if (state === 'captured' && booking.paidInr === 0) {
    const paidBooking = await recordCapture(transaction, booking);
    if (isAwaitingConfirmation(booking.status)) await confirmBooking(transaction, paidBooking);
    else await refundLateCapture(transaction, { ride, booking: paidBooking });
  } else if (hasOrderFailed && isAwaitingConfirmation(booking.status)) {
    await failBookings(transaction, [{ booking, endReason: 'payment_failed' }]);
  }
  return transaction.db.booking.findUniqueOrThrow({ where: { id } });
}

async function openRequest(transaction: Transaction, { ride, booking }: LockedBooking) {
  const now = transaction.clock.now();
  const expiresAt = getApprovalDeadline(now, ride.departAt);
  if (expiresAt <= now) {
    await failBookings(transaction, [{ booking, endReason: 'request_expired' }]);
    return;
  }
  const request = await transitionBooking(transaction, booking, 'request_authorized', {
    expiresAt,
  });
  await syncClaimExpiry(transaction, request);
  await createNotices(transaction, [
    toDriverNotice(booking, 'request_received', { amountInr: booking.amountInr }),
  ]);
}

async function confirmBooking(transaction: Transaction, booking: Row.Booking) {
  const confirmedBooking = await transitionBooking(transaction, booking, 'payment_captured', {
    expiresAt: null,
    boardingCode: generateDigits(BOARDING_CODE_LENGTH),
    confirmedAt: transaction.clock.now(),
  });
  await syncClaimExpiry(transaction, confirmedBooking);
  const details = { amountInr: booking.amountInr };
  await createNotices(
    transaction,
    booking.acceptedAt
      ? [toRiderNotice(booking, 'request_accepted', details)]
      : [
          toRiderNotice(booking, 'booking_confirmed', details),
          toDriverNotice(booking, 'seat_booked', details),
        ],
  );
}

/** The booking ended while its capture was in flight. */
async function refundLateCapture(transaction: Transaction, locked: LockedBooking) {
  const { refundInr } = await settleBooking(transaction, locked, 'late_payment');
  await createNotices(transaction, [
    toRiderNotice(locked.booking, 'refund_issued', { amountInr: refundInr }),
  ]);
}
