import { getDistanceKm, getPathVertex, type LatLng, type Path } from '@ekraah/core/geometry';
import {
  getOverlapSampleCount,
  getOverlapShare,
  getRatingPoints,
  MAX_GAP_KM,
  OVERLAP_RADIUS_KM,
  type RoutedTrip,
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

/** What an outline proves about the ride's exact fit to a trip, if it has one. */
export interface FitBounds {
  /** The pickup is in this part of the outline. */
  pickups: Interval;
  /** At most the distances from the route to the trip's ends. */
  minFromGapKm: number;
  minToGapKm: number;
}

/** Null only if the ride certainly does not match `trip`. */
export function getFitBounds(outline: Outline, trip: Trip): FitBounds | null {
  const { errorKm } = outline;
  const nearPickups = outline.findIntervalNear(trip.from, MAX_GAP_KM + errorKm);
  if (getMinOffsetMs(outline, nearPickups, trip.at) > trip.toleranceMs) return null;

  const nearDrops = outline.findIntervalNear(trip.to, MAX_GAP_KM + errorKm);
  if (nearDrops.end < nearPickups.start) return null;

  // The two nearest points have the least detour, so they win if they are a whole segment apart.
  const from = boundNearestPoint(outline, nearPickups, trip.from);
  const to = boundNearestPoint(outline, nearDrops, trip.to);
  const pickups = isWholeSegmentApart(outline, from.interval.end, to.interval.start)
    ? from.interval
    : { start: nearPickups.start, end: Math.min(nearPickups.end, nearDrops.end) };
  if (getMinOffsetMs(outline, pickups, trip.at) > trip.toleranceMs) return null;
  return { pickups, minFromGapKm: from.minGapKm, minToGapKm: to.minGapKm };
}

/** At least the exact overlap share: a ride that stays far from an end misses the path near it. */
export function getMaxOverlapShareByGaps(
  bounds: FitBounds,
  { from, to, path }: RoutedTrip,
): number {
  const startGapKm = bounds.minFromGapKm - getDistanceKm(from, getPathVertex(path, 0));
  const endGapKm = bounds.minToGapKm - getDistanceKm(to, getPathVertex(path, path.lats.length - 1));
  const missedKm =
    Math.max(0, startGapKm - OVERLAP_RADIUS_KM) + Math.max(0, endGapKm - OVERLAP_RADIUS_KM);
  if (missedKm === 0) return 1;
  // Sampling can overlook half a sample's length at each end.
  return Math.min(1, Math.max(0, 1 - missedKm / path.lengthKm) + 1 / getOverlapSampleCount(path));
}

/** At least the exact share of `riderPath` that overlaps the ride. */
export function getMaxOverlapShare(outline: Outline, riderPath: Path): number {
  return getOverlapShare(riderPath, outline.toPath(), OVERLAP_RADIUS_KM + outline.errorKm);
}

/** The least time between `at` and the car being in `interval`. Infinity if that is empty. */
export function getMinOffsetMs(outline: Outline, interval: Interval, at: Date): number {
  if (interval.start > interval.end) return Infinity;
  const earliestMs = outline.getTimeMs(interval.start) - outline.errorMs;
  const latestMs = outline.getTimeMs(interval.end) + outline.errorMs;
  return Math.max(0, earliestMs - at.getTime(), at.getTime() - latestMs);
}

/** The most time between `at` and the car being in `interval`, which must not be empty. */
export function getMaxOffsetMs(outline: Outline, interval: Interval, at: Date): number {
  const beforeMs = at.getTime() - outline.getTimeMs(interval.start);
  const afterMs = outline.getTimeMs(interval.end) - at.getTime();
  return Math.max(beforeMs, afterMs) + outline.errorMs;
}

/** The part of `interval` in which the exact route may be nearest to `point`, and its least gap. */
function boundNearestPoint(outline: Outline, interval: Interval, point: LatLng) {
  const gapKm = outline.getGapKm(point, interval);
  return {
    interval: outline.findIntervalNear(point, gapKm + 2 * outline.errorKm, interval),
    minGapKm: gapKm - outline.errorKm,
  };
}

function isWholeSegmentApart(outline: Outline, start: number, end: number): boolean {
  if (end <= start) return false;
  const separationKm = getDistanceKm(outline.getPoint(start), outline.getPoint(end));
  return separationKm - 2 * outline.errorKm >= outline.minSegmentKm;
}
