import fc from 'fast-check';
import { expect, test } from 'vitest';
import { walkFootprints } from '../footprints/rules';
import { parseTypedWalk } from './by-hand';
import { formatDistance, isTooShort, weekOf } from './rules';

test.each([
  [994, '0.99'],
  [999, '0.99'],
  [1000, '1.00'],
  [1395, '1.40'],
  [1404, '1.40'],
  [1996, '1.99'],
])('%i m shows as %s km', (metres, shown) => {
  expect(formatDistance(metres, 'km')).toBe(shown);
});

test('the whole kilometres shown are the kilometres that earn footprints', () => {
  fc.assert(
    fc.property(fc.nat(20), fc.integer({ min: 0, max: 999 }), (km, rest) => {
      const distanceM = km * 1000 + rest;
      expect(parseInt(formatDistance(distanceM, 'km'))).toBe(
        walkFootprints({ activeSeconds: 599, distanceM }),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  [59, 500, true],
  [600, 49, true],
  [60, 50, false],
])('%i s and %i m is too short: %s', (activeSeconds, distanceM, isShort) => {
  expect(isTooShort({ activeSeconds, distanceM })).toBe(isShort);
});

test('a week runs from Monday to Sunday', () => {
  expect(['2026-03-08', '2026-03-09', '2027-01-01'].map(weekOf)).toEqual([
    '2026-03-02',
    '2026-03-09',
    '2026-12-28',
  ]);
});

test('a distance typed in either unit reads back the same', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.constantFrom('km', 'mi'), (hundredths, unit) => {
      const distance = (hundredths / 100).toFixed(2);
      const walk = parseTypedWalk({
        date: '2026-05-01',
        time: '09:00',
        minutes: '300 min',
        distance: distance.replace('.', ','),
        unit,
      });
      expect(formatDistance(walk.value.distanceM, unit)).toBe(distance);
    }),
    { seed: 1, examples: [[100, 'mi']] },
  );
});
