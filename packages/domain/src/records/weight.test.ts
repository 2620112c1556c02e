import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseWeightKg, WEIGHT_UNITS, weightIn } from './weight';

test('a weight reads back as it was typed, in either unit', () => {
  const typed = fc.integer({ min: 1, max: 350_000 }).map((thousandths) => thousandths / 1000);
  fc.assert(
    fc.property(typed, fc.constantFrom(...WEIGHT_UNITS), (weight, unit) => {
      const stored = JSON.stringify(parseWeightKg(String(weight), unit));
      expect(weightIn(JSON.parse(stored), unit)).toBe(weight);
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test.each([
  ['4,5', 'kg', 4.5],
  [' ４．５㎏', 'kg', 4.5],
  ['4.5키로', 'kg', 4.5],
  ['4 ½ kilos', 'kg', 4.5],
  ['4kg 500g', 'kg', 4.5],
  ['875 g', 'kg', 0.875],
  ['1,200 g', 'kg', 1.2],
  ['1,200 kg', 'kg', 1.2],
  ['10 LBS.', 'lb', 10],
  ['10 pounds', 'kg', 4.54],
  ['4.5 kg', 'lb', 9.92],
  ['10½', 'lb', 10.5],
  ['10 lb 2 oz', 'lb', 10.125],
  ['10lbs., 1oz', 'lb', 10.0625],
  ['14 oz', 'lb', 0.875],
])('%j, with %s chosen, reads as %s', (text, unit, weight) => {
  expect(weightIn(parseWeightKg(text, unit), unit)).toBe(weight);
});

test.each(['4 stone', '4 5', '4 kg 5', '10 lb 4 kg', '4.5.6 kg', '-3', 'kg', '4-5 kg'])(
  '%j is no weight',
  (text) => expect(parseWeightKg(text, 'kg')).toBeNaN(),
);

test('nothing typed is no weight at all', () => expect(parseWeightKg(' ', 'kg')).toBeNull());
