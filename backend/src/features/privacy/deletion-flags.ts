import type { DataContext, Transaction } from '../../lib/context';
import { buildUserRideFilter } from './user-rides';

/** Whether the user is a party to an open dispute, or was in the car of an open SOS incident. */
async function hasOpenCase({ db }: DataContext, userId: string): Promise<boolean> {
  const disputeCount = await db.reviewCase.count({
    where: { kind: 'dispute', closedAt: null, OR: [{ userId }, { booking: { driverId: userId } }] },
  });
  const incidentCount = await db.sosEvent.count({
    where: { status: 'open', ride: buildUserRideFilter(userId) },
  });
  return disputeCount + incidentCount > 0;
}

/**
 * Tells support to settle what is open before the purge removes its evidence. The user is not told,
 * since that could reveal the SOS of someone else in the car.
 */
export async function flagOpenCases(transaction: Transaction, userId: string): Promise<void> {
  if (!(await hasOpenCase(transaction, userId))) return;
  await transaction.db.reviewCase.create({
    data: { kind: 'deletion_flag', userId, openedAt: transaction.clock.now() },
  });
}

export async function withdrawDeletionFlag({ db }: Transaction, userId: string): Promise<void> {
  await db.reviewCase.deleteMany({ where: { kind: 'deletion_flag', userId, closedAt: null } });
}
