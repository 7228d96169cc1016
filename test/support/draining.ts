import { expect, onTestFinished } from 'vitest';

const POLLING = { timeout: 60_000, interval: 50 };

/** Returns a client whose locks keep a backend's work in progress. It closes with the test. */
export async function beginTransaction(pool) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  return client;
}

export async function waitForBlockedQuery(pool, { minWaitMs = 0 } = {}) {
  const sql = `
    SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
      AND query_start <= now() - $1 * interval '1 ms'`;
  await expect.poll(() => pool.query(sql, [minWaitMs]), POLLING).not.toHaveProperty('rowCount', 0);
}

export async function waitForClosedPort(apiClient) {
  await expect
    .poll(() => apiClient.get('/health').catch((error) => error.cause.code), POLLING)
    .toBe('ECONNREFUSED');
}
