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
  await db.booking.updateMany({
    where: { id: { in: reachedIds }, carArrivedAt: null },
    data: { carArrivedAt: clock.now() },
  });
}
