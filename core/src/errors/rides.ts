export const RIDE_ERRORS = {} as const;

export const RIDE_FIELD_ERRORS = {} as const;
