export const MAP_ERRORS = {
  too_many_saved_places: 409,
} as const;

export const MAP_FIELD_ERRORS = {
  duplicate_place_name: 'is the name of another saved place',
} as const;
