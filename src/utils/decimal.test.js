import { parseDecimal } from './decimal';

test.each([
  ['0.2516', 0.2516],
  ['0,2516', 0.2516],
  [' 1 500,5 ', 1500.5],
  [',5', 0.5],
  ['', null],
  ['1,2,3', NaN],
  ['1e3', NaN],
])('parses %j as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
