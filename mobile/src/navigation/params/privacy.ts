export type PrivacyParams = {
  DeleteData: undefined;
};
