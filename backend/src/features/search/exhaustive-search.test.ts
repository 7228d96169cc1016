import { CHAT_LEVELS, LUGGAGE_SIZES } from '@ekraah/core/entities';
import { decodePath } from '@ekraah/core/geometry';
import { compareMatches, matchRide, scoreMatch } from '@ekraah/core/matching';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '@ekraah/core/time';
import { requireSuccess } from '@ekraah/test/api-client';
import { startTestBackend, TEST_START_TIME } from '@ekraah/test/backend';
import { publishRide } from '@ekraah/test/rides';
import { getPointBeside, routeArbitrary, sidePositionArbitrary } from '@ekraah/test/route-shapes';
import { toTripEndsQuery } from '@ekraah/test/search';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findRoutePath } from '../routing';
import { getBucketRange, listBucketRanges } from './ride-index/bucket-ranges';

const backend = await startTestBackend();
const NOW = new Date(TEST_START_TIME);

const timeArbitrary = fc
  .noBias(fc.integer({ min: -30, max: 120 }))
  .map((minutes) => addMilliseconds(NOW, minutes * MINUTE_MS));

const offerArbitrary = fc.record({
  route: routeArbitrary,
  departAt: timeArbitrary,
  seatsOffered: fc.integer({ min: 1, max: 3 }),
  pricePerSeatInr: fc.constantFrom(60, 80),
  mode: fc.constantFrom('instant', 'approval'),
  preferences: fc.record({
    music: fc.boolean(),
    ac: fc.boolean(),
    smoking: fc.boolean(),
    pets: fc.boolean(),
    chatty: fc.constantFrom(...CHAT_LEVELS),
    luggage: fc.constantFrom(...LUGGAGE_SIZES),
    sameGenderOnly: fc.constant(false),
  }),
});

const searchArbitrary = fc.record({
  rideIndex: fc.nat(),
  start: sidePositionArbitrary,
  end: sidePositionArbitrary,
  at: timeArbitrary,
  toleranceMin: fc.constantFrom(5, 15, 60, 720),
  seats: fc.constantFrom(1, 2),
  limit: fc.constantFrom(1, 5, 20),
});

async function insertRides(rideCount, ratingAvg, seed) {
  const driver = await backend.createDriver();
  await backend.db.user.update({ where: { id: driver.id }, data: { ratingAvg, ratingCount: 1 } });
  const { id } = await publishRide(driver);
  const template = await backend.db.ride.findUnique({ where: { id }, omit: { id: true } });
  const data = fc
    .sample(offerArbitrary, { seed, numRuns: rideCount })
    .map(({ route: { path, ...route }, ...offer }) => ({ ...template, ...offer, ...route }));
  await backend.db.ride.createMany({ data });
}

async function loadEveryRide() {
  const rows = await backend.db.ride.findMany({
    include: { driver: true },
    orderBy: { polyline: 'asc' },
  });
  return rows.map((row) => ({
    ...row,
    path: decodePath(row.polyline),
    driver: { ...row.driver, isActive: true },
    claims: [],
    carProgressKm: null,
  }));
}

function scoreEveryRide(rides, user, trip) {
  const routedTrip = { ...trip, path: findRoutePath(backend.context, trip.from, trip.to) };
  return rides
    .flatMap((ride) => matchRide(ride, { ...user, blockedUserIds: new Set() }, trip, NOW) ?? [])
    .map((match) => scoreMatch(match, user.preferences, routedTrip))
    .sort(compareMatches);
}

async function searchTwoPages(rider, query) {
  const { items, nextCursor } = await requireSuccess(rider.get('/rides/search', query));
  if (nextCursor === null) return items;
  const nextPage = await requireSuccess(
    rider.get('/rides/search', { ...query, cursor: nextCursor }),
  );
  return [...items, ...nextPage.items];
}

it('returns exactly what scoring every ride would, in order', async () => {
  await insertRides(200, 5, 1);
  // These outlines are stored, and the next ones are encoded by the search that first reads them.
  await backend.runSweep();
  await insertRides(200, 4.6, 2);
  const rides = await loadEveryRide();
  const rider = await backend.createUser();
  const toRanking = (matches) => matches.map(({ ride, score }) => [ride.id, score]);
  let truncatedSearchCount = 0;

  await fc.assert(
    fc.asyncProperty(searchArbitrary, async ({ rideIndex, start, end, at, ...options }) => {
      const { path } = rides[rideIndex % rides.length];
      const [from, to] = [getPointBeside(path, start), getPointBeside(path, end)];
      const toleranceMs = options.toleranceMin * MINUTE_MS;
      const expected = scoreEveryRide(rides, rider.user, {
        from,
        to,
        at,
        toleranceMs,
        seatCount: options.seats,
      });

      const actual = await searchTwoPages(rider, {
        ...toTripEndsQuery(from, to),
        at: at.toISOString(),
        ...options,
      });

      expect(toRanking(actual)).toEqual(toRanking(expected.slice(0, 2 * options.limit)));
      if (expected.length > actual.length) truncatedSearchCount++;
    }),
    { seed: 1, numRuns: 120 },
  );
  // Pruning is exercised only by searches with more matches than they return.
  expect(truncatedSearchCount).toBeGreaterThan(25);
});

it.each([1, 2, 8, 32, 128].flatMap((hours) => [hours * HOUR_MS, hours * HOUR_MS + SECOND_MS]))(
  'looks far enough back for the class that the database gives a ride of %i ms',
  async (durationMs) => {
    const [{ durationClass }] = await backend.db
      .$queryRaw`SELECT get_duration_class(ARRAY[0, ${durationMs / SECOND_MS}::int]) AS "durationClass"`;
    const range = getBucketRange(durationClass, NOW.getTime());
    const latestArrivalMs = range.endMs - 1 + durationMs;

    expect(listBucketRanges({ startMs: latestArrivalMs, endMs: latestArrivalMs })).toContainEqual(
      range,
    );
  },
);
