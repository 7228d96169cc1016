import {
  createEnumSchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  namedPointSchema,
  object,
  pageQuerySchema,
  string,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';

const SAVED_PLACE_KINDS = ['home', 'work', 'other'] as const;
export type SavedPlaceKind = (typeof SAVED_PLACE_KINDS)[number];

/** Home and work do not count towards this limit. */
export const MAX_NAMED_PLACES = 15;
export const MAX_PLACE_NAME_LENGTH = 40;

export const savedPlaceRequestSchema = object({
  kind: createEnumSchema(SAVED_PLACE_KINDS).required(),
  /** Required for the kind `other`, and ignored for the rest. */
  name: createTextSchema(MAX_PLACE_NAME_LENGTH).when('kind', {
    is: 'other',
    then: (schema) => schema.required(),
  }),
  point: namedPointSchema.default(undefined).required(),
});
export type SavedPlaceRequest = InferType<typeof savedPlaceRequestSchema>;

const savedPlaceSchema = object({
  id: idSchema.required(),
  kind: createEnumSchema(SAVED_PLACE_KINDS).required(),
  /** Null for home and work, which each client names in its own language. */
  name: string().nullable().defined(),
  point: namedPointSchema,
});
export type SavedPlace = InferType<typeof savedPlaceSchema>;

export const savedPlaceEndpoints = {
  listSavedPlaces: defineEndpoint({
    method: 'GET',
    path: '/me/places',
    summary: 'List saved places: home, work, then the others, oldest first.',
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(savedPlaceSchema),
  }),
  addSavedPlace: defineEndpoint({
    method: 'POST',
    path: '/me/places',
    summary: 'Save a place. A new home or work replaces the old one.',
    access: 'signedIn',
    body: savedPlaceRequestSchema,
    response: savedPlaceSchema,
  }),
  updateSavedPlace: defineEndpoint({
    method: 'PATCH',
    path: '/me/places/:id',
    summary: 'Rename or move a saved place.',
    access: 'owner',
    body: object({
      name: createTextSchema(MAX_PLACE_NAME_LENGTH),
      point: namedPointSchema.default(undefined).optional(),
    }),
    response: savedPlaceSchema,
  }),
  removeSavedPlace: defineEndpoint({
    method: 'DELETE',
    path: '/me/places/:id',
    summary: 'Remove a saved place.',
    access: 'owner',
  }),
};
