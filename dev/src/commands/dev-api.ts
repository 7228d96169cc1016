import { startDevServer } from '../api/dev-server';
import { getDatabaseUrl } from '../database/database-url';
import { prepareDatabase } from '../database/provisioning';
import { LOOPBACK_HOST, readAvailablePort } from '../setup/ports';
import { exitOnSetupError } from '../setup/setup-error';
import { waitForShutdownSignal } from '../setup/shutdown';

await exitOnSetupError(async () => {
  const databaseUrl = getDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const port = await readAvailablePort('PORT', LOOPBACK_HOST);
  const server = await startDevServer({ databaseUrl, port });

  const shutdownSignal = waitForShutdownSignal();
  console.log(`Backend: ${server.url}`);
  await shutdownSignal;
  await server.stop();
});
