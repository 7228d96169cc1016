import { isDisputeWindowOpen } from '../bookings';
import type { BookingStatus } from '../entities';

interface DisputedBooking {
  status: BookingStatus;
  pickupAt: Date;
  paidInr: number;
  refundedInr: number;
}

/** A rider who gave up waiting and cancelled can still dispute the half that was kept. */
export function findDisputeRefusal(booking: DisputedBooking, rideEndedAt: Date | null, now: Date) {
  if (booking.paidInr === booking.refundedInr) return 'nothing_to_dispute';
  if (booking.status === 'confirmed' && now < booking.pickupAt) return 'dispute_too_early';
  return isDisputeWindowOpen(rideEndedAt, now) ? null : 'dispute_too_late';
}
