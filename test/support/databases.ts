import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, replaceDatabaseName } from '@ekraah/dev/database/database-url';
import { prepareDatabase } from '@ekraah/dev/database/provisioning';
import { exitOnSetupError } from '@ekraah/dev/setup/setup-error';

/** The URL of a database that does not exist yet, on the development server. */
export function generateDatabaseUrl() {
  return replaceDatabaseName(getDatabaseUrl(), `ekraah_test_${randomBytes(6).toString('hex')}`);
}

/** Migrates one database, which the tests clone, and returns its URL. */
export function createTemplateDatabase() {
  return exitOnSetupError(async () => {
    const templateUrl = generateDatabaseUrl();
    await prepareDatabase(templateUrl);
    return templateUrl;
  });
}
