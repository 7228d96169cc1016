import { ACTIVE_RIDE_STATUSES, LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import { findOverlap, type TimeRange } from '@ekraah/core/rides';
import type { Transaction } from '../../lib/context';
import { ApiError } from '../../lib/errors';

interface RideTimes {
  departAt: Date;
  arriveAt: Date;
}

/** Refuses a trip that overlaps one of the user's own. The caller must hold `lockUser`. */
export async function assertNoScheduleConflict(
  transaction: Transaction,
  userId: string,
  range: TimeRange,
  ignoredRideIds: string[] = [],
): Promise<void> {
  const busyRanges = await listBusyRanges(transaction, userId, range, ignoredRideIds);
  if (busyRanges.length > 0) throw createScheduleConflictError(range.startAt);
}

/**
 * The members of `rides` that overlap a trip of the driver, or an earlier member that does not
 * conflict itself. The caller must hold `lockUser`.
 */
export async function findConflictingRides<Ride extends RideTimes>(
  transaction: Transaction,
  driverId: string,
  rides: Ride[],
  ignoredRideIds: string[] = [],
): Promise<Ride[]> {
  if (rides.length === 0) return [];
  const startAt = new Date(Math.min(...rides.map((ride) => ride.departAt.getTime())));
  const endAt = new Date(Math.max(...rides.map((ride) => ride.arriveAt.getTime())));
  const busyRanges = await listBusyRanges(
    transaction,
    driverId,
    { startAt, endAt },
    ignoredRideIds,
  );

  const conflictingRides: Ride[] = [];
  for (const ride of rides) {
    if (findOverlap(toTimeRange(ride), busyRanges)) conflictingRides.push(ride);
    else busyRanges.push(toTimeRange(ride));
  }
  return conflictingRides;
}

export async function assertNoConflictingRides(
  transaction: Transaction,
  driverId: string,
  rides: RideTimes[],
  ignoredRideIds: string[] = [],
): Promise<void> {
  const [conflictingRide] = await findConflictingRides(
    transaction,
    driverId,
    rides,
    ignoredRideIds,
  );
  if (conflictingRide) throw createScheduleConflictError(conflictingRide.departAt);
}

/** The time ranges of the user's active rides and live bookings that overlap the given range. */
async function listBusyRanges(
  { db, clock }: Transaction,
  userId: string,
  { startAt, endAt }: TimeRange,
  ignoredRideIds: string[],
): Promise<TimeRange[]> {
  const rides = await db.ride.findMany({
    where: {
      driverId: userId,
      status: { in: ACTIVE_RIDE_STATUSES },
      departAt: { lt: endAt },
      arriveAt: { gt: startAt },
      id: { notIn: ignoredRideIds },
    },
    select: { departAt: true, arriveAt: true },
  });
  const bookings = await db.booking.findMany({
    where: {
      riderId: userId,
      status: { in: LIVE_BOOKING_STATUSES },
      pickupAt: { lt: endAt },
      dropAt: { gt: startAt },
      OR: [{ expiresAt: null }, { expiresAt: { gt: clock.now() } }],
      rideId: { notIn: ignoredRideIds },
    },
    select: { pickupAt: true, dropAt: true },
  });
  return [
    ...rides.map(toTimeRange),
    ...bookings.map((booking) => ({ startAt: booking.pickupAt, endAt: booking.dropAt })),
  ];
}

function toTimeRange({ departAt, arriveAt }: RideTimes): TimeRange {
  return { startAt: departAt, endAt: arriveAt };
}

function createScheduleConflictError(startAt: Date): ApiError {
  return new ApiError(
    'schedule_conflict',
    `The trip at ${startAt.toISOString()} overlaps another ride or booking of the caller`,
  );
}
