import { startTestBackend } from '@ekraah/test/backend';
import { bookSeats, lockSeats } from '@ekraah/test/bookings';
import { listDepartures, listTrips, publishRide, publishSeries } from '@ekraah/test/rides';
import { expect, it } from 'vitest';

const backend = await startTestBackend();

/** Monday 11 to Wednesday 13 January at 08:00, unless overridden. */
async function publishShortSeries(overrides = {}) {
  const driver = await backend.createDriver();
  const { seriesId, rides } = await publishSeries(driver, { endDate: '2027-01-13', ...overrides });
  return { driver, rides, path: `/series/${seriesId}` };
}

it('books only the chosen date', async () => {
  const { driver, rides } = await publishShortSeries({ endDate: '2027-03-31' });

  await bookSeats(await backend.createUser(), rides[1]);

  const seatCounts = (await listTrips(driver)).map(({ totals }) => totals.seatsBooked);
  expect(seatCounts).toEqual([0, 1, 0, 0, 0, 0, 0, 0, 0, 0]);
});

it.each([
  ['booked', bookSeats],
  ['locked', lockSeats],
])('moves every ride but the one with a %s seat', async (_state, holdSeats) => {
  const { driver, rides, path } = await publishShortSeries();
  await holdSeats(await backend.createUser(), rides[1]);

  await driver.patch(path, { departTime: '08:30' });

  expect(await listDepartures(driver)).toEqual(['01-11 08:30', '01-12 08:00', '01-13 08:30']);
});

it('leaves a ride that was edited alone', async () => {
  const { driver, rides, path } = await publishShortSeries();
  await driver.patch(`/rides/${rides[0].id}`, { pricePerSeatInr: 60 });

  await driver.patch(path, { pricePerSeatInr: 100 });

  expect((await listTrips(driver)).map(({ ride }) => ride.pricePerSeatInr)).toEqual([60, 100, 100]);
});

it("does not move today's ride into the past", async () => {
  const { driver, path } = await publishShortSeries();
  await backend.setClock('2027-01-11T07:30:00+05:30');

  await driver.patch(path, { departTime: '07:00' });

  expect(await listDepartures(driver)).toEqual(['01-11 08:00', '01-12 07:00', '01-13 07:00']);
});

it('applies to rides that a later top-up adds', async () => {
  const { driver, path } = await publishShortSeries({ endDate: '2027-03-31' });
  await driver.patch(path, { departTime: '07:00' });

  await backend.setClock('2027-01-11T07:00:00+05:30');

  expect((await listDepartures(driver)).at(-1)).toBe('01-25 07:00');
});

it('cancels and adds rides to match new weekdays and a new end date', async () => {
  const { driver, path } = await publishShortSeries();

  await driver.patch(path, { weekdays: [6, 1], endDate: '2027-01-18' });

  expect(await listDepartures(driver)).toEqual(['01-11 08:00', '01-16 08:00', '01-18 08:00']);
});

it('restores a removed weekday, but not a cancelled date', async () => {
  const { driver, rides, path } = await publishShortSeries();
  await driver.post(`/rides/${rides[2].id}/cancel`);
  await driver.patch(path, { weekdays: [1] });

  await driver.patch(path, { weekdays: [1, 2, 3] });

  expect(await listDepartures(driver)).toEqual(['01-11 08:00', '01-12 08:00']);
});

it('keeps both of two concurrent edits', async () => {
  const { driver, path } = await publishShortSeries();

  await Promise.all([
    driver.patch(path, { seatsOffered: 2 }),
    driver.patch(path, { pricePerSeatInr: 70 }),
  ]);

  expect((await driver.get(path)).body.series).toMatchObject({
    seatsOffered: 2,
    pricePerSeatInr: 70,
  });
});

it('changes nothing when a moved ride would overlap another trip', async () => {
  const { driver, path } = await publishShortSeries({ endDate: '2027-01-12' });
  await publishRide(driver, { departAt: '2027-01-12T10:00:00+05:30' });

  const { status } = await driver.patch(path, { departTime: '10:05' });

  expect(status).toBe(409);
  expect(await listDepartures(driver)).toEqual(['01-11 08:00', '01-12 08:00', '01-12 10:00']);
});

it.each([
  [{ pricePerSeatInr: 121 }, { pricePerSeatInr: 'above_price_cap' }],
  [{ departTime: '25:00' }, { departTime: 'invalid_time_of_day' }],
  [{ endDate: '2027-01-10' }, { endDate: 'end_date_before_start' }],
  [{ origin: null }, { origin: 'required' }],
])('refuses %j', async (changes, expectedFields) => {
  const { driver, path } = await publishShortSeries();

  expect((await driver.patch(path, changes)).body.error.fields).toEqual(expectedFields);
});

it('refuses every call from another user', async () => {
  const { path } = await publishShortSeries();
  const stranger = await backend.createDriver();

  const responses = await Promise.all([
    stranger.get(path),
    stranger.patch(path, { departTime: '09:00' }),
    stranger.post(`${path}/skip`, { date: '2027-01-12' }),
    stranger.post(`${path}/end`),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
});
