import type { Quote } from '@ekraah/core/entities';
import { decodePath, type LatLng } from '@ekraah/core/geometry';
import { createQuote, fitTripToRoute, type RouteFit } from '@ekraah/core/matching';
import type { Context } from '../../lib/context';
import type { Row } from '../../lib/database';
import { namePoint } from '../places';

/** Null if the points do not fit the route. It runs no query, so it is safe in a transaction. */
export function quoteRide(
  context: Context,
  ride: Row.Ride,
  from: LatLng,
  to: LatLng,
): Quote | null {
  const fit = fitTripToRoute({ ...ride, path: decodePath(ride.polyline) }, from, to);
  return fit && labelRouteFit(context, fit);
}

export function labelRouteFit(context: Context, fit: RouteFit): Quote {
  return createQuote(fit, (point) => namePoint(context, point));
}
