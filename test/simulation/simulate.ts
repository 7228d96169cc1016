import { CommandError, runCommand } from '@ekraah/backend/lib/command';
import { parseOptions } from '@ekraah/bench/lib/options';
import { SECOND_MS } from '@ekraah/core/time';
import { startDevServer } from '@ekraah/dev/api/dev-server';
import { dropDatabase, prepareDatabase } from '@ekraah/dev/database/provisioning';
import { generateDatabaseUrl } from '../support/databases';
import { runSimulation } from './simulation';

async function simulateOnNewDatabase(options) {
  const databaseUrl = generateDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const server = await startDevServer({ databaseUrl, port: 0, logLevel: 'silent' });
  try {
    return await runSimulation(server, options);
  } finally {
    await server.stop();
    await dropDatabase(databaseUrl);
  }
}

await runCommand(async () => {
  const { actions, seed } = parseOptions(process.argv.slice(2), { actions: 5000, seed: 1 });
  const startTime = performance.now();
  const getElapsedSeconds = () => Math.round((performance.now() - startTime) / SECOND_MS);

  const { violations, outcomes, performedCount, succeededCount } = await simulateOnNewDatabase({
    seed,
    actionCount: actions,
    onProgress: (count) => console.log(`Checked after ${count} actions, ${getElapsedSeconds()} s`),
  });

  console.table(outcomes);
  console.log(
    `Seed ${seed}: ${performedCount} actions, ${succeededCount} succeeded, ${violations.length} violations`,
  );
  if (violations.length > 0) throw new CommandError(JSON.stringify(violations, null, 2));
});
