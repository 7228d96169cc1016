import { getDistanceKm, type LatLng, type Path } from '@ekraah/core/geometry';
import {
  getOverlapShare,
  getRatingPoints,
  MAX_GAP_KM,
  OVERLAP_RADIUS_KM,
  type Traveller,
  type Trip,
} from '@ekraah/core/matching';
import type { Interval, Outline } from './outline';
import { encodeGender, TENTHS_PER_STAR } from './outline-format';

/** False only if the ride certainly refuses `rider`, whoever else is in the car. */
export function mayAcceptRider(outline: Outline, rider: Traveller, trip: Trip): boolean {
  if (outline.seatsOffered < trip.seatCount) return false;
  const needsSameGender = outline.isSameGender || rider.preferences.sameGenderOnly;
  return !needsSameGender || outline.driverGenderCode === encodeGender(rider.gender);
}

/** At least the points for the driver's exact rating. */
export function getMaxRatingPoints({ driverRatingTenths }: Outline): number {
  return getRatingPoints({
    ratingAvg: driverRatingTenths / TENTHS_PER_STAR,
    ratingCount: driverRatingTenths === 0 ? 0 : 1,
  });
}

// Each bound below relies on one fact: at every moment, the car is within `errorKm` of its outline.

/**
 * At most the exact time between the pickup and `trip.at`. It exceeds the trip's tolerance only
 * if the ride certainly does not match.
 */
export function getMinOffsetMs(outline: Outline, trip: Trip): number {
  const reachKm = MAX_GAP_KM + outline.errorKm;
  const pickups = outline.findIntervalNear(trip.from, reachKm);
  if (getIntervalOffsetMs(outline, pickups, trip.at) > trip.toleranceMs) return Infinity;

  const drops = outline.findIntervalNear(trip.to, reachKm);
  if (drops.end < pickups.start) return Infinity;

  // The two nearest points have the least detour, so they win if they are a whole segment apart.
  const nearestPickups = narrowToNearest(outline, pickups, trip.from);
  const nearestDrops = narrowToNearest(outline, drops, trip.to);
  const possiblePickups = isWholeSegmentApart(outline, nearestPickups.end, nearestDrops.start)
    ? nearestPickups
    : { start: pickups.start, end: Math.min(pickups.end, drops.end) };
  return getIntervalOffsetMs(outline, possiblePickups, trip.at);
}

/** At least the exact share of `riderPath` that overlaps the ride. */
export function getMaxOverlapShare(outline: Outline, riderPath: Path): number {
  return getOverlapShare(riderPath, outline.toPath(), OVERLAP_RADIUS_KM + outline.errorKm);
}

/** The least time between `at` and the car being in `interval`. Infinity if that is empty. */
export function getIntervalOffsetMs(outline: Outline, interval: Interval, at: Date): number {
  if (interval.start > interval.end) return Infinity;
  const earliestMs = outline.getTimeMs(interval.start) - outline.errorMs;
  const latestMs = outline.getTimeMs(interval.end) + outline.errorMs;
  return Math.max(0, earliestMs - at.getTime(), at.getTime() - latestMs);
}

/** The part of `interval` in which the exact route may be nearest to `point`. */
function narrowToNearest(outline: Outline, interval: Interval, point: LatLng): Interval {
  const radiusKm = outline.getGapKm(point, interval) + 2 * outline.errorKm;
  return outline.findIntervalNear(point, radiusKm, interval);
}

function isWholeSegmentApart(outline: Outline, start: number, end: number): boolean {
  if (end <= start) return false;
  const separationKm = getDistanceKm(outline.getPoint(start), outline.getPoint(end));
  return separationKm - 2 * outline.errorKm >= outline.minSegmentKm;
}
