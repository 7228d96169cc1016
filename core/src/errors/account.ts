export const ACCOUNT_ERRORS = {
  phone_banned: 403,
  self_review: 403,
  phone_in_use: 409,
  otp_already_used: 409,
  gender_locked: 409,
  vehicle_in_use: 409,
  vehicle_limit_reached: 409,
  document_already_approved: 409,
  document_already_decided: 409,
  document_changed: 409,
  otp_send_limit_reached: 429,
} as const;

export const ACCOUNT_FIELD_ERRORS = {
  invalid_name: 'must contain a letter, and no digit or symbol',
  invalid_otp: 'must be six digits',
  otp_wrong: 'does not match the code that was sent',
  otp_expired: 'has expired',
  otp_attempts_exceeded: 'can no longer be tried, so a new code must be requested',
  own_phone: "must differ from the user's own number",
  emergency_phone: "must differ from the emergency contact's number",
  gender_required: 'requires a stated gender',
  invalid_plate: 'must be an Indian registration plate',
  duplicate_plate: 'belongs to another vehicle of the same owner',
  unsupported_image: 'must be a complete JPEG, PNG or WebP image',
  wrong_image_count: 'must have one image for each side of the document',
  unknown_image: "must name the caller's own uploaded images that no document uses",
} as const;
