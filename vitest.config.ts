import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker runs a backend, and a default PostgreSQL server accepts 100 connections.
    maxWorkers: 3,
    projects: [
      { test: { name: 'unit', include: ['{core,web}/src/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          name: 'integration',
          include: ['{backend,dev,bench}/src/**/*.test.ts', 'test/**/*.test.ts'],
          exclude: ['test/release/**', '**/node_modules/**'],
          globalSetup: 'test/support/global-setup.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 20_000 } },
        },
      },
      {
        test: {
          name: 'release',
          include: ['test/release/*.test.ts'],
          globalSetup: 'test/release/global-setup.ts',
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
