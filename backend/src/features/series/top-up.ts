import { getNextTopUpAt } from '@ekraah/core/recurrence';
import { fitOfferToDistance } from '@ekraah/core/rides';
import { addMilliseconds, HOUR_MS } from '@ekraah/core/time';
import {
  runTransaction,
  type Context,
  type DataContext,
  type Transaction,
} from '../../lib/context';
import type { Row } from '../../lib/database';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { createNotices } from '../notices';
import { findConflictingRides, insertRides, runWithOfferLock, type RoutedOffer } from '../rides';
import { lockUser } from '../users';
import { getOwnSeries } from './access';
import { getSeriesStatus } from './serializers';
import { buildMissingRides, routeSeries } from './series-rides';

/** How long a series that is paused, or whose top-up failed, waits for its next attempt. */
const RETRY_DELAY_MS = HOUR_MS;

export async function topUpDueSeries(context: Context): Promise<number> {
  const dueSeries = await context.db.rideSeries.findMany({
    where: { nextTopUpAt: { lte: context.clock.now() } },
    select: { id: true, driverId: true },
    orderBy: { nextTopUpAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });
  for (const { id, driverId } of dueSeries) {
    try {
      await runWithOfferLock(context, driverId, () => topUpSeries(context, driverId, id));
    } catch (error) {
      // Left due, a failing series would stay first in the batch and block all the others.
      context.logger.error({ err: error, seriesId: id }, 'Series top-up failed');
      await postponeTopUp(context, id);
    }
  }
  return dueSeries.length;
}

async function topUpSeries(context: Context, driverId: string, seriesId: string): Promise<void> {
  const { offer, route } = await routeSeries(
    context,
    await getOwnSeries(context, driverId, seriesId),
  );
  const routedOffer = { offer: fitOfferToDistance(offer, route.distanceKm), route };

  await runTransaction(context, async (transaction) => {
    const driver = await lockUser(transaction, driverId);
    const series = await getOwnSeries(transaction, driverId, seriesId);
    switch (getSeriesStatus(series, driver, transaction.clock.now())) {
      case 'active':
        return addMissingRides(transaction, series, routedOffer);
      case 'paused':
        return postponeTopUp(transaction, seriesId);
      case 'ended':
        await transaction.db.rideSeries.update({
          where: { id: seriesId },
          data: { nextTopUpAt: null },
        });
    }
  });
}

async function addMissingRides(
  transaction: Transaction,
  series: Row.RideSeries,
  routedOffer: RoutedOffer,
): Promise<void> {
  const { id, driverId, origin, destination } = series;
  // Read before the rides are built, so that no date can fall between two top-ups.
  const nextTopUpAt = getNextTopUpAt(series, transaction.clock.now());
  const missingRides = await buildMissingRides(transaction, series, routedOffer);
  const conflictingRides = await findConflictingRides(transaction, driverId, missingRides);

  await insertRides(
    transaction,
    driverId,
    missingRides.filter((ride) => !conflictingRides.includes(ride)),
  );
  await createNotices(
    transaction,
    conflictingRides.map(({ departAt }) => ({
      userId: driverId,
      kind: 'series_ride_skipped',
      details: { from: origin, to: destination, tripAt: departAt.toISOString() },
    })),
  );
  await transaction.db.rideSeries.update({
    where: { id },
    data: { nextTopUpAt, skippedDates: { push: conflictingRides.map((ride) => ride.seriesDate) } },
  });
}

async function postponeTopUp({ db, clock }: DataContext, seriesId: string): Promise<void> {
  await db.rideSeries.updateMany({
    where: { id: seriesId, endedAt: null },
    data: { nextTopUpAt: addMilliseconds(clock.now(), RETRY_DELAY_MS) },
  });
}
