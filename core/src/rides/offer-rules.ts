import type { Gender, RideMode, RideOffer } from '../entities';
import type { FieldErrors } from '../errors';
import { getPriceCapInr } from '../fares';
import { APPROVAL_CUTOFF_MS } from '../matching';
import { DAY_MS, MINUTE_MS } from '../time';

export const MAX_DEPARTURE_LEAD_MS = 90 * DAY_MS;
export const MIN_SEAT_REUSE_KM = 50;

const MIN_RIDE_KM = 1;

// A departure of "now" is slightly in the past by the time that its request arrives.
const DEPARTURE_GRACE_MS = MINUTE_MS;

/** The facts outside an offer that limit it. */
export interface OfferConstraints {
  distanceKm: number;
  vehicleSeatCount: number;
  driverGender: Gender | null;
}

export function getPassengerSeatCount(vehicleSeatCount: number): number {
  return vehicleSeatCount - 1;
}

export function findOfferErrors(
  offer: Pick<RideOffer, 'seatsOffered' | 'pricePerSeatInr' | 'reuseSeats' | 'preferences'>,
  { distanceKm, vehicleSeatCount, driverGender }: OfferConstraints,
): FieldErrors {
  const errors: FieldErrors = {};
  if (distanceKm < MIN_RIDE_KM) {
    errors.destination = 'route_too_short';
  } else if (offer.pricePerSeatInr > getPriceCapInr(distanceKm)) {
    errors.pricePerSeatInr = 'above_price_cap';
  }
  if (offer.seatsOffered > getPassengerSeatCount(vehicleSeatCount)) {
    errors.seatsOffered = 'above_vehicle_seats';
  }
  if (offer.reuseSeats && distanceKm < MIN_SEAT_REUSE_KM) {
    errors.reuseSeats = 'route_too_short_for_reuse';
  }
  if (offer.preferences.sameGenderOnly && driverGender === null) {
    errors['preferences.sameGenderOnly'] = 'driver_gender_unstated';
  }
  return errors;
}

export function findDepartureErrors(departAt: Date, mode: RideMode, now: Date): FieldErrors {
  const leadMs = departAt.getTime() - now.getTime();
  if (leadMs <= -DEPARTURE_GRACE_MS) return { departAt: 'departure_in_past' };
  if (leadMs > MAX_DEPARTURE_LEAD_MS) return { departAt: 'departure_too_far' };
  if (mode === 'approval' && leadMs <= APPROVAL_CUTOFF_MS) {
    return { departAt: 'departure_too_soon_for_approval' };
  }
  return {};
}

export function isDepartureAllowed(departAt: Date, mode: RideMode, now: Date): boolean {
  return findDepartureErrors(departAt, mode, now).departAt === undefined;
}

/** Keeps a stored offer within its limits after new map data has changed its distance. */
export function fitOfferToDistance(offer: RideOffer, distanceKm: number): RideOffer {
  return {
    ...offer,
    pricePerSeatInr: Math.min(offer.pricePerSeatInr, getPriceCapInr(distanceKm)),
    reuseSeats: offer.reuseSeats && distanceKm >= MIN_SEAT_REUSE_KM,
  };
}
