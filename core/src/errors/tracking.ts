export const TRACKING_ERRORS = {} as const;

export const TRACKING_FIELD_ERRORS = {} as const;
