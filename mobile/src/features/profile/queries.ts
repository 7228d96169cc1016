import { authEndpoints } from '@ekraah/core/api/auth';
import { searchEndpoints } from '@ekraah/core/api/search';
import { supportEndpoints } from '@ekraah/core/api/support';
import { userEndpoints } from '@ekraah/core/api/users';
import { verificationEndpoints } from '@ekraah/core/api/verification';
import { setCurrentUser, useApiMutation, useApiQuery, usePagedQuery } from '../../services';

type ErrorHandler = (error: Error) => void;

export function useUpdateProfile(onError?: ErrorHandler) {
  return useApiMutation(userEndpoints.updateMe, {
    // A new name or gender reopens documents, and preferences change which rides match.
    invalidates: [verificationEndpoints.listDocuments, searchEndpoints.searchRides],
    onSuccess: setCurrentUser,
    onError,
  });
}

export function useSetPhoto() {
  return useApiMutation(userEndpoints.setPhoto, { onSuccess: setCurrentUser });
}

export function useRemovePhoto() {
  return useApiMutation(userEndpoints.removePhoto, { onSuccess: setCurrentUser });
}

export function useSendPhoneOtp(onError: ErrorHandler) {
  return useApiMutation(authEndpoints.sendPhoneOtp, { onError });
}

export function useVerifyPhoneOtp({
  onVerified,
  onError,
}: {
  onVerified: () => void;
  onError: ErrorHandler;
}) {
  return useApiMutation(authEndpoints.verifyPhoneOtp, {
    // After a lost response, the phone may be verified although the call failed.
    invalidates: [userEndpoints.getMe],
    onSuccess: (user) => {
      setCurrentUser(user);
      onVerified();
    },
    onError,
  });
}

export function useSupportContactQuery() {
  return useApiQuery(supportEndpoints.getSupportContact, {}, { isPersistent: true });
}

export function useEcoMonths() {
  return usePagedQuery(userEndpoints.listEcoMonths, { query: {} });
}
