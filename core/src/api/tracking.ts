import { describedStepSchema } from '../directions';
import {
  array,
  idSchema,
  latLngSchema,
  number,
  object,
  timestampSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';
import { defineSocketEvent } from './socket-event';
import { tripSchema } from './trips';

const MAX_ACCURACY_METRES = 1_000_000;

/** The latest position that passed the filter. `at` is the time at which the server received it. */
export const carPositionSchema = latLngSchema.shape({
  /** On the scale of the ride's `distanceKm`. */
  progressKm: number().required(),
  at: timestampSchema.required(),
});
export type CarPosition = InferType<typeof carPositionSchema>;

const pingSchema = latLngSchema.shape({
  rideId: idSchema.required(),
  /** The time of the fix by the phone's clock. Without it, speed and order are not checked. */
  measuredAt: timestampSchema,
  accuracyMetres: number().min(0).max(MAX_ACCURACY_METRES),
});
export type Ping = InferType<typeof pingSchema>;

const liveTripSchema = tripSchema.omit(['totals']).shape({
  /** Driving time from departure to each vertex of the ride's polyline. */
  vertexSeconds: array(number().required()).required(),
  /** Null unless the ride is under way, and for a rider from their drop onwards. */
  car: carPositionSchema.nullable().defined(),
});
export type LiveTrip = InferType<typeof liveTripSchema>;

export const trackingEndpoints = {
  getLiveTrip: defineEndpoint({
    method: 'GET',
    path: '/rides/:id/live',
    summary: "Get the caller's trip on a ride, with the route's timing and the car's position.",
    access: 'rideMember',
    response: liveTripSchema,
  }),
  getDirections: defineEndpoint({
    method: 'GET',
    path: '/rides/:id/directions',
    summary: "Get the turn-by-turn directions along a ride's published route.",
    access: 'rideDriver',
    response: object({ steps: array(describedStepSchema).required() }),
  }),
};

export const trackingEvents = {
  sendPing: defineSocketEvent({
    name: 'ping:send',
    summary: 'Report the position of the car of a started ride.',
    access: 'rideDriver',
    payload: pingSchema,
  }),
  pingReceived: defineSocketEvent({
    name: 'ping:update',
    summary: 'A ping as it was sent, and in `car` the filtered position to draw.',
    payload: latLngSchema.shape({
      rideId: idSchema.required(),
      at: timestampSchema.required(),
      car: carPositionSchema,
    }),
  }),
  boardingChanged: defineSocketEvent({
    name: 'boarding:update',
    summary: "The car reached a rider's pickup, or the rider was picked up.",
    payload: object({ rideId: idSchema.required() }),
  }),
};
