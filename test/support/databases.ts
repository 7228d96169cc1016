import { randomBytes } from 'node:crypto';
import { runCommand } from '@ekraah/backend/lib/command';
import { getDatabaseUrl, replaceDatabaseName } from '@ekraah/dev/database/database-url';
import { prepareDatabase } from '@ekraah/dev/database/provisioning';

/** The URL of a database that does not exist yet, on the development server. */
export function generateDatabaseUrl() {
  return replaceDatabaseName(getDatabaseUrl(), `ekraah_test_${randomBytes(6).toString('hex')}`);
}

/** Migrates one database for the tests to clone. A setup problem exits with its one-line fix. */
export async function createTemplateDatabase() {
  let templateUrl;
  await runCommand(async () => {
    templateUrl = generateDatabaseUrl();
    await prepareDatabase(templateUrl);
  });
  return templateUrl;
}

/** Counts the queries that are waiting for a lock in the database of the Prisma client `db`. */
export async function countBlockedQueries(db) {
  const [{ count }] = await db.$queryRaw`
    SELECT count(*)::int FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return count;
}
