import type { RideDetail, TripEndsQuery } from '@ekraah/core/api/ride-detail';
import { LIVE_BOOKING_STATUSES, MEMBER_BOOKING_STATUSES } from '@ekraah/core/entities';
import type { LatLng } from '@ekraah/core/geometry';
import { findViewRefusal, getClaimRange, isSameGenderRide } from '@ekraah/core/matching';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { createFieldError, requireFound } from '../../lib/errors';
import { createRefusalError, loadOccupancy, quoteRide } from '../quotes';
import { toRide } from '../rides';
import { PUBLIC_PROFILE_SELECT, toPublicProfile } from '../users';
import { toVehicle } from '../vehicles';
import { buildSeatMap } from './seat-map';
import { listRideStops } from './stops';
import { getViewerState } from './viewer-state';

const COORDINATE_FIELDS = ['fromLat', 'fromLng', 'toLat', 'toLng'] as const;

export async function getRideDetail(
  context: Context,
  user: Row.User,
  rideId: string,
  query: TripEndsQuery,
): Promise<RideDetail> {
  const tripEnds = parseTripEnds(query);
  const [row, { blockedUserIds, ...occupancy }] = await Promise.all([
    loadRideWithBookings(context, rideId),
    loadOccupancy(context, rideId, user.id),
  ]);
  const ride = { ...row, ...occupancy };
  const rider = { ...user, blockedUserIds };
  const isDriver = ride.driverId === user.id;
  const ownBooking = ride.bookings.find((booking) => booking.rider.id === user.id) ?? null;

  const viewRefusal = isDriver || ownBooking ? null : findViewRefusal(ride, rider);
  if (viewRefusal) throw createRefusalError(viewRefusal);

  const members = ride.bookings
    .filter((booking) => MEMBER_BOOKING_STATUSES.includes(booking.status))
    .map((booking) => toPublicProfile(booking.rider));
  const membersById = new Map(members.map((member) => [member.id, member]));
  const quote = tripEnds && quoteRide(context, ride, tripEnds.from, tripEnds.to);
  const seats = buildSeatMap(ride, getClaimRange(ride, quote ?? ownBooking), membersById, user.id);
  return {
    ride: toRide(ride),
    driver: toPublicProfile(ride.driver),
    vehicle: toVehicle(ride.vehicle, { isPlateVisible: isDriver || membersById.has(user.id) }),
    coRiders: [...membersById.values()].filter((member) => member.id !== user.id),
    seats,
    quote,
    stops: listRideStops(context, ride),
    isSameGender: isSameGenderRide(ride),
    viewer: getViewerState(
      { ride, rider, ownBooking, quote, isOffRoute: tripEnds !== null && !quote, seats },
      context.clock.now(),
    ),
  };
}

function parseTripEnds(query: TripEndsQuery): { from: LatLng; to: LatLng } | null {
  if (COORDINATE_FIELDS.every((field) => query[field] === undefined)) return null;

  const requireCoordinate = (field: keyof TripEndsQuery) => {
    const coordinate = query[field];
    if (coordinate === undefined) throw createFieldError(field, 'required');
    return coordinate;
  };
  return {
    from: { lat: requireCoordinate('fromLat'), lng: requireCoordinate('fromLng') },
    to: { lat: requireCoordinate('toLat'), lng: requireCoordinate('toLng') },
  };
}

/** The ride with its vehicle and its live or completed bookings, newest first. */
async function loadRideWithBookings({ db, clock }: Context, rideId: string) {
  const ride = await db.ride.findUnique({
    where: { id: rideId },
    include: {
      vehicle: true,
      bookings: {
        where: {
          status: { in: [...LIVE_BOOKING_STATUSES, ...MEMBER_BOOKING_STATUSES] },
          OR: [{ expiresAt: null }, { expiresAt: { gt: clock.now() } }],
        },
        orderBy: { id: 'desc' },
        select: {
          id: true,
          status: true,
          pickupKm: true,
          dropKm: true,
          rider: { select: PUBLIC_PROFILE_SELECT },
        },
      },
    },
  });
  return requireFound(ride, `Ride ${rideId}`);
}
