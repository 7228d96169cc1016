import { runCommand } from '../lib/command';
import { migrateDatabase } from '../lib/migrations';
import { readSettings } from '../lib/settings';

await runCommand(async () => {
  await migrateDatabase(readSettings(['DATABASE_URL']).DATABASE_URL);
  console.log('The database is up to date.');
});
