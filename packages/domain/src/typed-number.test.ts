import { expect, test } from 'vitest';
import { parseTypedNumber } from './typed-number';

test.each([
  ['4.5', 4.5],
  ['4,5', 4.5],
  [' ４．５ KG', 4.5],
  ['4.5㎏', 4.5],
  [',8', 0.8],
  ['', null],
  ['10 lb', NaN],
  ['4.5.6', NaN],
  ['-3', NaN],
  ['1e2', NaN],
])('%j kilograms is %s', (text, value) => {
  expect(parseTypedNumber(text, ['kg'])).toBe(value);
});
