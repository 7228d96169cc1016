import type { Roster, RosterEntry, SeatRequest } from '@ekraah/core/api/trips';
import { listViaStops, summarizeBookings } from '@ekraah/core/rides';
import type { Page, PageQuery } from '@ekraah/core/schema';
import type { Context } from '../../lib/context';
import type { Prisma, Row } from '../../lib/database';
import { getKeysetArgs, mapPage, toKeysetPage } from '../../lib/pagination';
import { BOOKING_INCLUDE, toBooking } from '../bookings';
import { assertRideDriver, findHeldRideIds, getRide, toRide } from '../rides';
import { PUBLIC_PROFILE_SELECT, toPublicProfile } from '../users';
import { toVehicle } from '../vehicles';

const ENTRY_INCLUDE = {
  ...BOOKING_INCLUDE,
  rider: { select: PUBLIC_PROFILE_SELECT },
} satisfies Prisma.BookingInclude;

export async function getRoster(
  context: Context,
  driverId: string,
  rideId: string,
): Promise<Roster> {
  const { db, clock } = context;
  const ride = await getRide(context, rideId);
  assertRideDriver(ride, driverId);

  const now = clock.now();
  const [vehicle, bookings, heldRideIds] = await Promise.all([
    db.vehicle.findUniqueOrThrow({ where: { id: ride.vehicleId } }),
    db.booking.findMany({
      where: { rideId, OR: [{ status: 'requested' }, { confirmedAt: { not: null } }] },
      include: ENTRY_INCLUDE,
      orderBy: [{ pickupKm: 'asc' }, { id: 'asc' }],
    }),
    findHeldRideIds(context, [rideId]),
  ]);
  return {
    ride: toRide(ride),
    vehicle: toVehicle(vehicle, { isPlateVisible: true }),
    viaStops: listViaStops(ride),
    entries: bookings.map((booking) => toRosterEntry(booking, ride, now)),
    totals: summarizeBookings(bookings, now),
    isEditable: ride.status === 'scheduled' && !heldRideIds.has(rideId),
  };
}

export async function listRequests(
  { db, clock }: Context,
  driverId: string,
  query: PageQuery,
): Promise<Page<SeatRequest>> {
  const now = clock.now();
  const { afterCursor, orderBy, take } = getKeysetArgs(query, 'expiresAt', 'asc');
  const bookings = await db.booking.findMany({
    where: {
      driverId,
      status: 'requested',
      acceptedAt: null,
      expiresAt: { gt: now },
      ...afterCursor,
    },
    include: { ...ENTRY_INCLUDE, ride: true },
    orderBy,
    take,
  });
  const page = toKeysetPage(bookings, query, ({ expiresAt, id }) => ({ at: expiresAt ?? now, id }));
  return mapPage(page, (booking) => ({
    ...toRosterEntry(booking, booking.ride, now),
    ride: toRide(booking.ride),
  }));
}

function toRosterEntry(
  booking: Prisma.BookingGetPayload<{ include: typeof ENTRY_INCLUDE }>,
  ride: Row.Ride,
  now: Date,
): RosterEntry {
  return {
    booking: toBooking(booking, { ride, viewerId: ride.driverId, now }),
    rider: toPublicProfile(booking.rider),
  };
}
