import {
  getDistanceKm,
  getPointAlongPath,
  projectOntoPath,
  type LatLng,
  type Path,
} from '../geometry';

const ON_ROUTE_RADIUS_KM = 1;

/** How far along its route a car is when its ride starts, on the scale of `distanceKm`. */
export function getStartProgressKm(path: Path, distanceKm: number, position: LatLng): number {
  // A car near the origin has yet to leave, even if the end of a loop is nearer.
  if (getDistanceKm(position, getPointAlongPath(path, 0)) <= ON_ROUTE_RADIUS_KM) return 0;
  const { alongKm, gapKm } = projectOntoPath(path, position);
  return gapKm <= ON_ROUTE_RADIUS_KM ? (alongKm / path.lengthKm) * distanceKm : 0;
}
