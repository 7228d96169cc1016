import { isAwaitingConfirmation } from '@ekraah/core/bookings';
import type { GatewayOrderStatus, PaymentGateway } from '../../adapters/payment-gateway';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { getRetryDelayMs } from './backoff';
import { addGatewayTimeouts } from './gateway-timeouts';
import {
  findDuePayment,
  listDueBookingIds,
  markReconciled,
  scheduleRetry,
  type DuePayment,
} from './reconciliation-queue';

export type OrderState = GatewayOrderStatus['state'];

/** Locks a booking, applies a new state of its order to it, and returns the updated row. */
type OrderStateHandler = (
  transaction: Transaction,
  booking: Row.Booking,
  state: OrderState,
) => Promise<Row.Booking>;

const PAYMENT_STATUSES: Record<OrderState, Row.PaymentStatus> = {
  pending: 'created',
  authorized: 'authorized',
  captured: 'paid',
  released: 'released',
  failed: 'failed',
};

/**
 * Brings a booking and its order at the gateway into agreement, or schedules another attempt.
 * Each step follows from the current state of both, so it can resume after a failure at any point.
 * Returns true if this call reached agreement.
 */
export function reconcilePayment(
  context: Context,
  bookingId: string,
  handleOrderState: OrderStateHandler,
): Promise<boolean> {
  return context.locks.runExclusive(`payment:${bookingId}`, async () => {
    const payment = await findDuePayment(context, bookingId);
    if (!payment) return false;

    try {
      if (await attemptReconciliation(context, payment, handleOrderState)) {
        await markReconciled(context, payment);
        return true;
      }
    } catch (error) {
      context.logger.warn({ err: error, bookingId }, 'Payment reconciliation failed');
    }
    const isRiderWaiting = isAwaitingConfirmation(payment.booking.status);
    await scheduleRetry(
      context,
      payment,
      getRetryDelayMs(payment.attemptCount + 1, isRiderWaiting),
    );
    return false;
  });
}

/** Reconciles payments whose job is late or was lost with its process. */
export async function reconcileDuePayments(
  context: Context,
  handleOrderState: OrderStateHandler,
): Promise<number> {
  const bookingIds = await listDueBookingIds(context);
  const results = await Promise.all(
    bookingIds.map((bookingId) => reconcilePayment(context, bookingId, handleOrderState)),
  );
  return results.filter(Boolean).length;
}

async function attemptReconciliation(
  context: Context,
  payment: DuePayment,
  handleOrderState: OrderStateHandler,
): Promise<boolean> {
  const gateway = addGatewayTimeouts(context.payments);
  const orderId = payment.providerOrderId ?? (await createOrder(context, gateway, payment));

  let { booking } = payment;
  let order = await gateway.status(orderId);
  if (order.state === 'pending') return false;
  if (toPaymentStatus(order.state, booking) !== payment.status) {
    booking = await recordOrderState(context, booking, order.state, handleOrderState);
  }

  const action = order.state === 'authorized' ? getAuthorizationAction(booking) : 'hold';
  if (action !== 'hold') {
    order = await gateway[action](orderId);
    if (order.state === 'authorized' || order.state === 'pending') return false;
    booking = await recordOrderState(context, booking, order.state, handleOrderState);
  }
  if (order.refundedInr < booking.refundedInr) {
    await sendRefunds(context, gateway, orderId, booking.id);
  }
  return true;
}

/** An authorised booking that is still `created` is on an instant ride. */
function getAuthorizationAction({ status, acceptedAt }: Row.Booking) {
  if (!isAwaitingConfirmation(status)) return 'release';
  return status === 'created' || acceptedAt ? 'capture' : 'hold';
}

function toPaymentStatus(state: OrderState, booking: Row.Booking): Row.PaymentStatus {
  return booking.refundedInr > 0 ? 'refunded' : PAYMENT_STATUSES[state];
}

async function createOrder(
  { db }: Context,
  gateway: PaymentGateway,
  { id, bookingId, amountInr }: Row.Payment,
): Promise<string> {
  const { orderId, checkoutUrl } = await gateway.createOrder(bookingId, amountInr);
  await db.payment.update({ where: { id }, data: { providerOrderId: orderId, checkoutUrl } });
  return orderId;
}

function recordOrderState(
  context: Context,
  booking: Row.Booking,
  state: OrderState,
  handleOrderState: OrderStateHandler,
): Promise<Row.Booking> {
  return runTransaction(context, async (transaction) => {
    const updatedBooking = await handleOrderState(transaction, booking, state);
    await transaction.db.payment.update({
      where: { bookingId: booking.id },
      data: { status: toPaymentStatus(state, updatedBooking) },
    });
    return updatedBooking;
  });
}

/** A ledger entry's id is its idempotency key, so a refund that was already sent is not repeated. */
async function sendRefunds(
  { db }: Context,
  gateway: PaymentGateway,
  orderId: string,
  bookingId: string,
): Promise<void> {
  const refunds = await db.ledgerEntry.findMany({ where: { bookingId, kind: 'refund' } });
  for (const { id, amountInr } of refunds) await gateway.refund(orderId, amountInr, id);
}
