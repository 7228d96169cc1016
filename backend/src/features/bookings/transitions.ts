import {
  getNextBookingStatus,
  isAwaitingConfirmation,
  type BookingEvent,
} from '@ekraah/core/bookings';
import type { BookingEndReason, BookingStatus } from '@ekraah/core/entities';
import type { Transaction } from '../../lib/context';
import type { Prisma, Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { requestReconciliation } from '../payments';

// Every write in this file requires the lock of the booking's ride.

type BookingChanges = Omit<Prisma.BookingUpdateInput, 'status'>;

/** Refuses an event that the booking's status does not allow, and returns the next status. */
export function assertTransition(booking: Row.Booking, event: BookingEvent): BookingStatus {
  const nextStatus = getNextBookingStatus(booking.status, event);
  if (!nextStatus) {
    throw new ApiError(
      'booking_state_conflict',
      `Booking ${booking.id} has status ${booking.status}, which does not allow ${event}`,
    );
  }
  return nextStatus;
}

export function transitionBooking(
  { db }: Transaction,
  booking: Row.Booking,
  event: BookingEvent,
  changes: BookingChanges,
): Promise<Row.Booking> {
  return db.booking.update({
    where: { id: booking.id },
    data: { ...changes, status: assertTransition(booking, event) },
  });
}

/**
 * Declines or cancels a booking, frees its seats and releases its authorisation.
 * The caller settles a payment that was already captured.
 */
export async function endBooking(
  transaction: Transaction,
  booking: Row.Booking,
  endReason: BookingEndReason,
  changes: BookingChanges = {},
): Promise<void> {
  await transitionBooking(transaction, booking, endReason, {
    ...changes,
    endReason,
    expiresAt: null,
    boardingCode: null,
    endedAt: transaction.clock.now(),
  });
  await freeSeats(transaction, booking);
  if (isAwaitingConfirmation(booking.status)) await requestReconciliation(transaction, booking.id);
}

export async function freeSeats({ db }: Transaction, { lockId }: Row.Booking): Promise<void> {
  await db.seatClaim.deleteMany({ where: { lockId } });
}

/** A booking's claims carry its deadline, which is how search and the sweep see it. */
export async function syncClaimExpiry(
  { db }: Transaction,
  { lockId, expiresAt }: Row.Booking,
): Promise<void> {
  await db.seatClaim.updateMany({ where: { lockId }, data: { expiresAt } });
}
