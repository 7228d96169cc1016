import { ACCOUNT_ERRORS, ACCOUNT_FIELD_ERRORS } from './account';
import { MAP_ERRORS, MAP_FIELD_ERRORS } from './maps';
import { MATCHING_ERRORS } from './matching';
import { RIDE_ERRORS, RIDE_FIELD_ERRORS } from './rides';
import { BOOKING_ERRORS, BOOKING_FIELD_ERRORS } from './bookings';
import { COMMUTE_ERRORS, COMMUTE_FIELD_ERRORS } from './commutes';
import { WALLET_ERRORS, WALLET_FIELD_ERRORS } from './wallet';
import { TRACKING_ERRORS, TRACKING_FIELD_ERRORS } from './tracking';
import { CHAT_ERRORS, CHAT_FIELD_ERRORS } from './chat';
import { SAFETY_ERRORS, SAFETY_FIELD_ERRORS } from './safety';
import { TRUST_ERRORS, TRUST_FIELD_ERRORS } from './trust';
import { REVIEW_ERRORS, REVIEW_FIELD_ERRORS } from './review';
import { COMMON_ERRORS, COMMON_FIELD_ERRORS } from './common';

export const ERROR_STATUSES = {
  ...COMMON_ERRORS,
  ...ACCOUNT_ERRORS,
  ...MAP_ERRORS,
  ...MATCHING_ERRORS,
  ...RIDE_ERRORS,
  ...BOOKING_ERRORS,
  ...COMMUTE_ERRORS,
  ...WALLET_ERRORS,
  ...TRACKING_ERRORS,
  ...CHAT_ERRORS,
  ...SAFETY_ERRORS,
  ...TRUST_ERRORS,
  ...REVIEW_ERRORS,
} as const;

export const FIELD_ERROR_DESCRIPTIONS = {
  ...COMMON_FIELD_ERRORS,
  ...ACCOUNT_FIELD_ERRORS,
  ...MAP_FIELD_ERRORS,
  ...RIDE_FIELD_ERRORS,
  ...BOOKING_FIELD_ERRORS,
  ...COMMUTE_FIELD_ERRORS,
  ...WALLET_FIELD_ERRORS,
  ...TRACKING_FIELD_ERRORS,
  ...CHAT_FIELD_ERRORS,
  ...SAFETY_FIELD_ERRORS,
  ...TRUST_FIELD_ERRORS,
  ...REVIEW_FIELD_ERRORS,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
export type FieldErrorCode = keyof typeof FIELD_ERROR_DESCRIPTIONS;

/** Field error codes by field path, such as `origin.lat`. */
export type FieldErrors = Record<string, FieldErrorCode>;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  fields?: FieldErrors;
}

export function isFieldErrorCode(value: string): value is FieldErrorCode {
  return Object.hasOwn(FIELD_ERROR_DESCRIPTIONS, value);
}
