export const REVIEW_ERRORS = {
  case_already_decided: 409,
  case_outcome_unavailable: 409,
  user_already_suspended: 409,
  user_not_suspended: 409,
} as const;

export const REVIEW_FIELD_ERRORS = {} as const;
