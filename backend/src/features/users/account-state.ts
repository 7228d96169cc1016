import type { Config } from '../../lib/config';
import type { DataContext, Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, requireFound } from '../../lib/errors';

export function isReviewer(config: Config, user: Row.User): boolean {
  return user.email !== null && !user.suspendedAt && config.reviewerEmails.includes(user.email);
}

export function assertReviewer(config: Config, user: Row.User): void {
  if (!isReviewer(config, user)) throw new ApiError('forbidden', 'The caller is not a reviewer');
}

export function assertCanReviewUser(
  { config }: DataContext,
  reviewer: Row.User,
  userId: string,
): void {
  assertReviewer(config, reviewer);
  if (userId === reviewer.id) {
    throw new ApiError('self_review', 'A reviewer cannot review their own account');
  }
}

export function isProfileComplete(user: Row.User): boolean {
  return user.name !== '' && user.phone !== null && user.emergencyPhone !== null;
}

export function assertAccountActive(user: Row.User): void {
  if (user.suspendedAt) throw new ApiError('account_suspended', 'The account is suspended');
  if (user.deletionRequestedAt) {
    throw new ApiError('deletion_pending', 'The account is pending deletion');
  }
}

/** Refuses an account that may not book or publish a ride. */
export function assertCanTravel(user: Row.User): void {
  assertAccountActive(user);
  if (!isProfileComplete(user)) {
    throw new ApiError(
      'profile_incomplete',
      'The profile needs a name, a verified phone and an emergency contact',
    );
  }
}

/**
 * Serialises changes that depend on a user's other records, and returns the current rows.
 * To avoid deadlocks, a transaction locks users before rides, and in the order of their ids.
 */
export async function lockUsers({ db }: Transaction, userIds: string[]): Promise<Row.User[]> {
  await db.$executeRaw`
    SELECT FROM users WHERE id = ANY(${userIds}::uuid[]) ORDER BY id FOR NO KEY UPDATE`;
  return db.user.findMany({ where: { id: { in: userIds } } });
}

export async function lockUser(transaction: Transaction, userId: string): Promise<Row.User> {
  const [user] = await lockUsers(transaction, [userId]);
  return requireFound(user, `User ${userId}`);
}
