import { searchEndpoints, type TripQuery } from '@ekraah/core/api/search';
import { DEFAULT_TOLERANCE_MIN, type Trip } from '@ekraah/core/matching';
import { MINUTE_MS } from '@ekraah/core/time';
import { defineRoute } from '../../lib/feature';
import { findAlternatives } from './alternatives';
import { searchRides } from './search-rides';

export const searchRoutes = [
  defineRoute(searchEndpoints.searchRides, (context, { user, query }) =>
    searchRides(context, user, toTrip(query), query),
  ),
  defineRoute(searchEndpoints.findAlternatives, (context, { user, query }) =>
    findAlternatives(context, user, toTrip(query)),
  ),
];

function toTrip(query: TripQuery): Trip {
  return {
    from: { lat: query.fromLat, lng: query.fromLng },
    to: { lat: query.toLat, lng: query.toLng },
    at: new Date(query.at),
    toleranceMs: (query.toleranceMin ?? DEFAULT_TOLERANCE_MIN) * MINUTE_MS,
    seatCount: query.seats ?? 1,
  };
}
