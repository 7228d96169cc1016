export const SAFETY_ERRORS = {
  sos_outside_window: 409,
  sos_not_active: 409,
  sos_already_taken: 409,
  sos_already_closed: 409,
  shared_trip_ended: 409,
  too_many_trip_shares: 429,
} as const;

export const SAFETY_FIELD_ERRORS = {} as const;
