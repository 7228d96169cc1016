import {
  backdateTransaction,
  runTransaction,
  type Context,
  type Transaction,
} from '../../lib/context';
import type { Row } from '../../lib/database';
import { SWEEP_BATCH_SIZE } from '../../lib/sweep';
import { createNotices } from '../notices';
import { lockRide } from '../rides';
import { toDriverNotice, toRiderNotice } from './notices';
import { endBooking } from './transitions';

export interface LockedBooking {
  ride: Row.Ride;
  booking: Row.Booking;
}

/** Locks a ride and applies the due deadlines of its seats, so that no action waits for the sweep. */
export async function lockRideSeats(transaction: Transaction, rideId: string): Promise<Row.Ride> {
  const ride = await lockRide(transaction, rideId);
  await expireRideClaims(transaction, rideId);
  return ride;
}

/** Locks rides in the order of their ids, which prevents deadlocks, and returns them by id. */
export async function lockRidesInOrder(
  transaction: Transaction,
  rideIds: string[],
): Promise<Map<string, Row.Ride>> {
  const rides = new Map<string, Row.Ride>();
  for (const rideId of new Set(rideIds.toSorted())) {
    rides.set(rideId, await lockRideSeats(transaction, rideId));
  }
  return rides;
}

export async function lockBooking(
  transaction: Transaction,
  { id, rideId }: Pick<Row.Booking, 'id' | 'rideId'>,
): Promise<LockedBooking> {
  const ride = await lockRideSeats(transaction, rideId);
  return { ride, booking: await transaction.db.booking.findUniqueOrThrow({ where: { id } }) };
}

/** Expires seat locks, unpaid bookings and unanswered requests. */
export async function expireDueClaims(context: Context): Promise<number> {
  const claims = await context.db.seatClaim.findMany({
    where: { expiresAt: { lte: context.clock.now() } },
    select: { rideId: true },
    orderBy: { expiresAt: 'asc' },
    take: SWEEP_BATCH_SIZE,
  });
  for (const rideId of new Set(claims.map((claim) => claim.rideId))) {
    await runTransaction(context, (transaction) => lockRideSeats(transaction, rideId));
  }
  return claims.length;
}

async function expireRideClaims(transaction: Transaction, rideId: string): Promise<void> {
  const { db, clock } = transaction;
  const claims = await db.seatClaim.findMany({
    where: { rideId, expiresAt: { lte: clock.now() } },
    select: { lockId: true },
  });
  if (claims.length === 0) return;

  const lockIds = { in: claims.map((claim) => claim.lockId) };
  await db.seatLock.updateMany({
    where: { id: lockIds, status: 'active' },
    data: { status: 'expired' },
  });
  for (const booking of await db.booking.findMany({ where: { lockId: lockIds } })) {
    const deadline = booking.expiresAt ?? clock.now();
    await expireBooking(backdateTransaction(transaction, deadline), booking);
  }
  await db.seatClaim.deleteMany({ where: { lockId: lockIds } });
}

async function expireBooking(transaction: Transaction, booking: Row.Booking): Promise<void> {
  if (booking.status === 'created') {
    await transaction.db.seatLock.update({
      where: { id: booking.lockId },
      data: { status: 'expired' },
    });
    await endBooking(transaction, booking, 'payment_expired');
    await createNotices(transaction, [toRiderNotice(booking, 'payment_failed')]);
  } else if (booking.acceptedAt) {
    await failPayment(transaction, booking);
  } else {
    await endBooking(transaction, booking, 'request_expired');
    await createNotices(transaction, [
      toRiderNotice(booking, 'request_expired'),
      toDriverNotice(booking, 'request_missed'),
    ]);
  }
}

export async function failPayment(transaction: Transaction, booking: Row.Booking): Promise<void> {
  await endBooking(transaction, booking, 'payment_failed');
  const notices = [toRiderNotice(booking, 'payment_failed')];
  if (booking.status === 'requested') {
    notices.push(toDriverNotice(booking, 'request_payment_failed'));
  }
  await createNotices(transaction, notices);
}
