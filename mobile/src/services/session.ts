import { createStore, useStore } from 'zustand';
import { getDevice } from './platform';
import { clearQueryCache } from './query-persistence';

export const sessionStore = createStore<{ token: string | null }>(() => ({ token: null }));

export function getSessionToken(): string | null {
  return sessionStore.getState().token;
}

export function useIsSignedIn(): boolean {
  return useStore(sessionStore, ({ token }) => token !== null);
}

export async function restoreSession(): Promise<void> {
  sessionStore.setState({ token: await getDevice().tokenStore.getToken() });
}

export async function startSession(token: string): Promise<void> {
  await getDevice().tokenStore.setToken(token);
  sessionStore.setState({ token });
}

/** Removes the token and the account's cached data from this device. */
export async function endSession(): Promise<void> {
  sessionStore.setState({ token: null });
  const { tokenStore, clearPhotoCache } = getDevice();
  await Promise.all([tokenStore.clearToken(), clearQueryCache(), clearPhotoCache()]);
}
