import type { DataContext, Transaction } from '../../lib/context';
import { payOutUserNow } from './create-payouts';

/**
 * Pays a user who is being purged, and deletes their bank account. While a dispute holds one of
 * their earnings the account stays, and the dispute's decision calls this again.
 * The caller must hold `lockUser`.
 */
export async function payOutAndDeleteBankAccount(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const { db } = transaction;
  await payOutUserNow(transaction, userId);
  const disputedEarningCount = await db.unpaidEarning.count({
    where: { driverId: userId, booking: { dispute: { closedAt: null } } },
  });
  if (disputedEarningCount === 0) await db.bankAccount.deleteMany({ where: { userId } });
}

/** The rupees owed to a user who has no bank account. 0 for a user who has one. */
export async function getUnpayableEarningInr({ db }: DataContext, userId: string): Promise<number> {
  if ((await db.bankAccount.count({ where: { userId } })) > 0) return 0;
  const { _sum } = await db.unpaidEarning.aggregate({
    where: { driverId: userId },
    _sum: { amountInr: true },
  });
  return Math.max(0, _sum.amountInr ?? 0);
}
