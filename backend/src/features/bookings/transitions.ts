import {
  getNextBookingStatus,
  isAwaitingConfirmation,
  type BookingEvent,
} from '@ekraah/core/bookings';
import type { BookingEndReason, BookingStatus } from '@ekraah/core/entities';
import { updateRows } from '../../lib/batch-update';
import { getOnlyItem } from '../../lib/collections';
import type { Transaction } from '../../lib/context';
import type { Row } from '../../lib/database';
import { ApiError } from '../../lib/errors';
import { requestReconciliation } from '../payments';

// Every write in this file requires the lock of the booking's ride.

type BookingChanges = Partial<Omit<Row.Booking, 'status'>>;

export interface BookingEnding {
  booking: Row.Booking;
  endReason: BookingEndReason;
  declineReason?: string;
  /** Defaults to now. */
  at?: Date;
}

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

export function transitionBookings(
  transaction: Transaction,
  transitions: { booking: Row.Booking; event: BookingEvent; changes: BookingChanges }[],
): Promise<Row.Booking[]> {
  return updateRows(
    transaction,
    'bookings',
    transitions.map(({ booking, event, changes }) => ({
      row: booking,
      changes: { ...changes, status: assertTransition(booking, event) },
    })),
  );
}

export async function transitionBooking(
  transaction: Transaction,
  booking: Row.Booking,
  event: BookingEvent,
  changes: BookingChanges,
): Promise<Row.Booking> {
  return getOnlyItem(await transitionBookings(transaction, [{ booking, event, changes }]));
}

/**
 * Declines or cancels bookings, frees their seats and releases their authorisations.
 * The caller settles the payments that were already captured.
 */
export async function endBookings(
  transaction: Transaction,
  endings: BookingEnding[],
): Promise<void> {
  if (endings.length === 0) return;
  await transitionBookings(
    transaction,
    endings.map(({ booking, endReason, declineReason, at = transaction.clock.now() }) => ({
      booking,
      event: endReason,
      changes: { endReason, declineReason, expiresAt: null, boardingCode: null, endedAt: at },
    })),
  );
  const bookings = endings.map(({ booking }) => booking);
  await freeSeats(transaction, bookings);
  await requestReconciliation(
    transaction,
    bookings.filter(({ status }) => isAwaitingConfirmation(status)).map(({ id }) => id),
  );
}

export async function freeSeats({ db }: Transaction, bookings: Row.Booking[]): Promise<void> {
  await db.seatClaim.deleteMany({
    where: { lockId: { in: bookings.map(({ lockId }) => lockId) } },
  });
}

/** A booking's claims carry its deadline, which is how search and the sweep see it. */
export async function syncClaimExpiry(
  { db }: Transaction,
  { lockId, expiresAt }: Row.Booking,
): Promise<void> {
  await db.seatClaim.updateMany({ where: { lockId }, data: { expiresAt } });
}
