import polylineCodec from '@mapbox/polyline';
import type { LatLng } from './coordinates';

const PRECISION = 5;

export function encodePolyline(points: readonly LatLng[]): string {
  return polylineCodec.encode(
    points.map(({ lat, lng }) => [lat, lng]),
    PRECISION,
  );
}

export function decodePolyline(polyline: string): LatLng[] {
  return polylineCodec.decode(polyline, PRECISION).map(([lat, lng]) => ({ lat, lng }));
}
