export type VerificationParams = {
  Verification: undefined;
};
