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
