import type { Trip, TripPeriod } from '@ekraah/core/api/trips';
import { MEMBER_BOOKING_STATUSES } from '@ekraah/core/entities';
import { summarizeBookings } from '@ekraah/core/rides';
import type { Page, PageQuery } from '@ekraah/core/schema';
import type { Context } from '../../lib/context';
import { requireFound } from '../../lib/errors';
import { mapPage } from '../../lib/pagination';
import { BOOKING_INCLUDE, toBooking } from '../bookings';
import { toRide } from '../rides';
import { PUBLIC_PROFILE_SELECT, toPublicProfile } from '../users';
import { toVehicle } from '../vehicles';
import { listTripKeys } from './trip-keys';

export async function listTrips(
  context: Context,
  userId: string,
  { when = 'upcoming', ...pageQuery }: PageQuery & { when?: TripPeriod },
): Promise<Page<Trip>> {
  const { db, clock } = context;
  const now = clock.now();
  const keyPage = await listTripKeys(context, userId, when, pageQuery);
  const listIds = (role: Trip['role']) =>
    keyPage.items.filter((key) => key.role === role).map((key) => key.id);

  const [rides, bookings] = await Promise.all([
    db.ride.findMany({
      where: { id: { in: keyPage.items.map((key) => key.rideId) } },
      omit: { vertexSeconds: true },
      include: { driver: { select: PUBLIC_PROFILE_SELECT }, vehicle: true },
    }),
    db.booking.findMany({
      where: { OR: [{ id: { in: listIds('rider') } }, { rideId: { in: listIds('driver') } }] },
      include: BOOKING_INCLUDE,
    }),
  ]);

  return mapPage(keyPage, ({ role, id, rideId }): Trip => {
    const ride = requireFound(
      rides.find((row) => row.id === rideId),
      `Ride ${rideId}`,
    );
    const trip = { role, ride: toRide(ride), driver: toPublicProfile(ride.driver) };
    if (role === 'driver') {
      return {
        ...trip,
        vehicle: toVehicle(ride.vehicle, { isPlateVisible: true }),
        totals: summarizeBookings(
          bookings.filter((row) => row.rideId === rideId),
          now,
        ),
      };
    }
    const booking = requireFound(
      bookings.find((row) => row.id === id),
      `Booking ${id}`,
    );
    const isPlateVisible = MEMBER_BOOKING_STATUSES.includes(booking.status);
    return {
      ...trip,
      vehicle: toVehicle(ride.vehicle, { isPlateVisible }),
      booking: toBooking(booking, { ride, viewerId: userId, now }),
    };
  });
}
