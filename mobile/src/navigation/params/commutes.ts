export type CommutesParams = {
  Commutes: undefined;
};
