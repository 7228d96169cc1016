import type { BookingStatus } from '../entities';

export const MAX_STARS = 5;

interface RatingTotals {
  ratingAvg: number;
  ratingCount: number;
}

interface RoutePart {
  pickupKm: number;
  dropKm: number;
}

/** True also for a rider whose ride was cancelled with them aboard. */
export function hasBoarded(booking: {
  status: BookingStatus;
  pickedUpAt: Date | string | null;
}): boolean {
  return booking.status === 'dropped' || booking.pickedUpAt !== null;
}

/** Parts that only touch do not overlap: one rider got off where the other got in. */
export function doPartsOverlap(first: RoutePart, second: RoutePart): boolean {
  return first.pickupKm < second.dropKm && second.pickupKm < first.dropKm;
}

export function addToRatingTotals(
  { ratingAvg, ratingCount }: RatingTotals,
  stars: number,
): RatingTotals {
  // The sum is an integer, so rounding it keeps floating-point error from accumulating.
  const starSum = Math.round(ratingAvg * ratingCount) + stars;
  return { ratingAvg: starSum / (ratingCount + 1), ratingCount: ratingCount + 1 };
}
