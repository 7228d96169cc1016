export interface LatLng {
  lat: number;
  lng: number;
}

export interface Point extends LatLng {
  label?: string;
}

export interface NamedPoint extends LatLng {
  label: string;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** The service area: a bounding box around India, islands included. */
export const INDIA_BOUNDS: Bounds = { south: 6, west: 68, north: 37.5, east: 97.5 };

const EARTH_RADIUS_KM = 6371.0088;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

// Within this span, the planar distance is much cheaper and differs by at most a few millimetres.
const MAX_PLANAR_DEGREES = 0.1;

/** Equivalent to `Math.hypot`, which is many times slower because it guards against overflow. */
export function getVectorLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

/** Great-circle distance. */
export function getDistanceKm(from: LatLng, to: LatLng): number {
  return getCoordinateDistanceKm(from.lat, from.lng, to.lat, to.lng);
}

export function getCoordinateDistanceKm(
  fromLat: number,
  fromLng: number,
  toLat: number,
  toLng: number,
): number {
  const deltaLat = toLat - fromLat;
  const deltaLng = toLng - fromLng;
  if (Math.abs(deltaLat) + Math.abs(deltaLng) > MAX_PLANAR_DEGREES) {
    return getHaversineKm({ lat: fromLat, lng: fromLng }, { lat: toLat, lng: toLng });
  }
  const eastKm = deltaLng * getKmPerDegreeLng((fromLat + toLat) / 2);
  return getVectorLength(eastKm, deltaLat * KM_PER_DEGREE);
}

function getHaversineKm(from: LatLng, to: LatLng): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latSine ** 2 + cosines * lngSine ** 2));
}

export function getKmPerDegreeLng(lat: number): number {
  // The cosine's series is several times faster than Math.cos, and within 1e-10 of it in India.
  const x2 = (lat * RADIANS_PER_DEGREE) ** 2;
  const cosine =
    1 + x2 * (-1 / 2 + x2 * (1 / 24 + x2 * (-1 / 720 + x2 * (1 / 40_320 + x2 * (-1 / 3_628_800)))));
  return KM_PER_DEGREE * cosine;
}

/** Compass bearing in [0, 360), clockwise from north. */
export function getBearingDegrees(from: LatLng, to: LatLng): number {
  const eastKm = (to.lng - from.lng) * getKmPerDegreeLng((from.lat + to.lat) / 2);
  const northKm = (to.lat - from.lat) * KM_PER_DEGREE;
  return (Math.atan2(eastKm, northKm) / RADIANS_PER_DEGREE + 360) % 360;
}

export function offsetPoint(point: LatLng, eastKm: number, northKm: number): LatLng {
  return {
    lat: point.lat + northKm / KM_PER_DEGREE,
    lng: point.lng + eastKm / getKmPerDegreeLng(point.lat),
  };
}

export function getBounds(points: Iterable<LatLng>): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lng } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

export function getBoundsAround({ lat, lng }: LatLng, radiusKm: number): Bounds {
  const latSpan = radiusKm / KM_PER_DEGREE;
  const lngSpan = radiusKm / getKmPerDegreeLng(lat);
  return { south: lat - latSpan, west: lng - lngSpan, north: lat + latSpan, east: lng + lngSpan };
}

export function isInBounds({ lat, lng }: LatLng, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** Five decimal places are about a metre. */
export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
