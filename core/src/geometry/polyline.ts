import polylineCodec from '@mapbox/polyline';
import type { LatLng } from './coordinates';
import { allocatePath, measurePath, type Path, type PathArrays } from './path';

const PRECISION = 5;
const UNITS_PER_DEGREE = 10 ** PRECISION;
const CHARACTER_OFFSET = 63;
const CHUNK_BIT_COUNT = 5;
const CONTINUATION_BIT = 1 << CHUNK_BIT_COUNT;

export function encodePolyline(points: readonly LatLng[]): string {
  return polylineCodec.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    PRECISION,
  );
}

export function decodePolyline(polyline: string): LatLng[] {
  const { lats, lngs } = decodeVertices(polyline);
  return Array.from(lats, (lat, index) => ({ lat, lng: lngs[index]! }));
}

export function decodePath(polyline: string): Path {
  return measurePath(decodeVertices(polyline));
}

/** The library's decoder allocates an array per vertex, and a search decodes dozens of routes. */
function decodeVertices(polyline: string): PathArrays {
  let valueCount = 0;
  for (let index = 0; index < polyline.length; index++) {
    valueCount += Number(polyline.charCodeAt(index) < CHARACTER_OFFSET + CONTINUATION_BIT);
  }
  const arrays = allocatePath(valueCount >> 1);
  let position = 0;

  function readDeltaUnits(): number {
    let zigzag = 0;
    for (
      let shift = 0, chunk = CONTINUATION_BIT;
      chunk >= CONTINUATION_BIT;
      shift += CHUNK_BIT_COUNT
    ) {
      chunk = polyline.charCodeAt(position++) - CHARACTER_OFFSET;
      zigzag |= (chunk & ~CONTINUATION_BIT) << shift;
    }
    return (zigzag >> 1) ^ -(zigzag & 1);
  }

  let latUnits = 0;
  let lngUnits = 0;
  for (let index = 0; index < arrays.lats.length; index++) {
    latUnits += readDeltaUnits();
    lngUnits += readDeltaUnits();
    arrays.lats[index] = latUnits / UNITS_PER_DEGREE;
    arrays.lngs[index] = lngUnits / UNITS_PER_DEGREE;
  }
  return arrays;
}
