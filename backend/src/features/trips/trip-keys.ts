import type { Trip, TripPeriod } from '@ekraah/core/api/trips';
import {
  ACTIVE_RIDE_STATUSES,
  LIVE_BOOKING_STATUSES,
  type BookingStatus,
  type RideStatus,
} from '@ekraah/core/entities';
import type { Page, PageQuery } from '@ekraah/core/schema';
import type { DataContext } from '../../lib/context';
import { Prisma } from '../../lib/database';
import { decodeCursor, getPageSize, toKeysetPage, type SortKey } from '../../lib/pagination';

/** `id` and `at` are a ride's id and departure for a driver, and a booking's id and pickup for a rider. */
interface TripKey extends SortKey {
  role: Trip['role'];
  rideId: string;
}

const PERIOD_STATUSES: Record<TripPeriod, { rides: RideStatus[]; bookings: BookingStatus[] }> = {
  upcoming: { rides: ACTIVE_RIDE_STATUSES, bookings: LIVE_BOOKING_STATUSES },
  past: { rides: ['completed'], bookings: ['dropped', 'no_show'] },
  cancelled: { rides: ['cancelled'], bookings: ['declined', 'cancelled'] },
};

/**
 * Merges one index scan for each role and status. Each scan is already in order and stops after one
 * page, so the cost does not grow with the user's history.
 */
export async function listTripKeys(
  { db }: DataContext,
  userId: string,
  period: TripPeriod,
  query: PageQuery,
): Promise<Page<TripKey>> {
  const isAscending = period === 'upcoming';
  const order = isAscending ? Prisma.sql`at, id` : Prisma.sql`at DESC, id DESC`;
  const rowLimit = getPageSize(query) + 1;
  const afterCursor = query.cursor
    ? buildCursorCondition(decodeCursor(query.cursor), isAscending)
    : Prisma.sql`true`;

  const sources = [
    ...PERIOD_STATUSES[period].rides.map(
      (status) => Prisma.sql`
        SELECT 'driver' AS role, id, depart_at AS at, id AS "rideId" FROM rides
        WHERE driver_id = ${userId}::uuid AND status = ${status}::ride_status`,
    ),
    ...PERIOD_STATUSES[period].bookings.map(
      (status) => Prisma.sql`
        SELECT 'rider' AS role, id, pickup_at AS at, ride_id AS "rideId" FROM bookings
        WHERE rider_id = ${userId}::uuid AND status = ${status}::booking_status`,
    ),
  ];
  const scans = sources.map(
    (source) => Prisma.sql`
      (SELECT * FROM (${source}) AS trips WHERE ${afterCursor} ORDER BY ${order} LIMIT ${rowLimit})`,
  );
  const keys = await db.$queryRaw<TripKey[]>`
    ${Prisma.join(scans, ' UNION ALL ')} ORDER BY ${order} LIMIT ${rowLimit}`;
  return toKeysetPage(keys, query, (key) => key);
}

function buildCursorCondition({ at, id }: SortKey, isAscending: boolean): Prisma.Sql {
  const cursor = Prisma.sql`(${at}::timestamptz, ${id}::uuid)`;
  return isAscending ? Prisma.sql`(at, id) > ${cursor}` : Prisma.sql`(at, id) < ${cursor}`;
}
