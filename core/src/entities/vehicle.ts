import { createEnumSchema, idSchema, number, object, string, type InferType } from '../schema';

export const FUEL_TYPES = ['petrol', 'diesel', 'cng', 'ev'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export const MIN_VEHICLE_SEATS = 2;
export const MAX_VEHICLE_SEATS = 7;

export const vehicleSchema = object({
  id: idSchema.required(),
  make: string().required(),
  model: string().required(),
  colour: string().required(),
  /** Masked unless the viewer is the owner or a confirmed rider. */
  plate: string().required(),
  seatCount: number().integer().required(),
  fuelType: createEnumSchema(FUEL_TYPES).required(),
  kmPerLitre: number().required(),
});
export type Vehicle = InferType<typeof vehicleSchema>;
