export const CHAT_ERRORS = {} as const;

export const CHAT_FIELD_ERRORS = {} as const;
