import { parsePrice, stepPrice } from './price-input';

it.each([
  ['80', 80],
  [' ₹ 1,200 ', 1200],
  ['८०', 80],
])('parses %j as %d', (text, expectedInr) => {
  expect(parsePrice(text)).toBe(expectedInr);
});

it.each(['', '₹', '80.5', '-5', '1e2'])('does not parse %j', (text) => {
  expect(parsePrice(text)).toBeNaN();
});

it.each([
  [56, 1, 60],
  [56, -1, 55],
  [80, 1, 84],
  [500, -1, 84],
  [5, -1, 1],
])('steps %d by %d to %d under a cap of 84', (priceInr, direction, expectedInr) => {
  expect(stepPrice(priceInr, direction, 84)).toBe(expectedInr);
});
