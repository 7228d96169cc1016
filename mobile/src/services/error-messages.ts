import type { FieldErrorCode } from '@ekraah/core/errors';
import { i18n } from '../i18n/instance';
import { ApiError, getErrorCode } from './api-error';

export type FieldErrorMessages = Partial<Record<FieldErrorCode, string>>;

/** A sentence for the user. A newer server may send a code that this build does not know. */
export function translateError(error: unknown): string {
  return i18n.t([getErrorCode(error), 'internal'], { ns: 'errors' });
}

/** `overrides` replaces a code's general sentence with one that suits the field. */
export function translateFieldError(
  code: string | undefined,
  overrides: Partial<Record<string, string>> = {},
): string | undefined {
  if (code === undefined) return undefined;
  return overrides[code] ?? i18n.t([code, 'invalid'], { ns: 'fieldErrors' });
}

/** The sentence for a control that shows any failure of its request, preferring its own field's. */
export function translateRequestError(error: Error | null, field: string): string | undefined {
  if (error === null) return undefined;
  const fieldCode = error instanceof ApiError ? error.fields[field] : undefined;
  return translateFieldError(fieldCode) ?? translateError(error);
}
