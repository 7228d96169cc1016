export const WALLET_ERRORS = {} as const;

export const WALLET_FIELD_ERRORS = {} as const;
