import {
  array,
  boolean,
  createEnumSchema,
  idSchema,
  namedPointSchema,
  number,
  object,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { preferencesSchema } from './preferences';

export const RIDE_MODES = ['instant', 'approval'] as const;
export type RideMode = (typeof RIDE_MODES)[number];

export const RIDE_STATUSES = ['scheduled', 'started', 'completed', 'cancelled'] as const;
export type RideStatus = (typeof RIDE_STATUSES)[number];

export const ACTIVE_RIDE_STATUSES: RideStatus[] = ['scheduled', 'started'];

export const ROUTE_SOURCES = ['streets', 'corridors', 'direct'] as const;
export type RouteSource = (typeof ROUTE_SOURCES)[number];

export const MAX_SEATS_OFFERED = 6;

export const rideSchema = object({
  id: idSchema.required(),
  seriesId: idSchema.nullable().defined(),
  driverId: idSchema.required(),
  vehicleId: idSchema.required(),
  origin: namedPointSchema,
  destination: namedPointSchema,
  via: array(namedPointSchema).required(),
  polyline: string().required(),
  routeSource: createEnumSchema(ROUTE_SOURCES).required(),
  distanceKm: number().required(),
  durationMin: number().required(),
  departAt: timestampSchema.required(),
  arriveAt: timestampSchema.required(),
  seatsOffered: number().integer().required(),
  pricePerSeatInr: number().integer().required(),
  mode: createEnumSchema(RIDE_MODES).required(),
  preferences: preferencesSchema,
  reuseSeats: boolean().required(),
  verifiedRidersOnly: boolean().required(),
  status: createEnumSchema(RIDE_STATUSES).required(),
  startedAt: timestampSchema.nullable().defined(),
  /** When the ride was completed or cancelled. */
  endedAt: timestampSchema.nullable().defined(),
});
export type Ride = InferType<typeof rideSchema>;
