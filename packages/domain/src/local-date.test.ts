import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  daysBetween,
  instantOf,
  isLocalDate,
  localDateAt,
  localTimeAt,
  monthsBetween,
  noonOf,
} from './local-date';

test('only days that exist are dates', () => {
  expect(['2024-02-29', '1999-12-31'].every(isLocalDate)).toBe(true);
  expect(['2025-02-29', '2025-13-01', '2025-1-1', '0001-01-01', ''].some(isLocalDate)).toBe(false);
});

test('adding days and counting them agree, and a date survives the date picker', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (days) => {
      const date = addDays('2024-03-10', days);
      expect(daysBetween('2024-03-10', date)).toBe(days);
      expect(localDateAt(noonOf(date).getTime())).toBe(date);
    }),
    { seed: 1 },
  );
});

test('a day and a time read back from their instant', () => {
  for (const time of ['00:00', '06:05', '23:59']) {
    const at = instantOf('2024-02-29', time);
    expect([localDateAt(at), localTimeAt(at)]).toEqual(['2024-02-29', time]);
  }
});

test.each([
  ['2024-01-15', '2024-02-14', 0],
  ['2024-01-15', '2024-02-15', 1],
  ['2024-01-31', '2024-02-29', 1],
  ['2024-02-29', '2025-02-27', 11],
  ['2024-02-29', '2025-02-28', 12],
])('from %s to %s is %i months', (from, to, months) => {
  expect(monthsBetween(from, to)).toBe(months);
});
