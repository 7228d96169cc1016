import { rideDetailEndpoints } from '@ekraah/core/api/ride-detail';
import { defineRoute } from '../../lib/feature';
import { getRideDetail } from './get-ride-detail';

export const rideDetailRoutes = [
  defineRoute(rideDetailEndpoints.getRideDetail, (context, { user, params, query }) =>
    getRideDetail(context, user, params.id, query),
  ),
];
