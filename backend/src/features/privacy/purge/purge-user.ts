import { getPurgeTime, PURGE_DELAY_MS } from '@ekraah/core/privacy';
import { addMilliseconds } from '@ekraah/core/time';
import { runTransaction, type Context } from '../../../lib/context';
import { SWEEP_BATCH_SIZE } from '../../../lib/sweep';
import { findPublicPoint } from '../../places';
import { lockUser } from '../../users';
import { flagUnpayableEarnings } from '../deletion-flags';
import { PURGE_PLAN } from './purge-plan';
import type { PurgeScope } from './purge-scope';

export async function purgeDueUsers(context: Context): Promise<number> {
  const latestDueRequest = addMilliseconds(context.clock.now(), -PURGE_DELAY_MS);
  const users = await context.db.user.findMany({
    where: { purgedAt: null, deletionRequestedAt: { lte: latestDueRequest } },
    select: { id: true },
    orderBy: { deletionRequestedAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });

  let purgedCount = 0;
  for (const { id } of users) {
    try {
      await purgeUser(context, id);
      purgedCount++;
    } catch (error) {
      // One failing account must not delay the purge of the others.
      context.logger.error({ err: error, userId: id }, 'Purge failed');
    }
  }
  return purgedCount;
}

function purgeUser(context: Context, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const user = await lockUser(transaction, userId);
    // The request may have been withdrawn since the sweep selected it.
    if (!user.deletionRequestedAt) return;
    if (transaction.clock.now() < getPurgeTime(user.deletionRequestedAt)) return;

    const scope: PurgeScope = {
      ...transaction,
      user,
      userId,
      findPublicPoint: (point) => findPublicPoint(context, point),
    };
    for (const step of Object.values(PURGE_PLAN)) {
      if (typeof step === 'function') await step(scope);
    }
    await flagUnpayableEarnings(transaction, userId);
  });
}
