import type { NextCommute } from '@ekraah/core/api/commutes';
import type { Trip } from '@ekraah/core/api/trips';
import { MEMBER_BOOKING_STATUSES } from '@ekraah/core/entities';
import { MINUTE_MS, toIndiaDate } from '@ekraah/core/time';
import { getTripLeg } from '../trips';

interface HomeContent {
  /** The trip on the large card. */
  featuredTrip: Trip | undefined;
  isCommuteFeatured: boolean;
  /** The next occurrence of a commute, if it still needs a ride. */
  unbookedCommute: NextCommute | undefined;
  otherTrips: Trip[];
}

/** Decides what Home shows. `trips` are the upcoming ones, soonest first. */
export function selectHomeContent(
  trips: Trip[],
  nextCommute: NextCommute | null,
  now: Date,
): HomeContent {
  const unbookedCommute =
    nextCommute && needsRide(nextCommute, trips, now) ? nextCommute : undefined;
  const featuredTrip =
    trips.find(isTripUnderWay) ??
    trips.find((trip) => !unbookedCommute || takesPrecedence(trip, unbookedCommute, now));

  return {
    featuredTrip,
    isCommuteFeatured: Boolean(nextCommute && featuredTrip?.booking?.id === nextCommute.bookingId),
    unbookedCommute,
    otherTrips: trips.filter((trip) => trip !== featuredTrip),
  };
}

/** Whether the user drives the ride or has a confirmed seat on it. */
export function isTripMember({ booking }: Trip): boolean {
  return !booking || MEMBER_BOOKING_STATUSES.includes(booking.status);
}

export function isTripUnderWay(trip: Trip): boolean {
  return trip.ride.status === 'started' && isTripMember(trip);
}

function needsRide({ commute, at, bookingId }: NextCommute, trips: Trip[], now: Date): boolean {
  const toleranceMs = commute.toleranceMin * MINUTE_MS;
  const windowStartMs = Date.parse(at) - toleranceMs;
  const windowEndMs = Date.parse(at) + toleranceMs;
  const hasOverlappingTrip = trips
    .map(getTripLeg)
    .some(
      (leg) => Date.parse(leg.startAt) <= windowEndMs && Date.parse(leg.endAt) >= windowStartMs,
    );
  // An occurrence from the offline cache may be over.
  return bookingId === null && !hasOverlappingTrip && windowEndMs >= now.getTime();
}

function takesPrecedence(trip: Trip, commute: NextCommute, now: Date): boolean {
  const { startAt } = getTripLeg(trip);
  return toIndiaDate(startAt) <= toIndiaDate(now) || Date.parse(startAt) < Date.parse(commute.at);
}
