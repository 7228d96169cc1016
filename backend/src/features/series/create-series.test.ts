import { startTestBackend } from '@ekraah/test/backend';
import { buildRideRequest, listDepartures, publishRide, publishSeries } from '@ekraah/test/rides';
import { expect, it } from 'vitest';

const backend = await startTestBackend();

it('makes ten rides for Monday to Friday, published on a Sunday at noon', async () => {
  const { seriesId, rides } = await publishSeries(await backend.createDriver());

  expect(rides).toEqual(
    [11, 12, 13, 14, 15, 18, 19, 20, 21, 22].map((day) =>
      expect.objectContaining({ seriesId, departAt: `2027-01-${day}T02:30:00.000Z` }),
    ),
  );
});

it('includes the end date', async () => {
  const driver = await backend.createDriver();

  await publishSeries(driver, { endDate: '2027-01-12' });

  expect(await listDepartures(driver)).toEqual(['01-11 08:00', '01-12 08:00']);
});

it('starts on a later date when its time has passed today', async () => {
  const driver = await backend.createDriver();

  await publishSeries(driver, { departAt: '2027-01-10T08:00:00+05:30', weekdays: [7] });

  expect(await listDepartures(driver)).toEqual(['01-17 08:00', '01-24 08:00']);
});

it('lists a series that starts beyond the window, though it has no rides yet', async () => {
  const driver = await backend.createDriver();

  const { seriesId, rides } = await publishSeries(driver, {
    departAt: '2027-02-15T08:00:00+05:30',
  });

  expect(rides).toEqual([]);
  expect((await driver.get('/me/series')).body.items).toMatchObject([
    { id: seriesId, status: 'active' },
  ]);
});

it.each([
  [
    { recurrence: { weekdays: [1], endDate: '2027-01-09' } },
    { 'recurrence.endDate': 'end_date_before_start' },
  ],
  [
    { recurrence: { weekdays: [1], endDate: '2027-02-30' } },
    { 'recurrence.endDate': 'invalid_date' },
  ],
  [
    { recurrence: { weekdays: [5], endDate: '2027-01-12' } },
    { 'recurrence.weekdays': 'no_series_dates' },
  ],
  [{ recurrence: { weekdays: [], endDate: '2027-02-01' } }, { 'recurrence.weekdays': 'too_short' }],
  [{ departAt: '2027-01-09T18:00:00+05:30' }, { departAt: 'departure_in_past' }],
  [{ departAt: '2027-04-11T18:00:00+05:30' }, { departAt: 'departure_too_far' }],
  [
    { departAt: '2027-01-10T12:20:00+05:30', mode: 'approval' },
    { departAt: 'departure_too_soon_for_approval' },
  ],
])('refuses %j', async (overrides, expectedFields) => {
  const driver = await backend.createDriver();
  const recurrence = { weekdays: [1, 7], endDate: '2027-06-30' };

  const { body } = await driver.post(
    '/rides',
    buildRideRequest(driver, { recurrence, ...overrides }),
  );

  expect(body.error.fields).toEqual(expectedFields);
});

it('publishes nothing when one date overlaps another trip', async () => {
  const driver = await backend.createDriver();
  await publishRide(driver, { departAt: '2027-01-20T08:10:00+05:30' });

  await expect(publishSeries(driver)).rejects.toThrow('schedule_conflict');

  expect(await listDepartures(driver)).toEqual(['01-20 08:10']);
  expect((await driver.get('/me/series')).body.items).toEqual([]);
});

it('refuses daily rides that each take more than a day', async () => {
  const origin = { lat: 8.0883, lng: 77.5385, label: 'Kanyakumari' };

  await expect(publishSeries(await backend.createDriver(), { origin })).rejects.toThrow(
    'schedule_conflict',
  );
});
