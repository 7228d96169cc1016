import { getFirstName, type Notice } from '@ekraah/core/entities';
import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';

type NoticeTrip = NonNullable<Notice['trip']>;

/** Loads the names and trips that `rows` refer to, and returns a function that serialises each. */
export async function loadNoticeSerializer(context: DataContext, rows: Row.Notice[]) {
  const actorNames = await loadFirstNames(
    context,
    rows.flatMap((row) => row.actorId ?? []),
  );
  const bookedTrips = await loadBookedTrips(
    context,
    rows.flatMap((row) => row.bookingId ?? []),
  );
  const rideTrips = await loadRideTrips(
    context,
    rows.flatMap((row) => (row.bookingId ? [] : (row.rideId ?? []))),
  );

  return (row: Row.Notice): Notice => ({
    id: row.id,
    kind: row.kind,
    rideId: row.rideId,
    bookingId: row.bookingId,
    actorName: actorNames.get(row.actorId) ?? null,
    trip: bookedTrips.get(row.bookingId) ?? getSavedTrip(row) ?? rideTrips.get(row.rideId) ?? null,
    details: row.details,
    at: row.at.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  });
}

async function loadFirstNames({ db }: DataContext, userIds: string[]) {
  const users = await db.user.findMany({
    where: { id: { in: userIds }, purgedAt: null },
    select: { id: true, name: true },
  });
  return new Map<string | null, string>(users.map((user) => [user.id, getFirstName(user.name)]));
}

async function loadBookedTrips({ db }: DataContext, bookingIds: string[]) {
  const bookings = await db.booking.findMany({
    where: { id: { in: bookingIds } },
    select: { id: true, pickup: true, drop: true, pickupAt: true },
  });
  return new Map<string | null, NoticeTrip>(
    bookings.map(({ id, pickup, drop, pickupAt }) => [
      id,
      { fromLabel: pickup.label, toLabel: drop.label, at: pickupAt.toISOString() },
    ]),
  );
}

async function loadRideTrips({ db }: DataContext, rideIds: string[]) {
  const rides = await db.ride.findMany({
    where: { id: { in: rideIds } },
    select: { id: true, origin: true, destination: true, departAt: true },
  });
  return new Map<string | null, NoticeTrip>(
    rides.map(({ id, origin, destination, departAt }) => [
      id,
      { fromLabel: origin.label, toLabel: destination.label, at: departAt.toISOString() },
    ]),
  );
}

function getSavedTrip({ details: { from, to, tripAt } }: Row.Notice): NoticeTrip | undefined {
  return from && to && tripAt
    ? { fromLabel: from.label, toLabel: to.label, at: tripAt }
    : undefined;
}
