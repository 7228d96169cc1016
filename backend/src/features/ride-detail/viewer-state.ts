import type { BookingRefusal, RideDetail, Seat } from '@ekraah/core/api/ride-detail';
import { LIVE_BOOKING_STATUSES, MEMBER_BOOKING_STATUSES, type Quote } from '@ekraah/core/entities';
import {
  findBookingRefusal,
  getSeatLimit,
  type JoiningRider,
  type OccupiedRide,
} from '@ekraah/core/matching';
import type { Row } from '../../lib/database';

interface RideView {
  ride: OccupiedRide & Pick<Row.Ride, 'distanceKm' | 'arriveAt'>;
  rider: JoiningRider;
  ownBooking: Pick<Row.Booking, 'id' | 'status'> | null;
  quote: Quote | null;
  /** The viewer gave points that do not fit the route. */
  isOffRoute: boolean;
  seats: Seat[];
}

/** Whether the viewer can book what they are looking at, and if not, why. */
export function getViewerState(view: RideView, now: Date): RideDetail['viewer'] {
  // A new lock replaces the viewer's own, so its seats are available to them.
  const availableCount = view.seats.filter((seat) => seat.free || seat.isOwn).length;
  const refusal = findRefusal(view, now) ?? (availableCount === 0 ? 'ride_full' : null);
  return {
    bookingId: view.ownBooking?.id ?? null,
    isMember: isMember(view),
    canBook: refusal === null,
    refusal,
    maxSeatCount: refusal ? 0 : Math.min(availableCount, getSeatLimit(view.ride, view.rider)),
  };
}

function isMember({ ride, rider, ownBooking }: RideView): boolean {
  if (ride.driver.id === rider.id) return true;
  return ownBooking !== null && MEMBER_BOOKING_STATUSES.includes(ownBooking.status);
}

function findRefusal(
  { ride, rider, ownBooking, quote, isOffRoute }: RideView,
  now: Date,
): BookingRefusal | null {
  if (ownBooking && LIVE_BOOKING_STATUSES.includes(ownBooking.status)) return 'already_booked';
  // Without a quote, any part of the route that the car has not passed may still be booked.
  const request = {
    seatCount: 1,
    pickupKm: quote?.pickupKm ?? ride.distanceKm,
    pickupAt: new Date(quote?.pickupAt ?? ride.arriveAt),
  };
  return findBookingRefusal(ride, rider, request, now) ?? (isOffRoute ? 'off_route' : null);
}
