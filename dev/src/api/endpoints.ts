import { defineEndpoint } from '@ekraah/core/api/endpoint';
import {
  GENDERS,
  MAX_NAME_LENGTH,
  MAX_VEHICLE_SEATS,
  MIN_VEHICLE_SEATS,
  partialPreferencesSchema,
  userSchema,
} from '@ekraah/core/entities';
import {
  array,
  boolean,
  createEnumSchema,
  createTextSchema,
  idSchema,
  number,
  object,
  string,
  timestampSchema,
  type InferType,
} from '@ekraah/core/schema';
import { DAY_MS } from '@ekraah/core/time';

export const DEV_REVIEWER_EMAIL = 'reviewer@example.com';

const DEV_ACCESS = { access: 'public', rateLimit: 'unlimited' } as const;

const newUserSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH).required(),
  gender: createEnumSchema(GENDERS).nullable(),
  verified: createEnumSchema(['none', 'identity', 'driver']),
  seatCount: number().integer().min(MIN_VEHICLE_SEATS).max(MAX_VEHICLE_SEATS),
  preferences: partialPreferencesSchema.default(undefined).optional(),
  email: string().email(),
});
export type NewDevUser = InferType<typeof newUserSchema>;

const paymentBehaviourSchema = object({
  outcome: createEnumSchema(['pay', 'fail', 'hang']).required(),
  delayMs: number().integer().min(0).max(DAY_MS),
});
export type PaymentBehaviour = InferType<typeof paymentBehaviourSchema>;

const FAULT_MODES = ['timeout', 'fail', 'lose_response'] as const;
export type FaultMode = (typeof FAULT_MODES)[number];

const faultsSchema = object({
  gateway: createEnumSchema(FAULT_MODES),
  refuseCapture: boolean(),
  sms: createEnumSchema(FAULT_MODES),
  /** The share of calls that the faults affect. Defaults to 1. */
  probability: number().min(0).max(1),
});
export type Faults = InferType<typeof faultsSchema>;

const gatewayBookEntrySchema = object({
  orderId: string().required(),
  bookingId: idSchema.required(),
  heldInr: number().required(),
  capturedInr: number().required(),
  refundedInr: number().required(),
});
export type GatewayBookEntry = InferType<typeof gatewayBookEntrySchema>;

const clockSchema = object({ now: timestampSchema.required(), isStopped: boolean().required() });

export const devEndpoints = {
  createUser: defineEndpoint({
    ...DEV_ACCESS,
    method: 'POST',
    path: '/dev/users',
    summary: 'Create a user with a finished profile, and sign them in.',
    body: newUserSchema,
    response: object({ token: string().required(), user: userSchema, vehicleId: idSchema }),
  }),
  createTestLogins: defineEndpoint({
    ...DEV_ACCESS,
    method: 'POST',
    path: '/dev/test-logins',
    summary: 'Create the profiles of the test logins that do not exist yet.',
  }),
  addSampleData: defineEndpoint({
    ...DEV_ACCESS,
    method: 'POST',
    path: '/dev/sample-data',
    summary: 'Add the sample rides and trips that do not exist yet.',
  }),
  issueIdToken: defineEndpoint({
    ...DEV_ACCESS,
    method: 'POST',
    path: '/dev/id-token',
    summary: 'Issue an ID token that POST /auth/google accepts.',
    body: object({
      sub: string().required(),
      email: string().required(),
      name: string().defined(),
    }),
    response: object({ idToken: string().required() }),
  }),
  getClock: defineEndpoint({
    ...DEV_ACCESS,
    method: 'GET',
    path: '/dev/clock',
    summary: 'Read the clock.',
    response: clockSchema,
  }),
  setClock: defineEndpoint({
    ...DEV_ACCESS,
    method: 'POST',
    path: '/dev/clock',
    summary: 'Stop the clock at a time, or resume real time with null, and run what is due.',
    body: object({ now: timestampSchema.nullable().defined() }),
    response: clockSchema,
  }),
  getPayments: defineEndpoint({
    ...DEV_ACCESS,
    method: 'GET',
    path: '/dev/payments',
    summary: "List the gateway's orders.",
    response: object({
      items: array(gatewayBookEntrySchema).required(),
      behaviour: paymentBehaviourSchema,
    }),
  }),
  setPaymentBehaviour: defineEndpoint({
    ...DEV_ACCESS,
    method: 'POST',
    path: '/dev/payments',
    summary: 'Set the outcome of orders made from now on.',
    body: paymentBehaviourSchema,
  }),
  setFaults: defineEndpoint({
    ...DEV_ACCESS,
    method: 'POST',
    path: '/dev/faults',
    summary: 'Replace the faults of the gateway and the SMS sender. An empty body clears them.',
    body: faultsSchema,
  }),
  listSms: defineEndpoint({
    ...DEV_ACCESS,
    method: 'GET',
    path: '/dev/sms',
    summary: 'List every SMS sent, oldest first.',
    response: object({
      items: array(object({ to: string().required(), text: string().required() })).required(),
    }),
  }),
};
