import { privacyEndpoints } from '@ekraah/core/api/privacy';
import { userEndpoints } from '@ekraah/core/api/users';
import { invalidateEndpoints, showErrorToast, useApiMutation, useApiQuery } from '../../services';

export function useDeletionCost() {
  return useApiQuery(privacyEndpoints.getDeletionCost, {}, { staleTime: 0 });
}

export function useRequestDeletion() {
  return useApiMutation(privacyEndpoints.requestDeletion, {
    onError(error) {
      showErrorToast(error);
      void invalidateEndpoints(privacyEndpoints.getDeletionCost);
    },
  });
}

export function useUndoDeletion() {
  return useApiMutation(privacyEndpoints.undoDeletion, { invalidates: [userEndpoints.getMe] });
}

/** A mutation, so that the export is never kept in the query cache. */
export function useDataExport() {
  return useApiMutation(privacyEndpoints.exportData);
}
