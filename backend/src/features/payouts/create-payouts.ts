import { getNextPayoutTime } from '@ekraah/core/bookings';
import { groupBy, sumValues } from '../../lib/collections';
import type { Context, Transaction } from '../../lib/context';
import type { Prisma } from '../../lib/database';
import { enqueueJobs } from '../../lib/jobs';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { sweepDueRows } from '../../lib/sweep-due-rows';
import { createNotices, type NewNotice } from '../notices';
import { lockUsers } from '../users';
import { SEND_PAYOUT_JOB } from './send-payouts';

interface Earning {
  bookingId: string;
  driverId: string;
  amountInr: number;
  payoutAt: Date;
}

/** Makes the Monday payouts. An earning that cannot be paid waits for the next Monday. */
export function payOutDueEarnings(context: Context): Promise<number> {
  return sweepDueRows(context, payOutDueEarnings.name, findDueDriverIds, payOutDrivers);
}

async function findDueDriverIds({ db, clock }: Context, excludedIds: string[]) {
  const dueEarnings = await db.unpaidEarning.findMany({
    where: { payoutAt: { lte: clock.now() }, driverId: { notIn: excludedIds } },
    select: { driverId: true },
    orderBy: { payoutAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });
  return dueEarnings.map(({ driverId }) => driverId);
}

async function payOutDrivers(transaction: Transaction, driverIds: string[]): Promise<void> {
  const now = transaction.clock.now();
  await lockUsers(transaction, driverIds);
  const earnings = await lockUndisputedEarnings(transaction, driverIds);
  const payableEarnings = earnings.filter(({ payoutAt }) => payoutAt <= now);
  await createPayouts(transaction, payableEarnings, 'weekly_payout');
  await transaction.db.unpaidEarning.updateMany({
    where: { driverId: { in: driverIds }, payoutAt: { lte: now } },
    data: { payoutAt: getNextPayoutTime(now) },
  });
}

/**
 * Pays departing users the undisputed earnings of every ended ride, without waiting for Monday.
 * The caller must hold the users' locks.
 */
export async function payOutUsersNow(transaction: Transaction, userIds: string[]): Promise<void> {
  const earnings = await lockUndisputedEarnings(transaction, userIds);
  await createPayouts(transaction, earnings, 'account_deletion');
}

/** The row locks make a concurrent refund either precede the payout or be deducted from the next. */
function lockUndisputedEarnings({ db }: Transaction, driverIds: string[]): Promise<Earning[]> {
  return db.$queryRaw<Earning[]>`
    SELECT booking_id AS "bookingId", driver_id AS "driverId", amount_inr AS "amountInr",
      payout_at AS "payoutAt"
    FROM unpaid_earnings
    WHERE driver_id = ANY(${driverIds}::uuid[]) AND payout_at IS NOT NULL AND NOT EXISTS (
      SELECT FROM review_cases WHERE booking_id = unpaid_earnings.booking_id AND closed_at IS NULL
    )
    FOR UPDATE`;
}

/** Makes one payout for each driver who is owed money, or asks them for a bank account. */
async function createPayouts(
  transaction: Transaction,
  earnings: Earning[],
  reason: 'weekly_payout' | 'account_deletion',
): Promise<void> {
  const { db } = transaction;
  const { newPayouts, paidBookingIds, notices } = await planPayouts(transaction, earnings);
  await createNotices(transaction, notices);
  if (newPayouts.length === 0) return;

  const payouts = await db.payout.createManyAndReturn({ data: newPayouts });
  await db.ledgerEntry.createMany({
    data: payouts.map(({ id, userId, amountInr, createdAt }) => ({
      userId,
      kind: 'payout',
      reason,
      amountInr,
      payoutId: id,
      at: createdAt,
    })),
  });
  await db.unpaidEarning.deleteMany({ where: { bookingId: { in: paidBookingIds } } });
  await enqueueJobs(
    transaction,
    SEND_PAYOUT_JOB,
    payouts.map(({ id }) => id),
  );
}

async function planPayouts({ db, clock }: Transaction, earnings: Earning[]) {
  const earningsByDriverId = groupBy(earnings, ({ driverId }) => driverId);
  const accounts = await db.bankAccount.findMany({
    where: { userId: { in: [...earningsByDriverId.keys()] } },
    select: { userId: true, encryptedDetails: true, bankName: true, lastDigits: true },
  });

  const newPayouts: Prisma.PayoutCreateManyInput[] = [];
  const paidBookingIds: string[] = [];
  const notices: NewNotice[] = [];
  for (const [driverId, driverEarnings] of earningsByDriverId) {
    const amountInr = sumValues(driverEarnings.map((earning) => earning.amountInr));
    if (amountInr <= 0) continue;
    const account = accounts.find(({ userId }) => userId === driverId);
    if (account) {
      newPayouts.push({ ...account, amountInr, createdAt: clock.now() });
      paidBookingIds.push(...driverEarnings.map(({ bookingId }) => bookingId));
    } else {
      notices.push({ userId: driverId, kind: 'payout_account_needed', details: { amountInr } });
    }
  }
  return { newPayouts, paidBookingIds, notices };
}
