import { bookingSchema, publicProfileSchema, rideSchema, vehicleSchema } from '../entities';
import {
  array,
  boolean,
  createEnumSchema,
  createPageSchema,
  namedPointSchema,
  number,
  object,
  pageQuerySchema,
  timestampSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';

export const TRIP_PERIODS = ['upcoming', 'past', 'cancelled'] as const;
export type TripPeriod = (typeof TRIP_PERIODS)[number];

const rideTotalsSchema = object({
  seatsBooked: number().integer().required(),
  pendingRequestCount: number().integer().required(),
  earnedInr: number().integer().required(),
  /** The fares of riders who are waiting or aboard, which are earned at their drop. */
  expectedInr: number().integer().required(),
});

export const tripSchema = object({
  role: createEnumSchema(['driver', 'rider']).required(),
  ride: rideSchema,
  driver: publicProfileSchema,
  vehicle: vehicleSchema,
  /** Present only for a rider. */
  booking: bookingSchema.default(undefined).optional(),
  /** Present only for the driver. */
  totals: rideTotalsSchema.default(undefined).optional(),
});
export type Trip = InferType<typeof tripSchema>;

const rosterEntrySchema = object({ booking: bookingSchema, rider: publicProfileSchema });
export type RosterEntry = InferType<typeof rosterEntrySchema>;

const seatRequestSchema = rosterEntrySchema.shape({ ride: rideSchema });
export type SeatRequest = InferType<typeof seatRequestSchema>;

const rosterSchema = object({
  ride: rideSchema,
  vehicle: vehicleSchema,
  viaStops: array(
    namedPointSchema.shape({ km: number().required(), at: timestampSchema.required() }),
  ).required(),
  /** Pending requests and every booking that was confirmed, in pickup order. */
  entries: array(rosterEntrySchema).required(),
  totals: rideTotalsSchema,
  isEditable: boolean().required(),
});
export type Roster = InferType<typeof rosterSchema>;

export const tripEndpoints = {
  listTrips: defineEndpoint({
    method: 'GET',
    path: '/me/trips',
    summary:
      "List the caller's trips in both roles: upcoming soonest first, the others latest first.",
    access: 'signedIn',
    query: pageQuerySchema.shape({
      /** Defaults to `upcoming`. */
      when: createEnumSchema(TRIP_PERIODS),
    }),
    response: createPageSchema(tripSchema),
  }),
  listRequests: defineEndpoint({
    method: 'GET',
    path: '/me/requests',
    summary: "List the requests that await the caller's answer, earliest deadline first.",
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(seatRequestSchema),
  }),
  getRoster: defineEndpoint({
    method: 'GET',
    path: '/rides/:id/roster',
    summary: "Get the driver's view of a ride: its requests, riders and earnings.",
    access: 'rideDriver',
    response: rosterSchema,
  }),
};
