import { expect, it } from 'vitest';
import { getCo2SavedKg, getFuelSavedLitres } from './eco-saving';

it('saves 0.12 kg of CO2 per seat and kilometre', () => {
  expect(getCo2SavedKg(2, 10)).toBeCloseTo(2.4);
});

it('computes fuel saved from the fuel economy of the vehicle', () => {
  expect(getFuelSavedLitres(2, 30, { fuelType: 'petrol', kmPerLitre: 20 })).toBe(3);
});

it('computes fuel saved in an EV at 15 km per litre', () => {
  expect(getFuelSavedLitres(1, 30, { fuelType: 'ev', kmPerLitre: 99 })).toBe(2);
});
