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
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../support/api-client';
import { bookSeats } from '../support/bookings';
import { generateDatabaseUrl } from '../support/databases';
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

/** Runs `npm start` until the end of the test, and returns the server's URL. */
function startServer(DATABASE_URL) {
  const child = spawn('npm', ['start'], {
    cwd: releaseDirectory,
    env: { ...getShellEnvironment(), ...SETTINGS, DATABASE_URL },
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const closed = once(child, 'close');
  onTestFinished(async () => {
    // The negative id addresses the process group, which holds npm and the server.
    if (child.exitCode === null) process.kill(-child.pid, 'SIGTERM');
    await closed;
  });
  return new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"msg":"Listening"')) resolve(`http://127.0.0.1:${JSON.parse(line).port}`);
    });
    void closed.then(([code]) => reject(new Error(`npm start exited with code ${code}`)));
  });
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

async function completeBooking(databaseUrl) {
  const url = await startServer(databaseUrl);
  const driver = await createUser(url, databaseUrl, { name: 'Arjun', verified: 'driver' });
  const rider = await createUser(url, databaseUrl, { name: 'Meera' });
  const ride = await publishRide(driver, { departAt: new Date(Date.now() + DAY_MS) });
  return { rider, booking: await bookSeats(rider, ride) };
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

  const restoredRider = createApiClient(await startServer(restoredUrl), rider.token);
  expect((await restoredRider.get(`/bookings/${booking.id}`)).body).toEqual(booking);
});

it('serves the web pages and no /dev route', async () => {
  const anonymous = createApiClient(await startServer(await createMigratedDatabase()));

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
