import { namedPointSchema, number, object, timestampSchema, type InferType } from '../schema';

/** The part of a ride that one rider travels. Kilometres are on the scale of `Ride.distanceKm`. */
export const segmentSchema = object({
  pickup: namedPointSchema,
  drop: namedPointSchema,
  pickupAt: timestampSchema.required(),
  dropAt: timestampSchema.required(),
  pickupKm: number().required(),
  dropKm: number().required(),
  segmentKm: number().required(),
  farePerSeatInr: number().integer().required(),
});
export type Segment = InferType<typeof segmentSchema>;

/** A segment with the gaps to the rider's own origin and destination, which are never stored. */
export const quoteSchema = segmentSchema.shape({
  pickupGapKm: number().required(),
  dropGapKm: number().required(),
  detourKm: number().required(),
});
export type Quote = InferType<typeof quoteSchema>;
