import { offsetPoint } from '@ekraah/core/geometry';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend } from '@ekraah/test/backend';
import { getPointAtKm, publishRide } from '@ekraah/test/rides';
import {
  buildSearchQuery,
  closeAllRides,
  findSearchResult,
  listSearchResults,
  toTripEndsQuery,
} from '@ekraah/test/search';
import { beforeEach, describe, expect, it } from 'vitest';

const backend = await startTestBackend();
const DEPART_AT = '2027-01-11T08:30:00+05:30';

let driver, rider, ride;

beforeEach(async () => {
  await closeAllRides(backend);
  [driver, rider] = await Promise.all([backend.createDriver(), backend.createUser()]);
  ride = await publishRide(driver, { departAt: DEPART_AT });
});

async function publishOtherRide(overrides = {}) {
  return publishRide(await backend.createDriver(), { departAt: DEPART_AT, ...overrides });
}

async function listResultIds(options = {}) {
  const results = await listSearchResults(rider, buildSearchQuery(ride, options));
  return results.map((result) => result.ride.id);
}

describe('a result', () => {
  it('quotes the part of the route that the rider travels', async () => {
    const { quote } = await findSearchResult(rider, ride, {
      fromKm: 5,
      toKm: 15,
      toleranceMin: 60,
    });

    expect(quote).toMatchObject({ pickupKm: 5, segmentKm: 10, detourKm: 0, farePerSeatInr: 40 });
  });

  it('has points that add up to its score', async () => {
    const result = await findSearchResult(rider, ride);

    expect(result.points).toEqual({ overlap: 40, time: 25, preferences: 20, rating: 12 });
    expect(result.score).toBe(97);
  });

  it('shows only the public profile of the driver', async () => {
    const result = await findSearchResult(rider, ride);

    expect(result.driver).toEqual({
      id: driver.id,
      name: 'Arjun',
      photoUrl: null,
      idVerified: true,
      ratingAvg: 0,
      ratingCount: 0,
      tripCount: 0,
    });
  });

  it("names a pickup at the ride's origin as the driver did", async () => {
    const { quote } = await findSearchResult(rider, ride);

    expect(quote.pickup.label).toBe(ride.origin.label);
  });

  it("scores the driver's current rating", async () => {
    await findSearchResult(rider, ride);
    await backend.db.user.update({
      where: { id: driver.id },
      data: { ratingAvg: 4.5, ratingCount: 2 },
    });

    expect((await findSearchResult(rider, ride)).points.rating).toBe(13.5);
  });
});

describe('time', () => {
  it.each([
    ['08:30', 25],
    ['08:36', 15],
    ['08:24', 15],
    ['08:45', 0],
    ['08:15', 0],
    ['08:46', undefined],
    ['08:14', undefined],
  ])('gives a car due at 08:30, asked for at %s, time points of %s', async (time, expected) => {
    const result = await findSearchResult(rider, ride, { at: `2027-01-11T${time}:00+05:30` });

    expect(result?.points.time).toBe(expected);
  });

  it('is measured at the pickup, not at the departure', async () => {
    const { quote } = await findSearchResult(rider, ride, { fromKm: 15, toleranceMin: 120 });

    const result = await findSearchResult(rider, ride, {
      fromKm: 15,
      at: quote.pickupAt,
      toleranceMin: 1,
    });

    expect(quote.pickupAt).not.toBe(ride.departAt);
    expect(result.points.time).toBe(25);
  });

  it('reaches the edge of the largest tolerance', async () => {
    const options = { at: '2027-01-11T20:30:00+05:30', toleranceMin: 720 };

    expect(await listResultIds(options)).toEqual([ride.id]);
  });

  it('finds a ride 90 days ahead', async () => {
    const distantRide = await publishOtherRide({ departAt: '2027-04-10T11:00:00+05:30' });

    expect(await findSearchResult(rider, distantRide)).toBeDefined();
  });
});

describe('route', () => {
  it.each([
    { pickupGapKm: 1.9, dropGapKm: 1.9, expectedDetourKm: 3.8 },
    { pickupGapKm: 2.1, dropGapKm: 0, expectedDetourKm: undefined },
    { pickupGapKm: 0, dropGapKm: 2.1, expectedDetourKm: undefined },
  ])(
    'gives points $pickupGapKm and $dropGapKm km off a detour of $expectedDetourKm',
    async ({ pickupGapKm, dropGapKm, expectedDetourKm }) => {
      const from = offsetPoint(getPointAtKm(ride, 1), pickupGapKm, 0);
      const to = offsetPoint(getPointAtKm(ride, 15), -dropGapKm, 0);

      const result = await findSearchResult(rider, ride, toTripEndsQuery(from, to));

      expect(result?.quote.detourKm).toBe(expectedDetourKm);
    },
  );

  it('excludes a ride in the opposite direction', async () => {
    expect(await listResultIds({ fromKm: 15, toKm: 5, toleranceMin: 120 })).toEqual([]);
  });
});

describe('order', () => {
  it('puts the higher score first', async () => {
    const smokingRide = await publishOtherRide({ preferences: { smoking: true } });
    const laterRide = await publishOtherRide({ departAt: '2027-01-11T08:31:00+05:30' });

    expect(await listResultIds()).toEqual([ride.id, laterRide.id, smokingRide.id]);
  });

  it('puts the nearer time first between equal scores', async () => {
    // Two minutes and one preference each cost 3⅓ points.
    const laterRide = await publishOtherRide({
      departAt: '2027-01-11T08:32:00+05:30',
      pricePerSeatInr: 40,
    });
    const smokingRide = await publishOtherRide({ preferences: { smoking: true } });

    expect(await listResultIds()).toEqual([ride.id, smokingRide.id, laterRide.id]);
  });

  it('puts the lower fare first between equal times', async () => {
    const cheaperRide = await publishOtherRide({ pricePerSeatInr: 79 });

    expect(await listResultIds()).toEqual([cheaperRide.id, ride.id]);
  });

  it('orders identical rides by id', async () => {
    const identicalRide = await publishOtherRide();

    expect(await listResultIds()).toEqual([ride.id, identicalRide.id].sort());
  });
});

describe('pages', () => {
  const getPage = (options) =>
    requireSuccess(rider.get('/rides/search', buildSearchQuery(ride, { limit: 1, ...options })));

  it('has no cursor after the last result', async () => {
    expect((await getPage({})).nextCursor).toBeNull();
  });

  it('repeats no ride when a better one is published between pages', async () => {
    const dearerRide = await publishOtherRide({ pricePerSeatInr: 90 });
    const { nextCursor } = await getPage({});
    await publishOtherRide({ pricePerSeatInr: 70 });

    const { items } = await getPage({ cursor: nextCursor });

    expect(items.map((item) => item.ride.id)).toEqual([dearerRide.id]);
  });
});

it.each([
  ['toleranceMin', 0],
  ['toleranceMin', 721],
  ['seats', 0],
  ['seats', 7],
  ['seats', 1.5],
  ['fromLat', 51.5],
  ['toLng', 'east'],
  ['at', '2027-13-01T08:00:00Z'],
  ['cursor', 'unknown'],
])('rejects %s of %s with a 422 that names the field', async (field, value) => {
  const response = await rider.get('/rides/search', buildSearchQuery(ride, { [field]: value }));

  expect(response.status).toBe(422);
  expect(Object.keys(response.body.error.fields)).toEqual([field]);
});
