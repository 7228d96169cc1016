import { parseArgs } from 'node:util';
import { CommandError, runCommand } from '@ekraah/backend/lib/command';
import { waitForShutdownSignal } from '@ekraah/backend/lib/shutdown';
import { startDevServer } from '../api/dev-server';
import { getDatabaseUrl } from '../database/database-url';
import { prepareDatabase } from '../database/provisioning';
import { startMetro } from '../expo/expo-cli';
import { BROWSER_TARGET, getPhoneTarget } from '../expo/targets';
import { readAvailablePort } from '../setup/ports';

await runCommand(async () => {
  const { values: options } = parseArgs({ options: { phone: { type: 'boolean' } } });
  const target = options.phone ? await getPhoneTarget() : BROWSER_TARGET;
  const databaseUrl = getDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const backendPort = await readAvailablePort('PORT', target.bindAddress);
  const metroPort = await readAvailablePort('PREVIEW_PORT', target.bindAddress);
  if (backendPort === metroPort || backendPort === 0 || metroPort === 0) {
    throw new CommandError(
      'Set PORT and PREVIEW_PORT to two different ports, such as 4000 and 8081.',
    );
  }

  const publicUrl = `http://${target.hostname}:${backendPort}`;
  const server = await startDevServer({
    databaseUrl,
    host: target.bindAddress,
    port: backendPort,
    publicUrl,
  });
  const metro = startMetro({ ...target, port: metroPort, backendPort });
  void metro.ready.then(() => {
    console.log(`Backend: ${publicUrl}\nConsole: ${publicUrl}/admin`);
    console.log(target.formatInstructions(metroPort));
    console.log('Press Ctrl-C to stop.');
  });

  await Promise.race([waitForShutdownSignal(), metro.exited]);
  const [metroExitCode] = await Promise.all([metro.stop(), server.stop()]);
  process.exitCode = metroExitCode ?? 0;
});
