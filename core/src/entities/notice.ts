import {
  createEnumSchema,
  idSchema,
  namedPointSchema,
  number,
  object,
  string,
  timestampSchema,
  type InferType,
} from '../schema';

export const NOTICE_KINDS = [
  // To a driver.
  'seat_booked',
  'request_received',
  'request_withdrawn',
  'request_missed',
  'request_payment_failed',
  'booking_cancelled',
  'ride_auto_cancelled',
  'overdue_ride_cancelled',
  'series_ride_skipped',
  'dispute_opened',
  'payout_sent',
  'payout_account_needed',
  // To a rider.
  'booking_confirmed',
  'request_accepted',
  'request_declined',
  'request_expired',
  'payment_failed',
  'ride_cancelled',
  'ride_started',
  'picked_up_without_code',
  'marked_no_show',
  'refund_issued',
  'commute_match',
  'search_match',
  // To either role.
  'trip_completed',
  'dispute_refunded',
  'dispute_dismissed',
  'verification_approved',
  'verification_rejected',
  'sos_taken',
  'sos_handled',
  'account_suspended',
  'account_reinstated',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** Values fixed when the notice is created. Names are joined on read, so that a purge removes them. */
const noticeDetailsSchema = object({
  amountInr: number().integer(),
  reason: string(),
  /** The recipient's own trip, for a notice about a matching ride. */
  from: namedPointSchema.default(undefined).optional(),
  to: namedPointSchema.default(undefined).optional(),
  tripAt: timestampSchema,
});
export type NoticeDetails = InferType<typeof noticeDetailsSchema>;

export const noticeSchema = object({
  id: idSchema.required(),
  kind: createEnumSchema(NOTICE_KINDS).required(),
  rideId: idSchema.nullable().defined(),
  bookingId: idSchema.nullable().defined(),
  /** The first name of the user whose action caused the notice. */
  actorName: string().nullable().defined(),
  /** The booked part of the ride, else the recipient's saved trip, else the whole ride. */
  trip: object({
    fromLabel: string().defined(),
    toLabel: string().defined(),
    at: timestampSchema.required(),
  })
    .nullable()
    .defined(),
  details: noticeDetailsSchema,
  at: timestampSchema.required(),
  readAt: timestampSchema.nullable().defined(),
});
export type Notice = InferType<typeof noticeSchema>;
