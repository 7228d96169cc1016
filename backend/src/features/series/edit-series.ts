import type { BodyOf } from '@ekraah/core/api/endpoint';
import type { seriesEndpoints } from '@ekraah/core/api/series';
import type { Series, SeriesSchedule } from '@ekraah/core/entities';
import {
  findEndDateErrors,
  getNextTopUpAt,
  isScheduledDate,
  sortWeekdays,
} from '@ekraah/core/recurrence';
import { isDepartureAllowed } from '@ekraah/core/rides';
import { parseIndiaDateTime, toIndiaDate } from '@ekraah/core/time';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { cancelLockedRide } from '../ride-lifecycle';
import {
  assertNoConflictingRides,
  assertOfferValid,
  buildRideFields,
  insertRides,
  runWithOfferLock,
  updateRide,
  type RoutedOffer,
} from '../rides';
import { lockUser } from '../users';
import { assertSeriesNotEnded, getOwnSeries } from './access';
import { toSeries } from './serializers';
import { buildMissingRides, lockOpenRides, routeSeries } from './series-rides';

export function editSeries(
  context: Context,
  driverId: string,
  seriesId: string,
  { departTime, weekdays, endDate, ...offerChanges }: BodyOf<typeof seriesEndpoints.editSeries>,
): Promise<Series> {
  return runWithOfferLock(context, driverId, async () => {
    const original = await getOwnSeries(context, driverId, seriesId);
    const schedule: SeriesSchedule = {
      weekdays: sortWeekdays(weekdays ?? original.weekdays),
      departTime: departTime ?? original.departTime,
      startDate: original.startDate,
      endDate: endDate ?? original.endDate,
    };
    const routedOffer = await routeSeries(context, { ...original, ...schedule }, offerChanges);

    return runTransaction(context, async (transaction) => {
      const now = transaction.clock.now();
      const driver = await lockUser(transaction, driverId);
      await assertOfferValid(transaction, driver, routedOffer, findEndDateErrors(schedule, now));
      assertSeriesNotEnded(await getOwnSeries(transaction, driverId, seriesId));

      const series = await transaction.db.rideSeries.update({
        where: { id: seriesId },
        data: { ...routedOffer.offer, ...schedule, nextTopUpAt: getNextTopUpAt(schedule, now) },
        include: { vehicle: true },
      });
      await applySeriesToRides(transaction, series, routedOffer);
      return toSeries(series, driver, now);
    });
  });
}

async function applySeriesToRides(
  transaction: Transaction,
  series: Row.RideSeries,
  routedOffer: RoutedOffer,
): Promise<void> {
  const updates = [];
  for (const ride of await lockOpenRides(transaction, series)) {
    if (ride.seriesDate !== null && !isScheduledDate(series, ride.seriesDate)) {
      await cancelUnscheduledRide(transaction, ride);
      continue;
    }
    const departAt = findUpdatedDeparture(series, ride, transaction.clock.now());
    if (departAt) updates.push({ ride, fields: buildRideFields(routedOffer, departAt) });
  }

  const newRides = await buildMissingRides(transaction, series, routedOffer);
  await assertNoConflictingRides(
    transaction,
    series.driverId,
    [...updates.map(({ fields }) => fields), ...newRides],
    updates.map(({ ride }) => ride.id),
  );
  for (const { ride, fields } of updates) await updateRide(transaction, ride, fields);
  await insertRides(transaction, series.driverId, newRides);
}

/** Frees the ride's date, which the driver did not cancel, for a later edit that restores it. */
async function cancelUnscheduledRide(transaction: Transaction, ride: Row.Ride): Promise<void> {
  await cancelLockedRide(transaction, ride);
  await transaction.db.ride.update({ where: { id: ride.id }, data: { seriesDate: null } });
}

/**
 * Today's ride keeps its own time if the series' new time has passed. Returns undefined for a ride
 * that the edit must not change: one edited alone, or one that leaves too soon for approval mode.
 */
function findUpdatedDeparture(series: Row.RideSeries, ride: Row.Ride, now: Date): Date | undefined {
  if (ride.editedAt) return undefined;
  const seriesDepartAt = parseIndiaDateTime(toIndiaDate(ride.departAt), series.departTime);
  return [seriesDepartAt, ride.departAt].find(
    (departAt) => departAt > now && isDepartureAllowed(departAt, series.mode, now),
  );
}
