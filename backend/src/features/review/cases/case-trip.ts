import type { CaseTrip } from '@ekraah/core/api/review-cases';
import { encodePolyline, getDistanceKm, type LatLng } from '@ekraah/core/geometry';
import type { DataContext } from '../../../lib/context';
import type { Row } from '../../../lib/database';
import { BOOKING_INCLUDE, toBooking } from '../../bookings';
import { toRide } from '../../rides';
import { toCarPosition } from '../../tracking';
import { toVehicle } from '../../vehicles';
import { USER_CONTACT_SELECT } from '../serializers';
import { requireRideId } from './case-references';

export async function loadCaseTrip(
  context: DataContext,
  reviewCase: Row.ReviewCase,
): Promise<CaseTrip> {
  const ride = await context.db.ride.findUniqueOrThrow({
    where: { id: requireRideId(reviewCase) },
    include: {
      driver: { select: USER_CONTACT_SELECT },
      vehicle: true,
      carPosition: true,
      bookings: {
        where: { confirmedAt: { not: null } },
        include: { ...BOOKING_INCLUDE, rider: { select: USER_CONTACT_SELECT } },
        orderBy: { pickupKm: 'asc' },
      },
    },
  });
  // The driver's view of a booking has no boarding code.
  const view = { ride, viewerId: ride.driverId, now: context.clock.now() };
  const disputedBooking = ride.bookings.find(({ id }) => id === reviewCase.bookingId);
  return {
    ride: toRide(ride),
    driver: ride.driver,
    vehicle: toVehicle(ride.vehicle, { isPlateVisible: true }),
    carPosition: ride.carPosition && toCarPosition(ride.carPosition),
    track: await loadTrack(context, ride.id, disputedBooking?.pickup),
    bookings: ride.bookings.map((booking) => ({
      ...toBooking(booking, view),
      rider: booking.rider,
      carArrivedAt: booking.carArrivedAt?.toISOString() ?? null,
    })),
  };
}

async function loadTrack(
  { db }: DataContext,
  rideId: string,
  pickup: LatLng | undefined,
): Promise<CaseTrip['track']> {
  const pings = await db.locationPing.findMany({
    where: { rideId },
    select: { lat: true, lng: true, at: true },
    orderBy: { revision: 'asc' },
  });
  if (pings.length === 0) return null;
  return {
    polyline: encodePolyline(pings),
    pingCount: pings.length,
    closestApproach: pickup ? findClosestApproach(pings, pickup) : null,
  };
}

function findClosestApproach(pings: (LatLng & { at: Date })[], pickup: LatLng) {
  const { gapKm, at } = pings
    .map((ping) => ({ gapKm: getDistanceKm(ping, pickup), at: ping.at }))
    .reduce((closest, approach) => (approach.gapKm < closest.gapKm ? approach : closest));
  return { gapKm, at: at.toISOString() };
}
