import { getDistanceKm, type LatLng, type Path } from '@ekraah/core/geometry';
import { getOverlapShare, MAX_GAP_KM, OVERLAP_RADIUS_KM, type Trip } from '@ekraah/core/matching';
import type { Interval, Outline } from './outline';

// Each bound relies on one fact: at every moment, the car is within `errorKm` of its outline.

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
