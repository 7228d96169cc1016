import { authEndpoints } from '@ekraah/core/api/auth';
import { userEndpoints } from '@ekraah/core/api/users';
import type { User } from '@ekraah/core/entities';
import { SECOND_MS } from '@ekraah/core/time';
import { createContext, use } from 'react';
import { callApi } from './api-client';
import { useApiQuery } from './api-hooks';
import { getPlatform } from './platform';
import { getQueryKey, queryClient } from './query-client';
import { clearQueryCache } from './query-persistence';
import { endSession, startSession } from './session';

const SIGN_OUT_TIMEOUT_MS = 3 * SECOND_MS;

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called outside CurrentUserContext');
  return user;
}

export function useCurrentUserQuery() {
  return useApiQuery(userEndpoints.getMe, {}, { isPersistent: true });
}

/** Stores the user that a write returned. */
export function setCurrentUser(user: User): void {
  queryClient.setQueryData(getQueryKey(userEndpoints.getMe), user);
}

/** Does nothing if the user cancels Google's prompt. */
export async function signInWithGoogle(): Promise<void> {
  const idToken = await getPlatform().signIn.requestIdToken();
  if (idToken === null) return;
  const { token, user } = await callApi(authEndpoints.signInWithGoogle, { body: { idToken } });
  await clearQueryCache();
  setCurrentUser(user);
  await startSession(token);
}

/** Signs out of this device, even if the server cannot be told. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([callApi(authEndpoints.signOut, { timeoutMs: SIGN_OUT_TIMEOUT_MS })]);
  await endSession();
}
