import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addToRatingTotals, doPartsOverlap } from '.';

it('keeps the exact mean over any sequence of ratings', () => {
  const ratings = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, size: 'large' });
  const property = fc.property(ratings, (stars) => {
    const totals = stars.reduce(addToRatingTotals, { ratingAvg: 0, ratingCount: 0 });
    const starSum = stars.reduce((sum, value) => sum + value);
    expect(totals).toEqual({ ratingAvg: starSum / stars.length, ratingCount: stars.length });
  });
  fc.assert(property, { seed: 1 });
});

it.each([
  [59, true],
  [60, false],
  [61, false],
])('a part from km %d overlaps one that ends at km 60: %s', (pickupKm, expected) => {
  expect(doPartsOverlap({ pickupKm: 0, dropKm: 60 }, { pickupKm, dropKm: 150 })).toBe(expected);
});
