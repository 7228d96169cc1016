import type { DataContext, Transaction } from '../../lib/context';
import { getUnpayableEarningInr } from '../payouts';
import { buildUserRidesQuery } from './user-rides';

/** Whether the user is a party to an open dispute, or was in the car of an open SOS incident. */
async function hasOpenCase({ db }: DataContext, userId: string): Promise<boolean> {
  const openCases = await db.$queryRaw<unknown[]>`
    SELECT id FROM review_cases
    WHERE user_id = ${userId}::uuid AND kind = 'dispute' AND closed_at IS NULL
    UNION ALL
    SELECT review_cases.id FROM bookings JOIN review_cases ON booking_id = bookings.id
    WHERE driver_id = ${userId}::uuid AND kind = 'dispute' AND closed_at IS NULL
    UNION ALL
    SELECT id FROM sos_events WHERE status = 'open' AND ride_id IN (${buildUserRidesQuery(userId)})
    LIMIT 1`;
  return openCases.length > 0;
}

/**
 * Tells support to settle what is open before the purge removes its evidence. The user is not told,
 * since that could reveal the SOS of someone else in the car.
 */
export async function flagOpenItems(transaction: Transaction, userId: string): Promise<void> {
  if (await hasOpenCase(transaction, userId)) await createDeletionFlag(transaction, userId);
  else await flagUnpayableEarnings(transaction, userId);
}

export async function flagUnpayableEarnings(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const amountInr = await getUnpayableEarningInr(transaction, userId);
  if (amountInr > 0) await createDeletionFlag(transaction, userId);
}

async function createDeletionFlag({ db, clock }: Transaction, userId: string): Promise<void> {
  await db.reviewCase.create({ data: { kind: 'deletion_flag', userId, openedAt: clock.now() } });
}

export async function withdrawDeletionFlag({ db }: Transaction, userId: string): Promise<void> {
  await db.reviewCase.deleteMany({ where: { kind: 'deletion_flag', userId, closedAt: null } });
}
