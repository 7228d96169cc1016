import { readdirSync, readFileSync } from 'node:fs';
import { PURGE_DELAY_MS } from '@ekraah/core/privacy';
import { createAccountHistory } from '@ekraah/test/account-history';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend, TEST_START_TIME } from '@ekraah/test/backend';
import { createCompletedRide } from '@ekraah/test/booking-scenarios';
import { listWalletAmounts } from '@ekraah/test/bookings';
import { listMessageTexts } from '@ekraah/test/chat';
import { recoverAndListViolations } from '@ekraah/test/invariants';
import { purgeUser, requestDeletion, signInAgain } from '@ekraah/test/privacy';
import { getRatingTotals } from '@ekraah/test/ratings';
import { ROUTE_20_KM } from '@ekraah/test/rides';
import { beforeAll, describe, expect, it } from 'vitest';
import { PURGE_PLAN } from './purge-plan';

const backend = await startTestBackend();

/** Every table in the catalogue, the job queue's included, but for those of the dev stand-ins. */
async function listProductTables() {
  const { rows } = await backend.context.pool.query(`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema', 'dev') ORDER BY 1`);
  return rows.map(({ name }) => name);
}

async function listTablesContaining(value) {
  const matchingTables = [];
  for (const table of await listProductTables()) {
    const { rows } = await backend.context.pool.query(`SELECT to_json(t) AS json FROM ${table} t`);
    if (JSON.stringify(rows).toLowerCase().includes(value.toLowerCase()))
      matchingTables.push(table);
  }
  return matchingTables;
}

async function findTraces(values) {
  const traces = {};
  for (const value of values) {
    const tables = await listTablesContaining(value);
    if (tables.length > 0) traces[value] = tables;
  }
  return traces;
}

async function listFailedPaths(user, paths) {
  const responses = await Promise.all(paths.map((path) => user.get(path)));
  return paths.filter((_path, index) => responses[index].status !== 200);
}

async function listTripPaths(user, { ride, booking }) {
  const { items: entries } = await requireSuccess(user.get('/me/wallet'));
  return [
    ...[
      '/me/trips?when=past',
      '/me/trips?when=cancelled',
      '/me/notices',
      '/me/ratings',
      '/me/export',
    ],
    ...['', '/live', '/chat', '/messages', '/ratings'].map(
      (suffix) => `/rides/${ride.id}${suffix}`,
    ),
    `/rides/${ride.id}?fromLat=22&fromLng=79&toLat=22.01&toLng=79`,
    `/bookings/${booking.id}`,
    ...entries.map(({ id }) => `/me/wallet/${id}`),
  ];
}

