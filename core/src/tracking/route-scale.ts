import { getBearingDegrees, getPointAlongPath, type LatLng, type Path } from '../geometry';

const BEARING_SPAN_KM = 0.02;

/** A simplified `path` is shorter than the road that `distanceKm` measures. */
export interface ScaledRoute {
  path: Path;
  distanceKm: number;
}

/** A position, and its progress along a route on the scale of the route's `distanceKm`. */
export interface RoutePosition extends LatLng {
  progressKm: number;
}

export function toPathKm({ path, distanceKm }: ScaledRoute, routeKm: number): number {
  return distanceKm === 0 ? 0 : (routeKm / distanceKm) * path.lengthKm;
}

export function getRoutePoint(route: ScaledRoute, routeKm: number): LatLng {
  return getPointAlongPath(route.path, toPathKm(route, routeKm));
}

export function getPathBearing(path: Path, alongKm: number): number {
  return getBearingDegrees(
    getPointAlongPath(path, alongKm - BEARING_SPAN_KM),
    getPointAlongPath(path, alongKm + BEARING_SPAN_KM),
  );
}
