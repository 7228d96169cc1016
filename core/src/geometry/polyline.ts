import polylineCodec from '@mapbox/polyline';
import type { LatLng } from './coordinates';
import { measurePath, type Path } from './path';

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
function decodeVertices(polyline: string): Pick<Path, 'lats' | 'lngs'> {
  const lats = [];
  const lngs = [];
  let latUnits = 0;
  let lngUnits = 0;
  let zigzag = 0;
  let shift = 0;
  for (let position = 0; position < polyline.length; position++) {
    const chunk = polyline.charCodeAt(position) - CHARACTER_OFFSET;
    zigzag |= (chunk & ~CONTINUATION_BIT) << shift;
    shift += CHUNK_BIT_COUNT;
    if (chunk >= CONTINUATION_BIT) continue;

    // Values alternate between a latitude and a longitude.
    const deltaUnits = (zigzag >> 1) ^ -(zigzag & 1);
    if (lats.length === lngs.length) {
      latUnits += deltaUnits;
      lats.push(latUnits / UNITS_PER_DEGREE);
    } else {
      lngUnits += deltaUnits;
      lngs.push(lngUnits / UNITS_PER_DEGREE);
    }
    zigzag = 0;
    shift = 0;
  }
  return { lats, lngs };
}
