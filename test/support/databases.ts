import { randomBytes } from 'node:crypto';
import { getDatabaseUrl, replaceDatabaseName } from '@ekraah/dev/database/database-url';

/** The URL of a database that does not exist yet, on the development server. */
export function generateDatabaseUrl() {
  return replaceDatabaseName(getDatabaseUrl(), `ekraah_test_${randomBytes(6).toString('hex')}`);
}
