import {
  array,
  createEnumSchema,
  idSchema,
  number,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { segmentSchema } from './quote';

export const BOOKING_STATUSES = [
  'created',
  'requested',
  'confirmed',
  'declined',
  'picked_up',
  'dropped',
  'cancelled',
  'no_show',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** Statuses in which a booking holds its seats. */
export const LIVE_BOOKING_STATUSES: BookingStatus[] = [
  'created',
  'requested',
  'confirmed',
  'picked_up',
];

/** Statuses that make a rider a member of the ride, with its chat and the unmasked plate. */
export const MEMBER_BOOKING_STATUSES: BookingStatus[] = ['confirmed', 'picked_up', 'dropped'];

/** Why a booking became `declined` or `cancelled`. */
export const BOOKING_END_REASONS = [
  'payment_failed',
  'payment_expired',
  'request_declined',
  'request_expired',
  'request_withdrawn',
  'rider_cancelled',
  'ride_cancelled',
] as const;
export type BookingEndReason = (typeof BOOKING_END_REASONS)[number];

export const bookingSchema = segmentSchema.shape({
  id: idSchema.required(),
  rideId: idSchema.required(),
  riderId: idSchema.required(),
  seatNos: array(number().integer().required()).required(),
  amountInr: number().integer().required(),
  status: createEnumSchema(BOOKING_STATUSES).required(),
  paymentId: idSchema.nullable().defined(),
  /** The payment deadline while `created`, and the driver's deadline while `requested`. */
  expiresAt: timestampSchema.nullable().defined(),
  endReason: createEnumSchema(BOOKING_END_REASONS).nullable().defined(),
  declineReason: string().nullable().defined(),
  /** Present only for the rider, from confirmation onwards. */
  boardingCode: string(),
  createdAt: timestampSchema.required(),
});
export type Booking = InferType<typeof bookingSchema>;
