import { getHeading, type DescribedStep } from '@ekraah/core/directions';
import type { RouteSource } from '@ekraah/core/entities';
import {
  createPath,
  decodePath,
  encodePolyline,
  getBearingDegrees,
  type LatLng,
  type Path,
  type Point,
} from '@ekraah/core/geometry';
import type { Context } from '../../lib/context';

const DIRECT_CIRCUITY = 1.3;
const DIRECT_SPEED_KMH = 35;

export interface RouteRequest {
  origin: Point;
  destination: Point;
  via?: Point[];
  departAt: Date;
}

export interface RouteTiming {
  /** Whole seconds from departure to each vertex of the decoded polyline, non-decreasing. */
  vertexSeconds: number[];
  durationMin: number;
}

export interface PlannedRoute extends RouteTiming {
  polyline: string;
  distanceKm: number;
  source: RouteSource;
  steps: DescribedStep[];
}

export function planRoute(_context: Context, request: RouteRequest): Promise<PlannedRoute> {
  const { origin, destination, via = [] } = request;
  const polyline = encodePolyline([origin, ...via, destination]);
  const path = decodePath(polyline);
  const distanceKm = path.lengthKm * DIRECT_CIRCUITY;
  const vertexSeconds = Array.from(path.vertexKm, (km) =>
    Math.round((km * DIRECT_CIRCUITY * 3600) / DIRECT_SPEED_KMH),
  );
  const heading = getHeading(getBearingDegrees(origin, via[0] ?? destination));
  const step = { roadName: null, placeName: null, exitNumber: null, heading };
  return Promise.resolve({
    polyline,
    distanceKm,
    vertexSeconds,
    durationMin: vertexSeconds.at(-1)! / 60,
    source: 'direct',
    steps: [
      { ...step, maneuver: 'depart', position: origin, atKm: 0, text: `Head ${heading}` },
      { ...step, maneuver: 'arrive', position: destination, atKm: distanceKm, text: 'Arrive' },
    ],
  });
}

/** Times a route, which was timed for `route.departAt`, for another departure. */
export function retimeRoute(
  route: { polyline: string; vertexSeconds: number[]; departAt: Date },
  _departAt: Date,
): RouteTiming {
  return { vertexSeconds: route.vertexSeconds, durationMin: route.vertexSeconds.at(-1)! / 60 };
}

/** The geometry alone of the route that `planRoute` takes. */
export function findRoutePath(_context: Context, origin: LatLng, destination: LatLng): Path {
  return createPath([origin, destination]);
}
