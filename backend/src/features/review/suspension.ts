import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { createNotices } from '../notices';
import { cancelUserTrips } from '../ride-lifecycle';
import { endAllSeries } from '../series';
import { assertCanReviewUser, lockUser } from '../users';
import { assertNoSharedBooking } from './access';
import { recordAuditEntry } from './audit-log';

/** A ride under way is left to finish, so that nobody is stranded by the road. */
export async function suspendUser(
  transaction: Transaction,
  reviewer: Row.User,
  userId: string,
  { note, caseId }: { note: string; caseId?: string },
): Promise<void> {
  const user = await lockUserForReview(transaction, reviewer, userId);
  if (user.suspendedAt) {
    throw new ApiError('user_already_suspended', `User ${userId} is already suspended`);
  }
  await transaction.db.user.update({
    where: { id: userId },
    data: { suspendedAt: transaction.clock.now(), suspensionNote: note },
  });
  await endAllSeries(transaction, userId);
  await cancelUserTrips(transaction, userId, { cancelledBy: 'support' });
  await createNotices(transaction, [{ userId, kind: 'account_suspended' }]);
  await recordAuditEntry(transaction, reviewer, { action: 'user_suspended', userId, caseId });
}

export async function reinstateUser(
  transaction: Transaction,
  reviewer: Row.User,
  userId: string,
): Promise<void> {
  const user = await lockUserForReview(transaction, reviewer, userId);
  if (!user.suspendedAt) {
    throw new ApiError('user_not_suspended', `User ${userId} is not suspended`);
  }
  await transaction.db.user.update({
    where: { id: userId },
    data: { suspendedAt: null, suspensionNote: null },
  });
  await createNotices(transaction, [{ userId, kind: 'account_reinstated' }]);
  await recordAuditEntry(transaction, reviewer, { action: 'user_reinstated', userId });
}

async function lockUserForReview(transaction: Transaction, reviewer: Row.User, userId: string) {
  assertCanReviewUser(transaction, reviewer, userId);
  const user = await lockUser(transaction, userId);
  if (user.purgedAt) throw new ApiError('not_found', `User ${userId} is purged`);
  await assertNoSharedBooking(transaction, reviewer, userId);
  return user;
}
