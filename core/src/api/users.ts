import { GENDERS, nameSchema, partialPreferencesSchema, userSchema } from '../entities';
import { LANGUAGES } from '../i18n';
import {
  createEnumSchema,
  createPageSchema,
  number,
  object,
  pageQuerySchema,
  phoneSchema,
  string,
  type InferType,
} from '../schema';
import { defineEndpoint } from './endpoint';

export const personalDetailsSchema = object({
  name: nameSchema.required(),
  gender: createEnumSchema(GENDERS).nullable().defined(),
});
export type PersonalDetails = InferType<typeof personalDetailsSchema>;

export const emergencyContactSchema = object({
  emergencyName: nameSchema.required(),
  emergencyPhone: phoneSchema.required(),
});
export type EmergencyContact = InferType<typeof emergencyContactSchema>;

const profileChangesSchema = personalDetailsSchema
  .concat(emergencyContactSchema)
  .partial()
  .shape({
    preferences: partialPreferencesSchema.default(undefined).optional(),
    language: createEnumSchema(LANGUAGES),
  });
export type ProfileChanges = InferType<typeof profileChangesSchema>;

const ecoMonthSchema = object({
  /** YYYY-MM in Asia/Kolkata. */
  month: string().required(),
  tripCount: number().integer().required(),
  co2SavedKg: number().required(),
  fuelSavedLitres: number().required(),
});
export type EcoMonth = InferType<typeof ecoMonthSchema>;

export const userEndpoints = {
  getMe: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'Get the signed-in user.',
    access: 'signedIn',
    response: userSchema,
  }),
  updateMe: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name, gender, emergency contact, preferences or language.',
    access: 'signedIn',
    body: profileChangesSchema,
    response: userSchema,
  }),
  setPhoto: defineEndpoint({
    method: 'PUT',
    path: '/me/photo',
    summary: 'Replace the profile photo.',
    access: 'signedIn',
    rateLimit: 'strict',
    acceptsFile: true,
    response: userSchema,
  }),
  removePhoto: defineEndpoint({
    method: 'DELETE',
    path: '/me/photo',
    summary: 'Remove the profile photo.',
    access: 'signedIn',
    response: userSchema,
  }),
  getPhoto: defineEndpoint({
    method: 'GET',
    path: '/photos/:id',
    summary: 'Get a profile photo by its random id.',
    access: 'public',
    file: { contentType: 'image/jpeg', cacheControl: 'private, max-age=86400, immutable' },
  }),
  listEcoMonths: defineEndpoint({
    method: 'GET',
    path: '/me/eco-impact',
    summary: 'List the CO₂ and fuel saved in each month, latest first.',
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(ecoMonthSchema),
  }),
};
