import polylineCodec from '@mapbox/polyline';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getDistanceKm, getKmPerDegreeLng, KM_PER_DEGREE, RADIANS_PER_DEGREE } from './coordinates';
import { createPath, getPointAlongPath } from './path';
import { decodePolyline, encodePolyline } from './polyline';
import { projectOntoPath } from './projection';

function createPointArbitrary(spanDegrees) {
  const offset = fc.noBias(fc.nat(spanDegrees * 1e5)).map((units) => units / 1e5);
  return fc.tuple(offset, offset).map(([north, east]) => ({ lat: 8 + north, lng: 68 + east }));
}

it('decodes a polyline as the reference library does', () => {
  fc.assert(
    fc.property(fc.array(createPointArbitrary(29)), (points) => {
      const polyline = encodePolyline(points);

      expect(decodePolyline(polyline).map(({ lat, lng }) => [lat, lng])).toEqual(
        polylineCodec.decode(polyline),
      );
    }),
    { seed: 1 },
  );
});

it.each([6, 20, 37.5])('measures a degree of longitude at latitude %s', (lat) => {
  expect(getKmPerDegreeLng(lat)).toBeCloseTo(KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE), 8);
});

it('measures the same distance on either side of the planar limit', () => {
  const from = { lat: 30, lng: 77 };

  expect(getDistanceKm(from, { lat: 30.05, lng: 77.05 - 1e-9 })).toBeCloseTo(
    getDistanceKm(from, { lat: 30.05, lng: 77.05 + 1e-9 }),
    5,
  );
});

it('finds no point of a path nearer than its projection', () => {
  const point = createPointArbitrary(0.2);
  fc.assert(
    fc.property(
      fc.array(point, { minLength: 2 }),
      point,
      fc.nat(100),
      (points, source, percent) => {
        const path = createPath(points);
        const otherPoint = getPointAlongPath(path, (path.lengthKm * percent) / 100);

        expect(projectOntoPath(path, source).gapKm).toBeLessThanOrEqual(
          getDistanceKm(source, otherPoint) * 1.001,
        );
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
