import type { Booking } from '@ekraah/core/entities';
import { getCo2SavedKg, getFuelSavedLitres } from '@ekraah/core/fares';
import { runTransaction, type Context, type Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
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

async function addToUserTotals({ db }: Transaction, booking: Row.Booking): Promise<void> {
  const savings = {
    co2SavedKg: { increment: booking.co2SavedKg },
    fuelSavedLitres: { increment: booking.fuelSavedLitres },
  };
  await db.user.update({
    where: { id: booking.riderId },
    data: { ...savings, tripCount: { increment: 1 } },
  });
  // A ride is one trip for its driver, however many riders it carries.
  const dropCount = await db.booking.count({
    where: { rideId: booking.rideId, status: 'dropped' },
  });
  await db.user.update({
    where: { id: booking.driverId },
    data: { ...savings, tripCount: { increment: dropCount === 1 ? 1 : 0 } },
  });
}
