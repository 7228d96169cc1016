import {
  array,
  boolean,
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
  'support_cancelled',
] as const;
export type BookingEndReason = (typeof BOOKING_END_REASONS)[number];

const PAYMENT_STATUSES = [
  'created',
  'authorized',
  'paid',
  'refunded',
  'released',
  'failed',
] as const;

export const bookingSchema = segmentSchema.shape({
  id: idSchema.required(),
  rideId: idSchema.required(),
  riderId: idSchema.required(),
  seatNos: array(number().integer().required()).required(),
  amountInr: number().integer().required(),
  status: createEnumSchema(BOOKING_STATUSES).required(),
  paymentId: idSchema.nullable().defined(),
  paymentStatus: createEnumSchema(PAYMENT_STATUSES).required(),
  /** The page on which to pay. Present only for the rider while `created`, if the gateway has one. */
  checkoutUrl: string(),
  /** The amount captured: 0, or `amountInr`. */
  paidInr: number().integer().required(),
  refundedInr: number().integer().required(),
  earnedInr: number().integer().required(),
  /** The refund for cancelling now, which is 0 before capture. Present only if the viewer can cancel. */
  cancellationRefundInr: number().integer(),
  /** The payment deadline while `created`, and the driver's deadline while `requested`. */
  expiresAt: timestampSchema.nullable().defined(),
  endReason: createEnumSchema(BOOKING_END_REASONS).nullable().defined(),
  declineReason: string().nullable().defined(),
  /** Present only for the rider, from confirmation onwards. */
  boardingCode: string(),
  /** Set from the driver's acceptance, which precedes `confirmed` by the time of the capture. */
  acceptedAt: timestampSchema.nullable().defined(),
  /** Null unless the booking is `confirmed` and the car has reached its pickup. */
  noShowAllowedAt: timestampSchema.nullable().defined(),
  pickedUpAt: timestampSchema.nullable().defined(),
  pickedUpWithoutCode: boolean().required(),
  /** 0 until the drop. */
  co2SavedKg: number().required(),
  createdAt: timestampSchema.required(),
  endedAt: timestampSchema.nullable().defined(),
});
export type Booking = InferType<typeof bookingSchema>;
