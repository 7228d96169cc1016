import type { BookingStatus, RideStatus } from '../entities';

export type RideEvent = 'start' | 'complete' | 'cancel';

/** The next status, by current status and event. An event that is not listed is refused. */
const RIDE_TRANSITIONS: Record<RideStatus, Partial<Record<RideEvent, RideStatus>>> = {
  scheduled: { start: 'started', cancel: 'cancelled' },
  started: { complete: 'completed', cancel: 'cancelled' },
  completed: {},
  cancelled: {},
};

export function getNextRideStatus(status: RideStatus, event: RideEvent): RideStatus | undefined {
  return RIDE_TRANSITIONS[status][event];
}

export function isWaitingOrAboard({ status }: { status: BookingStatus }): boolean {
  return status === 'confirmed' || status === 'picked_up';
}

/** True once a ride has had a rider, and every rider is dropped or a no-show. */
export function haveAllRidersFinished(bookings: { status: BookingStatus }[]): boolean {
  return (
    !bookings.some(isWaitingOrAboard) &&
    bookings.some(({ status }) => status === 'dropped' || status === 'no_show')
  );
}
