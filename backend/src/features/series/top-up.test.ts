import { startTestBackend, TEST_START_TIME } from '@ekraah/test/backend';
import { countBlockedQueries } from '@ekraah/test/databases';
import { listDepartures, publishRide, publishSeries } from '@ekraah/test/rides';
import { expect, it } from 'vitest';
import { runTransaction } from '../../lib/context';
import { lockUser } from '../users';
import { endAllSeries } from './cancellation';

const backend = await startTestBackend();

/** When 25 January enters the window of a Monday series. */
const TOP_UP_TIME = '2027-01-11T08:00:00+05:30';
const INITIAL_DEPARTURES = ['01-11 08:00', '01-18 08:00'];

async function publishMondays(overrides = {}) {
  const driver = await backend.createDriver();
  return { driver, ...(await publishSeries(driver, { weekdays: [1], ...overrides })) };
}

it('adds no ride before its date enters the window', async () => {
  const { driver } = await publishMondays();

  await backend.setClock('2027-01-11T07:59:59+05:30');

  expect(await listDepartures(driver)).toEqual(INITIAL_DEPARTURES);
});

it('adds a ride once, 14 days before it leaves, even if the clock goes back', async () => {
  const { driver } = await publishMondays();

  for (const now of [TOP_UP_TIME, TEST_START_TIME, TOP_UP_TIME]) await backend.setClock(now);

  expect(await listDepartures(driver)).toEqual([...INITIAL_DEPARTURES, '01-25 08:00']);
});

it('adds only future rides after a long gap, up to the end date', async () => {
  const { driver } = await publishMondays({ endDate: '2027-02-15' });

  await backend.setClock('2027-02-10T12:00:00+05:30');

  expect(await listDepartures(driver)).toEqual(['02-15 08:00']);
});

it('does not bring back a cancelled date', async () => {
  const { driver, rides } = await publishMondays();
  await driver.post(`/rides/${rides[1].id}/cancel`);

  await backend.setClock(TOP_UP_TIME);

  expect(await listDepartures(driver)).toEqual(['01-11 08:00', '01-25 08:00']);
});

it('does not add a date that was skipped before it had a ride', async () => {
  const { driver, seriesId } = await publishMondays();
  await driver.post(`/series/${seriesId}/skip`, { date: '2027-01-25' });

  await backend.setClock(TOP_UP_TIME);

  expect(await listDepartures(driver)).toEqual(INITIAL_DEPARTURES);
});

it('skips a date that overlaps another trip, with one notice', async () => {
  const { driver } = await publishMondays();
  await publishRide(driver, { departAt: '2027-01-25T08:10:00+05:30' });

  await backend.setClock(TOP_UP_TIME);
  await backend.setClock('2027-01-18T08:00:00+05:30');

  const { items } = (await driver.get('/me/notices')).body;
  expect(await listDepartures(driver)).toEqual(['01-18 08:00', '01-25 08:10', '02-01 08:00']);
  expect(items.filter(({ kind }) => kind === 'series_ride_skipped')).toMatchObject([
    { details: { tripAt: '2027-01-25T02:30:00.000Z' } },
  ]);
});

it('skips the later of two overlapping dates that one sweep adds for a driver', async () => {
  const { driver } = await publishMondays({ departAt: '2027-01-25T08:10:00+05:30' });
  await publishSeries(driver, { weekdays: [1], departAt: '2027-01-25T08:00:00+05:30' });
  const { driver: otherDriver } = await publishMondays({ departAt: '2027-01-25T08:10:00+05:30' });

  await backend.setClock('2027-01-11T09:00:00+05:30');

  expect(await listDepartures(driver)).toEqual(['01-25 08:00']);
  expect(await listDepartures(otherDriver)).toEqual(['01-25 08:10']);
});

it('uses an edit that commits after the sweep has routed the series', async () => {
  const { driver, seriesId } = await publishMondays();

  const { sweep } = await runTransaction(backend.context, async (transaction) => {
    await lockUser(transaction, driver.id);
    const result = { sweep: backend.setClock(TOP_UP_TIME) };
    await expect.poll(() => countBlockedQueries(backend.db)).toBe(1);
    await transaction.db.rideSeries.update({
      where: { id: seriesId },
      data: { pricePerSeatInr: 90 },
    });
    return result;
  });
  await sweep;

  const where = { seriesId, seriesDate: '2027-01-25' };
  expect(await backend.db.ride.findMany({ where })).toMatchObject([{ pricePerSeatInr: 90 }]);
});

it.each([
  { suspendedAt: new Date(TEST_START_TIME) },
  { deletionRequestedAt: new Date(TEST_START_TIME) },
  { isDriver: false },
])('adds no ride for a driver with %j', async (data) => {
  const { driver, seriesId } = await publishMondays();
  await backend.db.user.update({ where: { id: driver.id }, data });

  await backend.setClock(TOP_UP_TIME);

  expect(await backend.db.ride.count({ where: { seriesId } })).toBe(INITIAL_DEPARTURES.length);
});

it('resumes once the driver is verified again', async () => {
  const { driver } = await publishMondays();
  await backend.db.user.update({ where: { id: driver.id }, data: { isDriver: false } });
  await backend.setClock(TOP_UP_TIME);
  await backend.db.user.update({ where: { id: driver.id }, data: { isDriver: true } });

  await backend.setClock('2027-01-11T09:00:00+05:30');

  expect(await listDepartures(driver)).toContain('01-25 08:00');
});

it("adds no ride after all of a driver's series have ended", async () => {
  const { driver } = await publishMondays();
  await runTransaction(backend.context, (transaction) => endAllSeries(transaction, driver.id));

  await backend.setClock(TOP_UP_TIME);

  expect(await listDepartures(driver)).toEqual(INITIAL_DEPARTURES);
});
