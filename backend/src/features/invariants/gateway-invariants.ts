import type { PaymentGateway } from '../../adapters/payment-gateway';
import type { PrismaClient } from '../../lib/database';
import type { Violation } from './report';

/** Also the number of concurrent calls to the gateway. */
const PAGE_SIZE = 50;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';
const AMOUNT_FIELDS = ['heldInr', 'capturedInr', 'refundedInr'] as const;

export type OrderStatusSource = Pick<PaymentGateway, 'status'>;

/** A reconciled payment, with the amounts that the gateway should report for its order. */
interface ExpectedOrder extends Record<(typeof AMOUNT_FIELDS)[number], number> {
  bookingId: string;
  orderId: string;
  revision: number;
}

export async function compareWithGateway(db: PrismaClient, gateway: OrderStatusSource) {
  const violations: Violation[] = [];
  let checkedPaymentCount = 0;
  let cursor: string | undefined = NIL_UUID;
  while (cursor) {
    const orders = await listExpectedOrders(db, cursor);
    const results = await Promise.all(orders.map((order) => compareOrder(db, gateway, order)));
    violations.push(...results.flat());
    checkedPaymentCount += orders.length;
    cursor = orders.at(-1)?.bookingId;
  }
  return { violations, checkedPaymentCount };
}

function listExpectedOrders(db: PrismaClient, afterBookingId: string): Promise<ExpectedOrder[]> {
  return db.$queryRaw<ExpectedOrder[]>`
    SELECT
      booking_id AS "bookingId",
      provider_order_id AS "orderId",
      revision,
      CASE bookings.status WHEN 'requested' THEN bookings.amount_inr ELSE 0 END AS "heldInr",
      paid_inr AS "capturedInr",
      refunded_inr AS "refundedInr"
    FROM (
      SELECT * FROM payments
      WHERE booking_id > ${afterBookingId}::uuid AND reconcile_at IS NULL
      ORDER BY booking_id LIMIT ${PAGE_SIZE}
    ) payments
    JOIN bookings ON bookings.id = payments.booking_id
    ORDER BY booking_id`;
}

async function compareOrder(
  db: PrismaClient,
  gateway: OrderStatusSource,
  expected: ExpectedOrder,
): Promise<Violation[]> {
  const { bookingId, orderId, revision } = expected;
  const actual = await gateway.status(orderId);
  const differences = AMOUNT_FIELDS.filter((field) => actual[field] !== expected[field]).map(
    (field) => `${field} is ${actual[field]}, expected ${expected[field]}`,
  );
  if (differences.length === 0) return [];

  // A booking that changed after its page was read is compared by the next run instead.
  const isUnchanged = (await db.payment.count({ where: { bookingId, revision } })) > 0;
  const subject = `booking ${bookingId} (${differences.join('; ')})`;
  return isUnchanged ? [{ invariant: 'the ledger agrees with the gateway', subject }] : [];
}
