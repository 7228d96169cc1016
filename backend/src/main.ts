import { systemClock } from './adapters/clock';
import { createGoogleIdentityVerifier } from './adapters/identity-verifier';
import { loadAdapters } from './adapters/load-adapters';
import { runCommand } from './lib/command';
import { listGoogleClientIds, readSettings, toConfig } from './lib/settings';
import { createBackend } from './server';
import { createWebRouter, RELEASE_WEB_BUILD } from './transport/web-router';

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

  const port = await backend.listen([createWebRouter(RELEASE_WEB_BUILD)]);
  backend.context.logger.info({ port }, 'Listening');

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void backend.stop());
  }
});
