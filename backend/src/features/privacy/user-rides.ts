import { Prisma } from '../../lib/database';

/** Selects the ids of the rides that a user drove, or on which they had a confirmed seat. */
export function buildUserRidesQuery(userId: string): Prisma.Sql {
  return Prisma.sql`
    SELECT id FROM rides WHERE driver_id = ${userId}::uuid
    UNION ALL
    SELECT ride_id FROM bookings WHERE rider_id = ${userId}::uuid AND confirmed_at IS NOT NULL`;
}
