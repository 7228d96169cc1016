import { MAX_SEATS_OFFERED, publicProfileSchema, quoteSchema, rideSchema } from '../entities';
import { MAX_TOLERANCE_MIN } from '../matching';
import {
  array,
  boolean,
  createPageSchema,
  latitudeSchema,
  longitudeSchema,
  namedPointSchema,
  number,
  numberSchema,
  object,
  pageQuerySchema,
  timestampSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';

const tripQuerySchema = object({
  fromLat: latitudeSchema.required(),
  fromLng: longitudeSchema.required(),
  toLat: latitudeSchema.required(),
  toLng: longitudeSchema.required(),
  /** When the rider wants to be picked up. */
  at: timestampSchema.required(),
  /** Defaults to 1. */
  seats: numberSchema.integer().min(1).max(MAX_SEATS_OFFERED),
  /** Defaults to `DEFAULT_TOLERANCE_MIN`. */
  toleranceMin: numberSchema.integer().min(1).max(MAX_TOLERANCE_MIN),
});
export type TripQuery = InferType<typeof tripQuerySchema>;

const rideSummarySchema = rideSchema.pick([
  'id',
  'origin',
  'destination',
  'departAt',
  'distanceKm',
  'seatsOffered',
  'pricePerSeatInr',
  'mode',
  'status',
  'preferences',
]);

const quotedRideSchema = object({
  ride: rideSummarySchema,
  driver: publicProfileSchema,
  quote: quoteSchema,
  /** For the part of the route that the quote covers. */
  freeSeatCount: number().integer().required(),
  /** The driver or a rider who holds a seat set same-gender-only. */
  isSameGender: boolean().required(),
});
export type QuotedRide = InferType<typeof quotedRideSchema>;

export const searchResultSchema = quotedRideSchema.shape({
  score: number().required(),
  points: object({
    overlap: number().required(),
    time: number().required(),
    preferences: number().required(),
    rating: number().required(),
  }),
});
export type SearchResult = InferType<typeof searchResultSchema>;

/** A named point, and its straight distance from the end of the trip that it replaces. */
const movedEndSchema = namedPointSchema.shape({ distanceKm: number().required() });
export type MovedEnd = InferType<typeof movedEndSchema>;

/** A ride that fits once one end of the trip moves, or both. An end that stays is null. */
const nearbyPointRideSchema = quotedRideSchema.shape({
  from: movedEndSchema.nullable().defined(),
  to: movedEndSchema.nullable().defined(),
  isWithinTolerance: boolean().required(),
});
export type NearbyPointRide = InferType<typeof nearbyPointRideSchema>;

const alternativesSchema = object({
  /** Rides that fit but for the tolerance, nearest in time first. */
  otherTimes: array(quotedRideSchema).required(),
  /** One ride for each suggested pair of points, least moved first. */
  nearbyPoints: array(nearbyPointRideSchema).required(),
});
export type Alternatives = InferType<typeof alternativesSchema>;

export const searchEndpoints = {
  searchRides: defineEndpoint({
    method: 'GET',
    path: '/rides/search',
    summary: 'List the rides that match a trip, best first.',
    access: 'signedIn',
    query: pageQuerySchema.concat(tripQuerySchema),
    response: createPageSchema(searchResultSchema),
  }),
  findAlternatives: defineEndpoint({
    method: 'GET',
    path: '/rides/search/alternatives',
    summary: 'Find rides at other times, or from named points within 15 km of either end.',
    access: 'signedIn',
    query: tripQuerySchema,
    response: alternativesSchema,
  }),
};
