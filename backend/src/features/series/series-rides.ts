import type { OfferInput } from '@ekraah/core/api/rides';
import { pickRideOffer } from '@ekraah/core/entities';
import { listOccurrences, type Occurrence } from '@ekraah/core/recurrence';
import { isDepartureAllowed } from '@ekraah/core/rides';
import { parseIndiaDateTime, toIndiaDate } from '@ekraah/core/time';
import { groupBy } from '../../lib/collections';
import type { Context, Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { buildRideFields, findHeldRideIds, routeOffer, type RoutedOffer } from '../rides';

export interface RoutedSeries {
  series: Row.RideSeries;
  routedOffer: RoutedOffer;
}

/** Routes the offer of `series`, with any `changes` applied to it. */
export function routeSeries(
  context: Context,
  series: Row.RideSeries,
  changes: Partial<OfferInput> = {},
): Promise<RoutedOffer> {
  const departAt = parseIndiaDateTime(series.startDate, series.departTime);
  return routeOffer(
    context,
    { ...pickRideOffer(series), ...changes },
    series.preferences,
    departAt,
  );
}

/** The rides that each series' window lacks. A date that has a ride in any status is not missing. */
export async function buildMissingRides({ db, clock }: Transaction, routedSeries: RoutedSeries[]) {
  const now = clock.now();
  const rides = await db.ride.findMany({
    where: {
      seriesId: { in: routedSeries.map(({ series }) => series.id) },
      seriesDate: { gte: toIndiaDate(now) },
    },
    select: { seriesId: true, seriesDate: true },
  });
  const ridesBySeriesId = groupBy(rides, (ride) => ride.seriesId);

  return routedSeries.flatMap(({ series, routedOffer }) => {
    const rideDates = ridesBySeriesId.get(series.id)?.map((ride) => ride.seriesDate) ?? [];
    const usedDates = new Set([...series.skippedDates, ...rideDates]);
    const isMissing = ({ date, departAt }: Occurrence) =>
      !usedDates.has(date) && isDepartureAllowed(departAt, series.mode, now);

    return listOccurrences(series, now)
      .filter(isMissing)
      .map(({ date, departAt }) => ({
        ...buildRideFields(routedOffer, departAt),
        driverId: series.driverId,
        seriesId: series.id,
        seriesDate: date,
      }));
  });
}

/** Locks the series' future scheduled rides, and returns those that are not held. */
export async function lockOpenRides(
  transaction: Transaction,
  series: Row.RideSeries,
): Promise<Row.Ride[]> {
  const lockedRides = await transaction.db.$queryRaw<{ id: string }[]>`
    SELECT id FROM rides
    WHERE driver_id = ${series.driverId}::uuid AND series_id = ${series.id}::uuid
      AND status = 'scheduled' AND depart_at > ${transaction.clock.now()}
    ORDER BY id
    FOR NO KEY UPDATE`;
  const rideIds = lockedRides.map((ride) => ride.id);
  const heldRideIds = await findHeldRideIds(transaction, rideIds);
  return transaction.db.ride.findMany({
    where: { id: { in: rideIds.filter((id) => !heldRideIds.has(id)) } },
    orderBy: { departAt: 'asc' },
  });
}
