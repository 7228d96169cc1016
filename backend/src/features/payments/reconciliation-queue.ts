import type { DataContext, Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { enqueueJobs } from '../../lib/jobs';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';

// `reconcile_at` is the durable record of pending gateway work, and a job only makes it prompt.
// The gateway runs in real time, so the column is set and read by PostgreSQL's clock.

export const RECONCILE_PAYMENT_JOB = 'reconcile-payment';

export type DuePayment = Row.Payment & { booking: Row.Booking };

export async function openPayment(transaction: Transaction, booking: Row.Booking): Promise<void> {
  await transaction.db.payment.create({
    data: { bookingId: booking.id, amountInr: booking.amountInr },
  });
  await requestReconciliation(transaction, [booking.id]);
}

/** Records that the gateway may no longer agree with the bookings. */
export async function requestReconciliation(
  transaction: Transaction,
  bookingIds: string[],
): Promise<void> {
  if (bookingIds.length === 0) return;
  await transaction.db.$executeRaw`
    UPDATE payments SET reconcile_at = now(), attempt_count = 0, revision = revision + 1
    WHERE booking_id = ANY(${bookingIds}::uuid[])`;
  await enqueueJobs(transaction, RECONCILE_PAYMENT_JOB, bookingIds);
}

export async function findDuePayment(
  { db }: DataContext,
  bookingId: string,
): Promise<DuePayment | null> {
  const [payment] = await db.$queryRaw<{ id: string }[]>`
    SELECT id FROM payments WHERE booking_id = ${bookingId}::uuid AND reconcile_at <= now()`;
  return payment ? db.payment.findUnique({ where: payment, include: { booking: true } }) : null;
}

export async function listDueBookingIds({ db }: DataContext): Promise<string[]> {
  const payments = await db.$queryRaw<{ bookingId: string }[]>`
    SELECT booking_id AS "bookingId" FROM payments
    WHERE reconcile_at <= now() ORDER BY reconcile_at LIMIT ${SWEEP_BATCH_SIZE}`;
  return payments.map((payment) => payment.bookingId);
}

/** Counts payments with a call due within a minute, which leaves out long-abandoned orders. */
export async function countPendingPayments({ db }: DataContext): Promise<number> {
  const [{ count }] = await db.$queryRaw<[{ count: number }]>`
    SELECT count(*)::int FROM payments WHERE reconcile_at <= now() + interval '1 minute'`;
  return count;
}

/** Does nothing if the booking changed during the attempt, since that change needs its own. */
export async function markReconciled({ db }: DataContext, payment: Row.Payment): Promise<void> {
  await db.payment.updateMany({
    where: { id: payment.id, revision: payment.revision },
    data: { reconcileAt: null },
  });
}

export async function scheduleRetry(
  context: DataContext,
  payment: Row.Payment,
  delayMs: number,
): Promise<void> {
  await context.db.$executeRaw`
    UPDATE payments
    SET reconcile_at = now() + ${delayMs} * interval '1 millisecond', attempt_count = attempt_count + 1
    WHERE id = ${payment.id}::uuid AND revision = ${payment.revision}`;
  await enqueueJobs(context, RECONCILE_PAYMENT_JOB, [payment.bookingId], {
    delayMs,
    isLowPriority: true,
  });
}
