import { ACTIVE_RIDE_STATUSES, LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import { findOverlap, type TimeRange } from '@ekraah/core/rides';
import { groupBy } from '../../lib/collections';
import type { Transaction } from '../../lib/context';
import { ApiError } from '../../lib/errors';

interface RideTimes {
  driverId: string;
  departAt: Date;
  arriveAt: Date;
}

interface BusyRange extends TimeRange {
  userId: string;
}

/** Refuses a trip that overlaps one of the user's own. The caller must hold `lockUser`. */
export async function assertNoScheduleConflict(
  transaction: Transaction,
  userId: string,
  range: TimeRange,
  ignoredRideIds: string[] = [],
): Promise<void> {
  const busyRanges = await listBusyRanges(transaction, [userId], range, ignoredRideIds);
  if (busyRanges.length > 0) throw createScheduleConflictError(range.startAt);
}

/**
 * The members of `rides` that overlap a trip of their driver, or an earlier member of that driver
 * that does not conflict itself. The caller must hold the drivers' locks.
 */
export async function findConflictingRides<Ride extends RideTimes>(
  transaction: Transaction,
  rides: Ride[],
  ignoredRideIds: string[] = [],
): Promise<Ride[]> {
  if (rides.length === 0) return [];
  const startAt = new Date(Math.min(...rides.map((ride) => ride.departAt.getTime())));
  const endAt = new Date(Math.max(...rides.map((ride) => ride.arriveAt.getTime())));
  const driverIds = rides.map((ride) => ride.driverId);
  const busyRangesByUserId = groupBy(
    await listBusyRanges(transaction, driverIds, { startAt, endAt }, ignoredRideIds),
    (range) => range.userId,
  );

  const conflictingRides: Ride[] = [];
  for (const [driverId, driverRides] of groupBy(rides, (ride) => ride.driverId)) {
    const busyRanges = busyRangesByUserId.get(driverId) ?? [];
    for (const ride of driverRides) {
      if (findOverlap(toBusyRange(ride), busyRanges)) conflictingRides.push(ride);
      else busyRanges.push(toBusyRange(ride));
    }
  }
  return conflictingRides;
}

export async function assertNoConflictingRides(
  transaction: Transaction,
  rides: RideTimes[],
  ignoredRideIds: string[] = [],
): Promise<void> {
  const [conflictingRide] = await findConflictingRides(transaction, rides, ignoredRideIds);
  if (conflictingRide) throw createScheduleConflictError(conflictingRide.departAt);
}

/** The time ranges of the users' active rides and live bookings that overlap the given range. */
async function listBusyRanges(
  { db, clock }: Transaction,
  userIds: string[],
  { startAt, endAt }: TimeRange,
  ignoredRideIds: string[],
): Promise<BusyRange[]> {
  const rides = await db.ride.findMany({
    where: {
      driverId: { in: userIds },
      status: { in: ACTIVE_RIDE_STATUSES },
      departAt: { lt: endAt },
      arriveAt: { gt: startAt },
      id: { notIn: ignoredRideIds },
    },
    select: { driverId: true, departAt: true, arriveAt: true },
  });
  const bookings = await db.booking.findMany({
    where: {
      riderId: { in: userIds },
      status: { in: LIVE_BOOKING_STATUSES },
      pickupAt: { lt: endAt },
      dropAt: { gt: startAt },
      OR: [{ expiresAt: null }, { expiresAt: { gt: clock.now() } }],
      rideId: { notIn: ignoredRideIds },
    },
    select: { riderId: true, pickupAt: true, dropAt: true },
  });
  return [
    ...rides.map(toBusyRange),
    ...bookings.map(({ riderId, pickupAt, dropAt }) => ({
      userId: riderId,
      startAt: pickupAt,
      endAt: dropAt,
    })),
  ];
}

function toBusyRange({ driverId, departAt, arriveAt }: RideTimes): BusyRange {
  return { userId: driverId, startAt: departAt, endAt: arriveAt };
}

function createScheduleConflictError(startAt: Date): ApiError {
  return new ApiError(
    'schedule_conflict',
    `The trip at ${startAt.toISOString()} overlaps another ride or booking of the caller`,
  );
}
