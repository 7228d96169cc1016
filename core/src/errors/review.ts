export const REVIEW_ERRORS = {} as const;

export const REVIEW_FIELD_ERRORS = {} as const;
