import { createTestDatabase } from '@ekraah/test/backend';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { runTransaction } from './context';
import { createPool, createPrismaClient } from './database';
import { createLogger } from './logger';
import { createMetrics } from './metrics';
import { runSweepBatch } from './sweep-batch';

const IDS = ['a', 'b', 'c', 'd', 'e'];

const databaseUrl = await createTestDatabase();
const pool = createPool(databaseUrl, { max: 3 }, vi.fn());
const db = createPrismaClient(pool);
await db.$executeRaw`CREATE TABLE items (id text PRIMARY KEY, sweep_count integer DEFAULT 0)`;

beforeEach(async () => {
  await db.$executeRaw`DELETE FROM items`;
  await db.$executeRaw`INSERT INTO items (id) SELECT unnest(${IDS}::text[])`;
});
afterAll(() => pool.end());

function createContext() {
  return { db, logger: createLogger('silent'), metrics: createMetrics() };
}

async function sweepItems(transaction, ids) {
  await transaction.db.$executeRaw`
    UPDATE items SET sweep_count = sweep_count + 1 WHERE id = ANY(${ids}::text[])`;
}

async function sweepItemsAndFailOnB(transaction, ids) {
  await sweepItems(transaction, ids);
  if (ids.includes('b')) throw new Error('Item b is invalid');
}

async function listIdsSweptOnce() {
  const items = await db.$queryRaw`SELECT id FROM items WHERE sweep_count = 1 ORDER BY id`;
  return items.map(({ id }) => id);
}

it('passes each distinct id to one call of the operation', async () => {
  const operation = vi.fn();

  await runSweepBatch(createContext(), 'task', [...IDS, 'a'], operation);

  expect(operation.mock.calls.map(([, ids]) => ids)).toEqual([IDS]);
});

it('commits every row except one that fails', async () => {
  const result = await runSweepBatch(createContext(), 'task', IDS, sweepItemsAndFailOnB);

  expect(result).toEqual({ finishedCount: 4, failedIds: ['b'] });
  expect(await listIdsSweptOnce()).toEqual(['a', 'c', 'd', 'e']);
});

it('counts a failing row once in the failure metric', async () => {
  const context = createContext();

  await runSweepBatch(context, 'task', IDS, sweepItemsAndFailOnB);

  const { values } = await context.metrics.sweepFailures.get();
  expect(values).toEqual([{ labels: { task: 'task' }, value: 1 }]);
});

it('commits the other rows while one is locked, and that row once it is free', async () => {
  const context = createContext();

  const { batch } = await runTransaction(context, async (transaction) => {
    await transaction.db.$executeRaw`SELECT FROM items WHERE id = 'a' FOR UPDATE`;
    const result = { batch: runSweepBatch(context, 'task', IDS, sweepItems) };
    await expect.poll(listIdsSweptOnce).toEqual(['b', 'c', 'd', 'e']);
    return result;
  });
  await batch;

  expect(await listIdsSweptOnce()).toEqual(IDS);
});

it('rejects instead of blaming the rows when the database is unreachable', async () => {
  const closedPool = createPool(databaseUrl, { max: 1 }, vi.fn());
  await closedPool.end();
  const context = { ...createContext(), db: createPrismaClient(closedPool) };

  await expect(runSweepBatch(context, 'task', IDS, sweepItems)).rejects.toThrow(
    'Cannot use a pool',
  );
});
