import { createHash } from 'node:crypto';
import type { Config } from '@ekraah/backend/lib/config';
import { createBackend } from '@ekraah/backend/server';
import { createApiRouter } from '@ekraah/backend/transport/api-router';
import { recoverInterruptedSeeding } from '../sample-data';
import { LOOPBACK_HOST } from '../setup/ports';
import { startStandIns } from '../stand-ins';
import { DEV_CLIENT_ID } from '../stand-ins/dev-identity-issuer';
import { DEV_REVIEWER_EMAIL } from './endpoints';
import { createDevRoutes } from './routes';
import { createDevWebPages } from './web-pages';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

export type DevServer = Awaited<ReturnType<typeof startDevServer>>;

/** Starts the backend with the stand-ins and the /dev routes, on a prepared database. */
export async function startDevServer(
  settings: Pick<Config, 'databaseUrl' | 'port'> & Partial<Config>,
) {
  const config: Config = {
    databasePoolSize: 10,
    host: LOOPBACK_HOST,
    publicUrl: '',
    corsOrigins: [LOOPBACK_ORIGIN_PATTERN],
    trustedProxyCount: 0,
    secretKey: createHash('sha256').update('ekraah development key').digest(),
    googleWebClientId: DEV_CLIENT_ID,
    reviewerEmails: [DEV_REVIEWER_EMAIL],
    onCallPhone: '+919000000112',
    supportEmail: 'help@ekraah.example',
    logLevel: 'warn',
    ...settings,
  };
  const standIns = await startStandIns(config.databaseUrl);
  const { clock, issuer, payments, sms } = standIns;
  const backend = await createBackend({ config, clock, identity: issuer.verifier, payments, sms });
  const { context, runSweep } = backend;
  await recoverInterruptedSeeding(context, standIns);

  const webPages = createDevWebPages(context);
  const port = await backend.listen([
    createApiRouter(context, createDevRoutes(standIns, runSweep)),
    webPages.router,
  ]);
  const url = `http://${LOOPBACK_HOST}:${port}`;
  // With port 0, the address is known only after listening.
  config.publicUrl ||= url;

  return {
    url,
    context,
    standIns,
    runSweep,
    async stop() {
      await backend.stop();
      await standIns.stop();
      await webPages.stop();
    },
  };
}
