import { LANGUAGES } from '../i18n';
import {
  boolean,
  createEnumSchema,
  createNormalizedSchema,
  idSchema,
  number,
  object,
  string,
  timestampSchema,
  type InferType,
} from '../schema';
import { preferencesSchema } from './preferences';

export const GENDERS = ['female', 'male', 'other'] as const;
export type Gender = (typeof GENDERS)[number];

export const VERIFICATION_STATUSES = ['none', 'pending', 'approved', 'rejected'] as const;
export type VerificationStatus = (typeof VERIFICATION_STATUSES)[number];

export const MAX_NAME_LENGTH = 80;

/** Returns `text` on one line with single spaces, or null if it has no letter. */
export function normalizeName(text: string): string | null {
  const name = text.replace(/[\s\p{Control}\p{Bidi_Control}]+/gu, ' ').trim();
  return /\p{Letter}/u.test(name) ? name : null;
}

export const nameSchema = createNormalizedSchema('invalid_name', normalizeName).max(
  MAX_NAME_LENGTH,
);

/** An account as its owner sees it. */
export const userSchema = object({
  id: idSchema.required(),
  name: string().defined(),
  email: string().nullable().defined(),
  phone: string().nullable().defined(),
  phoneVerified: boolean().required(),
  gender: createEnumSchema(GENDERS).nullable().defined(),
  photoUrl: string().nullable().defined(),
  emergencyName: string().nullable().defined(),
  emergencyPhone: string().nullable().defined(),
  preferences: preferencesSchema,
  language: createEnumSchema(LANGUAGES).required(),
  profileComplete: boolean().required(),
  verification: createEnumSchema(VERIFICATION_STATUSES).required(),
  isDriver: boolean().required(),
  isReviewer: boolean().required(),
  ratingAvg: number().required(),
  ratingCount: number().integer().required(),
  tripCount: number().integer().required(),
  strikes: number().integer().required(),
  co2SavedKg: number().required(),
  fuelSavedLitres: number().required(),
  createdAt: timestampSchema.required(),
  suspendedAt: timestampSchema.nullable().defined(),
  deletionRequestedAt: timestampSchema.nullable().defined(),
});
export type User = InferType<typeof userSchema>;

/** Everything that one user may learn about another. */
export const publicProfileSchema = object({
  id: idSchema.required(),
  /** The first name only. Empty after the account is purged. */
  name: string().defined(),
  photoUrl: string().nullable().defined(),
  idVerified: boolean().required(),
  ratingAvg: number().required(),
  ratingCount: number().integer().required(),
  tripCount: number().integer().required(),
});
export type PublicProfile = InferType<typeof publicProfileSchema>;

export function getFirstName(fullName: string): string {
  return fullName.trim().split(/\s+/)[0] ?? '';
}
