import polylineCodec from '@mapbox/polyline';
import type { LatLng } from './coordinates';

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
  const coordinates = decodeCoordinates(polyline);
  return Array.from({ length: coordinates.length / 2 }, (_value, index) => ({
    lat: coordinates[2 * index]!,
    lng: coordinates[2 * index + 1]!,
  }));
}

/**
 * Alternating latitudes and longitudes. The library's decoder allocates an array per vertex, which
 * is too slow for a search that decodes dozens of routes.
 */
export function decodeCoordinates(polyline: string): number[] {
  const coordinates: number[] = [];
  let latUnits = 0;
  let lngUnits = 0;
  let zigzag = 0;
  let shift = 0;
  for (let index = 0; index < polyline.length; index++) {
    const chunk = polyline.charCodeAt(index) - CHARACTER_OFFSET;
    zigzag |= (chunk & ~CONTINUATION_BIT) << shift;
    shift += CHUNK_BIT_COUNT;
    if (chunk & CONTINUATION_BIT) continue;

    const deltaUnits = (zigzag >> 1) ^ -(zigzag & 1);
    const units =
      coordinates.length % 2 === 0 ? (latUnits += deltaUnits) : (lngUnits += deltaUnits);
    coordinates.push(units / UNITS_PER_DEGREE);
    zigzag = 0;
    shift = 0;
  }
  return coordinates;
}
