import { rideSchema } from '../entities';
import { boolean, latLngSchema, number, object, type InferType } from '../schema';
import { cancellationSchema } from './bookings';
import { defineEndpoint } from './endpoint';

const rideCancellationPreviewSchema = object({
  /** Bookings that are confirmed or aboard. */
  riderCount: number().integer().required(),
  requestCount: number().integer().required(),
  /** The total that goes back to riders. */
  refundInr: number().integer().required(),
  /** The part of `refundInr` that the driver had earned from late cancellations and no-shows. */
  reversedEarningInr: number().integer().required(),
  givesStrike: boolean().required(),
  /** The driver's strikes in the last 30 days, before this cancellation. */
  recentStrikeCount: number().integer().required(),
});
export type RideCancellationPreview = InferType<typeof rideCancellationPreviewSchema>;

export const rideLifecycleEndpoints = {
  startRide: defineEndpoint({
    method: 'POST',
    path: '/rides/:id/start',
    summary: "Start a ride at the car's position, from 30 minutes before its departure.",
    access: 'rideDriver',
    body: latLngSchema,
    response: rideSchema,
  }),
  previewRideCancellation: defineEndpoint({
    method: 'GET',
    path: '/rides/:id/cancellation',
    summary: 'Get the refunds and the strike that cancelling a ride now would cause.',
    access: 'rideDriver',
    response: rideCancellationPreviewSchema,
  }),
  cancelRide: defineEndpoint({
    method: 'POST',
    path: '/rides/:id/cancel',
    summary: 'Cancel a ride, and refund in full every rider who has not been dropped.',
    access: 'rideDriver',
    body: cancellationSchema,
    response: rideSchema,
  }),
  endRide: defineEndpoint({
    method: 'POST',
    path: '/rides/:id/end',
    summary: 'Complete a started ride that has nobody aboard or waiting.',
    access: 'rideDriver',
    response: rideSchema,
  }),
};
