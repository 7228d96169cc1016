import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFERENCES } from '@ekraah/core/entities';
import { createPath, getPointAlongPath } from '@ekraah/core/geometry';
import {
  fitTripToRoute,
  getOverlapShare,
  getRatingPoints,
  MAX_GAP_KM,
} from '@ekraah/core/matching';
import { addMilliseconds, HOUR_MS } from '@ekraah/core/time';
import {
  buildShapeRoute,
  getPointBeside,
  routeArbitrary,
  SHAPES,
  sidePositionArbitrary,
  toShapePoint,
} from '@ekraah/test/route-shapes';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CITY_SCALE, INTERCITY_SCALE } from './footprint-flags';
import { createFootprintQuery } from './footprint-query';
import {
  getFitBounds,
  getMaxOffsetMs,
  getMaxOverlapShare,
  getMaxOverlapShareByGaps,
  getMaxRatingPoints,
  getMinOffsetMs,
} from './outline-bounds';
import { encodeOutline } from './outline-encoding';
import { OutlineList } from './outline-list';

const DEPART_AT = new Date('2027-01-11T08:00:00.499+05:30');
const DEPARTURE_WINDOW = { startMs: DEPART_AT.getTime(), endMs: DEPART_AT.getTime() };

// prettier-ignore
const CROSS_COUNTRY_ROUTE = buildShapeRoute([[0, 0], [400, 700], [700, -300], [800, -2000], [2400, 0]]);

function buildRide(route) {
  const offer = { departAt: DEPART_AT, pricePerSeatInr: 80, preferences: DEFAULT_PREFERENCES };
  const driver = { gender: 'male', ratingAvg: 0, ratingCount: 0 };
  return { id: randomUUID(), ...offer, seatsOffered: 3, driver, ...route };
}

function findOutline(
  ride,
  window = DEPARTURE_WINDOW,
  [from, to] = [getPointAlongPath(ride.path, 0), getPointAlongPath(ride.path, 0)],
  scale = CITY_SCALE,
) {
  const outlines = new OutlineList(scale);
  outlines.appendOutlines(encodeOutline(ride));
  const query = createFootprintQuery({ from, to, radiusKm: MAX_GAP_KM, window }, scale);
  return outlines.findOutlines(query)[0];
}

it('keeps the id of the ride', () => {
  const ride = buildRide(buildShapeRoute(SHAPES.straight));

  expect(findOutline(ride).readRideId()).toBe(ride.id.replaceAll('-', ''));
});

it("never underestimates the points for the driver's rating", () => {
  const ride = buildRide(buildShapeRoute(SHAPES.straight));
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 5 })), (stars) => {
      const ratingAvg = stars.reduce((sum, star) => sum + star, 0) / Math.max(1, stars.length);
      const driver = { gender: null, ratingAvg, ratingCount: stars.length };

      expect(getMaxRatingPoints(findOutline({ ...ride, driver }))).toBeGreaterThanOrEqual(
        getRatingPoints(driver),
      );
    }),
    { seed: 1 },
  );
});

/** A ride, a trip that fits it at exactly the pickup time, and the outline that the trip finds. */
const fittingTripArbitrary = fc
  .record({
    route: fc.oneof({ arbitrary: routeArbitrary, weight: 9 }, fc.constant(CROSS_COUNTRY_ROUTE)),
    start: sidePositionArbitrary,
    end: sidePositionArbitrary,
    scale: fc.constantFrom(CITY_SCALE, INTERCITY_SCALE),
  })
  .map(({ route, start, end, scale }) => {
    const ride = buildRide(route);
    const [from, to] = [getPointBeside(ride.path, start), getPointBeside(ride.path, end)];
    return { ride, from, to, scale, fit: fitTripToRoute(ride, from, to) };
  })
  .filter(({ fit }) => fit !== null)
  .map(({ ride, from, to, scale, fit }) => {
    const { at } = fit.pickup;
    const window = { startMs: at.getTime(), endMs: at.getTime() };
    const outline = findOutline(ride, window, [from, to], scale);
    return { ride, fit, outline, trip: { from, to, at, toleranceMs: 0 } };
  });

it('never rules out the exact pickup time', () => {
  fc.assert(
    fc.property(fittingTripArbitrary, ({ outline, trip }) => {
      expect(getMinOffsetMs(outline, getFitBounds(outline, trip).pickups, trip.at)).toBe(0);
    }),
    { seed: 1, numRuns: 3000 },
  );
});

it('never underestimates how far the pickup is from the requested time', () => {
  fc.assert(
    fc.property(fittingTripArbitrary, fc.integer(), ({ outline, trip }, offsetMs) => {
      const { pickups } = getFitBounds(outline, trip);

      const maxOffsetMs = getMaxOffsetMs(outline, pickups, addMilliseconds(trip.at, offsetMs));

      expect(maxOffsetMs).toBeGreaterThanOrEqual(Math.abs(offsetMs));
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('never underestimates the overlap from the gaps at the ends', () => {
  fc.assert(
    fc.property(fittingTripArbitrary, fc.boolean(), (fittingTrip, startsAtDoor) => {
      const { ride, fit, outline, trip } = fittingTrip;
      const ridePoints = [fit.pickup.point, fit.drop.point];
      const path = createPath(startsAtDoor ? [trip.from, ...ridePoints, trip.to] : ridePoints);

      const maxShare = getMaxOverlapShareByGaps(getFitBounds(outline, trip), { ...trip, path });

      expect(maxShare).toBeGreaterThanOrEqual(getOverlapShare(path, ride.path));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('never underestimates the overlap', () => {
  fc.assert(
    fc.property(routeArbitrary, routeArbitrary, (route, { path: riderPath }) => {
      const maxShare = getMaxOverlapShare(findOutline(buildRide(route)), riderPath);

      expect(maxShare).toBeGreaterThanOrEqual(getOverlapShare(riderPath, route.path));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('rules out an opposite-way ride', () => {
  const outline = findOutline(buildRide(buildShapeRoute(SHAPES.opposite)));
  const trip = { from: toShapePoint([5, 0]), to: toShapePoint([15, 0]), at: DEPART_AT };

  expect(getFitBounds(outline, { ...trip, toleranceMs: Number.MAX_VALUE })).toBeNull();
});

it('discards a long ride that passes 60 km away by its footprint alone', () => {
  const ride = buildRide(
    buildShapeRoute([
      [0, 0],
      [300, 0],
    ]),
  );
  const window = { startMs: DEPART_AT.getTime(), endMs: DEPART_AT.getTime() + 10 * HOUR_MS };
  const ends = [toShapePoint([100, 60]), toShapePoint([120, 60])];

  expect(findOutline(ride, window, ends, INTERCITY_SCALE)).toBeUndefined();
});

it('discards an opposite-way ride by its footprint alone', () => {
  const window = { startMs: DEPART_AT.getTime(), endMs: DEPART_AT.getTime() + HOUR_MS };
  const ends = [toShapePoint([5, 0]), toShapePoint([15, 0])];

  expect(findOutline(buildRide(buildShapeRoute(SHAPES.straight)), window, ends)).toBeDefined();
  expect(findOutline(buildRide(buildShapeRoute(SHAPES.opposite)), window, ends)).toBeUndefined();
});
