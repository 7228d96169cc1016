export const BOOKING_ERRORS = {} as const;

export const BOOKING_FIELD_ERRORS = {} as const;
