export type WalletParams = {
  Receipt: { entryId: string };
  PayoutAccount: undefined;
  EditPayoutAccount: undefined;
};
