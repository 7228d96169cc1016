import { startTestBackend } from '@ekraah/test/backend';
import { bookSeats, postBookingAction } from '@ekraah/test/bookings';
import { listDepartures, publishSeries } from '@ekraah/test/rides';
import { expect, it } from 'vitest';

const backend = await startTestBackend();

/** Mondays from 11 January to 8 February, with a rider on the first. */
async function publishBookedSeries() {
  const driver = await backend.createDriver();
  const { seriesId, rides } = await publishSeries(driver, { weekdays: [1], endDate: '2027-02-08' });
  await bookSeats(await backend.createUser(), rides[0]);
  return { driver, path: `/series/${seriesId}` };
}

it('cancels the ride of a skipped date, and accepts the same skip again', async () => {
  const { driver, path } = await publishBookedSeries();
  await driver.post(`${path}/skip`, { date: '2027-01-18' });

  const { status } = await driver.post(`${path}/skip`, { date: '2027-01-18' });

  expect(status).toBe(200);
  expect(await listDepartures(driver)).toEqual(['01-11 08:00']);
});

it('reports the state of each date', async () => {
  const { driver, path } = await publishBookedSeries();
  await driver.post(`${path}/skip`, { date: '2027-02-01' });

  const { dates } = (await driver.get(path)).body;

  expect(dates.map(({ state }) => state)).toEqual([
    'booked',
    'open',
    'planned',
    'skipped',
    'planned',
  ]);
});

it('reports a date with a late-cancellation fee as booked', async () => {
  const [driver, rider] = [await backend.createDriver(), await backend.createUser()];
  const { seriesId, rides } = await publishSeries(driver);
  const booking = await bookSeats(rider, rides[0]);
  await backend.setClock('2027-01-11T07:00:00+05:30');

  await postBookingAction(rider, booking, 'cancel');

  expect((await driver.get(`/series/${seriesId}`)).body.dates[0].state).toBe('booked');
});

it('refuses to skip a date with a rider', async () => {
  const { driver, path } = await publishBookedSeries();

  const { body } = await driver.post(`${path}/skip`, { date: '2027-01-11' });

  expect(body.error.code).toBe('ride_has_riders');
});

it.each(['2027-01-04', '2027-01-12', '2027-02-15'])(
  'refuses to skip %s, which is not in the series',
  async (date) => {
    const { driver, path } = await publishBookedSeries();

    const { body } = await driver.post(`${path}/skip`, { date });

    expect(body.error.fields).toEqual({ date: 'not_a_series_date' });
  },
);

it('leaves only the booked rides of an ended series, and adds no more', async () => {
  const { driver, path } = await publishBookedSeries();

  await driver.post(`${path}/end`);
  await backend.setClock('2027-01-11T08:00:00+05:30');

  expect(await listDepartures(driver)).toEqual(['01-11 08:00']);
});

it('gives no strike for ending a series', async () => {
  const { driver, path } = await publishBookedSeries();

  await driver.post(`${path}/end`);

  expect((await driver.get('/me')).body.strikes).toBe(0);
});

it('refuses to edit an ended series', async () => {
  const { driver, path } = await publishBookedSeries();
  await driver.post(`${path}/end`);

  const { body } = await driver.patch(path, { departTime: '09:00' });

  expect(body.error.code).toBe('series_ended');
});
