import type { BookingStatus } from '../entities';
import { addMilliseconds, DAY_MS, SECOND_MS } from '../time';

export const PING_INTERVAL_MS = 5 * SECOND_MS;
const STALE_POSITION_MS = 30 * SECOND_MS;
const PING_RETENTION_MS = 7 * DAY_MS;

/** Statuses in which a rider receives the car's position. */
export const TRACKING_BOOKING_STATUSES: BookingStatus[] = ['confirmed', 'picked_up'];

export function isPositionStale(at: Date, now: Date): boolean {
  return now >= addMilliseconds(at, STALE_POSITION_MS);
}

export function getPingPurgeTime(rideEndedAt: Date): Date {
  return addMilliseconds(rideEndedAt, PING_RETENTION_MS);
}
