import { getNextPayoutTime } from '@ekraah/core/bookings';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import { enqueueJobs } from '../../lib/jobs';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { createNotices } from '../notices';
import { lockUser } from '../users';
import { SEND_PAYOUT_JOB } from './send-payouts';

interface Earning {
  bookingId: string;
  amountInr: number;
  payoutAt: Date;
}

/** Makes the Monday payouts. An earning that cannot be paid waits for the next Monday. */
export async function payOutDueEarnings(context: Context): Promise<number> {
  const now = context.clock.now();
  const dueEarnings = await context.db.unpaidEarning.findMany({
    where: { payoutAt: { lte: now } },
    select: { driverId: true },
    orderBy: { payoutAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });

  for (const driverId of new Set(dueEarnings.map((earning) => earning.driverId))) {
    await runTransaction(context, async (transaction) => {
      await lockUser(transaction, driverId);
      const earnings = await lockUndisputedEarnings(transaction, driverId);
      const payableEarnings = earnings.filter(({ payoutAt }) => payoutAt <= now);
      await createPayout(transaction, driverId, payableEarnings, 'weekly_payout');
      await transaction.db.unpaidEarning.updateMany({
        where: { driverId, payoutAt: { lte: now } },
        data: { payoutAt: getNextPayoutTime(now) },
      });
    });
  }
  return dueEarnings.length;
}

/**
 * Pays a departing user the undisputed earnings of every ended ride, without waiting for Monday.
 * Returns the rupees paid, which is 0 without a bank account. The caller must hold `lockUser`.
 */
export async function payOutUserNow(transaction: Transaction, userId: string): Promise<number> {
  const earnings = await lockUndisputedEarnings(transaction, userId);
  return createPayout(transaction, userId, earnings, 'account_deletion');
}

/** The row locks make a concurrent refund either precede the payout or be deducted from the next. */
function lockUndisputedEarnings({ db }: Transaction, driverId: string): Promise<Earning[]> {
  return db.$queryRaw<Earning[]>`
    SELECT booking_id AS "bookingId", amount_inr AS "amountInr", payout_at AS "payoutAt"
    FROM unpaid_earnings
    WHERE driver_id = ${driverId}::uuid AND payout_at IS NOT NULL AND NOT EXISTS (
      SELECT FROM review_cases WHERE booking_id = unpaid_earnings.booking_id AND closed_at IS NULL
    )
    FOR UPDATE`;
}

async function createPayout(
  transaction: Transaction,
  userId: string,
  earnings: Earning[],
  reason: 'weekly_payout' | 'account_deletion',
): Promise<number> {
  const { db, clock } = transaction;
  const amountInr = earnings.reduce((sum, earning) => sum + earning.amountInr, 0);
  if (amountInr <= 0) return 0;

  const account = await db.bankAccount.findUnique({
    where: { userId },
    select: { encryptedDetails: true, bankName: true, lastDigits: true },
  });
  if (!account) {
    await createNotices(transaction, [
      { userId, kind: 'payout_account_needed', details: { amountInr } },
    ]);
    return 0;
  }

  const createdAt = clock.now();
  const payout = await db.payout.create({ data: { ...account, userId, amountInr, createdAt } });
  await db.ledgerEntry.create({
    data: { userId, kind: 'payout', reason, amountInr, payoutId: payout.id, at: createdAt },
  });
  await db.unpaidEarning.deleteMany({
    where: { bookingId: { in: earnings.map((earning) => earning.bookingId) } },
  });
  await enqueueJobs(transaction, SEND_PAYOUT_JOB, [payout.id]);
  return amountInr;
}
