import type { WalletEntry, WalletSummary } from '@ekraah/core/api/wallet';
import { DISPUTE_WINDOW_MS, getNextPayoutTime } from '@ekraah/core/bookings';
import { addMilliseconds, DAY_MS, toIndiaDate, toIndiaTime } from '@ekraah/core/time';
import { sumValues } from '../../lib/collections';
import type { DataContext } from '../../lib/context';
import { findBankAccount } from '../payouts';

const DAYS_PER_WEEK = 7;

type UnpaidTotals = Pick<WalletSummary, 'pendingInr' | 'disputedInr' | 'payableInr'>;

export async function getWalletSummary(
  context: DataContext,
  userId: string,
): Promise<WalletSummary> {
  const [days, unpaidTotals, bankAccount] = await Promise.all([
    listDailyTotals(context, userId),
    getUnpaidTotals(context, userId),
    findBankAccount(context, userId),
  ]);
  return {
    weekEarnedInr: sumValues(days.map((day) => day.earnedInr)),
    weekPaidInr: sumValues(days.map((day) => day.paidInr)),
    weekRefundedInr: sumValues(days.map((day) => day.refundedInr)),
    days,
    ...unpaidTotals,
    nextPayoutDate: toIndiaDate(getNextPayoutTime(context.clock.now())),
    bankAccount,
  };
}

export async function getUnpaidTotals(
  { db, clock }: DataContext,
  userId: string,
): Promise<UnpaidTotals> {
  const latestPayableEnd = addMilliseconds(clock.now(), -DISPUTE_WINDOW_MS);
  const groups = await db.$queryRaw<{ field: keyof UnpaidTotals; amountInr: number }[]>`
    SELECT
      CASE
        WHEN booking_id IN (
          SELECT booking_id FROM review_cases WHERE driver_id = ${userId}::uuid AND closed_at IS NULL
        ) THEN 'disputedInr'
        WHEN ride_ended_at <= ${latestPayableEnd} THEN 'payableInr'
        ELSE 'pendingInr'
      END AS field,
      sum(amount_inr)::integer AS "amountInr"
    FROM unpaid_earnings
    WHERE driver_id = ${userId}::uuid
    GROUP BY 1`;

  const totals = { pendingInr: 0, disputedInr: 0, payableInr: 0 };
  for (const { field, amountInr } of groups) totals[field] = amountInr;
  return totals;
}

async function listDailyTotals(
  { db, clock }: DataContext,
  userId: string,
): Promise<WalletSummary['days']> {
  const weekStart = toIndiaTime(clock.now()).startOf('week').toJSDate();
  const weekEnd = addMilliseconds(weekStart, DAYS_PER_WEEK * DAY_MS);
  const totals = await db.$queryRaw<
    { dayIndex: number; kind: WalletEntry['kind']; amountInr: number }[]
  >`
    SELECT
      extract(day FROM at - ${weekStart}::timestamptz)::integer AS "dayIndex",
      kind,
      sum(amount_inr)::integer AS "amountInr"
    FROM ledger_entries
    WHERE user_id = ${userId}::uuid AND at >= ${weekStart} AND at < ${weekEnd}
    GROUP BY 1, 2`;
  const getTotalInr = (dayIndex: number, kind: WalletEntry['kind']) =>
    totals.find((total) => total.dayIndex === dayIndex && total.kind === kind)?.amountInr ?? 0;

  return Array.from({ length: DAYS_PER_WEEK }, (_value, dayIndex) => ({
    date: toIndiaDate(addMilliseconds(weekStart, dayIndex * DAY_MS)),
    earnedInr: getTotalInr(dayIndex, 'earning'),
    paidInr: getTotalInr(dayIndex, 'payment'),
    refundedInr: getTotalInr(dayIndex, 'refund'),
  }));
}
