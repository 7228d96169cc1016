import { LIVE_BOOKING_STATUSES, type RideStatus } from '@ekraah/core/entities';
import { getNextRideStatus, type RideEvent } from '@ekraah/core/lifecycle';
import { getPingPurgeTime } from '@ekraah/core/tracking';
import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { endBooking, toRiderNotice } from '../bookings';
import { createNotices } from '../notices';
import { scheduleRideEarnings } from '../payments';
import { releaseActiveLocks } from '../seat-locks';

/** Refuses an event that the ride's status does not allow, and returns the next status. */
export function assertRideTransition(ride: Row.Ride, event: RideEvent): RideStatus {
  const nextStatus = getNextRideStatus(ride.status, event);
  if (!nextStatus) {
    throw new ApiError(
      'ride_state_conflict',
      `Ride ${ride.id} has status ${ride.status}, which does not allow ${event}`,
    );
  }
  return nextStatus;
}

export function assertRideStarted(ride: Pick<Row.Ride, 'id' | 'status'>): void {
  if (ride.status !== 'started') {
    throw new ApiError('ride_not_started', `Ride ${ride.id} has status ${ride.status}`);
  }
}

/** Completes or cancels a locked ride, and ends every seat lock and live booking left on it. */
export async function closeRide(
  transaction: Transaction,
  ride: Row.Ride,
  bookings: Row.Booking[],
  event: 'complete' | 'cancel',
): Promise<Row.Ride> {
  const { db, clock } = transaction;
  const status = assertRideTransition(ride, event);
  const endedAt = clock.now();

  const liveBookings = bookings.filter((booking) => LIVE_BOOKING_STATUSES.includes(booking.status));
  for (const booking of liveBookings) await endBooking(transaction, booking, 'ride_cancelled');
  await createNotices(
    transaction,
    liveBookings.map((booking) =>
      toRiderNotice(booking, 'ride_cancelled', { amountInr: booking.paidInr }),
    ),
  );
  await releaseActiveLocks(transaction, { rideId: ride.id });
  await db.seatClaim.deleteMany({ where: { rideId: ride.id } });
  await db.carPosition.updateMany({
    where: { rideId: ride.id },
    data: { purgeAt: getPingPurgeTime(endedAt), revision: { increment: 1 } },
  });
  await scheduleRideEarnings(transaction, ride.id, endedAt);
  return db.ride.update({ where: { id: ride.id }, data: { status, endedAt } });
}
