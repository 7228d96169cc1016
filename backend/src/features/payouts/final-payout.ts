import type { DataContext, Transaction } from '../../lib/context';
import { payOutUsersNow } from './create-payouts';

/**
 * Pays users who are being purged, and deletes their bank accounts. While a dispute holds one of a
 * user's earnings their account stays, and the dispute's decision calls this again.
 * The caller must hold the users' locks.
 */
export async function payOutAndDeleteBankAccounts(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  const { db } = transaction;
  await payOutUsersNow(transaction, userIds);
  const disputedEarnings = await db.unpaidEarning.findMany({
    where: { driverId: { in: userIds }, booking: { dispute: { closedAt: null } } },
    select: { driverId: true },
  });
  await db.bankAccount.deleteMany({
    where: { userId: { in: userIds, notIn: disputedEarnings.map(({ driverId }) => driverId) } },
  });
}

/** The members of `userIds` who are owed money and have no bank account, with the rupees owed. */
export function listUnpayableEarnings({ db }: DataContext, userIds: string[]) {
  return db.$queryRaw<{ userId: string; amountInr: number }[]>`
    SELECT driver_id AS "userId", sum(amount_inr)::integer AS "amountInr"
    FROM unpaid_earnings
    WHERE driver_id = ANY(${userIds}::uuid[])
      AND NOT EXISTS (SELECT FROM bank_accounts WHERE user_id = driver_id)
    GROUP BY driver_id HAVING sum(amount_inr) > 0`;
}

/** The rupees owed to a user who has no bank account. 0 for a user who has one. */
export async function getUnpayableEarningInr(
  context: DataContext,
  userId: string,
): Promise<number> {
  const [earning] = await listUnpayableEarnings(context, [userId]);
  return earning?.amountInr ?? 0;
}
