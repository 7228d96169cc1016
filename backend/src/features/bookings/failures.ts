import type { Transaction } from '../../lib/context';
import { createNotices, type NewNotice } from '../notices';
import { toDriverNotice, toRiderNotice } from './notices';
import { endBookings, type BookingEnding } from './transitions';

export interface BookingFailure extends BookingEnding {
  endReason: 'payment_expired' | 'payment_failed' | 'request_expired';
}

/** Ends bookings that did not get their payment or their answer. The caller locks their rides. */
export async function failBookings(
  transaction: Transaction,
  failures: BookingFailure[],
): Promise<void> {
  await endBookings(transaction, failures);
  await createNotices(transaction, failures.flatMap(buildFailureNotices));
}

function buildFailureNotices({ booking, endReason, at }: BookingFailure): NewNotice[] {
  const isUnanswered = endReason === 'request_expired';
  const notices = [toRiderNotice(booking, isUnanswered ? 'request_expired' : 'payment_failed')];
  // The driver has not heard of a booking that is still `created`.
  if (booking.status === 'requested') {
    notices.push(
      toDriverNotice(booking, isUnanswered ? 'request_missed' : 'request_payment_failed'),
    );
  }
  return notices.map((notice) => ({ ...notice, at }));
}
