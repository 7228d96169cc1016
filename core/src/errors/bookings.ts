export const BOOKING_ERRORS = {
  seat_taken: 409,
  seat_lock_expired: 409,
  seat_lock_spent: 409,
  seat_lock_cooldown: 429,
  already_booked: 409,
  booking_state_conflict: 409,
  request_expired: 409,
  capture_failed: 409,
  refund_changed: 409,
  ride_state_conflict: 409,
  ride_not_started: 409,
  start_too_early: 409,
  start_too_late: 409,
  riders_remaining: 409,
  car_not_at_pickup: 409,
  no_show_too_early: 409,
  boarding_code_attempts_exceeded: 429,
} as const;

export const BOOKING_FIELD_ERRORS = {
  seat_not_offered: 'must hold only seats that the ride offers',
  off_route: "must be near the ride's route, with the drop after the pickup",
  wrong_boarding_code: "is not the booking's boarding code",
} as const;