describe('after the purge of a user who has used every feature', () => {
  let history, tracesBefore, walletsBefore, ratingTotalsBefore;
  const mapOtherUsers = (read) => Promise.all([history.rider, history.driver].map(read));

  beforeAll(async () => {
    await backend.setClock(TEST_START_TIME);
    history = await createAccountHistory(backend);
    const { subject, reviewer, personalValues } = history;
    await requestDeletion(subject);
    await signInAgain(backend, subject);
    await requireSuccess(
      reviewer.post(`/review/users/${subject.id}/suspend`, { note: 'Zubeida was rude' }),
    );

    // An SMS that the vendor has not accepted still has its text, which names the subject.
    await backend.setFaults({ sms: 'fail' });
    await backend.advanceClock(PURGE_DELAY_MS - 1);
    tracesBefore = await findTraces(personalValues);
    walletsBefore = await mapOtherUsers(listWalletAmounts);
    ratingTotalsBefore = await mapOtherUsers(getRatingTotals);
    await backend.advanceClock(1);
  });

  it('the scan had found each personal value', () => {
    expect(Object.keys(tracesBefore).sort()).toEqual(history.personalValues.toSorted());
  });

  it('no table holds a personal value', async () => {
    expect(await findTraces(history.personalValues)).toEqual({});
  });

  it('only payment records, trips, stars and the audit log refer to the account', async () => {
    expect(await listTablesContaining(history.subject.id)).toEqual([
      'audit_entries',
      'bookings',
      'ledger_entries',
      'payouts',
      'ratings',
      'review_cases',
      'rides',
      'seat_locks',
      'users',
      'vehicles',
    ]);
  });

  it("other people's wallets are unchanged", async () => {
    expect(await mapOtherUsers(listWalletAmounts)).toEqual(walletsBefore);
  });

  it("other people's rating averages are unchanged", async () => {
    expect(await mapOtherUsers(getRatingTotals)).toEqual(ratingTotalsBefore);
  });

  it('a rating that they gave keeps only its stars', async () => {
    const { body } = await history.rider.get('/me/ratings');
    expect(body.items).toMatchObject([{ stars: 3, comment: null, author: null }]);
  });

  it("a chat keeps the other person's messages", async () => {
    expect(await listMessageTexts(history.rider, history.drivenTrip.ride)).toEqual([
      'This is Meera Iyer',
    ]);
  });

  it("their rider's trips, receipts and chats still open", async () => {
    const { rider, drivenTrip, declinedBooking } = history;
    const paths = [...(await listTripPaths(rider, drivenTrip)), `/bookings/${declinedBooking.id}`];
    expect(await listFailedPaths(rider, paths)).toEqual([]);
  });

  it("their driver's trips, receipts and chats still open", async () => {
    const { driver, riddenTrip } = history;
    const paths = [
      ...(await listTripPaths(driver, riddenTrip)),
      `/rides/${riddenTrip.ride.id}/roster`,
    ];
    expect(await listFailedPaths(driver, paths)).toEqual([]);
  });

  it("the reviewers' cases and incidents still open", async () => {
    const { reviewer, drivenTrip, riddenTrip } = history;
    const paths = [
      '/review/audit-log',
      ...[drivenTrip, riddenTrip].map(({ dispute }) => `/review/cases/${dispute.id}`),
      ...(await backend.db.sosEvent.findMany()).map(({ id }) => `/review/incidents/${id}`),
    ];
    expect(await listFailedPaths(reviewer, paths)).toEqual([]);
  });

  it('the invariants of seats and money hold', async () => {
    expect(await recoverAndListViolations(backend)).toEqual([]);
  });
});

it('no table holds a value of a purged dev user, while another dev user exists', async () => {
  await backend.createDriver();
  const driver = await backend.createDriver({ name: 'Yezdi Bandukwala' });
  const { name, email, phone, emergencyName, emergencyPhone } = driver.user;

  await purgeUser(backend, driver);

  expect(await findTraces([name, email, phone, emergencyName, emergencyPhone])).toEqual({});
});

it('no table holds a value of a driver and their rider who are purged together', async () => {
  const origin = { ...ROUTE_20_KM.origin, label: 'Gulmohar Cottage' };
  const { driver, rider } = await createCompletedRide(backend, { origin });
  await requestDeletion(rider);

  await purgeUser(backend, driver);

  expect(await findTraces([origin.label, driver.user.phone, rider.user.phone])).toEqual({});
});

it('the purge plan classifies every table of the database', async () => {
  const schemaDirectory = new URL('../../../../prisma/schema/', import.meta.url);
  const schema = readdirSync(schemaDirectory)
    .map((name) => readFileSync(new URL(name, schemaDirectory), 'utf8'))
    .join('\n');
  const classifiedTables = [...schema.matchAll(/^model (\w+) \{.*?@@map\("(\w+)"\)/gms)]
    .filter(([, model]) => model in PURGE_PLAN)
    .map(([, , table]) => table);

  // A job's payload is only an id.
  const tables = (await listProductTables()).filter(
    (table) => !/^(graphile_worker\.|_prisma_)/.test(table),
  );

  expect(tables.sort()).toEqual(classifiedTables.sort());
});
