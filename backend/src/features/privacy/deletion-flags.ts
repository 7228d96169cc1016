import type { DataContext, Transaction } from '../../lib/context';
import { listUnpayableEarnings } from '../payouts';
import { buildUserRidesQuery } from './user-rides';

/** Whether the user is a party to an open dispute, or was in the car of an open SOS incident. */
async function hasOpenCase({ db }: DataContext, userId: string): Promise<boolean> {
  const openCases = await db.$queryRaw<unknown[]>`
    SELECT id FROM review_cases
    WHERE user_id = ${userId}::uuid AND kind = 'dispute' AND closed_at IS NULL
    UNION ALL
    SELECT id FROM review_cases
    WHERE driver_id = ${userId}::uuid AND kind = 'dispute' AND closed_at IS NULL
    UNION ALL
    SELECT id FROM sos_events WHERE status = 'open' AND ride_id IN (${buildUserRidesQuery([userId])})
    LIMIT 1`;
  return openCases.length > 0;
}

/**
 * Tells support to settle what is open before the purge removes its evidence. The user is not told,
 * since that could reveal the SOS of someone else in the car.
 */
export async function flagOpenItems(transaction: Transaction, userId: string): Promise<void> {
  if (await hasOpenCase(transaction, userId)) await createDeletionFlags(transaction, [userId]);
  else await flagUnpayableEarnings(transaction, [userId]);
}

export async function flagUnpayableEarnings(
  transaction: Transaction,
  userIds: string[],
): Promise<void> {
  const earnings = await listUnpayableEarnings(transaction, userIds);
  const owedUserIds = earnings.map(({ userId }) => userId);
  await createDeletionFlags(transaction, owedUserIds);
}

async function createDeletionFlags({ db, clock }: Transaction, userIds: string[]): Promise<void> {
  await db.reviewCase.createMany({
    data: userIds.map((userId) => ({ kind: 'deletion_flag', userId, openedAt: clock.now() })),
  });
}

export async function withdrawDeletionFlag({ db }: Transaction, userId: string): Promise<void> {
  await db.reviewCase.deleteMany({ where: { kind: 'deletion_flag', userId, closedAt: null } });
}
