import { AIR_BANDS } from '../air';
import {
  createEnumSchema,
  latLngSchema,
  number,
  object,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';

const airQualitySchema = object({
  aqi: number().integer().required(),
  band: createEnumSchema(AIR_BANDS).required(),
  station: string().required(),
  measuredAt: timestampSchema.required(),
});
export type AirQuality = InferType<typeof airQualitySchema>;

export const airEndpoints = {
  getAirQuality: defineEndpoint({
    method: 'GET',
    path: '/air',
    summary: 'Get the AQI of the nearest station with a fresh reading, or 404 without one.',
    access: 'signedIn',
    query: latLngSchema,
    response: airQualitySchema,
  }),
};
