import type { Ride } from '@ekraah/core/entities';
import { haveAllRidersFinished, isWaitingOrAboard } from '@ekraah/core/lifecycle';
import { getOnlyItem, sumValues } from '../../lib/collections';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { lockRideSeats } from '../bookings';
import { createNotices } from '../notices';
import { assertRideDriver, toRide } from '../rides';
import {
  assertRideTransition,
  closeRides,
  loadRideEndings,
  type RideEnding,
} from './ride-transitions';

export function endRide(context: Context, driverId: string, rideId: string): Promise<Ride> {
  return runTransaction(context, async (transaction) => {
    const ride = await lockRideSeats(transaction, rideId);
    assertRideDriver(ride, driverId);
    if (ride.status === 'completed') return toRide(ride);
    assertRideTransition(ride, 'complete');

    const ending = getOnlyItem(await loadRideEndings(transaction, [ride]));
    if (ending.bookings.some(isWaitingOrAboard)) {
      throw new ApiError('riders_remaining', `Ride ${rideId} has a rider aboard or waiting`);
    }
    return toRide(getOnlyItem(await completeRides(transaction, [ending])));
  });
}

/** Completes each locked ride whose last rider has been dropped or was a no-show. */
export async function completeFinishedRides(
  transaction: Transaction,
  rides: Row.Ride[],
): Promise<void> {
  const startedRides = rides.filter(({ status }) => status === 'started');
  const endings = await loadRideEndings(transaction, startedRides);
  await completeRides(
    transaction,
    endings.filter(({ bookings }) => haveAllRidersFinished(bookings)),
  );
}

export async function completeRides(
  transaction: Transaction,
  endings: RideEnding[],
): Promise<Row.Ride[]> {
  await createNotices(
    transaction,
    endings
      .filter(({ bookings }) => bookings.some(({ status }) => status === 'dropped'))
      .map(({ ride, bookings }) => ({
        userId: ride.driverId,
        kind: 'trip_completed',
        rideId: ride.id,
        details: { amountInr: sumValues(bookings.map(({ earnedInr }) => earnedInr)) },
      })),
  );
  return closeRides(transaction, endings, 'complete');
}
