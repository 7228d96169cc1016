import { getSettlement } from '../bookings';
import type { Booking } from '../entities';
import { DAY_MS } from '../time';
import { isWaitingOrAboard } from './transitions';

/** A driver with this many strikes within `STRIKE_WINDOW_MS` goes to review. */
export const STRIKES_FOR_REVIEW = 3;
export const STRIKE_WINDOW_MS = 30 * DAY_MS;

type BookingState = Pick<Booking, 'status' | 'paidInr' | 'refundedInr' | 'earnedInr'>;

/** Everyone who has not been dropped is made whole, earlier late cancellers and no-shows included. */
export function getRideCancellationRefundInr(booking: BookingState): number {
  return booking.status === 'dropped' ? 0 : getSettlement(booking, 'ride_cancelled').refundInr;
}

export function getRideCancellationCost(bookings: BookingState[]) {
  const refundable = bookings.filter((booking) => getRideCancellationRefundInr(booking) > 0);
  const riderCount = bookings.filter(isWaitingOrAboard).length;
  return {
    riderCount,
    requestCount: bookings.filter(({ status }) => status === 'requested').length,
    refundInr: refundable.reduce((sum, booking) => sum + getRideCancellationRefundInr(booking), 0),
    reversedEarningInr: refundable.reduce((sum, { earnedInr }) => sum + earnedInr, 0),
    givesStrike: riderCount > 0,
  };
}
