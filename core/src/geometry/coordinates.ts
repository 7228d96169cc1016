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

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: LatLng, to: LatLng): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latSine ** 2 + cosines * lngSine ** 2));
}

export function getKmPerDegreeLng(lat: number): number {
  return KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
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

export function isInBounds({ lat, lng }: LatLng, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}
