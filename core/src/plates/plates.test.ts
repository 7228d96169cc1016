import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { maskPlate, normalizePlate } from '.';

describe('normalizePlate', () => {
  it.each([
    ['ka01ab1234', 'KA 01 AB 1234'],
    ['KA-01 AB 1234', 'KA 01 AB 1234'],
    [' ka.1.ab.34 ', 'KA 01 AB 0034'],
    ['MH–12–Q–7', 'MH 12 Q 0007'],
    ['KL 07 1234', 'KL 07 1234'],
    ['DL 1C AA 1111', 'DL 1C AA 1111'],
    ['dl01caa1111', 'DL 1C AA 1111'],
    ['DL 10 CA 1234', 'DL 10 CA 1234'],
    ['22 BH 1234 AA', '22 BH 1234 AA'],
    ['22bh1234a', '22 BH 1234 A'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(normalizePlate(text)).toBe(expected);
  });

  it.each([
    '',
    '1234',
    'KA01',
    'XX 01 AB 1234',
    'KA 00 AB 1234',
    'KA 01 AB 0000',
    'KA 01 AB 12345',
    'KA 01 ABCD 1234',
    '22 BH 1234',
    '22 BH 0000 AA',
  ])('rejects %j', (text) => {
    expect(normalizePlate(text)).toBeNull();
  });

  it('leaves a display form unchanged', () => {
    const plates = fc.stringMatching(/^(KA|DL|MH)[1-9]\d?[A-Z]{1,3}[1-9]\d{0,3}$/);

    fc.assert(
      fc.property(plates, (text) => {
        const displayForm = normalizePlate(text);
        expect(normalizePlate(displayForm)).toBe(displayForm);
      }),
      { seed: 1 },
    );
  });
});

describe('maskPlate', () => {
  it.each([
    ['KA 01 AB 1234', 'KA 01 •• ••34'],
    ['KL 07 1234', 'KL 07 ••34'],
    ['DL 1C AA 1111', 'DL 1C •• ••11'],
    ['22 BH 1234 AA', '22 BH ••34 ••'],
  ])('masks %j as %j', (plate, expected) => {
    expect(maskPlate(plate)).toBe(expected);
  });
});
