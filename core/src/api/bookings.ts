import { BOARDING_CODE_LENGTH } from '../bookings';
import { bookingSchema, MAX_SEATS_OFFERED, quoteSchema } from '../entities';
import {
  array,
  createNormalizedSchema,
  createOptionalTextSchema,
  idSchema,
  number,
  object,
  pointSchema,
  timestampSchema,
  uniqueItemsTest,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';

const MAX_DECLINE_REASON_LENGTH = 200;

const seatLockRequestSchema = object({
  rideId: idSchema.required(),
  seatNos: array(number().integer().min(1).max(MAX_SEATS_OFFERED).required())
    .min(1)
    .max(MAX_SEATS_OFFERED)
    .test(uniqueItemsTest)
    .required(),
  from: pointSchema.required(),
  to: pointSchema.required(),
});
export type SeatLockRequest = InferType<typeof seatLockRequestSchema>;

const seatLockSchema = object({
  lockId: idSchema.required(),
  rideId: idSchema.required(),
  seatNos: array(number().integer().required()).required(),
  amountInr: number().integer().required(),
  expiresAt: timestampSchema.required(),
  quote: quoteSchema,
});
export type SeatLock = InferType<typeof seatLockSchema>;

const boardingCodeSchema = createNormalizedSchema('wrong_boarding_code', (text) => {
  const code = text.replace(/[\s-]/g, '');
  return code.length === BOARDING_CODE_LENGTH && /^\d+$/.test(code) ? code : null;
});

/** `expectedRefundInr` is the refund that the user was shown. A different one is a 409. */
export const cancellationSchema = object({ expectedRefundInr: number().integer().min(0) });

export const bookingEndpoints = {
  lockSeats: defineEndpoint({
    method: 'POST',
    path: '/seats/lock',
    summary: "Hold seats at a frozen quote for 5 minutes, replacing the caller's unspent lock.",
    access: 'signedIn',
    body: seatLockRequestSchema,
    status: 201,
    response: seatLockSchema,
  }),
  releaseSeatLock: defineEndpoint({
    method: 'DELETE',
    path: '/seats/lock/:id',
    summary: 'Free the seats of an unspent lock.',
    access: 'owner',
  }),
  createBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings',
    summary: 'Book the seats of a lock and open its payment. The same lock gives the same booking.',
    access: 'owner',
    body: object({ lockId: idSchema.required() }),
    response: bookingSchema,
  }),
  getBooking: defineEndpoint({
    method: 'GET',
    path: '/bookings/:id',
    summary: 'Get a booking.',
    access: 'bookingRiderOrDriver',
    response: bookingSchema,
  }),
  acceptRequest: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/accept',
    summary: 'Accept a request and capture its payment.',
    access: 'bookingDriver',
    response: bookingSchema,
  }),
  declineRequest: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/decline',
    summary: 'Decline a request and release its payment.',
    access: 'bookingDriver',
    body: object({ reason: createOptionalTextSchema(MAX_DECLINE_REASON_LENGTH) }),
    response: bookingSchema,
  }),
  cancelBooking: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking before its pickup, or withdraw a request.',
    access: 'bookingRider',
    body: cancellationSchema,
    response: bookingSchema,
  }),
  pickUpRider: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/pickup',
    summary: 'Mark a rider as picked up. Without the boarding code, the rider is notified.',
    access: 'bookingDriver',
    body: object({ code: boardingCodeSchema }),
    response: bookingSchema,
  }),
  dropRider: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/drop',
    summary: 'Mark a rider as dropped, which earns the fare.',
    access: 'bookingDriver',
    response: bookingSchema,
  }),
  markNoShow: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/no-show',
    summary: 'Mark a rider as a no-show, from 10 minutes after the ETA at their pickup.',
    access: 'bookingDriver',
    response: bookingSchema,
  }),
};
