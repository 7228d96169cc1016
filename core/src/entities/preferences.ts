import { boolean, createEnumSchema, object, type InferType } from '../schema';

/** In ascending order, which the match score relies on. */
export const CHAT_LEVELS = ['quiet', 'some', 'chatty'] as const;

/** In ascending order, which the match score relies on. */
export const LUGGAGE_SIZES = ['none', 'small', 'large'] as const;

export const preferencesSchema = object({
  music: boolean().required(),
  ac: boolean().required(),
  smoking: boolean().required(),
  chatty: createEnumSchema(CHAT_LEVELS).required(),
  sameGenderOnly: boolean().required(),
  pets: boolean().required(),
  luggage: createEnumSchema(LUGGAGE_SIZES).required(),
});
export type Preferences = InferType<typeof preferencesSchema>;

export const partialPreferencesSchema = preferencesSchema.partial();

export const DEFAULT_PREFERENCES: Preferences = {
  music: true,
  ac: true,
  smoking: false,
  chatty: 'some',
  sameGenderOnly: false,
  pets: false,
  luggage: 'small',
};
