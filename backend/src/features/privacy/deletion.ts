import type { DeletionCost, DeletionRequest } from '@ekraah/core/api/privacy';
import { getPurgeTime } from '@ekraah/core/privacy';
import { toIndiaDate } from '@ekraah/core/time';
import {
  runTransaction,
  type Context,
  type DataContext,
  type Transaction,
} from '../../lib/context';
import { ApiError } from '../../lib/errors';
import { cancelUserTrips, previewUserTripCancellation } from '../ride-lifecycle';
import { endAllSeries } from '../series';
import { lockUser } from '../users';
import { getUnpaidTotals } from '../wallet';
import { flagOpenItems, withdrawDeletionFlag } from './deletion-flags';

export async function getDeletionCost(context: DataContext, userId: string): Promise<DeletionCost> {
  const { db, clock } = context;
  const trips = await previewUserTripCancellation(context, userId);
  const { pendingInr, disputedInr, payableInr } = await getUnpaidTotals(context, userId);
  return {
    ...trips,
    seriesCount: await db.rideSeries.count({
      where: { driverId: userId, endedAt: null, endDate: { gte: toIndiaDate(clock.now()) } },
    }),
    unpaidEarningInr: Math.max(0, pendingInr + disputedInr + payableInr - trips.reversedEarningInr),
    hasBankAccount: (await db.bankAccount.count({ where: { userId } })) > 0,
    purgeAt: getPurgeTime(clock.now()).toISOString(),
  };
}

/** Earnings keep their Monday payouts, so that a deletion cannot shorten a rider's time to dispute. */
export async function requestDeletion(context: Context, userId: string, request: DeletionRequest) {
  const requestedAt = await runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const user = await lockUser(transaction, userId);
    await db.session.deleteMany({ where: { userId } });
    if (user.deletionRequestedAt) return user.deletionRequestedAt;

    await cancelFutureTrips(transaction, userId, request);
    await flagOpenItems(transaction, userId);
    const deletionRequestedAt = clock.now();
    await db.user.update({ where: { id: userId }, data: { deletionRequestedAt } });
    return deletionRequestedAt;
  });
  context.realtime.disconnectUser(userId);
  return { deletionRequestedAt: requestedAt.toISOString() };
}

export function undoDeletion(context: Context, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const { deletionRequestedAt, purgedAt } = await lockUser(transaction, userId);
    if (!deletionRequestedAt) return;
    if (purgedAt !== null || clock.now() >= getPurgeTime(deletionRequestedAt)) {
      throw new ApiError('deletion_final', `The purge of user ${userId} is due`);
    }
    await db.user.update({ where: { id: userId }, data: { deletionRequestedAt: null } });
    await withdrawDeletionFlag(transaction, userId);
  });
}

async function cancelFutureTrips(
  transaction: Transaction,
  userId: string,
  { expectedForfeitedInr = Infinity }: DeletionRequest,
): Promise<void> {
  const { forfeitedInr } = await requireNoTripUnderWay(transaction, userId);
  if (forfeitedInr > expectedForfeitedInr) {
    throw new ApiError('deletion_cost_changed', `forfeitedInr is now ${forfeitedInr}`);
  }
  await endAllSeries(transaction, userId);
  await cancelUserTrips(transaction, userId, { cancelledBy: 'user' });
  // A ride can start between the first check and the ride locks that cancelling takes.
  await requireNoTripUnderWay(transaction, userId);
}

async function requireNoTripUnderWay(transaction: Transaction, userId: string) {
  const preview = await previewUserTripCancellation(transaction, userId);
  if (preview.hasTripUnderWay) {
    throw new ApiError('trip_under_way', 'The caller has a trip on a started ride');
  }
  return preview;
}
