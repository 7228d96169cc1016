import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { DAY_MS } from '@ekraah/core/time';
import { cloneDatabase, dropDatabase } from '@ekraah/dev/database/provisioning';
import { replaceDatabaseName } from '@ekraah/dev/database/database-url';
import { createPool, createPrismaClient } from '@ekraah/backend/lib/database';
import { systemClock } from '@ekraah/backend/adapters/clock';
import { createDevUser } from '@ekraah/dev/api/dev-users';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../support/api-client';
import { bookSeats, requestSeatLock } from '../support/bookings';
import { generateDatabaseUrl } from '../support/databases';
import { beginTransaction, waitForBlockedQuery, waitForClosedPort } from '../support/draining';
import { publishRide } from '../support/rides';
import { getShellEnvironment, installRelease, runNpm } from './installation';

const SETTINGS = {
  PORT: '0',
  METRICS_PORT: '0',
  PUBLIC_URL: 'https://ekraah.example',
  SECRET_KEY: randomBytes(32).toString('base64'),
  ADAPTERS_MODULE: './adapters.js',
  GOOGLE_APP_CLIENT_IDS: 'android-client,ios-client',
  GOOGLE_WEB_CLIENT_ID: 'web-client',
  REVIEWER_EMAILS: 'support@ekraah.example',
  ON_CALL_PHONE: '98765 43210',
  SUPPORT_EMAIL: 'help@ekraah.example',
};

const releaseDirectory = await installRelease();
afterAll(() => rm(releaseDirectory, { recursive: true }));

async function createEmptyDatabase() {
  const databaseUrl = generateDatabaseUrl();
  await cloneDatabase(replaceDatabaseName(databaseUrl, 'template0'), databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function createMigratedDatabase() {
  const DATABASE_URL = await createEmptyDatabase();
  await runNpm(releaseDirectory, ['run', 'db:migrate', '-w', 'backend'], { DATABASE_URL });
  return DATABASE_URL;
}

/** Runs `npm start` until the end of the test. */
async function startServer(DATABASE_URL) {
  const child = spawn('npm', ['start'], {
    cwd: releaseDirectory,
    env: { ...getShellEnvironment(), ...SETTINGS, DATABASE_URL },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const closed = once(child, 'close');
  onTestFinished(async () => {
    // The negative id addresses the process group, which holds npm and the server.
    if (!child.stdout.closed) process.kill(-child.pid, 'SIGTERM');
    await closed;
  });
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"msg":"Listening"')) resolve(`http://127.0.0.1:${JSON.parse(line).port}`);
    });
    void closed.then(([code]) => reject(new Error(`npm start exited with code ${code}`)));
  });
  return {
    url,
    /** Signals only npm, as a container runtime does, and resolves to the exit code. */
    async stop() {
      child.kill('SIGTERM');
      const [exitCode] = await once(child, 'exit');
      return exitCode;
    },
  };
}

/** Google cannot sign anyone in from a test, so the account is written to the database. */
async function createUser(url, databaseUrl, profile) {
  const pool = createPool(databaseUrl, { max: 1 }, () => undefined);
  const config = { reviewerEmails: [], secretKey: Buffer.from(SETTINGS.SECRET_KEY, 'base64') };
  const account = await createDevUser(
    { db: createPrismaClient(pool), clock: systemClock, config },
    profile,
  );
  await pool.end();
  return { ...createApiClient(url, account.token), ...account };
}

async function startServerWithUsers(databaseUrl) {
  const server = await startServer(databaseUrl);
  const driver = await createUser(server.url, databaseUrl, { name: 'Arjun', verified: 'driver' });
  const rider = await createUser(server.url, databaseUrl, { name: 'Meera' });
  return { server, driver, rider };
}

function publishRideForTomorrow(driver) {
  return publishRide(driver, { departAt: new Date(Date.now() + DAY_MS) });
}

async function completeBooking(databaseUrl) {
  const { driver, rider } = await startServerWithUsers(databaseUrl);
  return { rider, booking: await bookSeats(rider, await publishRideForTomorrow(driver)) };
}

