import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, anniversaryOf } from '../local-date';
import { takenFromExif } from '../photo-date';
import { isCountedElsewhere } from '../walks/same-walk';
import { dueAfter, RepeatUnit } from './reminder';
import { parseWeightKg, weightIn } from './weight';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 7 });
const day = fc.nat(4000).map((days) => addDays('2020-01-01', days));

test('a weight reads back as it was typed, in either unit', () => {
  check(fc.integer({ min: 1, max: 35_000 }), fc.constantFrom('kg', 'lb'), (hundredths, unit) => {
    expect(
      weightIn(JSON.parse(JSON.stringify(parseWeightKg(String(hundredths / 100), unit))), unit),
    ).toBe(hundredths / 100);
  });
  expect(['10 LBS', '4,5 kg', '', '4 stone'].map((text) => parseWeightKg(text, 'lb'))).toEqual([
    4.535923700000001,
    4.5,
    null,
    NaN,
  ]);
});

test('the next due day is the first of the schedule after any day', () => {
  check(
    day,
    day,
    fc.integer({ min: 1, max: 13 }),
    fc.constantFrom(...RepeatUnit.options),
    (date, after, count, unit) => {
      const reminder = { date, every: { count, unit } };
      let due = date;
      while (due <= after) due = dueAfter(reminder, due);
      expect(dueAfter(reminder, after)).toBe(due);
    },
  );
  const monthly = { date: '2024-01-31', every: { count: 1, unit: 'months' } };
  expect([null, '2024-01-31', '2024-02-29'].map((after) => dueAfter(monthly, after))).toEqual([
    '2024-01-31',
    '2024-02-29',
    '2024-03-31',
  ]);
  expect(dueAfter({ ...monthly, every: null }, '2024-01-31')).toBeNull();
});

test('of walks that are all said to be the same as another of them, exactly one counts', () => {
  check(fc.array(fc.nat(), { minLength: 1, maxLength: 6 }), (links) => {
    // Each names an earlier one, and the first may name any, which closes a ring.
    const walks = links.map((link, n) => ({
      outingId: `${n}`,
      sameAs: `${link % (n || links.length)}`,
    }));
    expect(walks.filter((walk) => !isCountedElsewhere(walk, walks))).toHaveLength(1);
  });
});

test.each([
  ['2021:12:31 23:00:00', '2021-12-31'],
  ['2021-12-31T23:00:00-11:00', '2021-12-31'],
  [' 2021/01/01 00:00', '2021-01-01'],
  ...[
    '    :  :     :  :  ',
    '0000:00:00 00:00:00',
    '1970:01:01 00:00:03',
    '2021:02:30 10:00:00',
    '2099:01:01 10:00:00',
    undefined,
  ].map((text) => [text, undefined]),
])('the EXIF date %s is the day %s', (text, date) => {
  expect(takenFromExif(text, '2026-05-01')?.date).toBe(date);
});

test('a birthday comes once a year, also for a dog born on 29 February', () => {
  check(day, (born) => {
    const year = +born.slice(0, 4) + 3;
    const days = Array.from({ length: 366 }, (_, n) => addDays(`${year}-01-01`, n)).filter((each) =>
      each.startsWith(`${year}`),
    );
    expect(days.map((each) => anniversaryOf(born, each)).filter(Boolean)).toEqual([3]);
  });
  expect(anniversaryOf('2024-02-29', '2025-02-28')).toBe(1);
});
