import { getDistanceKm, type LatLng } from '../geometry';
import { MINUTE_MS } from '../time';

export const BOARDING_CODE_LENGTH = 4;
export const MAX_BOARDING_CODE_ATTEMPTS = 5;

const PICKUP_RADIUS_KM = 1;
export const NO_SHOW_WAIT_MS = 10 * MINUTE_MS;

export function isCarAtPickup(carPosition: LatLng, pickup: LatLng): boolean {
  return getDistanceKm(carPosition, pickup) <= PICKUP_RADIUS_KM;
}

/** The wait runs from the later of the promised pickup time and the car's arrival. */
export function getNoShowAllowedAt(pickupAt: Date, carArrivedAt: Date): Date {
  return new Date(Math.max(pickupAt.getTime(), carArrivedAt.getTime()) + NO_SHOW_WAIT_MS);
}
