import { AdvisoryLocks } from '@ekraah/backend/lib/advisory-locks';
import { createPool, createPrismaClient } from '@ekraah/backend/lib/database';
import { getSweepLockKey } from '@ekraah/backend/lib/sweep';
import { waitForJobs } from '@ekraah/bench/lib/jobs';

/**
 * Counts the SQL statements of `operation(context)`, advisory locks included. It gets a connection
 * of its own, and runs while the backend's jobs and deadlines are idle, so that it meets no lock.
 */
export async function countStatements({ context, databaseUrl }, operation) {
  let statementCount = 0;
  const pool = createPool(databaseUrl, { max: 1, idleTimeoutMillis: 0 }, () => undefined);
  // A client emits `drain` after each statement.
  pool.on('connect', (client) => client.on('drain', () => statementCount++));
  const connection = { pool, db: createPrismaClient(pool), locks: new AdvisoryLocks(pool) };

  try {
    await context.locks.runExclusive(getSweepLockKey('deadlines'), async () => {
      await waitForJobs(context.pool);
      await operation({ ...context, ...connection });
    });
  } finally {
    await pool.end();
  }
  return statementCount;
}
