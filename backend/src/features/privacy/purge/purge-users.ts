import { getPurgeTime, PURGE_DELAY_MS } from '@ekraah/core/privacy';
import { addMilliseconds } from '@ekraah/core/time';
import type { Context, Transaction } from '../../../lib/context';
import type { Prisma, Row } from '../../../lib/database';
import { sweepDueRows } from '../../../lib/sweep-due-rows';
import { findPublicPoint } from '../../places';
import { lockUsers } from '../../users';
import { flagUnpayableEarnings } from '../deletion-flags';
import { PURGE_PLAN } from './purge-plan';
import type { PurgeScope } from './purge-scope';

/** Smaller than other sweeps' batches, because a purge rewrites its user's whole history. */
const PURGE_BATCH_SIZE = 5;

export function countDueUsers({ db, clock }: Context): Promise<number> {
  return db.user.count({ where: buildDueFilter(clock.now()) });
}

export function purgeDueUsers(context: Context): Promise<number> {
  return sweepDueRows(context, purgeDueUsers.name, findDueUserIds, (transaction, userIds) =>
    purgeUsers(context, transaction, userIds),
  );
}

async function findDueUserIds({ db, clock }: Context, excludedIds: string[]) {
  const users = await db.user.findMany({
    where: { ...buildDueFilter(clock.now()), id: { notIn: excludedIds } },
    select: { id: true },
    orderBy: { deletionRequestedAt: 'asc' },
    take: PURGE_BATCH_SIZE,
  });
  return users.map(({ id }) => id);
}

function buildDueFilter(now: Date): Prisma.UserWhereInput {
  return { purgedAt: null, deletionRequestedAt: { lte: addMilliseconds(now, -PURGE_DELAY_MS) } };
}

async function purgeUsers(
  context: Context,
  transaction: Transaction,
  selectedIds: string[],
): Promise<void> {
  const lockedUsers = await lockUsers(transaction, selectedIds);
  // A request may have been withdrawn since the sweep selected it.
  const users = lockedUsers.filter((user) => isPurgeDue(user, transaction.clock.now()));
  if (users.length === 0) return;

  const userIds = users.map(({ id }) => id);
  const scope: PurgeScope = {
    ...transaction,
    users,
    userIds,
    anyUser: { in: userIds },
    findPublicPoint: (point) => findPublicPoint(context, point),
  };
  for (const step of Object.values(PURGE_PLAN)) {
    if (typeof step === 'function') await step(scope);
  }
  await flagUnpayableEarnings(transaction, userIds);
}

function isPurgeDue({ deletionRequestedAt, purgedAt }: Row.User, now: Date): boolean {
  return !purgedAt && deletionRequestedAt !== null && getPurgeTime(deletionRequestedAt) <= now;
}
