/** HTTP status by error code, for errors that any endpoint can return. */
export const COMMON_ERRORS = {
  unauthenticated: 401,
  forbidden: 403,
  account_suspended: 403,
  deletion_pending: 403,
  profile_incomplete: 403,
  not_found: 404,
  too_large: 413,
  invalid_input: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

/** Technical description by field error code. Clients translate the code for users. */
export const COMMON_FIELD_ERRORS = {
  required: 'is required',
  invalid: 'has an invalid type or value',
  not_integer: 'must be an integer',
  too_small: 'is below the minimum',
  too_big: 'is above the maximum',
  too_short: 'is shorter than the minimum length',
  too_long: 'is longer than the maximum length',
  duplicate_items: 'must not contain duplicates',
  invalid_phone: 'must be an Indian mobile number',
  invalid_timestamp: 'must be an ISO 8601 timestamp with an offset, in the years 2000 to 2099',
  invalid_date: 'must be a date as YYYY-MM-DD, in the years 2000 to 2099',
  invalid_time_of_day: 'must be a time as HH:mm',
  outside_india: 'must be a coordinate within India',
} as const;
