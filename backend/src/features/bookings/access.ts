import type { Booking } from '@ekraah/core/entities';
import type { DataContext } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError, requireFound } from '../../lib/errors';
import { BOOKING_INCLUDE, toBooking } from './serializers';

/** The columns of a booking that never change, and so can be read before its ride is locked. */
type BookingIdentity = Pick<Row.Booking, 'id' | 'rideId' | 'riderId' | 'driverId'>;

export async function requireBookingRole(
  { db }: DataContext,
  bookingId: string,
  userId: string,
  role: 'rider' | 'driver',
): Promise<BookingIdentity> {
  const booking = requireFound(
    await db.booking.findUnique({
      where: { id: bookingId },
      select: { id: true, rideId: true, riderId: true, driverId: true },
    }),
    `Booking ${bookingId}`,
  );
  if (booking[`${role}Id`] !== userId) {
    throw new ApiError('forbidden', `The caller is not the ${role} of booking ${bookingId}`);
  }
  return booking;
}

export async function getBooking(
  { db, clock }: DataContext,
  viewerId: string,
  bookingId: string,
): Promise<Booking> {
  const booking = requireFound(
    await db.booking.findUnique({
      where: { id: bookingId },
      include: { ...BOOKING_INCLUDE, ride: { select: { departAt: true } } },
    }),
    `Booking ${bookingId}`,
  );
  if (viewerId !== booking.riderId && viewerId !== booking.driverId) {
    throw new ApiError(
      'forbidden',
      `The caller is not the rider or driver of booking ${bookingId}`,
    );
  }
  return toBooking(booking, { ride: booking.ride, viewerId, now: clock.now() });
}

export async function requireOwnSeatLock({ db }: DataContext, riderId: string, lockId: string) {
  const seatLock = requireFound(
    await db.seatLock.findUnique({
      where: { id: lockId },
      select: { rideId: true, riderId: true },
    }),
    `Seat lock ${lockId}`,
  );
  if (seatLock.riderId !== riderId) {
    throw new ApiError('forbidden', `The caller is not the rider of seat lock ${lockId}`);
  }
  return seatLock;
}
