import type { Context, Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { requireFound } from '../../lib/errors';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { sweepDueRows } from '../../lib/sweep-due-rows';
import { lockRides } from '../rides';
import { failBookings, type BookingFailure } from './failures';

export interface LockedBooking {
  ride: Row.Ride;
  booking: Row.Booking;
}

/** Locks rides and applies the due deadlines of their seats, so that no action waits for the sweep. */
export async function lockSeatsOfRides(
  transaction: Transaction,
  rideIds: string[],
): Promise<Row.Ride[]> {
  const rides = await lockRides(transaction, rideIds);
  await expireRideClaims(transaction, rideIds);
  return rides;
}

export async function lockRideSeats(transaction: Transaction, rideId: string): Promise<Row.Ride> {
  const [ride] = await lockSeatsOfRides(transaction, [rideId]);
  return requireFound(ride, `Ride ${rideId}`);
}

export async function lockBooking(
  transaction: Transaction,
  { id, rideId }: Pick<Row.Booking, 'id' | 'rideId'>,
): Promise<LockedBooking> {
  const ride = await lockRideSeats(transaction, rideId);
  return { ride, booking: await transaction.db.booking.findUniqueOrThrow({ where: { id } }) };
}

/** Expires seat locks, unpaid bookings and unanswered requests. */
export function expireDueClaims(context: Context): Promise<number> {
  return sweepDueRows(context, expireDueClaims.name, findRideIdsWithDueClaims, lockSeatsOfRides);
}

async function findRideIdsWithDueClaims({ db, clock }: Context, excludedIds: string[]) {
  const claims = await db.seatClaim.findMany({
    where: { expiresAt: { lte: clock.now() }, rideId: { notIn: excludedIds } },
    select: { rideId: true },
    orderBy: { expiresAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });
  return claims.map(({ rideId }) => rideId);
}

async function expireRideClaims(transaction: Transaction, rideIds: string[]): Promise<void> {
  const { db, clock } = transaction;
  const claims = await db.seatClaim.findMany({
    where: { rideId: { in: rideIds }, expiresAt: { lte: clock.now() } },
    select: { lockId: true },
  });
  if (claims.length === 0) return;

  const lockIds = claims.map((claim) => claim.lockId);
  const bookings = await db.booking.findMany({ where: { lockId: { in: lockIds } } });
  const unpaidLockIds = bookings
    .filter(({ status }) => status === 'created')
    .map(({ lockId }) => lockId);
  await db.seatLock.updateMany({
    where: { id: { in: lockIds }, OR: [{ status: 'active' }, { id: { in: unpaidLockIds } }] },
    data: { status: 'expired' },
  });
  await failBookings(
    transaction,
    bookings.map((booking) => ({
      booking,
      endReason: getTimeoutReason(booking),
      at: booking.expiresAt ?? undefined,
    })),
  );
  await db.seatClaim.deleteMany({ where: { lockId: { in: lockIds } } });
}

function getTimeoutReason({ status, acceptedAt }: Row.Booking): BookingFailure['endReason'] {
  if (status === 'created') return 'payment_expired';
  return acceptedAt ? 'payment_failed' : 'request_expired';
}
