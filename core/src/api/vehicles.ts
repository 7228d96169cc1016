import { ownVehicleSchema, vehicleInputSchema } from '../entities';
import { createPageSchema, pageQuerySchema } from '../schema';
import { defineEndpoint } from './endpoint';

export const vehicleEndpoints = {
  listVehicles: defineEndpoint({
    method: 'GET',
    path: '/me/vehicles',
    summary: "List the user's vehicles, oldest first.",
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(ownVehicleSchema),
  }),
  addVehicle: defineEndpoint({
    method: 'POST',
    path: '/vehicles',
    summary: 'Add a vehicle.',
    access: 'signedIn',
    body: vehicleInputSchema,
    status: 201,
    response: ownVehicleSchema,
  }),
  updateVehicle: defineEndpoint({
    method: 'PATCH',
    path: '/vehicles/:id',
    summary: 'Change a vehicle. Any change but kmPerLitre sends its registration back to review.',
    access: 'owner',
    body: vehicleInputSchema.partial(),
    response: ownVehicleSchema,
  }),
  removeVehicle: defineEndpoint({
    method: 'DELETE',
    path: '/vehicles/:id',
    summary: 'Remove a vehicle that no upcoming ride uses, with its registration.',
    access: 'owner',
  }),
};
