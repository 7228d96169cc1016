import { getStorageKey } from '@ekraah/dev/preview/phone-storage';

const PHONE_ID = '1';
const LOCATION_KEY = getStorageKey(PHONE_ID, 'location');
const FIRST_BUILD_TIMEOUT_MS = 180_000;

// Chromium logs these itself for a refused request or a lost connection, which the app handles.
const NETWORK_LOG_PATTERN =
  /^Failed to load resource: (net::|the server responded with a status of 4)|^WebSocket connection to/;

/** Calls `onError` with the text of each console error and uncaught exception in `context`. */
export function watchConsoleErrors(context, onError) {
  context.on('weberror', (webError) => onError(webError.error().stack ?? String(webError.error())));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
      onError(message.text());
    }
  });
}

/**
 * Opens the app in a browser context of its own, signed in as `user` if given. Returns its page,
 * with `setLocation(point | 'denied')` and `setOffline(boolean)` added. Other options go to
 * `browser.newContext`.
 */
export async function openPhonePage(
  browser,
  { previewUrl, backendUrl, onConsoleError, user, location, language = 'en', ...contextOptions },
) {
  const { origin } = new URL(previewUrl);
  const localStorage = [
    user && { name: getStorageKey(PHONE_ID, 'token'), value: user.token },
    location && { name: LOCATION_KEY, value: JSON.stringify(location) },
  ].filter(Boolean);
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: `${language}-IN`,
    colorScheme: 'dark',
    reducedMotion: 'reduce',
    // A page that `setOffline` served counts as public, and needs this to call the backend.
    permissions: ['local-network-access'],
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...contextOptions,
  });
  watchConsoleErrors(context, onConsoleError);
  const page = await context.newPage();
  await page.goto(`${origin}/?phone=${PHONE_ID}&backendPort=${new URL(backendUrl).port}`, {
    timeout: FIRST_BUILD_TIMEOUT_MS,
  });

  return Object.assign(page, {
    setLocation: (newLocation) =>
      page.evaluate(
        ([key, value]) => window.localStorage.setItem(key, value),
        [LOCATION_KEY, JSON.stringify(newLocation)],
      ),

    /** An installed app starts without a network, so the preview's own files stay reachable. */
    async setOffline(isOffline) {
      if (isOffline) {
        await context.route(`${origin}/**`, async (route) =>
          route.fulfill({ response: await route.fetch() }),
        );
      }
      await context.setOffline(isOffline);
    },
  });
}
