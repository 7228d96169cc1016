import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { lockRideSeats } from '../bookings';
import { createNotices } from '../notices';
import { settleBookings } from '../payments';
import { getRide, listRideMemberIds } from '../rides';
import { lockUsers } from '../users';
import { cancelLockedRides } from './cancel-ride';
import { completeRides } from './complete-ride';
import { dropLockedRiders } from './drop-rider';
import { assertRideTransition, loadRideEndings } from './ride-transitions';

/** Completes a started ride: riders aboard are dropped, and waiting ones are refunded in full. */
export async function completeRideAsSupport(
  transaction: Transaction,
  rideId: string,
): Promise<void> {
  const ride = await lockRideWithMembers(transaction, rideId);
  assertRideTransition(ride, 'complete');
  const bookings = await transaction.db.booking.findMany({ where: { rideId } });
  const aboardBookings = bookings.filter(({ status }) => status === 'picked_up');
  const waitingBookings = bookings.filter(({ status }) => status === 'confirmed');

  await dropLockedRiders(transaction, ride, aboardBookings);
  await settleBookings(
    transaction,
    waitingBookings.map((booking) => ({ ride, booking, reason: 'ride_cancelled' })),
  );
  await completeRides(transaction, await loadRideEndings(transaction, [ride]));
}

/** Cancels an overdue ride as its driver would, with the same refunds and strike. */
export async function cancelRideAsSupport(transaction: Transaction, rideId: string): Promise<void> {
  const ride = await lockRideWithMembers(transaction, rideId);
  await cancelLockedRides(transaction, [ride]);
  await createNotices(transaction, [
    { userId: ride.driverId, kind: 'overdue_ride_cancelled', rideId },
  ]);
}

async function lockRideWithMembers(transaction: Transaction, rideId: string): Promise<Row.Ride> {
  const memberIds = await listRideMemberIds(transaction, await getRide(transaction, rideId));
  await lockUsers(transaction, memberIds);
  return lockRideSeats(transaction, rideId);
}
