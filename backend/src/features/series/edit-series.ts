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
import { cancelLockedRides } from '../ride-lifecycle';
import {
  assertNoConflictingRides,
  assertOfferValid,
  buildRideFields,
  insertRides,
  runWithOfferLock,
  updateRides,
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
  const unscheduledRides = [];
  const edits = [];
  for (const ride of await lockOpenRides(transaction, series)) {
    if (ride.seriesDate !== null && !isScheduledDate(series, ride.seriesDate)) {
      unscheduledRides.push(ride);
      continue;
    }
    const departAt = findUpdatedDeparture(series, ride, transaction.clock.now());
    if (departAt) edits.push({ ride, fields: buildRideFields(routedOffer, departAt) });
  }
  await cancelUnscheduledRides(transaction, unscheduledRides);

  const newRides = await buildMissingRides(transaction, [{ series, routedOffer }]);
  await assertNoConflictingRides(
    transaction,
    [...edits.map(({ ride, fields }) => ({ ...ride, ...fields })), ...newRides],
    edits.map(({ ride }) => ride.id),
  );
  await updateRides(transaction, edits);
  await insertRides(transaction, newRides);
}

/** Frees the rides' dates, which the driver did not cancel, for a later edit that restores them. */
async function cancelUnscheduledRides(transaction: Transaction, rides: Row.Ride[]): Promise<void> {
  if (rides.length === 0) return;
  await cancelLockedRides(transaction, rides);
  await transaction.db.ride.updateMany({
    where: { id: { in: rides.map(({ id }) => id) } },
    data: { seriesDate: null },
  });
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
