import { expect, it } from 'vitest';
import { getAirBand } from '.';

it.each([
  [0, 'good'],
  [100, 'good'],
  [101, 'moderate'],
  [200, 'moderate'],
  [201, 'poor'],
  [400, 'poor'],
  [401, 'severe'],
])('classifies an AQI of %i as %s', (aqi, expected) => {
  expect(getAirBand(aqi)).toBe(expected);
});
