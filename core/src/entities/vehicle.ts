import { normalizePlate } from '../plates';
import {
  createEnumSchema,
  createNormalizedSchema,
  createTextSchema,
  idSchema,
  number,
  numberSchema,
  object,
  string,
  type InferType,
} from '../schema';
import { VERIFICATION_STATUSES } from './user';

export const FUEL_TYPES = ['petrol', 'diesel', 'cng', 'ev'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export const MIN_VEHICLE_SEATS = 2;
export const MAX_VEHICLE_SEATS = 7;
export const MIN_KM_PER_LITRE = 4;
export const MAX_KM_PER_LITRE = 50;
export const MAX_VEHICLE_COUNT = 5;

const MAX_DESCRIPTION_LENGTH = 30;

export const vehicleSchema = object({
  id: idSchema.required(),
  /** This and the next three are empty after the owner's account is purged. */
  make: string().defined(),
  model: string().defined(),
  colour: string().defined(),
  /** Masked unless the viewer is the owner or a confirmed rider. */
  plate: string().defined(),
  seatCount: number().integer().required(),
  fuelType: createEnumSchema(FUEL_TYPES).required(),
  kmPerLitre: number().required(),
});
export type Vehicle = InferType<typeof vehicleSchema>;

/** A vehicle as its owner sees it, with the review state of its registration. */
export const ownVehicleSchema = vehicleSchema.shape({
  verification: createEnumSchema(VERIFICATION_STATUSES).required(),
});
export type OwnVehicle = InferType<typeof ownVehicleSchema>;

export const vehicleInputSchema = object({
  make: createTextSchema(MAX_DESCRIPTION_LENGTH).required(),
  model: createTextSchema(MAX_DESCRIPTION_LENGTH).required(),
  colour: createTextSchema(MAX_DESCRIPTION_LENGTH).required(),
  plate: createNormalizedSchema('invalid_plate', normalizePlate).required(),
  /** Includes the driver's seat. */
  seatCount: number().integer().min(MIN_VEHICLE_SEATS).max(MAX_VEHICLE_SEATS).required(),
  fuelType: createEnumSchema(FUEL_TYPES).required(),
  kmPerLitre: numberSchema.min(MIN_KM_PER_LITRE).max(MAX_KM_PER_LITRE).required(),
});
export type VehicleInput = InferType<typeof vehicleInputSchema>;
