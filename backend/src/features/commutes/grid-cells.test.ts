import { createPath, getPointAlongPath, offsetPoint } from '@ekraah/core/geometry';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getCellId, listCellIdsNearPath } from './grid-cells';

const createRange = (min, max) => fc.double({ min, max, noNaN: true });

it('covers every point within 2 km of a path', () => {
  const legs = fc.array(fc.tuple(createRange(-20, 20), createRange(-20, 20)), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(
      createRange(8, 35),
      legs,
      createRange(0, 1),
      createRange(0, 2 * Math.PI),
      (lat, offsets, share, angle) => {
        const start = { lat, lng: 77 };
        const path = createPath([
          start,
          ...offsets.map(([eastKm, northKm]) => offsetPoint(start, eastKm, northKm)),
        ]);
        const point = offsetPoint(
          getPointAlongPath(path, share * path.lengthKm),
          2 * Math.cos(angle),
          2 * Math.sin(angle),
        );

        expect(listCellIdsNearPath(path)).toContain(getCellId(point));
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