it('completes a booking', async () => {
  const { booking } = await completeBooking(await createMigratedDatabase());

  expect(booking).toMatchObject({ status: 'confirmed', amountInr: 80 });
});

it('serves a booking from a restored backup', async () => {
  const databaseUrl = await createMigratedDatabase();
  const { rider, booking } = await completeBooking(databaseUrl);
  const dumpFile = path.join(releaseDirectory, 'backup.dump');
  const restoredUrl = await createEmptyDatabase();

  await promisify(execFile)('pg_dump', ['--format=custom', '--file', dumpFile, databaseUrl]);
  await promisify(execFile)('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    '--dbname',
    restoredUrl,
    dumpFile,
  ]);

  const { url } = await startServer(restoredUrl);
  const restoredRider = createApiClient(url, rider.token);
  expect((await restoredRider.get(`/bookings/${booking.id}`)).body).toEqual(booking);
});

it('serves the web pages and no /dev route', async () => {
  const { url } = await startServer(await createMigratedDatabase());
  const anonymous = createApiClient(url);

  const responses = await Promise.all(
    ['/admin', '/trip/unknown-token', '/dev/sms'].map((page) => anonymous.get(page)),
  );

  expect(
    responses.map(({ status, headers }) => `${status} ${headers.get('Content-Type')}`),
  ).toEqual([
    '200 text/html; charset=utf-8',
    '404 text/html; charset=utf-8',
    '404 application/json; charset=utf-8',
  ]);
});

describe('SIGTERM', () => {
  async function startServerWithLockHolder() {
    const databaseUrl = await createMigratedDatabase();
    const serverWithUsers = await startServerWithUsers(databaseUrl);
    const pool = createPool(databaseUrl, { max: 2 }, () => undefined);
    onTestFinished(() => pool.end());
    return { ...serverWithUsers, pool, lockHolder: await beginTransaction(pool) };
  }

  it('closes the port, answers a request in progress, and exits with 0', async () => {
    const { server, driver, rider, pool, lockHolder } = await startServerWithLockHolder();
    const ride = await publishRideForTomorrow(driver);
    await lockHolder.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [rider.user.id]);
    const response = requestSeatLock(rider, ride);
    await waitForBlockedQuery(pool);

    const exitCode = server.stop();
    await waitForClosedPort(rider);
    await lockHolder.query('COMMIT');

    expect([(await response).status, await exitCode]).toEqual([201, 0]);
  });

  it('finishes a job in progress, and exits with 0', async () => {
    const { server, driver, pool, lockHolder } = await startServerWithLockHolder();
    // The job that matches a new ride with commutes reads this table.
    await lockHolder.query('LOCK TABLE saved_searches');
    await publishRideForTomorrow(driver);
    const listJobs = async () =>
      (await pool.query('SELECT attempts FROM graphile_worker.jobs')).rows;
    await expect.poll(listJobs, { timeout: 20_000 }).toEqual([{ attempts: 1 }]);

    const exitCode = server.stop();
    await waitForClosedPort(driver);
    await lockHolder.query('COMMIT');

    expect([await exitCode, await listJobs()]).toEqual([0, []]);
  });
});

it('refuses to start without settings, and lists every missing one', async () => {
  const failure = await runNpm(releaseDirectory, ['start']).catch((error) => error);

  const { PORT, METRICS_PORT, ...requiredSettings } = SETTINGS;
  expect(failure.stderr.match(/\w+(?= is missing)/g).sort()).toEqual(
    ['DATABASE_URL', ...Object.keys(requiredSettings)].sort(),
  );
});

it('refuses to start on a database that is not migrated', async () => {
  const settings = { ...SETTINGS, DATABASE_URL: await createEmptyDatabase() };

  await expect(runNpm(releaseDirectory, ['start'], settings)).rejects.toThrow('pending migrations');
});

it("runs the contract checks against the operator's adapters", async () => {
  const options = ['--phone', '9876543210', '--account', '123456789012', '--ifsc', 'HDFC0000001'];

  const { stdout } = await runNpm(
    releaseDirectory,
    ['run', 'check:adapters', '-w', 'backend', '--', ...options],
    SETTINGS,
  );

  expect(stdout).toMatch(/All \d+ checks passed/);
});
