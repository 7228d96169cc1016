import type { RideStop } from '@ekraah/core/api/ride-detail';
import { decodePath, projectOntoPath, type NamedPoint, type Path } from '@ekraah/core/geometry';
import { getRoutePosition, MIN_SEGMENT_KM } from '@ekraah/core/matching';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { findRouteStops } from '../routing';

interface PathStop {
  label: string;
  alongKm: number;
}

/** The ride's own points, and the named places between them, in driving order. */
export function listRideStops(context: Context, ride: Row.Ride): RideStop[] {
  const route = { ...ride, path: decodePath(ride.polyline) };
  const waypoints = [
    { label: ride.origin.label, alongKm: 0 },
    ...locateViaPoints(route.path, ride.via),
    { label: ride.destination.label, alongKm: route.path.lengthKm },
  ];
  const places = findRouteStops(context, route.path).filter((place) =>
    waypoints.every((waypoint) => areDistinctStops(place, waypoint)),
  );
  return [...waypoints, ...places]
    .sort((a, b) => a.alongKm - b.alongKm)
    .map(({ label, alongKm }) => {
      const { point, km, at } = getRoutePosition(route, alongKm);
      return { ...point, label, km, at: at.toISOString() };
    });
}

function locateViaPoints(path: Path, via: NamedPoint[]): PathStop[] {
  const stops: PathStop[] = [];
  for (const point of via) {
    const { alongKm } = projectOntoPath(path, point, stops.at(-1)?.alongKm);
    stops.push({ label: point.label, alongKm });
  }
  return stops;
}

function areDistinctStops(a: PathStop, b: PathStop): boolean {
  return a.label !== b.label && Math.abs(a.alongKm - b.alongKm) >= MIN_SEGMENT_KM;
}
