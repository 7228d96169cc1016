export const MAP_ERRORS = {} as const;

export const MAP_FIELD_ERRORS = {} as const;
