import type { Booking } from '@ekraah/core/entities';
import { getCo2SavedKg, getFuelSavedLitres } from '@ekraah/core/fares';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import {
  freeSeats,
  getBooking,
  lockBooking,
  requireBookingRole,
  toRiderNotice,
  transitionBooking,
  type LockedBooking,
} from '../bookings';
import { createNotices } from '../notices';
import { settleBooking } from '../payments';
import { lockUser } from '../users';
import { completeRideIfFinished } from './complete-ride';
import { addToUserTotals } from './user-totals';

export async function dropRider(
  context: Context,
  driverId: string,
  bookingId: string,
): Promise<Booking> {
  const identity = await requireBookingRole(context, bookingId, driverId, 'driver');

  await runTransaction(context, async (transaction) => {
    // Two users can each be the other's rider, so they are locked in the order of their ids.
    for (const userId of [driverId, identity.riderId].sort()) await lockUser(transaction, userId);
    const { ride, booking } = await lockBooking(transaction, identity);
    if (booking.status === 'dropped') return;

    await dropLockedRider(transaction, { ride, booking });
    await completeRideIfFinished(transaction, ride);
  });
  return getBooking(context, driverId, bookingId);
}

/** The caller locks the driver and the rider, then the ride. */
export async function dropLockedRider(
  transaction: Transaction,
  { ride, booking }: LockedBooking,
): Promise<void> {
  const { db, clock } = transaction;
  const vehicle = await db.vehicle.findUniqueOrThrow({ where: { id: ride.vehicleId } });
  const droppedBooking = await transitionBooking(transaction, booking, 'rider_dropped', {
    co2SavedKg: getCo2SavedKg(booking.seatNos.length, booking.segmentKm),
    fuelSavedLitres: getFuelSavedLitres(booking.seatNos.length, booking.segmentKm, vehicle),
    endedAt: clock.now(),
  });
  // Without reuse a seat has one booking for the whole ride, so its claim outlasts the drop.
  if (ride.reuseSeats) await freeSeats(transaction, booking);
  await settleBooking(transaction, { ride, booking }, 'trip_completed');
  await addToUserTotals(transaction, droppedBooking);
  await createNotices(transaction, [toRiderNotice(booking, 'trip_completed')]);
}
