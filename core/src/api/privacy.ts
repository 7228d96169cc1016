import { array, boolean, number, object, timestampSchema, type InferType } from '../schema';
import { defineEndpoint } from './endpoint';

const integerSchema = number().integer().required();

const deletionCostSchema = object({
  /** Deletion is refused while this is true. */
  hasTripUnderWay: boolean().required(),
  /** The caller's scheduled rides, and their confirmed riders, who are refunded in full. */
  rideCount: integerSchema,
  affectedRiderCount: integerSchema,
  strikeCount: integerSchema,
  /** Earnings from late cancellations on those rides, which go back to the riders. */
  reversedEarningInr: integerSchema,
  seriesCount: integerSchema,
  /** The caller's own bookings and requests. */
  bookingCount: integerSchema,
  refundInr: integerSchema,
  /** The part of the caller's payments that late cancellation gives to drivers. */
  forfeitedInr: integerSchema,
  /** Earnings that are still to be paid out after the cancellations. */
  unpaidEarningInr: integerSchema,
  hasBankAccount: boolean().required(),
  purgeAt: timestampSchema.required(),
});
export type DeletionCost = InferType<typeof deletionCostSchema>;

const deletionRequestSchema = object({
  /** The `forfeitedInr` that the user accepted. A higher one is refused with 409. */
  expectedForfeitedInr: number().integer().min(0),
});
export type DeletionRequest = InferType<typeof deletionRequestSchema>;

const recordsSchema = array(object()).required();

export const privacyEndpoints = {
  getDeletionCost: defineEndpoint({
    method: 'GET',
    path: '/me/deletion',
    summary: 'Get what deleting the account now would cancel and cost.',
    access: 'signedIn',
    response: deletionCostSchema,
  }),
  requestDeletion: defineEndpoint({
    method: 'POST',
    path: '/me/deletion',
    summary: 'Cancel future trips, end every session, and schedule the purge for day 28.',
    access: 'signedIn',
    body: deletionRequestSchema,
    response: object({ deletionRequestedAt: timestampSchema.required() }),
  }),
  undoDeletion: defineEndpoint({
    method: 'DELETE',
    path: '/me/deletion',
    summary: 'Withdraw a pending deletion. Cancelled trips stay cancelled.',
    access: 'signedIn',
  }),
  exportData: defineEndpoint({
    method: 'GET',
    path: '/me/export',
    summary: 'Get the data held about the caller. Other people appear by first name at most.',
    access: 'signedIn',
    rateLimit: 'strict',
    response: object({
      exportedAt: timestampSchema.required(),
      account: object().required(),
      travel: object().required(),
      money: object().required(),
      ratings: object({ given: recordsSchema, received: recordsSchema }),
      communication: object().required(),
      safety: object().required(),
    }),
  }),
};
