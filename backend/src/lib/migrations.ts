import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { runMigrations } from 'graphile-worker';
import { DatabaseError, type Pool } from 'pg';
import { CommandError } from './command';
import { BACKEND_DIRECTORY } from './paths';

const UNDEFINED_TABLE_CODE = '42P01';

/** Applies the pending migrations of the application schema and of the job queue. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const prismaCli = createRequire(import.meta.url).resolve('prisma/build/index.js');
  await promisify(execFile)(process.execPath, [prismaCli, 'migrate', 'deploy'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, CHECKPOINT_DISABLE: '1' },
  });
  await runMigrations({ connectionString: databaseUrl });
}

/** Refuses a database that is unreachable or that lacks a migration of this release. */
export async function assertDatabaseReady(pool: Pool): Promise<void> {
  const appliedNames = await listAppliedMigrations(pool);
  const entries = await readdir(path.join(BACKEND_DIRECTORY, 'prisma/migrations'), {
    withFileTypes: true,
  });
  if (entries.some((entry) => entry.isDirectory() && !appliedNames.includes(entry.name))) {
    throw new CommandError('The database has pending migrations. Run: npm run db:migrate');
  }
}

async function listAppliedMigrations(pool: Pool): Promise<string[]> {
  try {
    const { rows } = await pool.query<{ name: string }>(
      'SELECT migration_name AS name FROM _prisma_migrations WHERE finished_at IS NOT NULL',
    );
    return rows.map((row) => row.name);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNDEFINED_TABLE_CODE) return [];
    throw new CommandError(`The database at DATABASE_URL cannot be read: ${String(error)}`);
  }
}
