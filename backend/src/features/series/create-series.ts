import type { SeriesSchedule } from '@ekraah/core/entities';
import { findNewScheduleErrors, getNextTopUpAt } from '@ekraah/core/recurrence';
import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import {
  assertNoConflictingRides,
  assertOfferValid,
  insertRides,
  type RoutedOffer,
} from '../rides';
import { buildMissingRides } from './series-rides';

/** The caller must hold the lock on `driver`. */
export async function createSeries(
  transaction: Transaction,
  driver: Row.User,
  routedOffer: RoutedOffer,
  schedule: SeriesSchedule,
): Promise<{ seriesId: string; rides: Row.Ride[] }> {
  const now = transaction.clock.now();
  const { offer } = routedOffer;
  await assertOfferValid(
    transaction,
    driver,
    routedOffer,
    findNewScheduleErrors(schedule, offer.mode, now),
  );

  const series = await transaction.db.rideSeries.create({
    data: {
      ...offer,
      ...schedule,
      driverId: driver.id,
      createdAt: now,
      nextTopUpAt: getNextTopUpAt(schedule, now),
    },
  });
  const newRides = await buildMissingRides(transaction, [{ series, routedOffer }]);
  await assertNoConflictingRides(transaction, newRides);
  return { seriesId: series.id, rides: await insertRides(transaction, newRides) };
}
