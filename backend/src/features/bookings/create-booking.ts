import type { Booking } from '@ekraah/core/entities';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { openPayment } from '../payments';
import { assertCanJoinRide } from '../quotes';
import { assertNoScheduleConflict } from '../rides';
import { assertCanTravel, lockUser } from '../users';
import { getBooking, requireOwnSeatLock } from './access';
import { lockRideSeats } from './locking';
import { reconcileBeforeResponse } from './payment-events';

export async function createBooking(
  context: Context,
  riderId: string,
  lockId: string,
): Promise<Booking> {
  const { rideId } = await requireOwnSeatLock(context, riderId, lockId);

  const booking = await runTransaction(context, async (transaction) => {
    const rider = await lockUser(transaction, riderId);
    const ride = await lockRideSeats(transaction, rideId);
    const seatLock = await transaction.db.seatLock.findUniqueOrThrow({
      where: { id: lockId },
      include: { booking: true },
    });
    return seatLock.booking ?? consumeSeatLock(transaction, { rider, ride, seatLock });
  });

  await reconcileBeforeResponse(context, booking.id);
  return getBooking(context, riderId, booking.id);
}

async function consumeSeatLock(
  transaction: Transaction,
  { rider, ride, seatLock }: { rider: Row.User; ride: Row.Ride; seatLock: Row.SeatLock },
): Promise<Row.Booking> {
  const { db, clock } = transaction;
  const { id: lockId, segment, seatNos, status, expiresAt } = seatLock;
  assertCanTravel(rider);
  if (status !== 'active') {
    throw new ApiError('seat_lock_expired', `Seat lock ${lockId} has status ${status}`);
  }
  // The rider's profile, blocks and other trips may have changed since the seats were locked.
  await assertCanJoinRide(transaction, ride, rider, { ...segment, seatCount: seatNos.length });
  const pickupAt = new Date(segment.pickupAt);
  const dropAt = new Date(segment.dropAt);
  await assertNoScheduleConflict(transaction, rider.id, { startAt: pickupAt, endAt: dropAt });

  await db.seatLock.update({ where: { id: lockId }, data: { status: 'spent' } });
  const booking = await db.booking.create({
    data: {
      ...segment,
      pickupAt,
      dropAt,
      lockId,
      rideId: ride.id,
      riderId: rider.id,
      driverId: ride.driverId,
      seatNos,
      amountInr: seatNos.length * segment.farePerSeatInr,
      status: 'created',
      expiresAt,
      createdAt: clock.now(),
    },
  });
  await openPayment(transaction, booking);
  return booking;
}
