import { LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import { getStartWindowState } from '@ekraah/core/lifecycle';
import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';

/**
 * The ids among `rideIds` of the rides that have a live booking, a request, a seat lock or a
 * late-cancellation fee. The driver keeps that fee only by driving the ride that was booked.
 */
export async function findHeldRideIds(
  { db, clock }: DataContext,
  rideIds: string[],
): Promise<Set<string>> {
  const claims = await db.seatClaim.findMany({
    where: { rideId: { in: rideIds }, expiresAt: { gt: clock.now() } },
    select: { rideId: true },
  });
  const bookings = await db.booking.findMany({
    where: {
      rideId: { in: rideIds },
      OR: [{ status: { in: LIVE_BOOKING_STATUSES } }, { earnedInr: { gt: 0 } }],
    },
    select: { rideId: true },
  });
  return new Set([...claims, ...bookings].map(({ rideId }) => rideId));
}

export function assertRideScheduled({ id, status }: Row.Ride): void {
  if (status !== 'scheduled') throw new ApiError('ride_not_editable', `Ride ${id} is ${status}`);
}

/** Refuses a ride whose auto-cancel deadline has passed, and which the next sweep will cancel. */
export function assertAutoCancelNotDue({ id, status, departAt }: Row.Ride, now: Date): void {
  if (status === 'scheduled' && getStartWindowState(departAt, now) === 'too_late') {
    throw new ApiError('ride_closed', `Ride ${id} was not started in time`);
  }
}

/** Refuses a ride that is not scheduled, or that is held. */
export async function assertRideEditable(context: DataContext, ride: Row.Ride): Promise<void> {
  assertRideScheduled(ride);
  if ((await findHeldRideIds(context, [ride.id])).has(ride.id)) {
    throw new ApiError(
      'ride_has_riders',
      `Ride ${ride.id} has a live booking, request, seat lock or late-cancellation fee`,
    );
  }
}
