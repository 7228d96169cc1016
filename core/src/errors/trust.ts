export const TRUST_ERRORS = {
  not_co_traveller: 403,
  trip_not_finished: 409,
  already_rated: 409,
  cannot_block_self: 422,
  dispute_too_early: 409,
  dispute_too_late: 409,
  nothing_to_dispute: 409,
  already_disputed: 409,
  trip_under_way: 409,
  deletion_cost_changed: 409,
  deletion_final: 409,
} as const;

export const TRUST_FIELD_ERRORS = {} as const;
