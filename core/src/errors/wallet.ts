export const WALLET_ERRORS = {} as const;

export const WALLET_FIELD_ERRORS = {
  invalid_account_number: 'must be a bank account number of 9 to 18 digits',
  invalid_ifsc: 'must be an IFSC: 4 letters, a zero, and 6 letters or digits',
  unknown_ifsc: 'is not the IFSC of a known bank branch',
} as const;
