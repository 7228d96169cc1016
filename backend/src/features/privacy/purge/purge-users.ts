import { getPurgeTime, PURGE_DELAY_MS } from '@ekraah/core/privacy';
import { addMilliseconds } from '@ekraah/core/time';
import type { Context, Transaction } from '../../../lib/context';
import type { Prisma, Row } from '../../../lib/database';
import { runSweepBatch } from '../../../lib/sweep-batch';
import { findPublicPoint } from '../../places';
import { lockUsers } from '../../users';
import { flagUnpayableEarnings } from '../deletion-flags';
import { PURGE_PLAN } from './purge-plan';
import type { PurgeScope } from './purge-scope';

/** Smaller than other sweeps' batches, because a purge rewrites its user's whole history. */
const PURGE_BATCH_SIZE = 20;

export function countDueUsers({ db, clock }: Context): Promise<number> {
  return db.user.count({ where: buildDueFilter(clock.now()) });
}

export async function purgeDueUsers(context: Context): Promise<number> {
  const users = await context.db.user.findMany({
    where: buildDueFilter(context.clock.now()),
    select: { id: true },
    orderBy: { deletionRequestedAt: 'asc' },
    take: PURGE_BATCH_SIZE,
  });
  const batch = await runSweepBatch(
    context,
    purgeDueUsers.name,
    users.map(({ id }) => id),
    (transaction, userIds) => purgeUsers(context, transaction, userIds),
  );
  return batch.finishedCount;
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
