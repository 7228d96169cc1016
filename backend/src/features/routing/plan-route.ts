import type { DrivingRoute } from '@ekraah/core/api/routing';
import type { RouteSource } from '@ekraah/core/entities';
import { encodePolyline, type LatLng, type Path, type Point } from '@ekraah/core/geometry';
import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../lib/context';
import { buildSteps } from './directions/steps';
import { findLeg, type Leg } from './legs';
import { getImportedNetworks } from './regions/loaded-regions';
import { getLegEndIndexes, getRouteDistanceKm, traceLegs } from './route-shape';
import { timeRoute, type RouteTiming } from './timing/route-timing';

interface RouteRequest {
  origin: Point;
  destination: Point;
  via?: Point[];
  /** Changes the timing, and never the path, so a series keeps one route and fare. */
  departAt: Date;
}

export type PlannedRoute = DrivingRoute & RouteTiming;

export async function planRoute(context: Context, request: RouteRequest): Promise<PlannedRoute> {
  const { origin, destination, via = [], departAt } = request;
  const legs = findLegs(context, [origin, ...via, destination]);
  const shape = traceLegs(legs);
  // Each half of a route across the country takes milliseconds, so other requests run in between.
  await setImmediate();

  const distanceKm = getRouteDistanceKm(shape);
  const timing = timeRoute(shape, departAt);
  const viaIndexes = getLegEndIndexes(shape).slice(0, -1);
  return {
    ...timing,
    polyline: encodePolyline(shape.points),
    distanceKm,
    viaMinutes: viaIndexes.map((index) => timing.vertexSeconds[index]! / 60),
    source: getRouteSource(legs),
    steps: buildSteps(context, shape, [...via, destination], distanceKm),
  };
}

/** The geometry alone of the route that `planRoute` takes. */
export function findRoutePath(context: Context, origin: LatLng, destination: LatLng): Path {
  return traceLegs(findLegs(context, [origin, destination])).path;
}

export function findLegs(context: Context, waypoints: LatLng[]): Leg[] {
  const networks = getImportedNetworks(context);
  return waypoints.slice(1).map((to, index) => findLeg(networks, waypoints[index]!, to));
}

/** A route is exact only if all of it is. A repeated waypoint does not count as a leg. */
function getRouteSource(legs: Leg[]): RouteSource {
  const sources = legs.filter(({ straightKm }) => straightKm > 0).map(({ source }) => source);
  if (sources.includes('corridors')) return 'corridors';
  return sources.includes('streets') && !sources.includes('direct') ? 'streets' : 'direct';
}
