import { trackingEvents } from '@ekraah/core/api/tracking';
import { MAX_BOARDING_CODE_ATTEMPTS } from '@ekraah/core/bookings';
import type { Booking } from '@ekraah/core/entities';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, createFieldError } from '../../lib/errors';
import {
  assertTransition,
  getBooking,
  lockBooking,
  requireBookingRole,
  toRiderNotice,
  transitionBooking,
} from '../bookings';
import { createNotices } from '../notices';
import { assertRideStarted } from './ride-transitions';

export async function pickUpRider(
  context: Context,
  driverId: string,
  bookingId: string,
  { code }: { code?: string },
): Promise<Booking> {
  const identity = await requireBookingRole(context, bookingId, driverId, 'driver');
  const pickedUpWithoutCode = code === undefined;

  const isPickedUp = await runTransaction(context, async (transaction) => {
    const { ride, booking } = await lockBooking(transaction, identity);
    if (booking.status === 'picked_up') return true;
    assertTransition(booking, 'rider_picked_up');
    assertRideStarted(ride);
    if (!pickedUpWithoutCode && !(await checkBoardingCode(transaction, booking, code)))
      return false;

    await transitionBooking(transaction, booking, 'rider_picked_up', {
      pickedUpAt: transaction.clock.now(),
      pickedUpWithoutCode,
    });
    if (pickedUpWithoutCode) {
      await createNotices(transaction, [toRiderNotice(booking, 'picked_up_without_code')]);
    }
    return true;
  });

  // Thrown after the commit, so that the count of wrong codes is not rolled back.
  if (!isPickedUp) throw createFieldError('code', 'wrong_boarding_code');
  const { riderId, rideId } = identity;
  context.realtime.emitToUsers([riderId], trackingEvents.boardingChanged, { rideId });
  return getBooking(context, driverId, bookingId);
}

async function checkBoardingCode(
  { db }: Transaction,
  { id, boardingCode, wrongCodeCount }: Row.Booking,
  code: string,
): Promise<boolean> {
  if (wrongCodeCount >= MAX_BOARDING_CODE_ATTEMPTS) {
    throw new ApiError(
      'boarding_code_attempts_exceeded',
      `Booking ${id} has reached the limit of ${MAX_BOARDING_CODE_ATTEMPTS} wrong codes`,
    );
  }
  if (code === boardingCode) return true;
  await db.booking.update({ where: { id }, data: { wrongCodeCount: { increment: 1 } } });
  return false;
}
