import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { lockRideSeats } from '../bookings';
import { createNotices } from '../notices';
import { settleBooking } from '../payments';
import { getRide, listRideMemberIds } from '../rides';
import { lockUser } from '../users';
import { cancelLockedRide } from './cancel-ride';
import { completeRide } from './complete-ride';
import { dropLockedRider } from './drop-rider';
import { assertRideTransition } from './ride-transitions';

/** Completes a started ride: riders aboard are dropped, and waiting ones are refunded in full. */
export async function completeRideAsSupport(
  transaction: Transaction,
  rideId: string,
): Promise<void> {
  const listBookings = () => transaction.db.booking.findMany({ where: { rideId } });
  const ride = await lockRideWithMembers(transaction, rideId);
  assertRideTransition(ride, 'complete');
  for (const booking of await listBookings()) {
    const locked = { ride, booking };
    if (booking.status === 'picked_up') await dropLockedRider(transaction, locked);
    if (booking.status === 'confirmed') await settleBooking(transaction, locked, 'ride_cancelled');
  }
  await completeRide(transaction, ride, await listBookings());
}

/** Cancels an overdue ride as its driver would, with the same refunds and strike. */
export async function cancelRideAsSupport(transaction: Transaction, rideId: string): Promise<void> {
  const ride = await lockRideWithMembers(transaction, rideId);
  await cancelLockedRide(transaction, ride);
  await createNotices(transaction, [
    { userId: ride.driverId, kind: 'overdue_ride_cancelled', rideId },
  ]);
}

async function lockRideWithMembers(transaction: Transaction, rideId: string): Promise<Row.Ride> {
  const memberIds = await listRideMemberIds(transaction, await getRide(transaction, rideId));
  for (const userId of memberIds.toSorted()) await lockUser(transaction, userId);
  return lockRideSeats(transaction, rideId);
}
