import { isDeepStrictEqual } from 'node:util';
import type { Series } from '@ekraah/core/entities';
import { getNextTopUpAt } from '@ekraah/core/recurrence';
import { fitOfferToDistance } from '@ekraah/core/rides';
import { addMilliseconds, HOUR_MS } from '@ekraah/core/time';
import { updateRows } from '../../lib/batch-update';
import type { Context, DataContext, Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { runSweepBatch } from '../../lib/sweep-batch';
import { createNotices } from '../notices';
import { findConflictingRides, insertRides } from '../rides';
import { lockUsers } from '../users';
import { getSeriesStatus } from './serializers';
import { buildMissingRides, routeSeries, type RoutedSeries } from './series-rides';

/** Each series can add 14 rides, and Prisma blocks the event loop while it compiles their insert. */
const TOP_UP_BATCH_SIZE = 10;

/** How long a series that is paused, or whose top-up failed, waits for its next attempt. */
const RETRY_DELAY_MS = HOUR_MS;

export async function topUpDueSeries(context: Context): Promise<number> {
  const dueSeries = await context.db.rideSeries.findMany({
    where: { nextTopUpAt: { lte: context.clock.now() } },
    orderBy: { nextTopUpAt: 'asc' },
    take: TOP_UP_BATCH_SIZE,
  });
  const { routedSeries, unroutedIds } = await routeDueSeries(context, dueSeries);
  const { failedIds } = await runSweepBatch(
    context,
    topUpDueSeries.name,
    routedSeries.map(({ series }) => series.id),
    (transaction, ids) => {
      const batch = routedSeries.filter(({ series }) => ids.includes(series.id));
      return topUpSeries(transaction, batch);
    },
  );
  // Left due, failing series would stay first in the batch and block all the others.
  await postponeTopUps(context, [...unroutedIds, ...failedIds]);
  return dueSeries.length;
}

async function routeDueSeries(context: Context, dueSeries: Row.RideSeries[]) {
  const routedSeries: RoutedSeries[] = [];
  const unroutedIds: string[] = [];
  for (const series of dueSeries) {
    try {
      const { offer, route } = await routeSeries(context, series);
      const routedOffer = { offer: fitOfferToDistance(offer, route.distanceKm), route };
      routedSeries.push({ series, routedOffer });
    } catch (error) {
      context.logger.error({ err: error, seriesId: series.id }, 'Series routing failed');
      unroutedIds.push(series.id);
    }
  }
  return { routedSeries, unroutedIds };
}

async function topUpSeries(transaction: Transaction, batch: RoutedSeries[]): Promise<void> {
  const idsByStatus = await lockUnchangedSeries(
    transaction,
    batch.map(({ series }) => series),
  );
  await addMissingRides(
    transaction,
    batch.filter(({ series }) => idsByStatus.active.includes(series.id)),
  );
  await postponeTopUps(transaction, idsByStatus.paused);
  await transaction.db.rideSeries.updateMany({
    where: { id: { in: idsByStatus.ended } },
    data: { nextTopUpAt: null },
  });
}

/**
 * Locks the drivers of `snapshots`, and returns the ids of their series by status. A series that has
 * changed since its snapshot is left out, and the next pass routes it again if it is still due.
 */
async function lockUnchangedSeries(transaction: Transaction, snapshots: Row.RideSeries[]) {
  const driverIds = snapshots.map(({ driverId }) => driverId);
  await lockUsers(transaction, driverIds);
  const rows = await transaction.db.rideSeries.findMany({
    where: { id: { in: snapshots.map(({ id }) => id) } },
    include: { driver: true, vehicle: true },
  });

  const idsByStatus: Record<Series['status'], string[]> = { active: [], paused: [], ended: [] };
  for (const { driver, vehicle, ...series } of rows) {
    const snapshot = snapshots.find(({ id }) => id === series.id);
    if (!isDeepStrictEqual(series, snapshot)) continue;
    const status = getSeriesStatus({ ...series, vehicle }, driver, transaction.clock.now());
    idsByStatus[status].push(series.id);
  }
  return idsByStatus;
}

async function addMissingRides(transaction: Transaction, batch: RoutedSeries[]): Promise<void> {
  // Read before the rides are built, so that no date can fall between two top-ups.
  const now = transaction.clock.now();
  const missingRides = await buildMissingRides(transaction, batch);
  const conflictingRides = await findConflictingRides(transaction, missingRides);

  await insertRides(
    transaction,
    missingRides.filter((ride) => !conflictingRides.includes(ride)),
  );
  await createNotices(
    transaction,
    conflictingRides.map(({ driverId, origin, destination, departAt }) => ({
      userId: driverId,
      kind: 'series_ride_skipped',
      details: { from: origin, to: destination, tripAt: departAt.toISOString() },
    })),
  );
  const updates = batch.map(({ series }) => {
    const skippedRides = conflictingRides.filter(({ seriesId }) => seriesId === series.id);
    const skippedDates = [...series.skippedDates, ...skippedRides.map((ride) => ride.seriesDate)];
    return { row: series, changes: { skippedDates, nextTopUpAt: getNextTopUpAt(series, now) } };
  });
  await updateRows(transaction, 'ride_series', updates);
}

async function postponeTopUps({ db, clock }: DataContext, seriesIds: string[]): Promise<void> {
  if (seriesIds.length === 0) return;
  await db.rideSeries.updateMany({
    where: { id: { in: seriesIds }, endedAt: null },
    data: { nextTopUpAt: addMilliseconds(clock.now(), RETRY_DELAY_MS) },
  });
}
