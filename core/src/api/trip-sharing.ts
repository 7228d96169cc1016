import { vehicleSchema } from '../entities';
import { SOS_STATES } from '../safety';
import {
  createEnumSchema,
  latLngSchema,
  namedPointSchema,
  number,
  object,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';
import { carPositionSchema } from './tracking';

/** `sent` means that the SMS vendor has accepted the message. */
export const contactSmsSchema = object({
  phone: string().required(),
  status: createEnumSchema(['sending', 'sent', 'failed']).required(),
  sentAt: timestampSchema.nullable().defined(),
});
export type ContactSms = InferType<typeof contactSmsSchema>;

export const sosPositionSchema = latLngSchema.shape({
  at: timestampSchema.required(),
  /** `car` is the car's last ping at the time of an SOS that came without a position. */
  source: createEnumSchema(['sender', 'car']).required(),
});
export type SosPosition = InferType<typeof sosPositionSchema>;

const tripShareSchema = object({
  url: string().required(),
  contactSms: contactSmsSchema.nullable().defined(),
});
export type TripShare = InferType<typeof tripShareSchema>;

const tripShareStateSchema = object({ share: tripShareSchema.nullable().defined() });

const sharedTripSchema = object({
  /** The first name of the person whose trip it is. */
  name: string().defined(),
  role: createEnumSchema(['driver', 'rider']).required(),
  driverName: string().defined(),
  vehicle: vehicleSchema.pick(['make', 'model', 'colour', 'plate']),
  /** `waiting` means that the car has left, but has not picked the rider up. */
  stage: createEnumSchema(['scheduled', 'waiting', 'aboard', 'arrived', 'cancelled']).required(),
  /** The whole ride, of which the person travels from `fromKm` to `toKm`. */
  polyline: string().required(),
  distanceKm: number().required(),
  from: namedPointSchema,
  to: namedPointSchema,
  fromKm: number().required(),
  toKm: number().required(),
  /** The planned time at `from`. */
  startAt: timestampSchema.required(),
  /** The estimated time at `to`. Null once the person's trip has ended. */
  etaAt: timestampSchema.nullable().defined(),
  endedAt: timestampSchema.nullable().defined(),
  /** Never from after the person's trip. Once that has ended, only an open SOS keeps it. */
  carPosition: carPositionSchema.nullable().defined(),
  sos: object({
    state: createEnumSchema(SOS_STATES).required(),
    at: timestampSchema.required(),
    takenAt: timestampSchema.nullable().defined(),
    /** Null once the incident is closed. */
    position: sosPositionSchema.nullable().defined(),
  })
    .nullable()
    .defined(),
});
export type SharedTrip = InferType<typeof sharedTripSchema>;

export const tripSharingEndpoints = {
  getShare: defineEndpoint({
    method: 'GET',
    path: '/rides/:id/share',
    summary: 'Get the link with which the caller is sharing this trip, if any.',
    access: 'rideMember',
    response: tripShareStateSchema,
  }),
  startShare: defineEndpoint({
    method: 'POST',
    path: '/rides/:id/share',
    summary: 'Send the emergency contact a link to this trip, unless it is already shared.',
    access: 'rideMember',
    response: tripShareStateSchema,
  }),
  stopShare: defineEndpoint({
    method: 'DELETE',
    path: '/rides/:id/share',
    summary: 'Revoke the shared link. The link of an SOS incident is not affected.',
    access: 'rideMember',
    response: tripShareStateSchema,
  }),
  getSharedTrip: defineEndpoint({
    method: 'GET',
    path: '/shared-trips/:token',
    summary: 'Get the trip behind a link. An unknown, revoked or expired token gives 404.',
    access: 'public',
    response: sharedTripSchema,
  }),
};
