import { createTestDatabase } from '@ekraah/test/backend';
import { afterAll, expect, it, vi } from 'vitest';
import { createPool, createPrismaClient } from './database';
import { createLogger } from './logger';
import { createMetrics } from './metrics';
import { sweepDueRows } from './sweep-due-rows';

const BATCH_SIZE = 2;

const pool = createPool(await createTestDatabase(), { max: 1 }, vi.fn());
const db = createPrismaClient(pool);
afterAll(() => pool.end());

/** A task over the due rows a, b and c, in that order. It fails on each row in `failingIds`. */
function createTask(failingIds) {
  const logger = createLogger('silent');
  const context = { db, logger, metrics: createMetrics(), serverStates: new Map() };
  const dueIds = new Set(['a', 'b', 'c']);

  async function findDueIds(_context, excludedIds) {
    return [...dueIds].filter((id) => !excludedIds.includes(id)).slice(0, BATCH_SIZE);
  }

  async function finishRows(_transaction, ids) {
    if (ids.some((id) => failingIds.has(id))) throw new Error(`A row of ${ids} is invalid`);
    for (const id of ids) dueIds.delete(id);
  }

  return { dueIds, runTask: () => sweepDueRows(context, 'task', findDueIds, finishRows) };
}

it('returns the number of rows that finished', async () => {
  const { runTask } = createTask(new Set(['a']));

  expect(await runTask()).toBe(1);
});

it('reaches a row that is behind a full batch of failing rows', async () => {
  const { dueIds, runTask } = createTask(new Set(['a', 'b']));

  await runTask();
  await runTask();

  expect([...dueIds]).toEqual(['a', 'b']);
});

it('tries a failed row again once no other row is due', async () => {
  const failingIds = new Set(['a']);
  const { dueIds, runTask } = createTask(failingIds);
  await runTask();
  await runTask();
  failingIds.clear();

  await runTask();

  expect([...dueIds]).toEqual([]);
});
