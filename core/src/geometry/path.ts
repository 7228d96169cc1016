import { getCoordinateDistanceKm, type LatLng } from './coordinates';

/** A polyline with the cumulative distance at each vertex. */
export interface Path {
  lats: number[];
  lngs: number[];
  vertexKm: number[];
  lengthKm: number;
}

export function createPath(points: readonly LatLng[]): Path {
  const lats = [];
  const lngs = [];
  for (const { lat, lng } of points) {
    lats.push(lat);
    lngs.push(lng);
  }
  return measurePath({ lats, lngs });
}

export function measurePath({ lats, lngs }: Pick<Path, 'lats' | 'lngs'>): Path {
  if (lats.length < 2) {
    throw new RangeError(`lats must hold at least 2 vertices, received ${lats.length}`);
  }
  const vertexKm = [0];
  let lengthKm = 0;
  for (let index = 1; index < lats.length; index++) {
    lengthKm += getCoordinateDistanceKm(
      lats[index - 1]!,
      lngs[index - 1]!,
      lats[index]!,
      lngs[index]!,
    );
    vertexKm.push(lengthKm);
  }
  return { lats, lngs, vertexKm, lengthKm };
}

export function getPathVertex({ lats, lngs }: Path, index: number): LatLng {
  return { lat: lats[index]!, lng: lngs[index]! };
}

/** Index of the segment that contains `alongKm`, clamped to the first and last segments. */
export function findSegmentIndex(path: Path, alongKm: number): number {
  let low = 0;
  let high = path.vertexKm.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (path.vertexKm[middle]! <= alongKm) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Linearly interpolates `vertexValues`, which holds one value per vertex, at `alongKm`. */
export function interpolateAlongPath(
  path: Path,
  vertexValues: ArrayLike<number>,
  alongKm: number,
  index = findSegmentIndex(path, alongKm),
): number {
  const startKm = path.vertexKm[index]!;
  const segmentKm = path.vertexKm[index + 1]! - startKm;
  const fraction = segmentKm === 0 ? 0 : clampFraction((alongKm - startKm) / segmentKm);
  return vertexValues[index]! + fraction * (vertexValues[index + 1]! - vertexValues[index]!);
}

export function getPointAlongPath(path: Path, alongKm: number): LatLng {
  const index = findSegmentIndex(path, alongKm);
  return {
    lat: interpolateAlongPath(path, path.lats, alongKm, index),
    lng: interpolateAlongPath(path, path.lngs, alongKm, index),
  };
}

export function slicePath(path: Path, fromKm: number, toKm: number): LatLng[] {
  const points = [getPointAlongPath(path, fromKm)];
  const lastIndex = findSegmentIndex(path, toKm);
  for (let index = findSegmentIndex(path, fromKm) + 1; index <= lastIndex; index++) {
    points.push(getPathVertex(path, index));
  }
  points.push(getPointAlongPath(path, toKm));
  return points;
}

function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}
