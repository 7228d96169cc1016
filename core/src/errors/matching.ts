export const MATCHING_ERRORS = {
  own_ride: 403,
  /** Deliberately vague, so that it does not reveal a block. */
  ride_unavailable: 403,
  same_gender_only: 403,
  same_gender_needs_id: 403,
  verified_riders_only: 403,
  ride_closed: 409,
  driver_unavailable: 409,
  requests_closed: 409,
  pickup_passed: 409,
  same_gender_one_seat: 422,
} as const;
