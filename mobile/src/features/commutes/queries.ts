import { commuteEndpoints } from '@ekraah/core/api/commutes';
import { MINUTE_MS } from '@ekraah/core/time';
import { invalidateEndpoints, useApiMutation, useApiQuery } from '../../services';

const COMMUTE_ENDPOINTS = [commuteEndpoints.listCommutes, commuteEndpoints.getNextCommute];

type ErrorHandler = (error: Error) => void;

export function refreshCommutes(): Promise<void> {
  return invalidateEndpoints(...COMMUTE_ENDPOINTS, commuteEndpoints.listRideAlerts);
}

// The limit on saved searches keeps each of these two lists within its first page.
export function useCommutes() {
  return useApiQuery(commuteEndpoints.listCommutes, { query: {} }, { isPersistent: true });
}

export function useRideAlerts() {
  return useApiQuery(commuteEndpoints.listRideAlerts, { query: {} });
}

export function useNextCommute() {
  return useApiQuery(
    commuteEndpoints.getNextCommute,
    {},
    { isPersistent: true, refetchInterval: MINUTE_MS },
  );
}

export function useAddCommute(onError: ErrorHandler) {
  return useApiMutation(commuteEndpoints.addCommute, { invalidates: COMMUTE_ENDPOINTS, onError });
}

export function useReplaceCommute(onError: ErrorHandler) {
  return useApiMutation(commuteEndpoints.replaceCommute, {
    invalidates: COMMUTE_ENDPOINTS,
    onError,
  });
}

export function useRemoveCommute() {
  return useApiMutation(commuteEndpoints.removeCommute, { invalidates: COMMUTE_ENDPOINTS });
}

/** As `onSuccess`, this keeps a mutation pending until the list shows its change. */
function refreshRideAlerts(): Promise<void> {
  return invalidateEndpoints(commuteEndpoints.listRideAlerts);
}

export function useAddRideAlert() {
  return useApiMutation(commuteEndpoints.addRideAlert, { onSuccess: refreshRideAlerts });
}

export function useRemoveRideAlert() {
  return useApiMutation(commuteEndpoints.removeRideAlert, { onSuccess: refreshRideAlerts });
}
