import {
  boolean,
  createEnumSchema,
  createFieldTest,
  createOptionalTextSchema,
  number,
  object,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';
import { DISPUTE_REASONS } from './review-cases';

export const MAX_DESCRIPTION_LENGTH = 1000;

export const disputeRequestSchema = object({
  reason: createEnumSchema(DISPUTE_REASONS).required(),
  /** Required for the reason `other`. */
  description: createOptionalTextSchema(MAX_DESCRIPTION_LENGTH).when('reason', {
    is: 'other',
    then: (schema) =>
      schema.required().test(createFieldTest('required', (text: string) => text.trim() !== '')),
  }),
});
export type DisputeRequest = InferType<typeof disputeRequestSchema>;

const disputeSchema = object({
  reason: createEnumSchema(DISPUTE_REASONS).required(),
  description: string().nullable().defined(),
  status: createEnumSchema(['open', 'refunded', 'dismissed']).required(),
  openedAt: timestampSchema.required(),
});
export type Dispute = InferType<typeof disputeSchema>;

const disputeStateSchema = object({
  dispute: disputeSchema.nullable().defined(),
  canDispute: boolean().required(),
  /** What is left of the payment, which a successful dispute refunds. */
  amountInr: number().integer().required(),
  /** Null until the ride ends. */
  deadline: timestampSchema.nullable().defined(),
});
export type DisputeState = InferType<typeof disputeStateSchema>;

export const disputeEndpoints = {
  getDispute: defineEndpoint({
    method: 'GET',
    path: '/bookings/:id/dispute',
    summary: "Get a booking's dispute, or whether one can be opened.",
    access: 'bookingRider',
    response: disputeStateSchema,
  }),
  openDispute: defineEndpoint({
    method: 'POST',
    path: '/bookings/:id/dispute',
    summary: "Dispute a booking until 24 h after its ride ends, which holds the driver's earning.",
    access: 'bookingRider',
    body: disputeRequestSchema,
    response: disputeStateSchema,
  }),
};
