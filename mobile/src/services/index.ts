export {
  CurrentUserContext,
  setCurrentUser,
  signInWithGoogle,
  signOut,
  useCurrentUser,
  useCurrentUserQuery,
} from './account';
export { callApi, getAuthHeaders, resolveApiUrl } from './api-client';
export { ApiError, getErrorCode, isTransientError } from './api-error';
export { useApiMutation, useApiQuery, usePagedQuery, type PagedQuery } from './api-hooks';
export { checkConnectivity, useIsOnline } from './connectivity';
export {
  translateError,
  translateFieldError,
  translateRequestError,
  type FieldErrorMessages,
} from './error-messages';
export { getDevice, getPlatform } from './platform';
export { getQueryKey, invalidateEndpoints, queryClient } from './query-client';
export { PERSISTENT_QUERY_OPTIONS } from './query-persistence';
export { getNow, useNow } from './server-clock';
export { endSession, useIsSignedIn } from './session';
export { setLanguage, setTheme, THEME_SETTINGS, useSettings } from './settings';
export { emitSocketEvent, useSocketConnect, useSocketEvent } from './socket';
export { startServices } from './start-services';
export { showErrorToast, showToast, toastStore, type ToastKind } from './toasts';
export { useDebouncedValue } from './use-debounced-value';
export { useLanguageSync } from './use-language-sync';
export { usePersistentState } from './use-persistent-state';
export { useQueuedWrite } from './use-queued-write';
