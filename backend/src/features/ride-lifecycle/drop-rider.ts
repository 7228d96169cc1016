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
  transitionBookings,
} from '../bookings';
import { createNotices } from '../notices';
import { settleBookings } from '../payments';
import { lockUsers } from '../users';
import { completeFinishedRides } from './complete-ride';
import { addToUserTotals } from './user-totals';

export async function dropRider(
  context: Context,
  driverId: string,
  bookingId: string,
): Promise<Booking> {
  const identity = await requireBookingRole(context, bookingId, driverId, 'driver');

  await runTransaction(context, async (transaction) => {
    await lockUsers(transaction, [driverId, identity.riderId]);
    const { ride, booking } = await lockBooking(transaction, identity);
    if (booking.status === 'dropped') return;

    await dropLockedRiders(transaction, ride, [booking]);
    await completeFinishedRides(transaction, [ride]);
  });
  return getBooking(context, driverId, bookingId);
}

/** The caller locks the driver and the riders, then the ride. */
export async function dropLockedRiders(
  transaction: Transaction,
  ride: Row.Ride,
  bookings: Row.Booking[],
): Promise<void> {
  if (bookings.length === 0) return;
  const { db, clock } = transaction;
  const vehicle = await db.vehicle.findUniqueOrThrow({ where: { id: ride.vehicleId } });
  const droppedBookings = await transitionBookings(
    transaction,
    bookings.map((booking) => ({
      booking,
      event: 'rider_dropped',
      changes: {
        co2SavedKg: getCo2SavedKg(booking.seatNos.length, booking.segmentKm),
        fuelSavedLitres: getFuelSavedLitres(booking.seatNos.length, booking.segmentKm, vehicle),
        endedAt: clock.now(),
      },
    })),
  );
  // Without reuse a seat has one booking for the whole ride, so its claim outlasts the drop.
  if (ride.reuseSeats) await freeSeats(transaction, bookings);
  await settleBookings(
    transaction,
    bookings.map((booking) => ({ ride, booking, reason: 'trip_completed' })),
  );
  await addToUserTotals(transaction, ride.id, droppedBookings);
  await createNotices(
    transaction,
    bookings.map((booking) => toRiderNotice(booking, 'trip_completed')),
  );
}
