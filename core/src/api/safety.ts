import { BOOKING_STATUSES, rideSchema, vehicleSchema } from '../entities';
import { SOS_STATUSES } from '../safety';
import {
  array,
  createEnumSchema,
  idSchema,
  latLngSchema,
  mixed,
  number,
  object,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';
import { defineSocketEvent } from './socket-event';
import { carPositionSchema } from './tracking';
import { contactSmsSchema, sosPositionSchema } from './trip-sharing';

const sosEventSchema = object({
  id: idSchema.required(),
  rideId: idSchema.required(),
  userId: idSchema.required(),
  /** The coordinates of `position`. */
  lat: number().nullable().defined(),
  lng: number().nullable().defined(),
  position: sosPositionSchema.nullable().defined(),
  at: timestampSchema.required(),
  status: createEnumSchema(SOS_STATUSES).required(),
  contactSms: contactSmsSchema.nullable().defined(),
  takenAt: timestampSchema.nullable().defined(),
  safeAt: timestampSchema.nullable().defined(),
  closedAt: timestampSchema.nullable().defined(),
});
export type SosEvent = InferType<typeof sosEventSchema>;

const sosRequestSchema = object({
  rideId: idSchema.required(),
  clientId: idSchema.required(),
  /** An invalid position is ignored rather than refused. */
  lat: mixed<number>().nullable(),
  lng: mixed<number>().nullable(),
});
export type SosRequest = InferType<typeof sosRequestSchema>;

const personSchema = object({
  id: idSchema.required(),
  name: string().defined(),
  phone: string().nullable().defined(),
});

/** An incident as a reviewer sees it. */
export const sosIncidentSchema = sosEventSchema.shape({
  sender: personSchema.shape({
    emergencyName: string().nullable().defined(),
    emergencyPhone: string().nullable().defined(),
  }),
  lastPressedAt: timestampSchema.required(),
  ride: rideSchema,
  vehicle: vehicleSchema,
  carPosition: carPositionSchema.nullable().defined(),
  driver: personSchema,
  /** Everyone whose booking was confirmed, whatever became of it. */
  riders: array(
    personSchema.shape({ bookingStatus: createEnumSchema(BOOKING_STATUSES).required() }),
  ).required(),
  takenBy: personSchema.pick(['id', 'name']).nullable().defined(),
  note: string().nullable().defined(),
});
export type SosIncident = InferType<typeof sosIncidentSchema>;

const sosChangeSchema = object({
  id: idSchema.required(),
  change: createEnumSchema(['raised', 'safe', 'taken', 'closed']).required(),
});
export type SosChange = InferType<typeof sosChangeSchema>['change'];

export const safetyEndpoints = {
  raiseSos: defineEndpoint({
    method: 'POST',
    path: '/sos',
    summary:
      "Alert the emergency contact and support. It joins the caller's open incident, if any.",
    access: 'rideMember',
    rateLimit: 'unlimited',
    body: sosRequestSchema,
    response: sosEventSchema,
  }),
  getLatestSos: defineEndpoint({
    method: 'GET',
    path: '/me/sos',
    summary: "Get the caller's latest SOS, with who has been reached.",
    access: 'signedIn',
    response: object({ event: sosEventSchema.nullable().defined() }),
  }),
  updateSosPosition: defineEndpoint({
    method: 'POST',
    path: '/sos/:id/position',
    summary: "Record the sender's position during an active incident.",
    access: 'owner',
    rateLimit: 'unlimited',
    body: latLngSchema,
  }),
  markSafe: defineEndpoint({
    method: 'POST',
    path: '/sos/:id/safe',
    summary: 'Tell the contact and support that the sender is safe. Support closes the incident.',
    access: 'owner',
    response: sosEventSchema,
  }),
};

export const safetyEvents = {
  sosChanged: defineSocketEvent({
    name: 'sos:update',
    summary: 'An incident was raised or changed. Only reviewers receive it.',
    payload: sosChangeSchema,
  }),
};
