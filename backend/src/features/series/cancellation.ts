import { isScheduledDate } from '@ekraah/core/recurrence';
import { toIndiaDate } from '@ekraah/core/time';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import { createFieldError } from '../../lib/errors';
import { cancelLockedRides } from '../ride-lifecycle';
import { assertRideEditable, lockRide } from '../rides';
import { lockUser } from '../users';
import { assertSeriesNotEnded, getOwnSeries } from './access';
import { lockOpenRides } from './series-rides';

export function skipSeriesDate(
  context: Context,
  driverId: string,
  seriesId: string,
  date: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    await lockUser(transaction, driverId);
    const series = await getOwnSeries(transaction, driverId, seriesId);
    const ride = await db.ride.findUnique({
      where: { seriesId_seriesDate: { seriesId, seriesDate: date } },
      select: { id: true },
    });
    if (!ride && (date < toIndiaDate(clock.now()) || !isScheduledDate(series, date))) {
      throw createFieldError('date', 'not_a_series_date');
    }

    if (ride) {
      await cancelOpenRide(transaction, ride.id);
    } else if (!series.skippedDates.includes(date)) {
      assertSeriesNotEnded(series);
      await db.rideSeries.update({
        where: { id: seriesId },
        data: { skippedDates: { push: date } },
      });
    }
  });
}

/** A held ride can cost refunds and a strike, so it must be cancelled explicitly. */
async function cancelOpenRide(transaction: Transaction, rideId: string): Promise<void> {
  const ride = await lockRide(transaction, rideId);
  if (ride.status === 'cancelled') return;
  await assertRideEditable(transaction, ride);
  await cancelLockedRides(transaction, [ride]);
}

export function endSeries(context: Context, driverId: string, seriesId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, driverId);
    const series = await getOwnSeries(transaction, driverId, seriesId);
    if (series.endedAt) return;
    await markSeriesEnded(transaction, { id: seriesId });
    await cancelLockedRides(transaction, await lockOpenRides(transaction, series));
  });
}

/**
 * Stops every series of a driver from making rides, and leaves their existing rides to the caller,
 * who must hold `lockUser`.
 */
export function endAllSeries(transaction: Transaction, driverId: string): Promise<void> {
  return markSeriesEnded(transaction, { driverId });
}

async function markSeriesEnded(
  { db, clock }: Transaction,
  where: { id: string } | { driverId: string },
): Promise<void> {
  await db.rideSeries.updateMany({
    where: { ...where, endedAt: null },
    data: { endedAt: clock.now(), nextTopUpAt: null },
  });
}
