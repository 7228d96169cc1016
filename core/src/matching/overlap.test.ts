import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createPath, getDistanceKm, getPointAlongPath, offsetPoint } from '../geometry';
import { getOverlapShare } from './overlap';

const PUNE = { lat: 18.52, lng: 73.86 };

function createShapePath(...shape) {
  return createPath(shape.map(([eastKm, northKm]) => offsetPoint(PUNE, eastKm, northKm)));
}

function samplePath(path, sampleCount) {
  return Array.from({ length: sampleCount }, (_value, index) =>
    getPointAlongPath(path, (index * path.lengthKm) / (sampleCount - 1)),
  );
}

it.each([
  [0.9, 1],
  [1.1, 0],
])('gives a parallel road %s km away a share of %s', (gapKm, expected) => {
  const riderPath = createShapePath([2, gapKm], [8, gapKm]);

  expect(getOverlapShare(riderPath, createShapePath([0, 0], [10, 0]))).toBe(expected);
});

it('counts the kilometre beyond the end of the ride', () => {
  const share = getOverlapShare(createShapePath([0, 0], [10, 0]), createShapePath([0, 0], [5, 0]));

  expect(share).toBeCloseTo(0.6, 2);
});

it('treats a route of no length as one point', () => {
  expect(getOverlapShare(createShapePath([3, 0], [3, 0]), createShapePath([0, 0], [5, 0]))).toBe(1);
});

it('is within 2 percentage points of comparing dense samples of both routes', () => {
  const coordinate = fc.noBias(fc.nat(8000)).map((metres) => metres / 1000);
  const shape = fc.array(fc.tuple(coordinate, coordinate), { minLength: 2, maxLength: 6 });
  fc.assert(
    fc.property(shape, shape, (riderShape, rideShape) => {
      const [riderPath, ridePath] = [createShapePath(...riderShape), createShapePath(...rideShape)];
      const ridePoints = samplePath(ridePath, 600);
      const nearPoints = samplePath(riderPath, 600).filter((point) =>
        ridePoints.some((ridePoint) => getDistanceKm(point, ridePoint) <= 1),
      );

      const error = getOverlapShare(riderPath, ridePath) - nearPoints.length / 600;

      expect(Math.abs(error)).toBeLessThan(0.02);
    }),
    { seed: 1, numRuns: 40 },
  );
});
