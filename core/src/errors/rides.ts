export const RIDE_ERRORS = {
  driver_not_verified: 403,
  vehicle_not_approved: 403,
  schedule_conflict: 409,
  ride_not_editable: 409,
  ride_has_riders: 409,
  seat_in_use: 409,
  series_ended: 409,
  idempotency_key_reused: 409,
} as const;

export const RIDE_FIELD_ERRORS = {
  above_price_cap: 'exceeds the price cap for the distance',
  above_vehicle_seats: 'exceeds the passenger seats of the vehicle',
  departure_in_past: 'must not be in the past',
  departure_too_far: 'must be at most 90 days ahead',
  departure_too_soon_for_approval: 'must be more than 30 minutes ahead in approval mode',
  route_too_short: 'must give a route of at least 1 km',
  route_too_short_for_reuse: 'needs a route of at least 50 km',
  driver_gender_unstated: 'needs a stated gender in the profile of the driver',
  end_date_before_start: 'must not be before the start date or today',
  no_series_dates: 'must include a weekday that occurs before the end date',
  not_a_series_date: 'must be a future date on which the series runs',
} as const;
