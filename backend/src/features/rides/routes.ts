import { rideEndpoints } from '@ekraah/core/api/rides';
import { defineRoute } from '../../lib/feature';
import { editRide } from './edit-ride';
import { setSeatsOffered } from './seats-offered';

export const rideRoutes = [
  defineRoute(rideEndpoints.editRide, (context, { user, params, body }) =>
    editRide(context, user.id, params.id, body),
  ),
  defineRoute(rideEndpoints.setSeatsOffered, (context, { user, params, body }) =>
    setSeatsOffered(context, user.id, params.id, body.seatsOffered),
  ),
];
