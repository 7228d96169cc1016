export type PrivacyParams = {
  Privacy: undefined;
  DeleteData: undefined;
};
