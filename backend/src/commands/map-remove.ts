import { removeRegion } from '../features/map-import';
import { CommandError, runCommand } from '../lib/command';
import { runWithDatabase } from '../lib/command-database';

await runCommand(async () => {
  const [name, ...extraArguments] = process.argv.slice(2);
  if (!name || extraArguments.length > 0) {
    throw new CommandError('Usage: npm run map:remove -- REGION');
  }
  await runWithDatabase(({ db }) => removeRegion(db, name));
  console.log(`Removed "${name}". Published rides keep their routes and fares.`);
});
