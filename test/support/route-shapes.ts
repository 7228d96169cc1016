import { decodePath, encodePolyline, getPointAlongPath, offsetPoint } from '@ekraah/core/geometry';
import fc from 'fast-check';

// A shape is a list of [east, north] offsets in kilometres from a point far from any bundled road.
const SHAPE_ORIGIN = { lat: 27.4, lng: 70.2 };

// prettier-ignore
export const SHAPES = {
  straight: [[0, 0], [20, 0]],
  opposite: [[20, 0], [0, 0]],
  uTurn: [[0, 0], [10, 0], [10, 3], [0, 3]],
  loop: [[0, 0], [8, 0], [8, 8], [0, 8], [0, 0]],
  outAndBack: [[0, 0], [12, 0], [0, 0]],
};

export function toShapePoint([eastKm, northKm]) {
  return offsetPoint(SHAPE_ORIGIN, eastKm, northKm);
}

/** The route fields of a ride along `shape`. Its segments cycle through `speedsKmh`. */
export function buildShapeRoute(shape, { speedsKmh = [30], windingFactor = 1 } = {}) {
  const polyline = encodePolyline(shape.map(toShapePoint));
  const path = decodePath(polyline);
  let seconds = 0;
  const vertexSeconds = Array.from(path.vertexKm, (km, index) => {
    seconds +=
      (3600 * (km - (path.vertexKm[index - 1] ?? 0))) / speedsKmh[index % speedsKmh.length];
    return Math.round(seconds);
  });
  return { polyline, path, vertexSeconds, distanceKm: path.lengthKm * windingFactor };
}

/** Uniform between `min` and `max`, unlike `fc.double`, which favours tiny values. */
export function createUniformArbitrary(min, max) {
  return fc.noBias(fc.nat(1_000_000)).map((step) => min + ((max - min) * step) / 1_000_000);
}

const stepArbitrary = fc.record({
  turnRadians: createUniformArbitrary(-1.3, 1.3),
  lengthKm: fc.oneof(createUniformArbitrary(0.02, 0.2), createUniformArbitrary(0.2, 2)),
});

/** A road with bends of every size, which often comes back near itself. */
const windingShapeArbitrary = fc
  .array(stepArbitrary, { minLength: 12, maxLength: 60, size: 'max' })
  .map((steps) => {
    let [east, north, heading] = [0, 0, 0];
    return steps.map(({ turnRadians, lengthKm }) => {
      heading += turnRadians;
      east += lengthKm * Math.cos(heading);
      north += lengthKm * Math.sin(heading);
      return [east, north];
    });
  });

export const routeArbitrary = fc
  .record({
    shape: fc.oneof(fc.constantFrom(...Object.values(SHAPES)), windingShapeArbitrary),
    speedsKmh: fc.array(createUniformArbitrary(8, 80), { minLength: 1 }),
    windingFactor: fc.constantFrom(1, 1.3),
  })
  .map(({ shape, ...options }) => buildShapeRoute(shape, options));

/** A position beside a route, often just inside or outside the 2 km limit. */
export const sidePositionArbitrary = fc.record({
  share: createUniformArbitrary(0, 1),
  gapKm: fc.oneof(fc.constantFrom(0, 1.9, 2.1), createUniformArbitrary(0, 2.3)),
  radians: fc.oneof(
    fc.constantFrom(0, Math.PI / 2, -Math.PI / 2),
    createUniformArbitrary(0, 2 * Math.PI),
  ),
});

export function getPointBeside(path, { share, gapKm, radians }) {
  const point = getPointAlongPath(path, share * path.lengthKm);
  return offsetPoint(point, gapKm * Math.cos(radians), gapKm * Math.sin(radians));
}
