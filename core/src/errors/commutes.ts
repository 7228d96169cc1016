export const COMMUTE_ERRORS = {
  too_many_saved_searches: 409,
} as const;

export const COMMUTE_FIELD_ERRORS = {
  trip_too_short: 'must be at least 0.5 km from the start of the trip',
  alert_in_past: 'must be later than the current time minus the tolerance',
} as const;
