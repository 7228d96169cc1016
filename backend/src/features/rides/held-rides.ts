import { LIVE_BOOKING_STATUSES } from '@ekraah/core/entities';
import type { DataContext } from '../../lib/context';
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

export async function assertRideNotHeld(context: DataContext, rideId: string): Promise<void> {
  if ((await findHeldRideIds(context, [rideId])).has(rideId)) {
    throw new ApiError(
      'ride_has_riders',
      `Ride ${rideId} has a live booking, request or seat lock`,
    );
  }
}
