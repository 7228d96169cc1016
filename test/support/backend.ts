import { startDevServer } from '@ekraah/dev/api/dev-server';
import { cloneDatabase, dropDatabase } from '@ekraah/dev/database/provisioning';
import { afterAll, beforeEach, inject } from 'vitest';
import { generateDatabaseUrl } from './databases';
import { createDevClient } from './dev-client';
import { TEST_START_TIME } from './start-time';

export { TEST_START_TIME };

/** Creates a migrated database that is dropped after the test file. */
export async function createTestDatabase() {
  const databaseUrl = generateDatabaseUrl();
  await cloneDatabase(inject('templateDatabaseUrl'), databaseUrl);
  afterAll(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Starts a backend in this process, on its own database. Await it at the top of a test file. */
export async function startTestBackend(settings = {}) {
  const databaseUrl = settings.databaseUrl ?? (await createTestDatabase());
  const server = await startDevServer({ databaseUrl, port: 0, databasePoolSize: 5, ...settings });
  const client = createDevClient(server.url);

  beforeEach(async () => {
    await server.standIns.clock.setTime(TEST_START_TIME);
    await client.setFaults({});
    await client.setPaymentBehaviour({ outcome: 'pay', delayMs: 0 });
  });
  afterAll(() => server.stop());

  const { context, standIns, runSweep } = server;
  return { ...client, databaseUrl, context, db: context.db, standIns, runSweep };
}
