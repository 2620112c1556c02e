import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, anniversaryOf } from '../local-date';
import { isCountedElsewhere } from '../walks/same-walk';
import { impossibleDateOf } from './dog';
import { dueAfter, RepeatUnit, turnsToNotify } from './reminder';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 7 });
const day = fc.nat(4000).map((days) => addDays('2020-01-01', days));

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

test("a daily reminder leaves room for a yearly one's notification", () => {
  const reminder = (date, unit) => ({ date, dueOn: date, every: { count: 1, unit } });
  const reminders = [reminder('2026-04-20', 'days'), reminder('2026-11-03', 'years')];
  const turns = turnsToNotify(reminders, +new Date(2026, 4, 1, 10), 3);
  expect(turns.map(({ at }) => new Date(at))).toEqual([
    new Date(2026, 4, 2, 9),
    new Date(2026, 4, 3, 9),
    new Date(2026, 10, 3, 9),
  ]);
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

test("a profile's dates lie between her birth and today", () => {
  const dog = { birthDate: '2020-03-14', adoptedOn: '2020-06-01', diedOn: null };
  const changes = [{}, { adoptedOn: '2020-03-13' }, { diedOn: '2026-05-02' }];
  expect(changes.map((change) => impossibleDateOf({ ...dog, ...change }, '2026-05-01'))).toEqual([
    null,
    { code: 'before-birth', field: 'adoptedOn' },
    { code: 'future-date', field: 'diedOn' },
  ]);
});
