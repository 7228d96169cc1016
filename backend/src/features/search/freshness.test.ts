import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend, TEST_START_TIME } from '@ekraah/test/backend';
import { lockSeats } from '@ekraah/test/bookings';
import { publishRide } from '@ekraah/test/rides';
import { closeAllRides, findSearchResult } from '@ekraah/test/search';
import { beforeEach, expect, it, vi } from 'vitest';
import { runTransaction } from '../../lib/context';
import { MAX_CHANGE_COUNT } from './ride-index/outline-queries';
import { getRideIndex } from './ride-index/ride-index';

// Every write goes through one backend, and every search through the other.
const writer = await startTestBackend();
const reader = await startTestBackend({ databaseUrl: writer.databaseUrl });
const NEW_DEPART_AT = '2027-01-10T21:00:00+05:30';

let driver, rider, ride;

beforeEach(async () => {
  await closeAllRides(writer);
  [driver, rider] = await Promise.all([writer.createDriver(), reader.createUser()]);
  ride = await publishRide(driver, { seatsOffered: 1 });
  // Caches the buckets of the whole day.
  await findSearchResult(rider, ride, { toleranceMin: 720 });
});

it('finds a ride as soon as it is published', async () => {
  const newRide = await publishRide(await writer.createDriver());

  expect(await findSearchResult(rider, newRide)).toBeDefined();
});

it('keeps a ride that was published before an unrelated search', async () => {
  const newRide = await publishRide(await writer.createDriver());
  await findSearchResult(rider, ride, { at: '2027-02-01T08:00:00+05:30' });

  expect(await findSearchResult(rider, newRide)).toBeDefined();
});

it('finds a new ride in each of several concurrent searches', async () => {
  const newRide = await publishRide(await writer.createDriver());

  const results = await Promise.all(
    Array.from({ length: 8 }, () => findSearchResult(rider, newRide)),
  );

  expect(results).not.toContain(undefined);
});

it('finds an edited ride at its new time only', async () => {
  await requireSuccess(driver.patch(`/rides/${ride.id}`, { departAt: NEW_DEPART_AT }));

  expect(await findSearchResult(rider, ride, { at: NEW_DEPART_AT })).toBeDefined();
  expect(await findSearchResult(rider, ride)).toBeUndefined();
});

it('finds a ride for two as soon as it offers a second seat', async () => {
  await requireSuccess(driver.put(`/rides/${ride.id}/seats-offered`, { seatsOffered: 2 }));

  expect(await findSearchResult(rider, ride, { seats: 2 })).toBeDefined();
});

it('finds a ride for a same-gender rider as soon as its driver states that gender', async () => {
  const woman = await reader.createUser({
    gender: 'female',
    verified: 'identity',
    preferences: { sameGenderOnly: true },
  });

  await writer.db.user.update({ where: { id: driver.id }, data: { gender: 'female' } });

  expect(await findSearchResult(woman, ride)).toBeDefined();
});

it("encodes a ride again when its driver's rating changes", async () => {
  await writer.runSweep();

  const outline = await runTransaction(writer.context, async ({ db }) => {
    await db.user.update({ where: { id: driver.id }, data: { ratingAvg: 5, ratingCount: 1 } });
    return db.rideOutline.findUnique({ where: { rideId: ride.id } });
  });

  expect(outline.needsEncoding).toBe(true);
});

it('drops a ride as soon as its last seat is locked', async () => {
  await lockSeats(await writer.createUser(), ride);

  expect(await findSearchResult(rider, ride)).toBeUndefined();
});

it('drops a ride as soon as it is cancelled', async () => {
  await requireSuccess(driver.post(`/rides/${ride.id}/cancel`));

  expect(await findSearchResult(rider, ride)).toBeUndefined();
});

it('finds a change that commits after a later one was read', async () => {
  const otherDriver = await writer.createDriver();
  await runTransaction(writer.context, async ({ db }) => {
    await db.ride.update({ where: { id: ride.id }, data: { departAt: NEW_DEPART_AT } });
    await findSearchResult(rider, await publishRide(otherDriver));
  });

  expect(await findSearchResult(rider, ride, { at: NEW_DEPART_AT })).toBeDefined();
});

it('finds the last of more new rides than one search reads as changes', async () => {
  const template = await writer.db.ride.findUnique({ where: { id: ride.id }, omit: { id: true } });
  await writer.db.ride.createMany({ data: Array(MAX_CHANGE_COUNT + 1).fill(template) });
  const lastRide = await publishRide(await writer.createDriver(), { departAt: NEW_DEPART_AT });

  expect(await findSearchResult(rider, lastRide)).toBeDefined();
});

it('finds a ride again after the clock goes back', async () => {
  await writer.setClock('2027-01-10T19:30:00+05:30');
  await findSearchResult(rider, ride, { toleranceMin: 720 });
  await writer.setClock(TEST_START_TIME);

  expect(await findSearchResult(rider, ride)).toBeDefined();
});

it('loads an uncached bucket from the outlines that the sweep stored', async () => {
  const distantRide = await publishRide(driver, { departAt: '2027-03-01T08:00:00+05:30' });
  await findSearchResult(rider, ride);
  await writer.runSweep();

  expect(await writer.db.rideOutline.count({ where: { outline: null } })).toBe(0);
  expect(await findSearchResult(rider, distantRide)).toBeDefined();
});

it('loads a bucket again after its first load failed', async () => {
  const distantRide = await publishRide(driver, { departAt: '2027-03-15T08:00:00+05:30' });
  await findSearchResult(rider, ride);
  const startMs = Date.parse(distantRide.departAt);
  vi.spyOn(reader.context.pool, 'query').mockRejectedValueOnce(new Error('Connection terminated'));
  await expect(
    getRideIndex(reader.context).readWindow({ startMs, endMs: startMs }),
  ).rejects.toThrow();

  expect(await findSearchResult(rider, distantRide)).toBeDefined();
});
