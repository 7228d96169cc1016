import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'ekraah.console.token';

export function getSessionToken(): string | null {
  return localStorage.getItem(STORAGE_KEY);
}

export function setSessionToken(token: string | null): void {
  if (token === null) localStorage.removeItem(STORAGE_KEY);
  else localStorage.setItem(STORAGE_KEY, token);
  // The browser sends this event only to the other tabs.
  dispatchEvent(new StorageEvent('storage', { key: STORAGE_KEY }));
}

export function useSessionToken(): string | null {
  return useSyncExternalStore(subscribeToStorage, getSessionToken);
}

function subscribeToStorage(onChange: () => void): () => void {
  addEventListener('storage', onChange);
  return () => removeEventListener('storage', onChange);
}
