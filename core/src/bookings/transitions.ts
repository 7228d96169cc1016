import type { BookingEndReason, BookingStatus } from '../entities';

/** An event that declines or cancels a booking is also its end reason. */
export type BookingEvent =
  | BookingEndReason
  | 'request_authorized'
  | 'payment_captured'
  | 'rider_picked_up'
  | 'rider_dropped'
  | 'rider_absent';

/** The next status, by current status and event. An event that is not listed is refused. */
export const BOOKING_TRANSITIONS: Record<
  BookingStatus,
  Partial<Record<BookingEvent, BookingStatus>>
> = {
  created: {
    request_authorized: 'requested',
    payment_captured: 'confirmed',
    // The payment was authorised after the ride stopped taking requests.
    request_expired: 'declined',
    payment_failed: 'cancelled',
    payment_expired: 'cancelled',
    rider_cancelled: 'cancelled',
    ride_cancelled: 'cancelled',
    support_cancelled: 'cancelled',
  },
  requested: {
    payment_captured: 'confirmed',
    request_declined: 'declined',
    request_expired: 'declined',
    request_withdrawn: 'cancelled',
    payment_failed: 'cancelled',
    ride_cancelled: 'cancelled',
    support_cancelled: 'cancelled',
  },
  confirmed: {
    rider_picked_up: 'picked_up',
    rider_absent: 'no_show',
    rider_cancelled: 'cancelled',
    ride_cancelled: 'cancelled',
    support_cancelled: 'cancelled',
  },
  picked_up: {
    rider_dropped: 'dropped',
    ride_cancelled: 'cancelled',
  },
  dropped: {},
  declined: {},
  cancelled: {},
  no_show: {},
};

export function getNextBookingStatus(
  status: BookingStatus,
  event: BookingEvent,
): BookingStatus | undefined {
  return BOOKING_TRANSITIONS[status][event];
}

export function isAwaitingConfirmation(status: BookingStatus): boolean {
  return getNextBookingStatus(status, 'payment_captured') !== undefined;
}

export function getRiderCancellationEvent(status: BookingStatus): BookingEndReason {
  return status === 'requested' ? 'request_withdrawn' : 'rider_cancelled';
}

export function canRiderCancel(status: BookingStatus): boolean {
  return getNextBookingStatus(status, getRiderCancellationEvent(status)) !== undefined;
}
