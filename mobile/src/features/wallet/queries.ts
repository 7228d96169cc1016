import { walletEndpoints, type WalletEntry } from '@ekraah/core/api/wallet';
import { invalidateEndpoints, useApiMutation, useApiQuery, usePagedQuery } from '../../services';

export const WALLET_ENDPOINTS = [
  walletEndpoints.getSummary,
  walletEndpoints.listEntries,
  walletEndpoints.getReceipt,
];

export function refreshWallet(): Promise<void> {
  return invalidateEndpoints(...WALLET_ENDPOINTS);
}

export function useWalletSummary() {
  return useApiQuery(walletEndpoints.getSummary, {});
}

export function useWalletEntries(kind: WalletEntry['kind'] | undefined) {
  return usePagedQuery(walletEndpoints.listEntries, { query: { kind } });
}

export function useReceipt(entryId: string) {
  return useApiQuery(walletEndpoints.getReceipt, { params: { id: entryId } });
}

/** The query is disabled until `ifsc` is well formed. */
export function useBank(ifsc: string) {
  const isWellFormed = walletEndpoints.findBank.query.isValidSync({ ifsc });
  return useApiQuery(walletEndpoints.findBank, isWellFormed ? { query: { ifsc } } : null, {
    staleTime: Infinity,
  });
}

export function useCheckIfsc(onError: (error: Error) => void) {
  return useApiMutation(walletEndpoints.findBank, { onError });
}

export function useSendBankAccountOtp() {
  return useApiMutation(walletEndpoints.sendBankAccountOtp);
}

export function useSetBankAccount(handlers: {
  onSuccess: () => void;
  onError: (error: Error) => void;
}) {
  return useApiMutation(walletEndpoints.setBankAccount, {
    invalidates: [walletEndpoints.getSummary],
    ...handlers,
  });
}
