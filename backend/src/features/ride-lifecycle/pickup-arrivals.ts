import { isCarAtPickup } from '@ekraah/core/bookings';
import type { LatLng } from '@ekraah/core/geometry';
import type { DataContext } from '../../lib/context';

/** Starts the no-show wait at each pickup that the car has reached. Call it for every accepted ping. */
export async function recordPickupArrivals(
  { db, clock }: DataContext,
  rideId: string,
  carPosition: LatLng,
): Promise<void> {
  const waitingBookings = await db.booking.findMany({
    where: { rideId, status: 'confirmed', carArrivedAt: null },
    select: { id: true, pickup: true },
  });
  const reachedIds = waitingBookings
    .filter(({ pickup }) => isCarAtPickup(carPosition, pickup))
    .map(({ id }) => id);
  if (reachedIds.length === 0) return;

  // Without the ride's lock, this could deadlock with a cancellation that updates the same rows.
  await db.$executeRaw`
    UPDATE bookings SET car_arrived_at = ${clock.now()}
    WHERE ride_id = (SELECT id FROM rides WHERE id = ${rideId}::uuid FOR NO KEY UPDATE)
      AND id = ANY(${reachedIds}::uuid[]) AND car_arrived_at IS NULL`;
}
