import { MEMBER_BOOKING_STATUSES, type Booking } from '../entities';
import { isWaitingOrAboard } from '../lifecycle';

type Instant = Date | string;

type BookingState = Pick<Booking, 'status' | 'seatNos' | 'amountInr' | 'earnedInr'> & {
  expiresAt: Instant | null;
  acceptedAt: Instant | null;
};

export function isPendingRequest(
  { status, acceptedAt, expiresAt }: BookingState,
  now: Date,
): boolean {
  return (
    status === 'requested' && acceptedAt === null && expiresAt !== null && new Date(expiresAt) > now
  );
}

/** The totals over all the bookings of one ride. */
export function summarizeBookings(bookings: BookingState[], now: Date) {
  const memberBookings = bookings.filter(({ status }) => MEMBER_BOOKING_STATUSES.includes(status));
  return {
    // A reused seat counts once.
    seatsBooked: new Set(memberBookings.flatMap(({ seatNos }) => seatNos)).size,
    pendingRequestCount: bookings.filter((booking) => isPendingRequest(booking, now)).length,
    earnedInr: bookings.reduce((sum, { earnedInr }) => sum + earnedInr, 0),
    expectedInr: bookings
      .filter(isWaitingOrAboard)
      .reduce((sum, { amountInr }) => sum + amountInr, 0),
  };
}
