import { getPointAlongPath, offsetPoint } from '@ekraah/core/geometry';
import { advanceTrack, PING_INTERVAL_MS, toPathKm } from '@ekraah/core/tracking';
import {
  buildShapeRoute,
  createUniformArbitrary,
  routeArbitrary,
  SHAPES,
  toShapePoint,
} from '@ekraah/test/route-shapes';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 60 };
const STRAIGHT_ROUTE = buildShapeRoute(SHAPES.straight);

const createFix = (point, seconds, details = {}) => ({
  ...toShapePoint(point),
  timeMs: seconds * 1000,
  ...details,
});

/** The car after each fix. The first fix is the start of the track. */
function replayFixes(route, [firstFix, ...fixes]) {
  let track = { car: { ...firstFix, progressKm: 0 }, outlier: null };
  return [track.car, ...fixes.map((fix) => (track = advanceTrack(route, track, fix)).car)];
}

function listProgress(route, fixes) {
  return replayFixes(route, fixes).map(({ progressKm }) => Math.round(progressKm * 10) / 10);
}

/** Fixes ten minutes apart, so that each is reachable from the one before. */
const createSparseFixes = (points) => points.map((point, index) => createFix(point, index * 600));

/** A whole drive at a steady speed, with up to 15 m of noise in each fix. */
const driveArbitrary = fc
  .record({
    route: routeArbitrary,
    stepKm: createUniformArbitrary(0.03, 0.16),
    noiseKm: fc.array(createUniformArbitrary(-0.01, 0.01), { minLength: 7, maxLength: 7 }),
  })
  .map(({ route, stepKm, noiseKm }) => ({
    route,
    stepKm,
    fixes: Array.from({ length: Math.floor(route.path.lengthKm / stepKm) }, (_value, index) => ({
      ...offsetPoint(
        getPointAlongPath(route.path, index * stepKm),
        noiseKm[index % 7],
        noiseKm[(3 * index + 1) % 7],
      ),
      timeMs: index * PING_INTERVAL_MS,
    })),
  }));

describe('on any route', () => {
  it('keeps the progress within 400 m of the truth', () => {
    const property = fc.property(driveArbitrary, ({ route, stepKm, fixes }) => {
      const errorsKm = replayFixes(route, fixes).map(({ progressKm }, index) =>
        Math.abs(toPathKm(route, progressKm) - index * stepKm),
      );
      expect(Math.max(...errorsKm)).toBeLessThan(0.4);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives the same positions with and without a GPS jump', () => {
    const jumpKmArbitrary = createUniformArbitrary(0.5, 300);
    const property = fc.property(driveArbitrary, fc.nat(), jumpKmArbitrary, (drive, seed, km) => {
      const { route, fixes } = drive;
      const index = seed % fixes.length;
      const jump = { ...offsetPoint(fixes[index], km, 0), timeMs: fixes[index].timeMs + 2500 };
      const expected = replayFixes(route, fixes);

      expect(replayFixes(route, fixes.toSpliced(index + 1, 0, jump))).toEqual(
        expected.toSpliced(index + 1, 0, expected[index]),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives the same positions with and without a late fix', () => {
    const property = fc.property(driveArbitrary, fc.nat(), fc.nat(), (drive, seed, lateSeed) => {
      const { route, fixes } = drive;
      const index = seed % fixes.length;
      const lateFix = fixes[lateSeed % (index + 1)];
      const expected = replayFixes(route, fixes);

      expect(replayFixes(route, fixes.toSpliced(index + 1, 0, lateFix))).toEqual(
        expected.toSpliced(index + 1, 0, expected[index]),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

// prettier-ignore
describe('a timed fix', () => {
  it('moves the car to a jump once two more fixes confirm it', () => {
    const fixes = [createFix([0, 0], 0), createFix([9, 0], 5), createFix([9.1, 0], 10), createFix([9.2, 0], 15)];
    expect(listProgress(STRAIGHT_ROUTE, fixes)).toEqual([0, 0, 0, 9.2]);
  });

  it('does not confirm a jump by repeating it', () => {
    const jump = createFix([9, 0], 5);
    expect(listProgress(STRAIGHT_ROUTE, [createFix([0, 0], 0), jump, jump, jump])).toEqual([0, 0, 0, 0]);
  });

  it('is accepted at once after a tunnel', () => {
    expect(listProgress(STRAIGHT_ROUTE, [createFix([0, 0], 0), createFix([4, 0], 180)])).toEqual([0, 4]);
  });

  it('is used at a coarse accuracy only after GPS has been silent', () => {
    const coarse = { accuracyMetres: 800 };
    const fixes = [createFix([0, 0], 0), createFix([0.2, 0], 5, coarse), createFix([0.3, 0], 25, coarse)];
    expect(listProgress(STRAIGHT_ROUTE, fixes)).toEqual([0, 0, 0.3]);
  });

  it("is followed again after the phone's clock is set back", () => {
    const fixes = [createFix([0, 0], 3600), createFix([0.1, 0], 5), createFix([0.2, 0], 10), createFix([0.3, 0], 15)];
    expect(listProgress(STRAIGHT_ROUTE, fixes)).toEqual([0, 0, 0, 0.3]);
  });
});

// prettier-ignore
describe('an untimed fix', () => {
  it('is accepted anywhere along the route', () => {
    expect(listProgress(STRAIGHT_ROUTE, [[0, 0], [12, 0]].map(toShapePoint))).toEqual([0, 12]);
  });

  it('is rejected far from the route', () => {
    expect(listProgress(STRAIGHT_ROUTE, [[0, 0], [1, 0], [12, 40]].map(toShapePoint))).toEqual([0, 1, 1]);
  });
});

// prettier-ignore
describe('progress', () => {
  it.each([
    ['ignores backward noise', 'straight', [[0, 0], [5, 0], [4.9, 0]], [0, 5, 5]],
    ['follows a car that drives back', 'straight', [[0, 0], [5, 0], [4, 0]], [0, 5, 4]],
    ['stays at 0 until the car joins the route', 'straight', [[10, 4], [9, 3]], [0, 0]],
    ['stays at 0 for a car that reaches a loop along its end', 'loop', [[0, 0.9], [0, 0.7], [0.5, 0]], [0, 0, 0.5]],
    ['moves to the return leg after an early U-turn', 'outAndBack', [[0, 0], [6, 0], [5.5, 0]], [0, 6, 18.5]],
    ['rejoins the route after a shortcut', 'uTurn', [[0, 0], [4, 0], [4, 3]], [0, 4, 19]],
  ])('%s', (_title, shape, points, expected) => {
    expect(listProgress(buildShapeRoute(SHAPES[shape]), createSparseFixes(points))).toEqual(expected);
  });
});
