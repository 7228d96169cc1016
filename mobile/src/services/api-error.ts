import type { ErrorCode, FieldErrors } from '@ekraah/core/errors';

/** `offline` means that the request was not sent. After `unreachable`, its outcome is unknown. */
export type ApiErrorCode = ErrorCode | 'offline' | 'unreachable';

const TRANSIENT_ERROR_CODES: ApiErrorCode[] = [
  'offline',
  'unreachable',
  'rate_limited',
  'internal',
  'unavailable',
];

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields: FieldErrors;

  constructor(body: { code: ApiErrorCode; message: string; fields?: FieldErrors }) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal';
}

/** Whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
}
