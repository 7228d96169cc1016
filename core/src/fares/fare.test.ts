import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getFarePerSeatInr, getPriceCapInr, getSuggestedPriceInr } from './fare';

describe('getFarePerSeatInr', () => {
  it.each([
    { distanceKm: 20, pricePerSeatInr: 80, segmentKm: 10, expected: 40 },
    { distanceKm: 20, pricePerSeatInr: 80, segmentKm: 4, expected: 30 },
    { distanceKm: 20, pricePerSeatInr: 81, segmentKm: 10, expected: 41 },
    { distanceKm: 150, pricePerSeatInr: 600, segmentKm: 90, expected: 360 },
    { distanceKm: 5, pricePerSeatInr: 20, segmentKm: 5, expected: 30 },
  ])(
    'charges $expected for $segmentKm km of $distanceKm km priced at $pricePerSeatInr',
    ({ segmentKm, expected, ...ride }) => {
      expect(getFarePerSeatInr(ride, segmentKm)).toBe(expected);
    },
  );

  it('agrees with integer arithmetic for distances in whole metres', () => {
    const metres = fc.integer({ min: 500, max: 1_500_000 });
    const price = fc.integer({ min: 1, max: 18_000 });
    fc.assert(
      fc.property(metres, metres, price, (segmentMetres, remainingMetres, pricePerSeatInr) => {
        const totalMetres = segmentMetres + remainingMetres;
        const numerator = BigInt(2 * pricePerSeatInr * segmentMetres + totalMetres);
        const expected = Math.max(30, Number(numerator / BigInt(2 * totalMetres)));
        const ride = { pricePerSeatInr, distanceKm: totalMetres / 1000 };

        expect(getFarePerSeatInr(ride, segmentMetres / 1000)).toBe(expected);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('price limits', () => {
  it('suggests 4 rupees per kilometre, rounded', () => {
    expect(getSuggestedPriceInr(20.125)).toBe(81);
  });

  it('caps the price at 1.5 times the suggestion, rounded down', () => {
    expect(getPriceCapInr(20.125)).toBe(121);
  });
});
