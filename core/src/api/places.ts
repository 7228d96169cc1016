import {
  array,
  createEnumSchema,
  createPageSchema,
  createTextSchema,
  latLngSchema,
  namedPointSchema,
  numberSchema,
  pageQuerySchema,
  string,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';

export const PLACE_KINDS = [
  'town',
  'locality',
  'junction',
  'station',
  'stop',
  'airport',
  'office',
  'landmark',
  'street',
] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export const MAX_PLACE_QUERY_LENGTH = 200;

const placeSummarySchema = namedPointSchema.shape({
  hindiLabel: string(),
  /** The second line of a suggestion, such as "Pune" or "Satara, Maharashtra". */
  area: string().defined(),
  kind: createEnumSchema(PLACE_KINDS).required(),
});

const placeSuggestionSchema = placeSummarySchema.shape({
  /** Where to join a ride that passes a town. Empty for every other kind. */
  boardingPoints: array(placeSummarySchema).required(),
});

export type PlaceSummary = InferType<typeof placeSummarySchema>;
export type PlaceSuggestion = InferType<typeof placeSuggestionSchema>;

export const placeEndpoints = {
  searchPlaces: defineEndpoint({
    method: 'GET',
    path: '/places',
    summary: 'Suggest places for typed text, preferring those near lat and lng.',
    access: 'signedIn',
    // The position only ranks results, so a phone outside India may send its own.
    query: pageQuerySchema.shape({
      q: createTextSchema(MAX_PLACE_QUERY_LENGTH).required(),
      lat: numberSchema.min(-90).max(90),
      lng: numberSchema.min(-180).max(180),
    }),
    response: createPageSchema(placeSuggestionSchema),
  }),
  reverseGeocode: defineEndpoint({
    method: 'GET',
    path: '/places/reverse',
    summary: 'Name a point after the place nearest to it, keeping its coordinates.',
    access: 'signedIn',
    query: latLngSchema,
    response: placeSummarySchema,
  }),
  getPublicPoint: defineEndpoint({
    method: 'GET',
    path: '/places/public-point',
    summary: 'Get a nearby public point to publish instead of a private one.',
    access: 'signedIn',
    query: latLngSchema,
    response: placeSummarySchema,
  }),
  listPickupPoints: defineEndpoint({
    method: 'GET',
    path: '/places/pickup-points',
    summary: 'List named places within 2 km where a car can stop, best first.',
    access: 'signedIn',
    query: pageQuerySchema.concat(latLngSchema),
    response: createPageSchema(placeSummarySchema),
  }),
};
