import { getKmPerDegreeLng, getVectorLength, KM_PER_DEGREE, type LatLng } from './coordinates';
import { findSegmentIndex, type Path } from './path';

// Distances in this file are planar, in kilometres, with the source point at the origin.

export interface PathProjection {
  /** Distance along the path to the projected point. */
  alongKm: number;
  /** Distance from the source point to the projected point. */
  gapKm: number;
}

// Across India's latitudes, a true distance is at least this share of the planar one.
const MIN_KM_PER_PLANAR_KM = 0.78;
const SKIP_STRIDE = 8;

// Where a stretch uses one road twice, the first pass wins instead of floating-point error.
const GAP_EPSILON_KM = 1e-9;

/** Nearest point to `point` on the segments that intersect [`fromKm`, `toKm`]. */
export function projectOntoPath(
  path: Path,
  point: LatLng,
  fromKm = 0,
  toKm = path.lengthKm,
): PathProjection {
  const kmPerDegreeLng = getKmPerDegreeLng(point.lat);
  const lastIndex = findSegmentIndex(path, toKm);
  let nearest = { alongKm: fromKm, gapKm: Infinity };
  for (let index = findSegmentIndex(path, fromKm); index <= lastIndex;) {
    const { alongKm, gapKm, endGapKm } = projectOntoSegment(path, index, point, kmPerDegreeLng);
    if (gapKm < nearest.gapKm) nearest = { alongKm, gapKm };
    index = skipSegments(path, index + 1, endGapKm - nearest.gapKm);
  }
  return nearest;
}

export interface SegmentGap {
  segmentIndex: number;
  gapKm: number;
}

/**
 * Follows `path` from `startIndex` for as long as it comes nearer to `point`. That is quick, but a
 * later segment may be nearer still.
 */
export function findLocallyNearestSegment(
  path: Path,
  point: LatLng,
  startIndex: number,
): SegmentGap {
  const kmPerDegreeLng = getKmPerDegreeLng(point.lat);
  let gapKm = Infinity;
  let index = startIndex;
  for (; index < path.lats.length - 1; index++) {
    const segmentGapKm = projectOntoSegment(path, index, point, kmPerDegreeLng).gapKm;
    if (segmentGapKm > gapKm) break;
    gapKm = segmentGapKm;
  }
  return { segmentIndex: index - 1, gapKm };
}

/** The gap is capped at `maxGapKm`. A lower cap skips more of the path. */
export function findNearestSegment(path: Path, { lat, lng }: LatLng, maxGapKm: number): SegmentGap {
  const { lats, lngs } = path;
  const kmPerDegreeLng = getKmPerDegreeLng(lat);
  let gapKm = maxGapKm;
  let segmentIndex = 0;
  for (let index = 0; index < lats.length - 1;) {
    const endX = (lngs[index + 1]! - lng) * kmPerDegreeLng;
    const endY = (lats[index + 1]! - lat) * KM_PER_DEGREE;
    const backX = (lngs[index]! - lngs[index + 1]!) * kmPerDegreeLng;
    const backY = (lats[index]! - lats[index + 1]!) * KM_PER_DEGREE;
    const fraction = getNearestFraction(endX, endY, backX, backY);
    const segmentGapKm = getVectorLength(endX + fraction * backX, endY + fraction * backY);
    if (segmentGapKm < gapKm) {
      gapKm = segmentGapKm;
      segmentIndex = index;
    }
    index = skipSegments(path, index + 1, getVectorLength(endX, endY) - gapKm);
  }
  return { segmentIndex, gapKm };
}

/** Distance from `point` to `path`, capped at `maxGapKm`. */
export function getGapToPathKm(path: Path, point: LatLng, maxGapKm: number): number {
  return findNearestSegment(path, point, maxGapKm).gapKm;
}

/** The nearest point of each unbroken stretch of `path` within `radiusKm` of `point`, in order. */
export function projectOntoStretches(
  path: Path,
  point: LatLng,
  radiusKm: number,
): PathProjection[] {
  const kmPerDegreeLng = getKmPerDegreeLng(point.lat);
  const projections: PathProjection[] = [];
  let isStretchOpen = false;

  for (let index = 0; index < path.vertexKm.length - 1;) {
    const { alongKm, gapKm, endGapKm } = projectOntoSegment(path, index, point, kmPerDegreeLng);
    if (isStretchOpen) {
      const lastIndex = projections.length - 1;
      const isNearer = gapKm < projections[lastIndex]!.gapKm - GAP_EPSILON_KM;
      if (isNearer) projections[lastIndex] = { alongKm, gapKm };
    } else if (gapKm <= radiusKm) {
      projections.push({ alongKm, gapKm });
    }
    isStretchOpen = gapKm <= radiusKm && endGapKm <= radiusKm;
    index = skipSegments(path, index + 1, endGapKm - radiusKm);
  }
  return projections;
}

/** The position, from 0 to 1, of the point of a planar segment that is nearest to the origin. */
export function getNearestFraction(
  startX: number,
  startY: number,
  deltaX: number,
  deltaY: number,
): number {
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const dotProduct = -(startX * deltaX + startY * deltaY);
  // Most segments are nearest at an end, which needs no division.
  if (dotProduct <= 0) return 0;
  return dotProduct >= squaredLength ? 1 : dotProduct / squaredLength;
}

function projectOntoSegment(path: Path, index: number, point: LatLng, kmPerDegreeLng: number) {
  const { lats, lngs, vertexKm } = path;
  const startX = (lngs[index]! - point.lng) * kmPerDegreeLng;
  const startY = (lats[index]! - point.lat) * KM_PER_DEGREE;
  const deltaX = (lngs[index + 1]! - lngs[index]!) * kmPerDegreeLng;
  const deltaY = (lats[index + 1]! - lats[index]!) * KM_PER_DEGREE;
  const fraction = getNearestFraction(startX, startY, deltaX, deltaY);
  return {
    alongKm: vertexKm[index]! + fraction * (vertexKm[index + 1]! - vertexKm[index]!),
    gapKm: getVectorLength(startX + fraction * deltaX, startY + fraction * deltaY),
    endGapKm: getVectorLength(startX + deltaX, startY + deltaY),
  };
}

/** The first segment from `startIndex` on that can end `distanceKm` away from that vertex. */
function skipSegments({ vertexKm }: Path, startIndex: number, distanceKm: number): number {
  const targetKm = vertexKm[startIndex]! + distanceKm * MIN_KM_PER_PLANAR_KM;
  let index = startIndex;
  while (index + SKIP_STRIDE < vertexKm.length && vertexKm[index + SKIP_STRIDE]! < targetKm) {
    index += SKIP_STRIDE;
  }
  while (index < vertexKm.length - 1 && vertexKm[index + 1]! < targetKm) index++;
  return index;
}
