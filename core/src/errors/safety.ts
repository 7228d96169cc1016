export const SAFETY_ERRORS = {} as const;

export const SAFETY_FIELD_ERRORS = {} as const;
