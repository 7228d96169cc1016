import { getDistanceKm, getVectorLength, interpolateAlongPath } from '../geometry';
import type { TimedRoute } from '../matching';
import { addMilliseconds, HOUR_MS, SECOND_MS } from '../time';
import { getRoutePoint, toPathKm, type RoutePosition } from './route-scale';

const OFF_ROUTE_SPEED_KMH = 22;

/** A car with less progress than this has yet to leave its origin. */
const DEPARTED_KM = 0.2;

interface Arrival {
  at: Date;
  distanceKm: number;
}

/** When the car reaches `targetKm`, by the route's own timing. A null `car` is at the origin. */
export function estimateArrival(
  route: TimedRoute,
  car: RoutePosition | null,
  targetKm: number,
  now: Date,
): Arrival {
  const progressKm = car?.progressKm ?? 0;
  // A car that has passed the target has to drive back to it.
  const [fromKm, toKm] = [Math.min(progressKm, targetKm), Math.max(progressKm, targetKm)];
  const alongMs = getDrivingTimeMs(route, fromKm, toKm);
  const gapKm = car ? getDistanceKm(car, getRoutePoint(route, progressKm)) : 0;
  const gapMs = (gapKm / OFF_ROUTE_SPEED_KMH) * HOUR_MS;

  if (progressKm < DEPARTED_KM) {
    const departureMs = Math.max(now.getTime() + gapMs, route.departAt.getTime());
    return { at: new Date(departureMs + alongMs), distanceKm: gapKm + toKm - fromKm };
  }
  // A car beside the route converges on it, rather than first returning at a right angle.
  return {
    at: addMilliseconds(now, getVectorLength(alongMs, gapMs)),
    distanceKm: getVectorLength(toKm - fromKm, gapKm),
  };
}

function getDrivingTimeMs(route: TimedRoute, fromKm: number, toKm: number): number {
  const getSeconds = (km: number) =>
    interpolateAlongPath(route.path, route.vertexSeconds, toPathKm(route, km));
  return Math.round(getSeconds(toKm) - getSeconds(fromKm)) * SECOND_MS;
}
