import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/browser/chromium';

export default defineConfig({
  testDir: 'journeys',
  testMatch: '*.spec.ts',
  globalSetup: './support/browser/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  // A journey that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  fullyParallel: true,
  // Each worker runs a backend and a browser that draws maps without a GPU.
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 45_000, navigationTimeout: 120_000 },
});
