import { systemClock } from './adapters/clock';
import { createGoogleIdentityVerifier } from './adapters/identity-verifier';
import { loadAdapters } from './adapters/load-adapters';
import { runCommand } from './lib/command';
import { listGoogleClientIds, readSettings, toConfig } from './lib/settings';
import { waitForShutdownSignal } from './lib/shutdown';
import { awaitWithTimeout } from './lib/timeout';
import { createBackend } from './server';
import { startMetricsServer } from './transport/metrics-server';
import { createWebRouter, RELEASE_WEB_BUILD } from './transport/web-router';

// Most process managers send SIGKILL 30 s after SIGTERM.
const SHUTDOWN_TIMEOUT_MS = 25_000;

await runCommand(async () => {
  const settings = readSettings();
  const { sms, payments } = await loadAdapters(settings.ADAPTERS_MODULE);
  const backend = await createBackend({
    config: toConfig(settings),
    clock: systemClock,
    identity: createGoogleIdentityVerifier(listGoogleClientIds(settings)),
    sms,
    payments,
  });
  const { logger } = backend.context;

  // Node would print the error with all its properties, which the logger leaves out.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });

  const shutdownSignal = waitForShutdownSignal();
  const metricsServer = await startMetricsServer(backend.context, {
    host: settings.METRICS_HOST,
    port: settings.METRICS_PORT,
  });
  const port = await backend.listen([createWebRouter(backend.context, RELEASE_WEB_BUILD)]);
  logger.info({ port, metricsPort: metricsServer.port }, 'Listening');

  await shutdownSignal;
  logger.info('Draining');
  await metricsServer.stop();
  await awaitWithTimeout(backend.stop(), SHUTDOWN_TIMEOUT_MS, 'Shutdown');
  // The operator's adapters may hold connections open.
  process.exit(0);
});
