import { getDistanceKm, type LatLng } from './coordinates';
import { decodePolyline } from './polyline';

/** A polyline with the cumulative distance at each vertex. */
export interface Path {
  lats: Float64Array;
  lngs: Float64Array;
  vertexKm: Float64Array;
  lengthKm: number;
}

export function createPath(points: readonly LatLng[]): Path {
  if (points.length < 2) {
    throw new RangeError(`points must hold at least 2 vertices, received ${points.length}`);
  }
  const lats = new Float64Array(points.length);
  const lngs = new Float64Array(points.length);
  const vertexKm = new Float64Array(points.length);
  let lengthKm = 0;
  points.forEach((point, index) => {
    lengthKm += index === 0 ? 0 : getDistanceKm(points[index - 1]!, point);
    lats[index] = point.lat;
    lngs[index] = point.lng;
    vertexKm[index] = lengthKm;
  });
  return { lats, lngs, vertexKm, lengthKm };
}

export function decodePath(polyline: string): Path {
  return createPath(decodePolyline(polyline));
}

/** Index of the segment that contains `alongKm`, clamped to the first and last segments. */
export function findSegmentIndex(path: Path, alongKm: number): number {
  let low = 0;
  let high = path.vertexKm.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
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
): number {
  const index = findSegmentIndex(path, alongKm);
  const startKm = path.vertexKm[index]!;
  const segmentKm = path.vertexKm[index + 1]! - startKm;
  const fraction = segmentKm === 0 ? 0 : clampFraction((alongKm - startKm) / segmentKm);
  return vertexValues[index]! + fraction * (vertexValues[index + 1]! - vertexValues[index]!);
}

export function getPointAlongPath(path: Path, alongKm: number): LatLng {
  return {
    lat: interpolateAlongPath(path, path.lats, alongKm),
    lng: interpolateAlongPath(path, path.lngs, alongKm),
  };
}

export function slicePath(path: Path, fromKm: number, toKm: number): LatLng[] {
  const points = [getPointAlongPath(path, fromKm)];
  const lastIndex = findSegmentIndex(path, toKm);
  for (let index = findSegmentIndex(path, fromKm) + 1; index <= lastIndex; index++) {
    points.push({ lat: path.lats[index]!, lng: path.lngs[index]! });
  }
  points.push(getPointAlongPath(path, toKm));
  return points;
}

export function clampFraction(value: number): number {
  return Math.min(1, Math.max(0, value));
}
