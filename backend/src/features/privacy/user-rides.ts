import type { Prisma } from '../../lib/database';

/** Matches the rides that a user drove, or on which they had a confirmed seat. */
export function buildUserRideFilter(userId: string): Prisma.RideWhereInput {
  return {
    OR: [
      { driverId: userId },
      { bookings: { some: { riderId: userId, confirmedAt: { not: null } } } },
    ],
  };
}
