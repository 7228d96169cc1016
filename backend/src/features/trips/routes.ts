import { tripEndpoints } from '@ekraah/core/api/trips';
import { defineRoute } from '../../lib/feature';
import { listTrips } from './list-trips';
import { getRoster, listRequests } from './roster';

export const tripRoutes = [
  defineRoute(tripEndpoints.listTrips, (context, { user, query }) =>
    listTrips(context, user.id, query),
  ),
  defineRoute(tripEndpoints.listRequests, (context, { user, query }) =>
    listRequests(context, user.id, query),
  ),
  defineRoute(tripEndpoints.getRoster, (context, { user, params }) =>
    getRoster(context, user.id, params.id),
  ),
];
