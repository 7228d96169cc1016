export const TRUST_ERRORS = {} as const;

export const TRUST_FIELD_ERRORS = {} as const;
