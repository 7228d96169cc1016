import { DEFAULT_PREFERENCES } from '@ekraah/core/entities';
import { afterEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import axios from 'axios';
import { App } from '../src/App';
import { nativeDevice } from '../src/device/native';
import { queryClient } from '../src/services';

const API_URL = 'https://api.ekraah.test';

export const TEST_USER = {
  id: '0199c5a0-0000-7000-8000-000000000001',
  name: 'Meera Iyer',
  email: 'meera@example.com',
  phone: '+919876543210',
  phoneVerified: true,
  gender: 'female',
  photoUrl: null,
  emergencyName: 'Lata Iyer',
  emergencyPhone: '+919876543211',
  preferences: DEFAULT_PREFERENCES,
  language: 'en',
  profileComplete: true,
  verification: 'none',
  isDriver: false,
  isReviewer: false,
  ratingAvg: 0,
  ratingCount: 0,
  tripCount: 0,
  strikes: 0,
  co2SavedKg: 0,
  fuelSavedLitres: 0,
  createdAt: '2027-01-01T00:00:00.000Z',
  suspendedAt: null,
  deletionRequestedAt: null,
};

// A pending garbage collection timer would keep Jest from exiting.
queryClient.setQueryDefaults([], { gcTime: Infinity });
queryClient.getDefaultOptions().mutations.gcTime = Infinity;

// Background queries settle at any point in a test.
notifyManager.setNotifyFunction((notify) => act(notify));

afterEach(async () => {
  await closeApp();
  await AsyncStorage.clear();
});

/** Answers requests from `responses`, keyed as in `GET /me`. Any other fails as a network error. */
export function mockBackend(responses) {
  return jest.spyOn(axios, 'request').mockImplementation(async ({ method, url }) => {
    const response = responses[`${method} ${url.replace(API_URL, '')}`];
    if (!response) throw new Error('Network Error');
    return { status: 200, headers: {}, ...response };
  });
}

/** Renders the whole app with the native device, and returns its token store. */
export function renderApp({ token = 'stored-token', initialNavigationState } = {}) {
  let storedToken = token;
  const tokenStore = {
    getToken: async () => storedToken,
    setToken: async (newToken) => void (storedToken = newToken),
    clearToken: async () => void (storedToken = null),
  };
  const signIn = { requestIdToken: async () => 'id-token' };
  render(
    <App
      apiUrl={API_URL}
      device={{ ...nativeDevice, tokenStore }}
      signIn={signIn}
      linkPrefixes={['ekraah://']}
      initialNavigationState={initialNavigationState}
    />,
  );
  return tokenStore;
}

/** Unmounts the app and drops its memory, as when the system ends its process. */
export async function closeApp() {
  cleanup();
  // The services stop in a microtask, and must not persist the emptied cache.
  await Promise.resolve();
  queryClient.clear();
}
