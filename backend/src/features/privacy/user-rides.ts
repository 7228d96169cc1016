import { Prisma } from '../../lib/database';

/** Selects the ids of the rides that the users drove, or on which they had a confirmed seat. */
export function buildUserRidesQuery(userIds: string[]): Prisma.Sql {
  return Prisma.sql`
    SELECT id FROM rides WHERE driver_id = ANY(${userIds}::uuid[])
    UNION ALL
    SELECT ride_id FROM bookings
    WHERE rider_id = ANY(${userIds}::uuid[]) AND confirmed_at IS NOT NULL`;
}
