import { expect, it } from 'vitest';
import { createPath, offsetPoint } from '../geometry';
import { getStartProgressKm } from './start-progress';

const ORIGIN = { lat: 18.5, lng: 73.8 };
const getPoint = (eastKm, northKm) => offsetPoint(ORIGIN, eastKm, northKm);
const LOOP = createPath([
  ORIGIN,
  getPoint(0, 10),
  getPoint(10, 10),
  getPoint(10, 0),
  getPoint(0.3, 0),
]);

it.each([
  ['near the origin and the end of a loop', getPoint(0.25, 0), 0],
  ['on the route', getPoint(0.1, 5), 5],
  ['far from the route', getPoint(5, 5), 0],
])('places a car that starts %s', (_description, position, expectedKm) => {
  expect(getStartProgressKm(LOOP, LOOP.lengthKm, position)).toBeCloseTo(expectedKm);
});
