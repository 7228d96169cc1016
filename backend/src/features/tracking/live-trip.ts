import type { LiveTrip } from '@ekraah/core/api/tracking';
import { MEMBER_BOOKING_STATUSES } from '@ekraah/core/entities';
import { TRACKING_BOOKING_STATUSES } from '@ekraah/core/tracking';
import type { Context } from '../../lib/context';
import { requireFound } from '../../lib/errors';
import { BOOKING_INCLUDE, toBooking } from '../bookings';
import { assertRideDriver, getRide, requireRideMember, toRide } from '../rides';
import { getRouteSteps } from '../routing';
import { PUBLIC_PROFILE_SELECT, toPublicProfile } from '../users';
import { toVehicle } from '../vehicles';
import { toCarPosition } from './serializers';

export async function getLiveTrip(
  context: Context,
  userId: string,
  rideId: string,
): Promise<LiveTrip> {
  const { db, clock } = context;
  const row = await db.ride.findUnique({
    where: { id: rideId },
    include: {
      driver: { select: PUBLIC_PROFILE_SELECT },
      vehicle: true,
      carPosition: true,
      // A rider who was dropped may have booked a later part of the same ride.
      bookings: {
        where: { riderId: userId, status: { in: MEMBER_BOOKING_STATUSES } },
        include: BOOKING_INCLUDE,
        orderBy: { id: 'desc' },
        take: 1,
      },
    },
  });
  const ride = requireFound(row, `Ride ${rideId}`);
  await requireRideMember(context, ride, userId);

  const [booking] = ride.bookings;
  const isDriver = ride.driverId === userId;
  const isTracking = isDriver || (booking && TRACKING_BOOKING_STATUSES.includes(booking.status));
  const car = isTracking && ride.status === 'started' ? ride.carPosition : null;
  return {
    role: isDriver ? 'driver' : 'rider',
    ride: toRide(ride),
    driver: toPublicProfile(ride.driver),
    vehicle: toVehicle(ride.vehicle, { isPlateVisible: true }),
    booking: booking && toBooking(booking, { ride, viewerId: userId, now: clock.now() }),
    vertexSeconds: ride.vertexSeconds,
    car: car && toCarPosition(car),
  };
}

export async function getDirections(context: Context, driverId: string, rideId: string) {
  const ride = await getRide(context, rideId);
  assertRideDriver(ride, driverId);
  return { steps: getRouteSteps(context, ride) };
}
