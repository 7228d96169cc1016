export const MINIMUM_FARE_INR = 30;
export const SUGGESTED_INR_PER_KM = 4;
export const PRICE_CAP_FACTOR = 1.5;

// Absorbs floating-point error, so that an exact half such as 40.5 never evaluates to 40.4999….
const ROUNDING_EPSILON = 1e-9;

function roundHalfUp(amount: number): number {
  return Math.round(amount + ROUNDING_EPSILON);
}

export function getSuggestedPriceInr(distanceKm: number): number {
  return roundHalfUp(distanceKm * SUGGESTED_INR_PER_KM);
}

export function getPriceCapInr(distanceKm: number): number {
  return Math.floor(PRICE_CAP_FACTOR * getSuggestedPriceInr(distanceKm));
}

interface PricedRide {
  pricePerSeatInr: number;
  distanceKm: number;
}

function getShareInr(ride: PricedRide, segmentKm: number): number {
  return roundHalfUp((ride.pricePerSeatInr * segmentKm) / ride.distanceKm);
}

/** The minimum fare applies even when it exceeds the price of the whole ride. */
export function getFarePerSeatInr(ride: PricedRide, segmentKm: number): number {
  return Math.max(MINIMUM_FARE_INR, getShareInr(ride, segmentKm));
}

export function isMinimumFareApplied(ride: PricedRide, segmentKm: number): boolean {
  return getShareInr(ride, segmentKm) < MINIMUM_FARE_INR;
}
