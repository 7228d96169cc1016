export const COMMUTE_ERRORS = {} as const;

export const COMMUTE_FIELD_ERRORS = {} as const;
