import { startDevServer } from '@ekraah/dev/api/dev-server';
import { cloneDatabase, dropDatabase } from '@ekraah/dev/database/provisioning';
import { test as baseTest, expect } from '@playwright/test';
import { generateDatabaseUrl } from '../databases';
import { createDevClient } from '../dev-client';
import { TEST_START_TIME } from '../start-time';
import { openPhonePage, watchConsoleErrors } from './phone';

export { expect };

export const test = baseTest.extend({
  /** A backend on an empty database of its own, with the clock stopped at `TEST_START_TIME`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  backend: async ({}, provide) => {
    const databaseUrl = generateDatabaseUrl();
    await cloneDatabase(process.env.TEMPLATE_DATABASE_URL, databaseUrl);
    let server;
    try {
      // It runs in the worker's process, so that a worker imports the backend once for all its tests.
      server = await startDevServer({ databaseUrl, port: 0 });
      const client = createDevClient(server.url);
      await client.setClock(TEST_START_TIME);
      await provide({ ...client, databaseUrl });
    } finally {
      await server?.stop();
      await dropDatabase(databaseUrl);
    }
  },

  /** Fails the test unless it is empty at the end. A test that expects an error removes it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  consoleErrors: async ({}, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors, 'console errors').toEqual([]);
  },

  /** `openPhone(user?, {location, language, viewport, ...})`. See `openPhonePage`. */
  openPhone: async ({ backend, browser, consoleErrors }, provide, testInfo) => {
    const phones = [];
    await provide(async (user?, options = {}) => {
      const phone = await openPhonePage(browser, {
        previewUrl: process.env.PREVIEW_URL,
        backendUrl: backend.url,
        onConsoleError: (text) => consoleErrors.push(text),
        user,
        ...options,
      });
      phones.push(phone);
      return phone;
    });

    for (const [index, phone] of phones.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !phone.isClosed()) {
        await phone.screenshot({ path: testInfo.outputPath(`phone-${index + 1}.png`) });
      }
      await phone.context().unrouteAll({ behavior: 'ignoreErrors' });
      await phone.context().close();
    }
  },

  /** `openWebPage(path)` opens a page that the backend serves, in a browser context of its own. */
  openWebPage: async ({ backend, browser, consoleErrors }, provide) => {
    const contexts = [];
    await provide(async (path, options = {}) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      contexts.push(context);
      watchConsoleErrors(context, (text) => consoleErrors.push(text));
      const page = await context.newPage();
      await page.goto(backend.url + path);
      return page;
    });
    for (const context of contexts) await context.close();
  },

  /** The outer page of the preview: the framed phones and the dev panel. */
  workbench: async ({ backend, consoleErrors, page }, provide) => {
    watchConsoleErrors(page.context(), (text) => consoleErrors.push(text));
    await page.goto(`${process.env.PREVIEW_URL}?backendPort=${new URL(backend.url).port}`);
    await provide(page);
    await page.close();
  },
});
