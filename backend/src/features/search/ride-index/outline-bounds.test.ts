import { randomUUID } from 'node:crypto';
import { DEFAULT_PREFERENCES } from '@ekraah/core/entities';
import { getPointAlongPath } from '@ekraah/core/geometry';
import {
  fitTripToRoute,
  getOverlapShare,
  getRatingPoints,
  MAX_GAP_KM,
} from '@ekraah/core/matching';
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
import { createFootprintQuery } from './footprints';
import { getMaxOverlapShare, getMaxRatingPoints, getMinOffsetMs } from './outline-bounds';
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
) {
  const outlines = new OutlineList();
  outlines.appendOutlines(encodeOutline(ride));
  return outlines.findOutlines(createFootprintQuery({ from, to }, MAX_GAP_KM, window))[0];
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

it('never rules out the exact pickup time', () => {
  const routes = fc.oneof(
    { arbitrary: routeArbitrary, weight: 9 },
    fc.constant(CROSS_COUNTRY_ROUTE),
  );
  fc.assert(
    fc.property(routes, sidePositionArbitrary, sidePositionArbitrary, (route, start, end) => {
      const ride = buildRide(route);
      const [from, to] = [getPointBeside(ride.path, start), getPointBeside(ride.path, end)];
      const fit = fitTripToRoute(ride, from, to);
      fc.pre(fit !== null);
      const { at } = fit.pickup;

      const outline = findOutline(ride, { startMs: at.getTime(), endMs: at.getTime() }, [from, to]);

      expect(getMinOffsetMs(outline, { from, to, at, toleranceMs: 0 })).toBe(0);
    }),
    { seed: 1, numRuns: 3000 },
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

  expect(getMinOffsetMs(outline, { ...trip, toleranceMs: Number.MAX_VALUE })).toBe(Infinity);
});
