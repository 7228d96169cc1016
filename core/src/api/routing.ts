import { describedStepSchema } from '../directions';
import { ROUTE_SOURCES } from '../entities';
import {
  array,
  createEnumSchema,
  number,
  object,
  pointSchema,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';

export const MAX_VIA_POINTS = 8;

const routeSchema = object({
  polyline: string().required(),
  distanceKm: number().required(),
  durationMin: number().required(),
  /** Minutes from departure to each via point. */
  viaMinutes: array(number().required()).required(),
  source: createEnumSchema(ROUTE_SOURCES).required(),
  steps: array(describedStepSchema).required(),
});
export type DrivingRoute = InferType<typeof routeSchema>;

export const routingEndpoints = {
  planRoute: defineEndpoint({
    method: 'POST',
    path: '/routes',
    summary: 'Plan a driving route through optional via points, with its time and directions.',
    access: 'signedIn',
    body: object({
      origin: pointSchema.required(),
      destination: pointSchema.required(),
      via: array(pointSchema.required()).max(MAX_VIA_POINTS),
      /** Defaults to now. It changes the duration, and never the path. */
      departAt: timestampSchema,
    }),
    response: routeSchema,
  }),
};
