import { vehicleEndpoints } from '@ekraah/core/api/vehicles';
import { defineRoute } from '../../lib/feature';
import { toOffsetPage } from '../../lib/pagination';
import { addVehicle, listVehicles, removeVehicle, updateVehicle } from './vehicles';

export const vehicleRoutes = [
  defineRoute(vehicleEndpoints.listVehicles, async (context, { user, query }) =>
    toOffsetPage(await listVehicles(context, user.id), query),
  ),
  defineRoute(vehicleEndpoints.addVehicle, (context, { user, body }) =>
    addVehicle(context, user.id, body),
  ),
  defineRoute(vehicleEndpoints.updateVehicle, (context, { user, params, body }) =>
    updateVehicle(context, user.id, params.id, body),
  ),
  defineRoute(vehicleEndpoints.removeVehicle, (context, { user, params }) =>
    removeVehicle(context, user.id, params.id),
  ),
];
