import {
  getBearingDegrees,
  getDistanceKm,
  getPointAlongPath,
  projectOntoPath,
  projectOntoStretches,
  RADIANS_PER_DEGREE,
  type LatLng,
  type Path,
  type PathProjection,
} from '../geometry';
import { getPathBearing, toPathKm, type RoutePosition, type ScaledRoute } from './route-scale';

/** A position up to this far behind the progress is GPS noise. Further back, the car has turned. */
const MAX_BACKWARD_NOISE_KM = 0.15;
const GPS_ERROR_KM = 0.05;

/** Another stretch of the route replaces the current one when it is nearer by this much. */
const STRETCH_SWITCH_KM = 0.5;

/** A car that has not covered any of its route joins it within this distance. */
const JOIN_RADIUS_KM = 1;

/** The most road that a car covers for each kilometre of straight distance between two fixes. */
const MAX_WINDING_FACTOR = 2;

/** Where `position` lies on `route`, for a car that was last at `previous`. */
export function followRoute(
  route: ScaledRoute,
  previous: RoutePosition,
  position: LatLng,
): RoutePosition {
  const { path, distanceKm } = route;
  const previousKm = toPathKm(route, previous.progressKm);
  const alongKm = findAlongKm(path, previousKm, getDistanceKm(previous, position), position);
  const progressKm =
    alongKm === previousKm ? previous.progressKm : (alongKm / path.lengthKm) * distanceKm;
  return { lat: position.lat, lng: position.lng, progressKm };
}

function findAlongKm(path: Path, previousKm: number, movedKm: number, position: LatLng): number {
  const reachKm = MAX_WINDING_FACTOR * movedKm + MAX_BACKWARD_NOISE_KM;
  const nearest = projectOntoPath(path, position);
  const reachable = projectOntoPath(path, position, previousKm - reachKm, previousKm + reachKm);
  const radiusKm = Math.min(reachable.gapKm, nearest.gapKm + STRETCH_SWITCH_KM) + GPS_ERROR_KM;

  // A loop or a U-turn passes one place several times, so the distance moved picks the stretch.
  const stretches = projectOntoStretches(path, position, radiusKm);
  const match = findClosestStretch(stretches, previousKm + movedKm) ?? nearest;

  if (previousKm === 0 && !hasJoinedRoute(path, position, match)) return 0;
  if (match.alongKm >= previousKm - MAX_BACKWARD_NOISE_KM) {
    return Math.max(previousKm, match.alongKm);
  }

  const bearing = getBearingDegrees(getPointAlongPath(path, previousKm), position);
  const sameWayStretches = stretches.filter(
    ({ alongKm }) => Math.cos((getPathBearing(path, alongKm) - bearing) * RADIANS_PER_DEGREE) > 0,
  );
  return (findClosestStretch(sameWayStretches, previousKm) ?? match).alongKm;
}

/** A car on its way to the origin may be far from the route, or on the last stretch of a loop. */
function hasJoinedRoute(path: Path, position: LatLng, { alongKm, gapKm }: PathProjection): boolean {
  const isNearOrigin = getDistanceKm(position, getPointAlongPath(path, 0)) <= JOIN_RADIUS_KM;
  return isNearOrigin ? alongKm <= MAX_WINDING_FACTOR * JOIN_RADIUS_KM : gapKm <= JOIN_RADIUS_KM;
}

function findClosestStretch(stretches: PathProjection[], targetKm: number) {
  const getOffsetKm = ({ alongKm }: PathProjection) => Math.abs(alongKm - targetKm);
  return [...stretches].sort((left, right) => getOffsetKm(left) - getOffsetKm(right))[0];
}
