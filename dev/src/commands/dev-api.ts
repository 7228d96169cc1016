import { runCommand } from '@ekraah/backend/lib/command';
import { waitForShutdownSignal } from '@ekraah/backend/lib/shutdown';
import { startDevServer } from '../api/dev-server';
import { getDatabaseUrl } from '../database/database-url';
import { prepareDatabase } from '../database/provisioning';
import { LOOPBACK_HOST, readAvailablePort } from '../setup/ports';

await runCommand(async () => {
  const databaseUrl = getDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const port = await readAvailablePort('PORT', LOOPBACK_HOST);
  const server = await startDevServer({ databaseUrl, port });

  const shutdownSignal = waitForShutdownSignal();
  console.log(`Backend: ${server.url}\nConsole: ${server.url}/admin`);
  await shutdownSignal;
  await server.stop();
});
