import { LIVE_BOOKING_STATUSES, type RideStatus } from '@ekraah/core/entities';
import { getNextRideStatus, type RideEvent } from '@ekraah/core/lifecycle';
import { getPingPurgeTime } from '@ekraah/core/tracking';
import { updateRows } from '../../lib/batch-update';
import { groupBy } from '../../lib/collections';
import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { endBookings, toRiderNotice } from '../bookings';
import { createNotices } from '../notices';
import { scheduleRideEarnings } from '../payments';
import { releaseActiveLocks } from '../seat-locks';

/** A locked ride with all of its bookings, and the time at which it ends. */
export interface RideEnding {
  ride: Row.Ride;
  bookings: Row.Booking[];
  at: Date;
}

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

export async function loadRideEndings(
  { db, clock }: Transaction,
  rides: Row.Ride[],
  getEndTime: (ride: Row.Ride) => Date = () => clock.now(),
): Promise<RideEnding[]> {
  if (rides.length === 0) return [];
  const bookings = await db.booking.findMany({
    where: { rideId: { in: rides.map(({ id }) => id) } },
  });
  const bookingsByRideId = groupBy(bookings, ({ rideId }) => rideId);
  return rides.map((ride) => ({
    ride,
    bookings: bookingsByRideId.get(ride.id) ?? [],
    at: getEndTime(ride),
  }));
}

/** Each booking of `endings`, with its ride and the time at which that ride ends. */
export function listEndingBookings(endings: RideEnding[]) {
  return endings.flatMap(({ ride, bookings, at }) =>
    bookings.map((booking) => ({ ride, booking, at })),
  );
}

/** Completes or cancels locked rides, and ends every seat lock and live booking left on them. */
export async function closeRides(
  transaction: Transaction,
  endings: RideEnding[],
  event: 'complete' | 'cancel',
): Promise<Row.Ride[]> {
  if (endings.length === 0) return [];
  const rideIds = endings.map(({ ride }) => ride.id);
  const updates = endings.map(({ ride, at }) => ({
    row: ride,
    changes: { status: assertRideTransition(ride, event), endedAt: at },
  }));

  await cancelLiveBookings(transaction, endings);
  await releaseActiveLocks(transaction, { rideId: { in: rideIds } });
  await transaction.db.seatClaim.deleteMany({ where: { rideId: { in: rideIds } } });
  await schedulePingPurges(transaction, endings);
  await scheduleRideEarnings(transaction, endings);
  return updateRows(transaction, 'rides', updates);
}

async function cancelLiveBookings(transaction: Transaction, endings: RideEnding[]): Promise<void> {
  const cancellations = listEndingBookings(endings).filter(({ booking }) =>
    LIVE_BOOKING_STATUSES.includes(booking.status),
  );
  await endBookings(
    transaction,
    cancellations.map(({ booking, at }) => ({ booking, endReason: 'ride_cancelled', at })),
  );
  await createNotices(
    transaction,
    cancellations.map(({ booking, at }) => ({
      ...toRiderNotice(booking, 'ride_cancelled', { amountInr: booking.paidInr }),
      at,
    })),
  );
}

async function schedulePingPurges({ db }: Transaction, endings: RideEnding[]): Promise<void> {
  await db.$executeRaw`
    UPDATE car_positions SET purge_at = endings.purge_at, revision = revision + 1
    FROM unnest(
      ${endings.map(({ ride }) => ride.id)}::uuid[],
      ${endings.map(({ at }) => getPingPurgeTime(at))}::timestamptz[]
    ) AS endings (ride_id, purge_at)
    WHERE car_positions.ride_id = endings.ride_id`;
}
