import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { runMigrations } from 'graphile-worker';
import { BACKEND_DIRECTORY } from './paths';

/** Applies the pending migrations of the application schema and of the job queue. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const prismaCli = createRequire(import.meta.url).resolve('prisma/build/index.js');
  await promisify(execFile)(process.execPath, [prismaCli, 'migrate', 'deploy'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, CHECKPOINT_DISABLE: '1' },
  });
  await runMigrations({ connectionString: databaseUrl });
}
