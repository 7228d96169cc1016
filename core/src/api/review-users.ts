import { ownVehicleSchema, userSchema } from '../entities';
import {
  array,
  createOptionalTextSchema,
  createPageSchema,
  number,
  object,
  pageQuerySchema,
  string,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';
import { noteRequestSchema } from './review';
import { caseSummarySchema } from './review-cases';

export const MAX_USER_QUERY_LENGTH = 254;

const userQuerySchema = pageQuerySchema.shape({
  /** Words of a name, or a whole phone number, email address or plate. */
  q: createOptionalTextSchema(MAX_USER_QUERY_LENGTH),
});
export type UserQuery = InferType<typeof userQuerySchema>;

const userMatchSchema = userSchema.pick(['id', 'name', 'phone', 'email', 'suspendedAt']);
export type UserMatch = InferType<typeof userMatchSchema>;

/** What suspending a user would do now. A trip under way is left to finish. */
const suspensionCostSchema = object({
  rideCount: number().integer().required(),
  bookingCount: number().integer().required(),
  refundInr: number().integer().required(),
});

const userRecordSchema = userSchema.omit(['emergencyName', 'emergencyPhone', 'preferences']).shape({
  suspensionNote: string().nullable().defined(),
  suspensionCost: suspensionCostSchema,
  vehicles: array(ownVehicleSchema).required(),
  /** The latest cases about the user or their rides. */
  cases: array(caseSummarySchema).required(),
});
export type UserRecord = InferType<typeof userRecordSchema>;

export const reviewUserEndpoints = {
  searchUsers: defineEndpoint({
    method: 'GET',
    path: '/review/users',
    summary: 'Find up to 100 users by name, phone, email or plate, newest first.',
    access: 'reviewer',
    query: userQuerySchema,
    response: createPageSchema(userMatchSchema),
  }),
  getUser: defineEndpoint({
    method: 'GET',
    path: '/review/users/:id',
    summary: "Get a user's account, vehicles and cases.",
    access: 'reviewer',
    response: userRecordSchema,
  }),
  suspendUser: defineEndpoint({
    method: 'POST',
    path: '/review/users/:id/suspend',
    summary: 'Suspend a user, end their series, and cancel and refund their future trips.',
    access: 'reviewer',
    body: noteRequestSchema,
  }),
  reinstateUser: defineEndpoint({
    method: 'POST',
    path: '/review/users/:id/reinstate',
    summary: 'Lift a suspension. Cancelled trips and ended series do not come back.',
    access: 'reviewer',
  }),
};
