import type { Row } from '../../../lib/database';
import { requireFound } from '../../../lib/errors';

export function requireRideId({ id, rideId }: Row.ReviewCase): string {
  return requireFound(rideId, `The ride of case ${id}`);
}

export function requireBookingId({ id, bookingId }: Row.ReviewCase): string {
  return requireFound(bookingId, `The booking of case ${id}`);
}
