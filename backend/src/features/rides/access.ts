import { MEMBER_BOOKING_STATUSES } from '@ekraah/core/entities';
import type { DataContext, Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, requireFound } from '../../lib/errors';

type RideIdentity = Pick<Row.Ride, 'id' | 'driverId'>;

export async function getRide({ db }: DataContext, rideId: string): Promise<Row.Ride> {
  return requireFound(await db.ride.findUnique({ where: { id: rideId } }), `Ride ${rideId}`);
}

/**
 * Serialises every change to rides, their seats and their bookings, and returns the current rows.
 * Locking in the order of their ids prevents deadlocks.
 */
export async function lockRides({ db }: Transaction, rideIds: string[]): Promise<Row.Ride[]> {
  await db.$executeRaw`
    SELECT FROM rides WHERE id = ANY(${rideIds}::uuid[]) ORDER BY id FOR NO KEY UPDATE`;
  return db.ride.findMany({ where: { id: { in: rideIds } }, orderBy: { id: 'asc' } });
}

export async function lockRide(transaction: Transaction, rideId: string): Promise<Row.Ride> {
  const [ride] = await lockRides(transaction, [rideId]);
  return requireFound(ride, `Ride ${rideId}`);
}

export function assertRideDriver(ride: RideIdentity, userId: string): void {
  if (ride.driverId !== userId) {
    throw new ApiError('forbidden', `The caller is not the driver of ride ${ride.id}`);
  }
}

/** The driver, and the riders who are confirmed, picked up or dropped. */
export async function listRideMemberIds(
  { db }: DataContext,
  ride: RideIdentity,
): Promise<string[]> {
  const bookings = await db.booking.findMany({
    where: { rideId: ride.id, status: { in: MEMBER_BOOKING_STATUSES } },
    select: { riderId: true },
  });
  return [ride.driverId, ...new Set(bookings.map((booking) => booking.riderId))];
}

/** Refuses anyone but a member, and returns the ids of all members. */
export async function requireRideMember(
  context: DataContext,
  ride: RideIdentity,
  userId: string,
): Promise<string[]> {
  const memberIds = await listRideMemberIds(context, ride);
  if (!memberIds.includes(userId)) {
    throw new ApiError(
      'forbidden',
      `The caller is not the driver or a confirmed rider of ride ${ride.id}`,
    );
  }
  return memberIds;
}
