import { expect, it } from 'vitest';
import { timestampSchema } from './index';

it('converts a timestamp to UTC', () => {
  expect(timestampSchema.validateSync('2027-01-10T12:00+05:30')).toBe('2027-01-10T06:30:00.000Z');
});

it.each(['2000-01-01T00:00+05:30', '2099-12-31T23:00-05:00'])(
  'refuses %s, whose year in UTC is not supported',
  (timestamp) => {
    expect(timestampSchema.isValidSync(timestamp, { strict: true })).toBe(false);
  },
);
