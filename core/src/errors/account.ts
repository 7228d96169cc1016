export const ACCOUNT_ERRORS = {} as const;

export const ACCOUNT_FIELD_ERRORS = {} as const;
