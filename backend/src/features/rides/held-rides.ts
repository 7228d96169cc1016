import { LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';

/** The ids among `rideIds` of the rides that have a live booking, a request or a seat lock. */
export async function findHeldRideIds(
  { db, clock }: DataContext,
  rideIds: string[],
): Promise<Set<string>> {
  const claims = await db.seatClaim.findMany({
    where: { rideId: { in: rideIds }, expiresAt: { gt: clock.now() } },
    select: { rideId: true },
  });
  const bookings = await db.booking.findMany({
    where: { rideId: { in: rideIds }, status: { in: LIVE_BOOKING_STATUSES } },
    select: { rideId: true },
  });
  return new Set([...claims, ...bookings].map(({ rideId }) => rideId));
}

export function assertRideScheduled({ id, status }: Row.Ride): void {
  if (status !== 'scheduled') throw new ApiError('ride_not_editable', `Ride ${id} is ${status}`);
}

/** Refuses a ride that is not scheduled, or on which somebody holds a seat. */
export async function assertRideEditable(context: DataContext, ride: Row.Ride): Promise<void> {
  assertRideScheduled(ride);
  if ((await findHeldRideIds(context, [ride.id])).has(ride.id)) {
    throw new ApiError(
      'ride_has_riders',
      `Ride ${ride.id} has a live booking, request or seat lock`,
    );
  }
}
