import { defineConfig } from 'vitest/config';

const TIMEOUTS = { testTimeout: 120_000, hookTimeout: 120_000 };

const DATABASE_OPTIONS = {
  ...TIMEOUTS,
  globalSetup: 'test/support/global-setup.ts',
  expect: { poll: { timeout: 20_000 } },
};

const MULTI_PROCESS_TESTS = [
  'test/faults/*.test.ts',
  'backend/src/**/{multi-process,seat-race}.test.ts',
];

// A default PostgreSQL server accepts 100 connections. So at most three files run at once, and those
// that start several backend processes run alone.
export default defineConfig({
  test: {
    maxWorkers: 3,
    projects: [
      { test: { ...TIMEOUTS, name: 'unit', include: ['{core,web}/src/**/*.test.ts'] } },
      {
        test: {
          ...DATABASE_OPTIONS,
          name: 'integration',
          // Importing the backend takes longer than most files' tests. Each file has its own server.
          isolate: false,
          include: ['{backend,dev,bench}/src/**/*.test.ts', 'test/**/*.test.ts'],
          exclude: [...MULTI_PROCESS_TESTS, 'test/release/**', '**/node_modules/**'],
        },
      },
      {
        test: {
          ...DATABASE_OPTIONS,
          name: 'multi-process',
          include: MULTI_PROCESS_TESTS,
          fileParallelism: false,
          sequence: { groupOrder: 1 },
        },
      },
      {
        test: {
          ...TIMEOUTS,
          name: 'release',
          include: ['test/release/*.test.ts'],
          globalSetup: 'test/release/global-setup.ts',
        },
      },
    ],
  },
});
