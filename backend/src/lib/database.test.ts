import { createTestDatabase } from '@ekraah/test/backend';
import { expect, it } from 'vitest';
import { createPool, releaseEndedClients } from './database';

const TERMINATE_SQL = 'SELECT pg_terminate_backend(pg_backend_pid())';

const databaseUrl = await createTestDatabase();

it.each([
  ['a client that is never released', (pool) => pool.connect()],
  ['a pooled query', (pool) => pool],
])('frees the slot of %s when its connection ends', async (_description, getClient) => {
  const pool = createPool(databaseUrl, { max: 1 }, () => undefined);
  releaseEndedClients(pool);

  await expect((await getClient(pool)).query(TERMINATE_SQL)).rejects.toThrow();

  expect((await pool.query('SELECT 1')).rowCount).toBe(1);
  await pool.end();
});
