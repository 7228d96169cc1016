export type WalletParams = {
  PayoutAccount: undefined;
};
