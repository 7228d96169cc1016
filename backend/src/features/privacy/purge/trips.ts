import { DEFAULT_PREFERENCES } from '@ekraah/core/entities';
import type { NamedPoint } from '@ekraah/core/geometry';
import { ERASED_POINT, ERASED_POLYLINE } from '@ekraah/core/privacy';
import { Prisma, type Row } from '../../../lib/database';
import type { PurgeScope } from './purge-scope';

const ERASED_POINT_SQL = Prisma.sql`${JSON.stringify(ERASED_POINT)}::jsonb`;

type BookingStops = Pick<Row.Booking, 'id' | 'pickup' | 'drop'> & { waypointLabels: string[] };

export async function anonymizeBookings(scope: PurgeScope): Promise<void> {
  const { db, userIds, anyUser } = scope;
  // The driver's route stays, so a kilometre or a time along it would still locate the rider.
  await db.$executeRaw`
    UPDATE bookings SET
      pickup = ${ERASED_POINT_SQL}, "drop" = ${ERASED_POINT_SQL},
      pickup_km = 0, drop_km = segment_km, pickup_at = rides.depart_at, drop_at = rides.arrive_at,
      car_arrived_at = NULL, boarding_code = NULL, decline_reason = NULL,
      picked_up_at = CASE WHEN picked_up_at IS NOT NULL THEN rides.started_at END,
      ended_at = CASE WHEN picked_up_at IS NULL THEN bookings.ended_at ELSE rides.arrive_at END
    FROM rides WHERE rides.id = ride_id AND rider_id = ANY(${userIds}::uuid[])`;
  await db.booking.updateMany({
    where: { driverId: anyUser, declineReason: { not: null } },
    data: { declineReason: null },
  });
  await replaceCopiedWaypoints(scope);
}

/**
 * A rider who joined or left at one of the driver's own places has a copy of it. A nearby public
 * place replaces that copy, so the rider's history still says where they travelled.
 */
async function replaceCopiedWaypoints({ db, userIds, findPublicPoint }: PurgeScope): Promise<void> {
  const bookings = await db.$queryRaw<BookingStops[]>`
    SELECT bookings.id, pickup, "drop", labels AS "waypointLabels"
    FROM bookings JOIN rides ON rides.id = ride_id, LATERAL (
      SELECT array_agg(waypoint ->> 'label') AS labels
      FROM jsonb_array_elements(via || origin || destination) waypoint
    ) waypoints
    WHERE bookings.driver_id = ANY(${userIds}::uuid[])
      AND ARRAY[pickup ->> 'label', "drop" ->> 'label'] && labels
    FOR NO KEY UPDATE OF bookings`;

  function replaceIfCopied(stop: NamedPoint, waypointLabels: string[]): NamedPoint {
    if (!waypointLabels.includes(stop.label)) return stop;
    const { lat, lng, label } = findPublicPoint(stop);
    return { lat, lng, label };
  }

  const replacements = bookings.map(({ id, pickup, drop, waypointLabels }) => ({
    id,
    pickup: replaceIfCopied(pickup, waypointLabels),
    drop: replaceIfCopied(drop, waypointLabels),
  }));
  await db.$executeRaw`
    UPDATE bookings SET pickup = replacement.pickup, "drop" = replacement."drop"
    FROM jsonb_to_recordset(${JSON.stringify(replacements)}::jsonb)
      AS replacement (id uuid, pickup jsonb, "drop" jsonb)
    WHERE bookings.id = replacement.id`;
}

/** A lock stays only where a booking refers to it, and then repeats that booking's segment. */
export async function anonymizeSeatLocks({ db, userIds }: PurgeScope): Promise<void> {
  // In a deleteMany, Prisma turns `booking: null` into NOT IN, which reads every booking.
  await db.$executeRaw`
    DELETE FROM seat_locks
    WHERE NOT EXISTS (SELECT FROM bookings WHERE lock_id = seat_locks.id) AND (
      rider_id = ANY(${userIds}::uuid[])
      OR ride_id = ANY(ARRAY(SELECT id FROM rides WHERE driver_id = ANY(${userIds}::uuid[])))
    )`;
  await db.$executeRaw`
    UPDATE seat_locks SET segment = segment || jsonb_build_object(
      'pickup', pickup, 'drop', "drop", 'pickupKm', pickup_km, 'dropKm', drop_km,
      'pickupAt', pickup_at, 'dropAt', drop_at
    )
    FROM bookings
    WHERE lock_id = seat_locks.id
      AND (bookings.rider_id = ANY(${userIds}::uuid[]) OR bookings.driver_id = ANY(${userIds}::uuid[]))`;
}

/** Rides stay, without their places, because other people's bookings and chats belong to them. */
export async function anonymizeRides({ db, userIds }: PurgeScope): Promise<void> {
  await db.$executeRaw`
    UPDATE rides SET
      origin = ${ERASED_POINT_SQL}, destination = ${ERASED_POINT_SQL}, via = '[]',
      polyline = ${ERASED_POLYLINE},
      vertex_seconds = ARRAY[0, extract(epoch FROM arrive_at - depart_at)::integer],
      preferences = ${JSON.stringify(DEFAULT_PREFERENCES)}::jsonb,
      series_id = NULL, series_date = NULL
    WHERE driver_id = ANY(${userIds}::uuid[])`;
}
