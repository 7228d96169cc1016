import {
  array,
  boolean,
  createEnumSchema,
  dateSchema,
  idSchema,
  namedPointSchema,
  number,
  object,
  string,
  timeOfDaySchema,
  timestampSchema,
  weekdaysSchema,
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

/** What a driver offers, apart from the time. A series repeats one offer on each of its dates. */
const rideOfferSchema = object({
  vehicleId: idSchema.required(),
  origin: namedPointSchema,
  destination: namedPointSchema,
  via: array(namedPointSchema).required(),
  seatsOffered: number().integer().required(),
  pricePerSeatInr: number().integer().required(),
  mode: createEnumSchema(RIDE_MODES).required(),
  preferences: preferencesSchema,
  reuseSeats: boolean().required(),
  verifiedRidersOnly: boolean().required(),
});
export type RideOffer = InferType<typeof rideOfferSchema>;

export const rideSchema = rideOfferSchema.shape({
  id: idSchema.required(),
  seriesId: idSchema.nullable().defined(),
  driverId: idSchema.required(),
  polyline: string().required(),
  routeSource: createEnumSchema(ROUTE_SOURCES).required(),
  distanceKm: number().required(),
  durationMin: number().required(),
  departAt: timestampSchema.required(),
  arriveAt: timestampSchema.required(),
  status: createEnumSchema(RIDE_STATUSES).required(),
  startedAt: timestampSchema.nullable().defined(),
  /** When the ride was completed or cancelled. */
  endedAt: timestampSchema.nullable().defined(),
});
export type Ride = InferType<typeof rideSchema>;

/** A series is `paused` while its driver or vehicle may not publish rides. */
const SERIES_STATUSES = ['active', 'paused', 'ended'] as const;

export const seriesSchema = rideOfferSchema.shape({
  id: idSchema.required(),
  driverId: idSchema.required(),
  weekdays: weekdaysSchema.required(),
  departTime: timeOfDaySchema.required(),
  startDate: dateSchema.required(),
  /** Inclusive. */
  endDate: dateSchema.required(),
  status: createEnumSchema(SERIES_STATUSES).required(),
});
export type Series = InferType<typeof seriesSchema>;
export type SeriesSchedule = Pick<Series, 'weekdays' | 'departTime' | 'startDate' | 'endDate'>;

/** Copies the offer out of a ride, a series or any other object that extends one. */
export function pickRideOffer(source: RideOffer): RideOffer {
  return {
    vehicleId: source.vehicleId,
    origin: source.origin,
    destination: source.destination,
    via: source.via,
    seatsOffered: source.seatsOffered,
    pricePerSeatInr: source.pricePerSeatInr,
    mode: source.mode,
    preferences: source.preferences,
    reuseSeats: source.reuseSeats,
    verifiedRidersOnly: source.verifiedRidersOnly,
  };
}
