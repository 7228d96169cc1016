import { expect, it } from 'vitest';
import { DEFAULT_PREFERENCES } from '../entities';
import { getPreferencePoints, getRatingPoints } from './score';

it.each([
  { rider: {}, ride: {}, expectedSixths: 6 },
  { rider: { music: false, ac: false, smoking: true, pets: true }, ride: {}, expectedSixths: 2 },
  { rider: { chatty: 'quiet' }, ride: { chatty: 'some' }, expectedSixths: 5.5 },
  { rider: { chatty: 'chatty' }, ride: { chatty: 'quiet' }, expectedSixths: 5 },
  { rider: { luggage: 'none' }, ride: { luggage: 'large' }, expectedSixths: 6 },
  { rider: { luggage: 'large' }, ride: { luggage: 'small' }, expectedSixths: 5 },
  { rider: { sameGenderOnly: true }, ride: {}, expectedSixths: 6 },
])(
  'gives $rider on $ride $expectedSixths sixths of 20 points',
  ({ rider, ride, expectedSixths }) => {
    const points = getPreferencePoints(
      { ...DEFAULT_PREFERENCES, ...rider },
      { ...DEFAULT_PREFERENCES, ...ride },
    );

    expect(points).toBeCloseTo((20 * expectedSixths) / 6, 9);
  },
);

it('counts an unrated driver as 4.0', () => {
  expect(getRatingPoints({ ratingAvg: 0, ratingCount: 0 })).toBe(12);
});
