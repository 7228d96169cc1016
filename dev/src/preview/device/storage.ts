import type { KeyValueStorage, TokenStore } from '@ekraah/mobile/device';
import { getStorageKey } from '../phone-storage';

const asyncLocalStorage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem(key, value) {
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
  removeItem(key) {
    localStorage.removeItem(key);
    return Promise.resolve();
  },
};

export function createStorage(phoneId: string): KeyValueStorage {
  const prefixKey = (key: string) => getStorageKey(phoneId, `app:${key}`);
  return {
    getItem: (key) => asyncLocalStorage.getItem(prefixKey(key)),
    setItem: (key, value) => asyncLocalStorage.setItem(prefixKey(key), value),
    removeItem: (key) => asyncLocalStorage.removeItem(prefixKey(key)),
  };
}

export function createTokenStore(phoneId: string): TokenStore {
  const key = getStorageKey(phoneId, 'token');
  return {
    getToken: () => asyncLocalStorage.getItem(key),
    setToken: (token) => asyncLocalStorage.setItem(key, token),
    clearToken: () => asyncLocalStorage.removeItem(key),
  };
}
