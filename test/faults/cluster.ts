import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { createPool, createPrismaClient } from '@ekraah/backend/lib/database';
import { afterAll, beforeEach } from 'vitest';
import { createTestDatabase, TEST_START_TIME } from '../support/backend';
import { createDevClient } from '../support/dev-client';
import { startDatabaseProxy } from './database-proxy';

const ENTRY_URL = new URL('backend-entry.ts', import.meta.url);
const BACKEND_COUNT = 2;
const TEST_SESSION_NAME = 'fault-test';

async function startBackend(databaseUrl) {
  const child = fork(ENTRY_URL, {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: databaseUrl },
    silent: true,
  });
  // Injected faults fill the output, so only a crash and the cause of a 500 are printed.
  createInterface(child.stdout).on('line', (line) => {
    if (line.includes('Unhandled error')) console.error(line);
  });
  const exited = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[code], stderr]) => {
    if (code) console.error(stderr);
    return code;
  });

  const { url, metricsPort } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    void exited.then((code) => reject(new Error(`The backend exited with code ${code}`)));
  });
  return {
    ...createDevClient(url),
    metricsPort,
    /** Resolves to the exit code. */
    stop(signal) {
      child.kill(signal);
      return exited;
    },
    /** False for a process that crashed, so that a check of every backend then fails. */
    wasSignalled: () => child.killed,
  };
}

/** Two backend processes behind a database proxy. One that a test stops is replaced for the next. */
export async function startCluster() {
  const databaseUrl = await createTestDatabase();
  const proxy = await startDatabaseProxy(databaseUrl);
  const startedBackends = [];
  const listBackends = () => startedBackends.filter((backend) => !backend.wasSignalled());

  // The test's own connections bypass the proxy.
  const directUrl = new URL(databaseUrl);
  directUrl.searchParams.set('application_name', TEST_SESSION_NAME);
  const pool = createPool(directUrl.href, { max: 2 }, () => undefined);

  /** Unlike a cut, this sends each of the backends' sessions an error, as a restart does. */
  function terminateSessions() {
    return pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND application_name <> $1`,
      [TEST_SESSION_NAME],
    );
  }

  function replaceStoppedBackends() {
    return Promise.all(
      Array.from({ length: BACKEND_COUNT - listBackends().length }, async () =>
        startedBackends.push(await startBackend(proxy.url)),
      ),
    );
  }

  beforeEach(async () => {
    proxy.endOutage();
    await replaceStoppedBackends();
    const [backend] = listBackends();
    await backend.setFaults({});
    await backend.setPaymentBehaviour({ outcome: 'pay', delayMs: 0 });
    await backend.setClock(TEST_START_TIME);
  });
  afterAll(async () => {
    await Promise.all(startedBackends.map((backend) => backend.stop('SIGKILL')));
    await Promise.all([proxy.stop(), pool.end()]);
  });

  const db = createPrismaClient(pool);
  return { listBackends, replaceStoppedBackends, terminateSessions, proxy, pool, db };
}
