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
  // A ping does not hold the ride's lock, so one statement for several rows could deadlock with a
  // cancellation that updates them in another order.
  for (const id of reachedIds) {
    await db.booking.updateMany({
      where: { id, carArrivedAt: null },
      data: { carArrivedAt: clock.now() },
    });
  }
}
