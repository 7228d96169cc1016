import { rideEndpoints } from '@ekraah/core/api/rides';
import { defineRoute } from '../../lib/feature';
import { editRide } from './edit-ride';

export const rideRoutes = [
  defineRoute(rideEndpoints.editRide, (context, { user, params, body }) =>
    editRide(context, user.id, params.id, body),
  ),
];
