import { expect, it } from 'vitest';
import { formatPhone, normalizePhone } from '.';

it.each(['98765 43210', '098765-43210', '+91 98765 43210', ' +91-9876543210 ', '919876543210'])(
  'normalizes %j to E.164',
  (text) => {
    expect(normalizePhone(text)).toBe('+919876543210');
  },
);

it.each(['', '12345', '98765 4321', '+1 202 555 0143', 'call 9876543210'])('rejects %j', (text) => {
  expect(normalizePhone(text)).toBeNull();
});

it('formats an E.164 number in groups', () => {
  expect(formatPhone('+919876543210')).toBe('+91 98765 43210');
});
