import type { Ride } from '@ekraah/core/entities';
import { haveAllRidersFinished, isWaitingOrAboard } from '@ekraah/core/lifecycle';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { lockRideSeats } from '../bookings';
import { createNotices } from '../notices';
import { assertRideDriver, toRide } from '../rides';
import { assertRideTransition, closeRide } from './ride-transitions';

export function endRide(context: Context, driverId: string, rideId: string): Promise<Ride> {
  return runTransaction(context, async (transaction) => {
    const ride = await lockRideSeats(transaction, rideId);
    assertRideDriver(ride, driverId);
    if (ride.status === 'completed') return toRide(ride);
    assertRideTransition(ride, 'complete');

    const bookings = await transaction.db.booking.findMany({ where: { rideId } });
    if (bookings.some(isWaitingOrAboard)) {
      throw new ApiError('riders_remaining', `Ride ${rideId} has a rider aboard or waiting`);
    }
    return toRide(await completeRide(transaction, ride, bookings));
  });
}

/** Completes a locked ride if its last rider has been dropped or was a no-show. */
export async function completeRideIfFinished(
  transaction: Transaction,
  ride: Row.Ride,
): Promise<void> {
  if (ride.status !== 'started') return;
  const bookings = await transaction.db.booking.findMany({ where: { rideId: ride.id } });
  if (haveAllRidersFinished(bookings)) await completeRide(transaction, ride, bookings);
}

export async function completeRide(
  transaction: Transaction,
  ride: Row.Ride,
  bookings: Row.Booking[],
): Promise<Row.Ride> {
  if (bookings.some(({ status }) => status === 'dropped')) {
    const amountInr = bookings.reduce((sum, { earnedInr }) => sum + earnedInr, 0);
    await createNotices(transaction, [
      { userId: ride.driverId, kind: 'trip_completed', rideId: ride.id, details: { amountInr } },
    ]);
  }
  return closeRide(transaction, ride, bookings, 'complete');
}
