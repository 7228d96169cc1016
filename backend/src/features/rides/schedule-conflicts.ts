import { ACTIVE_RIDE_STATUSES, LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import type { Transaction } from '../../lib/context';
import { ApiError } from '../../lib/errors';

/** Half-open: a trip may start at the instant that another ends. */
export interface TimeRange {
  startAt: Date;
  endAt: Date;
}

/**
 * The time ranges of the user's active rides and live bookings that overlap `range`.
 * The caller must hold `lockUser`, or a concurrent request could add one.
 */
export async function listScheduleConflicts(
  { db, clock }: Transaction,
  userId: string,
  { startAt, endAt }: TimeRange,
  ignoredRideIds: string[] = [],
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
    ...rides.map((ride) => ({ startAt: ride.departAt, endAt: ride.arriveAt })),
    ...bookings.map((booking) => ({ startAt: booking.pickupAt, endAt: booking.dropAt })),
  ];
}

/** Refuses a trip that overlaps one of the user's own. The caller must hold `lockUser`. */
export async function assertNoScheduleConflict(
  transaction: Transaction,
  userId: string,
  range: TimeRange,
  ignoredRideIds: string[] = [],
): Promise<void> {
  const [conflict] = await listScheduleConflicts(transaction, userId, range, ignoredRideIds);
  if (conflict) throw createScheduleConflictError(conflict);
}

export function createScheduleConflictError({ startAt, endAt }: TimeRange): ApiError {
  return new ApiError(
    'schedule_conflict',
    `The caller has a ride or booking from ${startAt.toISOString()} to ${endAt.toISOString()}`,
  );
}
