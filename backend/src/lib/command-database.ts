import type { Pool } from 'pg';
import { createPool, createPrismaClient, type PrismaClient } from './database';
import { assertDatabaseReady } from './migrations';
import { readSettings } from './settings';

/** Runs a command's work against the database that `DATABASE_URL` names, then disconnects. */
export async function runWithDatabase<Result>(
  operation: (database: { db: PrismaClient; pool: Pool }) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = readSettings(['DATABASE_URL']);
  // A dropped connection also rejects its query, which ends the command.
  const pool = createPool(DATABASE_URL, { max: 2 }, () => undefined);
  try {
    await assertDatabaseReady(pool);
    return await operation({ db: createPrismaClient(pool), pool });
  } finally {
    await pool.end();
  }
}
