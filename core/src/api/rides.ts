import { MAX_SEATS_OFFERED, partialPreferencesSchema, RIDE_MODES, rideSchema } from '../entities';
import {
  array,
  boolean,
  createEnumSchema,
  dateSchema,
  idSchema,
  numberSchema,
  object,
  pointSchema,
  timestampSchema,
  weekdaysSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';
import { MAX_VIA_POINTS } from './routing';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

export const priceSchema = numberSchema.integer().min(1);

export const offerInputSchema = object({
  vehicleId: idSchema.required(),
  origin: pointSchema.default(undefined).required(),
  destination: pointSchema.default(undefined).required(),
  via: array(pointSchema.required()).max(MAX_VIA_POINTS),
  seatsOffered: numberSchema.integer().min(1).max(MAX_SEATS_OFFERED).required(),
  pricePerSeatInr: priceSchema.required(),
  mode: createEnumSchema(RIDE_MODES).required(),
  /** An absent preference keeps its current value, which for a new ride is the driver's. */
  preferences: partialPreferencesSchema.default(undefined).optional(),
  reuseSeats: boolean(),
  verifiedRidersOnly: boolean(),
});
export type OfferInput = InferType<typeof offerInputSchema>;

const timedOfferInputSchema = offerInputSchema.shape({ departAt: timestampSchema.required() });

export const rideEndpoints = {
  publishRide: defineEndpoint({
    method: 'POST',
    path: '/rides',
    summary:
      'Publish a ride, or a series of rides. A repeated Idempotency-Key returns the first result.',
    access: 'signedIn',
    status: 201,
    body: timedOfferInputSchema.shape({
      recurrence: object({ weekdays: weekdaysSchema.required(), endDate: dateSchema.required() })
        .default(undefined)
        .optional(),
    }),
    response: object({ seriesId: idSchema, rides: array(rideSchema).required() }),
  }),
  editRide: defineEndpoint({
    method: 'PATCH',
    path: '/rides/:id',
    summary: 'Edit a scheduled ride on which nobody holds a seat.',
    access: 'rideDriver',
    body: timedOfferInputSchema.partial(),
    response: rideSchema,
  }),
  setSeatsOffered: defineEndpoint({
    method: 'PUT',
    path: '/rides/:id/seats-offered',
    summary: 'Add seats to a scheduled ride or withdraw free ones, even if it has riders.',
    access: 'rideDriver',
    body: offerInputSchema.pick(['seatsOffered']),
    response: rideSchema,
  }),
};
