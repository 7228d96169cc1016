export const CHAT_ERRORS = {
  chat_read_only: 409,
} as const;

export const CHAT_FIELD_ERRORS = {} as const;
