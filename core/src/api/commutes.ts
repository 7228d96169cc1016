import { MAX_SEATS_OFFERED } from '../entities';
import { MAX_TOLERANCE_MIN } from '../matching';
import {
  array,
  createPageSchema,
  idSchema,
  namedPointSchema,
  number,
  object,
  pageQuerySchema,
  timeOfDaySchema,
  timestampSchema,
  weekdaysSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';
import { searchResultSchema } from './search';

const toleranceSchema = number().integer().min(1).max(MAX_TOLERANCE_MIN);

const savedTripSchema = object({
  from: namedPointSchema.default(undefined).required(),
  to: namedPointSchema.default(undefined).required(),
  /** Defaults to `DEFAULT_TOLERANCE_MIN`. */
  toleranceMin: toleranceSchema,
});

const STORED_FIELDS = { id: idSchema.required(), toleranceMin: toleranceSchema.required() };

export const commuteRequestSchema = savedTripSchema.shape({
  /** When the rider wants to be picked up, in Indian time. */
  time: timeOfDaySchema.required(),
  weekdays: weekdaysSchema.required(),
});
export type CommuteRequest = InferType<typeof commuteRequestSchema>;

const commuteSchema = commuteRequestSchema.shape(STORED_FIELDS);
export type Commute = InferType<typeof commuteSchema>;

const nextCommuteSchema = object({
  commute: commuteSchema,
  at: timestampSchema.required(),
  /** The rider's live booking for this occurrence. */
  bookingId: idSchema.nullable().defined(),
  /** The best rides for this occurrence. Empty when it is booked. */
  matches: array(searchResultSchema).required(),
});
export type NextCommute = InferType<typeof nextCommuteSchema>;

const rideAlertRequestSchema = savedTripSchema.shape({
  at: timestampSchema.required(),
  /** Defaults to 1. */
  seats: number().integer().min(1).max(MAX_SEATS_OFFERED),
});
export type RideAlertRequest = InferType<typeof rideAlertRequestSchema>;

const rideAlertSchema = rideAlertRequestSchema.shape({
  ...STORED_FIELDS,
  seats: number().integer().required(),
});
export type RideAlert = InferType<typeof rideAlertSchema>;

export const commuteEndpoints = {
  listCommutes: defineEndpoint({
    method: 'GET',
    path: '/me/commutes',
    summary: "List the rider's commutes, by time of day.",
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(commuteSchema),
  }),
  getNextCommute: defineEndpoint({
    method: 'GET',
    path: '/me/commutes/next',
    summary: 'Get the next occurrence of any commute, with its booking or its best matches.',
    access: 'signedIn',
    response: object({ next: nextCommuteSchema.nullable().defined() }),
  }),
  addCommute: defineEndpoint({
    method: 'POST',
    path: '/me/commutes',
    summary: 'Save a commute in one direction. It proposes rides and never books one.',
    access: 'signedIn',
    body: commuteRequestSchema,
    response: commuteSchema,
  }),
  replaceCommute: defineEndpoint({
    method: 'PUT',
    path: '/me/commutes/:id',
    summary: 'Replace a commute.',
    access: 'owner',
    body: commuteRequestSchema,
    response: commuteSchema,
  }),
  removeCommute: defineEndpoint({
    method: 'DELETE',
    path: '/me/commutes/:id',
    summary: 'Remove a commute.',
    access: 'owner',
  }),
  listRideAlerts: defineEndpoint({
    method: 'GET',
    path: '/me/ride-alerts',
    summary: "List the rider's alerts, soonest first.",
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(rideAlertSchema),
  }),
  addRideAlert: defineEndpoint({
    method: 'POST',
    path: '/me/ride-alerts',
    summary: 'Ask for a notice when a ride that fits one search is published.',
    access: 'signedIn',
    body: rideAlertRequestSchema,
    response: rideAlertSchema,
  }),
  removeRideAlert: defineEndpoint({
    method: 'DELETE',
    path: '/me/ride-alerts/:id',
    summary: 'Remove an alert.',
    access: 'owner',
  }),
};
