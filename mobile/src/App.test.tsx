import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { closeApp, mockBackend, renderApp, TEST_USER } from '../test/render-app';

const USER_RESPONSE = { data: TEST_USER };
const UNAUTHENTICATED_RESPONSE = {
  status: 401,
  data: { error: { code: 'unauthenticated', message: 'The token has expired' } },
};

function findHome() {
  return screen.findByRole('heading', { name: 'Meera' });
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

/** Runs the app online until it has saved the user, then closes it. */
async function persistUser() {
  mockBackend({ 'GET /me': USER_RESPONSE });
  renderApp();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('query-cache')).toContain(TEST_USER.name),
  );
  await closeApp();
}

describe('signing in', () => {
  it('stores the session token and opens Home', async () => {
    mockBackend({ 'POST /auth/google': { data: { token: 'new-token', user: TEST_USER } } });
    const tokenStore = renderApp({ token: null });

    fireEvent.press(await findButton('Continue with Google'));

    await findHome();
    expect(await tokenStore.getToken()).toBe('new-token');
  });

  it('offers Retry when the backend is unreachable', async () => {
    mockBackend({});
    renderApp({ token: null });

    fireEvent.press(await findButton('Continue with Google'));

    expect(await findButton('Retry')).toBeOnTheScreen();
  });
});

describe('a 401', () => {
  it('clears the token and returns to Welcome', async () => {
    mockBackend({ 'GET /me': UNAUTHENTICATED_RESPONSE });

    const tokenStore = renderApp();

    await findButton('Continue with Google');
    expect(await tokenStore.getToken()).toBeNull();
  });

  it("removes the account's persisted data", async () => {
    await persistUser();
    mockBackend({ 'GET /me': UNAUTHENTICATED_RESPONSE });

    renderApp();

    await findButton('Continue with Google');
    await waitFor(async () =>
      expect(String(await AsyncStorage.getItem('query-cache'))).not.toContain(TEST_USER.name),
    );
  });
});

describe('an unreachable backend', () => {
  it('keeps the token', async () => {
    mockBackend({});

    const tokenStore = renderApp();

    await findButton('Retry');
    expect(await tokenStore.getToken()).toBe('stored-token');
  });

  it('opens Home once Retry succeeds', async () => {
    mockBackend({});
    renderApp();
    const retryButton = await findButton('Retry');
    mockBackend({ 'GET /me': USER_RESPONSE });

    fireEvent.press(retryButton);

    expect(await findHome()).toBeOnTheScreen();
  });

  it('opens Home from the persisted user', async () => {
    await persistUser();
    mockBackend({});

    renderApp();

    expect(await findHome()).toBeOnTheScreen();
  });
});
