import { bookingSchema, rideSchema, vehicleSchema } from '../entities';
import {
  array,
  createEnumSchema,
  createPageSchema,
  idSchema,
  number,
  object,
  pageQuerySchema,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';
import { noteRequestSchema, userContactSchema, userReferenceSchema } from './review';
import { carPositionSchema } from './tracking';

export const DISPUTE_REASONS = ['car_never_came', 'not_picked_up', 'other'] as const;

export const CASE_STATUSES = ['open', 'closed'] as const;
export type CaseStatus = (typeof CASE_STATUSES)[number];

const CASE_KINDS = ['dispute', 'three_strikes', 'overdue_ride', 'deletion_flag'] as const;
export type CaseKind = (typeof CASE_KINDS)[number];

/** `dismissed` closes a case with no change, so a disputed earning stands. */
const CASE_OUTCOMES = [
  'booking_refunded',
  'driver_suspended',
  'ride_completed',
  'ride_cancelled',
  'dismissed',
] as const;
export type CaseOutcome = (typeof CASE_OUTCOMES)[number];

export const caseSummarySchema = object({
  id: idSchema.required(),
  kind: createEnumSchema(CASE_KINDS).required(),
  /** The rider of a dispute, the user who asked for deletion, or else the driver. */
  user: userContactSchema,
  openedAt: timestampSchema.required(),
  closedAt: timestampSchema.nullable().defined(),
  outcome: createEnumSchema(CASE_OUTCOMES).nullable().defined(),
});
export type CaseSummary = InferType<typeof caseSummarySchema>;

const caseBookingSchema = bookingSchema.shape({
  rider: userContactSchema,
  /** When a ping first put the car within `PICKUP_RADIUS_KM` of the pickup. */
  carArrivedAt: timestampSchema.nullable().defined(),
});
export type CaseBooking = InferType<typeof caseBookingSchema>;

const trackSchema = object({
  polyline: string().required(),
  pingCount: number().integer().required(),
  /** The ping nearest to the pickup of the disputed booking. Null in other cases. */
  closestApproach: object({ gapKm: number().required(), at: timestampSchema.required() })
    .nullable()
    .defined(),
});

const caseTripSchema = object({
  ride: rideSchema,
  driver: userContactSchema,
  vehicle: vehicleSchema,
  carPosition: carPositionSchema.nullable().defined(),
  /** Where the car really went. Null if it sent no ping, or once its pings are deleted. */
  track: trackSchema.nullable().defined(),
  /** Every booking that was confirmed, whatever became of it. */
  bookings: array(caseBookingSchema).required(),
});
export type CaseTrip = InferType<typeof caseTripSchema>;

const strikeSchema = object({
  at: timestampSchema.required(),
  ride: rideSchema.pick(['id', 'origin', 'destination', 'departAt']),
  riderCount: number().integer().required(),
});

const caseOptionSchema = object({
  outcome: createEnumSchema(CASE_OUTCOMES).required(),
  /** What riders get back if this outcome is chosen now. */
  refundInr: number().integer().required(),
  /** What the driver is paid for the bookings that the outcome settles. */
  earningInr: number().integer().required(),
});
export type CaseOption = InferType<typeof caseOptionSchema>;

const caseDetailSchema = caseSummarySchema.shape({
  bookingId: idSchema.nullable().defined(),
  disputeReason: createEnumSchema(DISPUTE_REASONS).nullable().defined(),
  description: string().nullable().defined(),
  reviewer: userReferenceSchema.nullable().defined(),
  note: string().nullable().defined(),
  /** Present for a dispute and for an overdue ride. */
  trip: caseTripSchema.nullable().defined(),
  /** For three strikes: the driver's strikes, newest first. */
  strikes: array(strikeSchema).required(),
  /** For a deletion flag: what is still open about the user. */
  openCases: array(caseSummarySchema).required(),
  openIncidents: array(
    object({ id: idSchema.required(), at: timestampSchema.required() }),
  ).required(),
  /** For a deletion flag: what is owed to the user, if they have no bank account. */
  unpayableEarningInr: number().integer().required(),
  /** The outcomes that can be chosen now. Empty once the case is closed. */
  options: array(caseOptionSchema).required(),
});
export type CaseDetail = InferType<typeof caseDetailSchema>;

const caseQuerySchema = pageQuerySchema.shape({
  /** Defaults to `open`. */
  status: createEnumSchema(CASE_STATUSES),
});
export type CaseQuery = InferType<typeof caseQuerySchema>;

const caseDecisionSchema = noteRequestSchema.shape({
  outcome: createEnumSchema(CASE_OUTCOMES).required(),
});
export type CaseDecision = InferType<typeof caseDecisionSchema>;

export const reviewCaseEndpoints = {
  listCases: defineEndpoint({
    method: 'GET',
    path: '/review/cases',
    summary: 'List open cases oldest first, or closed ones newest first.',
    access: 'reviewer',
    query: caseQuerySchema,
    response: createPageSchema(caseSummarySchema),
  }),
  getCase: defineEndpoint({
    method: 'GET',
    path: '/review/cases/:id',
    summary: 'Get a case with its evidence and its possible outcomes.',
    access: 'reviewer',
    response: caseDetailSchema,
  }),
  decideCase: defineEndpoint({
    method: 'POST',
    path: '/review/cases/:id/decision',
    summary: 'Apply one of the possible outcomes of an open case, and close it.',
    access: 'reviewer',
    body: caseDecisionSchema,
    response: caseSummarySchema,
  }),
};
