import { publicProfileSchema, quoteSchema, rideSchema, vehicleSchema } from '../entities';
import { JOIN_REFUSALS } from '../matching';
import {
  array,
  boolean,
  createEnumSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  namedPointSchema,
  number,
  object,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';

const BOOKING_REFUSALS = [...JOIN_REFUSALS, 'already_booked', 'off_route', 'ride_full'] as const;
export type BookingRefusal = (typeof BOOKING_REFUSALS)[number];

/** All four or none. */
const tripEndsQuerySchema = object({
  fromLat: latitudeSchema,
  fromLng: longitudeSchema,
  toLat: latitudeSchema,
  toLng: longitudeSchema,
});
export type TripEndsQuery = InferType<typeof tripEndsQuerySchema>;

const seatSchema = object({
  seatNo: number().integer().required(),
  free: boolean().required(),
  /** Held by the viewer alone, through a lock or a booking. */
  isOwn: boolean().required(),
  /** The first letter of a confirmed occupant's name. With seat reuse, only the driver gets it. */
  occupantInitial: string().nullable().defined(),
});
export type Seat = InferType<typeof seatSchema>;

const rideStopSchema = namedPointSchema.shape({
  /** On the scale of `Ride.distanceKm`. */
  km: number().required(),
  /** When the car is due there. */
  at: timestampSchema.required(),
});
export type RideStop = InferType<typeof rideStopSchema>;

const rideDetailSchema = object({
  ride: rideSchema,
  driver: publicProfileSchema,
  vehicle: vehicleSchema,
  /** The confirmed riders other than the viewer. */
  coRiders: array(publicProfileSchema).required(),
  /** For the part that is quoted, else the part that the viewer booked, else the whole ride. */
  seats: array(seatSchema).required(),
  /** Null without the query's points, or if they do not fit the route. */
  quote: quoteSchema.nullable().defined(),
  /** Named points on the route in driving order, from the origin to the destination. */
  stops: array(rideStopSchema).required(),
  isSameGender: boolean().required(),
  viewer: object({
    /** The viewer's live or completed booking on the ride. */
    bookingId: idSchema.nullable().defined(),
    /** The driver, or a rider who is confirmed, picked up or dropped. */
    isMember: boolean().required(),
    canBook: boolean().required(),
    refusal: createEnumSchema(BOOKING_REFUSALS).nullable().defined(),
    /** The most seats that the viewer may book. */
    maxSeatCount: number().integer().required(),
  }),
});
export type RideDetail = InferType<typeof rideDetailSchema>;

export const rideDetailEndpoints = {
  getRideDetail: defineEndpoint({
    method: 'GET',
    path: '/rides/:id',
    summary: 'Get a ride with its people, seats and stops, and the quote for a trip on it.',
    access: 'signedIn',
    query: tripEndsQuerySchema,
    response: rideDetailSchema,
  }),
};
