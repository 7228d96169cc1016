import type { Quote } from '@ekraah/core/entities';
import { decodePath, getDistanceKm, type LatLng } from '@ekraah/core/geometry';
import { createQuote, fitTripToRoute, type RouteFit } from '@ekraah/core/matching';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { namePoint } from '../places';

const WAYPOINT_RADIUS_KM = 0.1;

/** Null if the points do not fit the route. It runs no query, so it is safe in a transaction. */
export function quoteRide(
  context: Context,
  ride: Row.Ride,
  from: LatLng,
  to: LatLng,
): Quote | null {
  const fit = fitTripToRoute({ ...ride, path: decodePath(ride.polyline) }, from, to);
  return fit && labelRouteFit(context, ride, fit);
}

/** A point at one of the ride's own ends or via points keeps the label that its driver gave it. */
export function labelRouteFit(
  context: Context,
  ride: Pick<Row.Ride, 'origin' | 'destination' | 'via'>,
  fit: RouteFit,
): Quote {
  const waypoints = [ride.origin, ...ride.via, ride.destination];
  return createQuote(fit, (point) => {
    const waypoint = waypoints.find((other) => getDistanceKm(other, point) <= WAYPOINT_RADIUS_KM);
    return waypoint ? { ...point, label: waypoint.label } : namePoint(context, point);
  });
}
