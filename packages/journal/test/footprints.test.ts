import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { route } from '../../domain/test/support/routes';
import { storedHouseholds } from '../src/account';
import { addDog } from '../src/dogs/dogs';
import { addEntry, deleteEntry } from '../src/entries/entries';
import { footprintTotal, listFootprints } from '../src/footprints/footprints';
import { getRecord } from '../src/records/read';
import { createRecord } from '../src/records/write';
import { listWalks, listWeeks } from '../src/walks/history';
import { openRecorder } from '../src/walks/recorder';
import { addWalk, deleteWalk, editWalk, readOuting } from '../src/walks/walks';
import { must, openTestJournal } from './support/device';

afterEach(() => vi.unstubAllEnvs());

const newDog = async (journal) =>
  must(await addDog(journal, { name: 'Bori', breed: 'mixed', sex: 'f' }));
const walkOf = (fields) => ({
  at: 0,
  endedAt: 0,
  sniffSeconds: 0,
  text: '',
  photos: [],
  ...fields,
});

test('under any order of adding and deleting, the total is what the rules give for what is left', async () => {
  const common = {
    date: fc.constantFrom('2026-05-01', '2026-05-02'),
    dogs: fc.subarray([0, 1], { minLength: 1 }),
    at: fc.nat(3),
  };
  const step = fc.oneof(
    fc.record({
      ...common,
      activeSeconds: fc.constantFrom(599, 600),
      distanceM: fc.constantFrom(0, 999, 1000, 3500),
    }),
    fc.record({
      ...common,
      imported: fc.boolean(),
      visibility: fc.constantFrom('private', 'friends'),
    }),
    fc.nat(),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
      const journal = await openTestJournal();
      const dogIds = [await newDog(journal), await newDog(journal)];
      const kept = [];
      for (const each of steps) {
        if (typeof each === 'number') await kept.splice(each % (kept.length || 1), 1)[0]?.remove();
        else if ('distanceM' in each) {
          const id = must(
            await addWalk(
              journal,
              walkOf({ ...each, dogIds: each.dogs.map((dog) => dogIds[dog]) }),
            ),
          );
          const { outingId } = await getRecord(journal, 'walk', id);
          kept.push({ ...each, remove: () => deleteWalk(journal, outingId) });
        } else {
          const id = must(
            await addEntry(journal, {
              ...each,
              text: 'Hi',
              dogIds: each.dogs.map((dog) => dogIds[dog]),
            }),
          );
          kept.push({ ...each, remove: () => deleteEntry(journal, id) });
        }
        for (const [dog, dogId] of dogIds.entries()) {
          const earnedOn = (date) => {
            const day = kept.filter((item) => item.date === date && item.dogs.includes(dog));
            const walked = day.reduce(
              (sum, item) =>
                sum + (item.activeSeconds >= 600) + Math.floor((item.distanceM ?? 0) / 1000),
              0,
            );
            return Math.min(5, walked) + day.some(({ imported }) => imported === false);
          };
          expect(await footprintTotal(journal, dogId)).toBe(
            earnedOn('2026-05-01') + earnedOn('2026-05-02'),
          );
        }
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("deleting the day's first entry passes its footprint to the second", async () => {
  const journal = await openTestJournal();
  const [dogIds, date] = [[await newDog(journal)], '2026-05-01'];
  const first = must(await addEntry(journal, { dogIds, date, at: 1, text: 'First' }));
  await addEntry(journal, { dogIds, date, at: 2, text: 'Second', visibility: 'private' });
  const earners = async () =>
    (await listFootprints(journal, dogIds[0], [date]))[0].earned.map(({ source }) => source.text);
  expect(await earners()).toEqual(['First']);
  await deleteEntry(journal, first);
  expect(await earners()).toEqual(['Second']);
});

const LA = 'America/Los_Angeles';

/** Each walk is 3 km in 40 minutes, which is worth 4 footprints. */
test.each([
  [
    'over midnight into Monday',
    [
      ['Asia/Seoul', '2026-05-03T23:40+09:00'],
      ['Asia/Seoul', '2026-05-04T00:30+09:00'],
    ],
    ['2026-05-04', '2026-05-03'],
    8,
    [1, 1],
  ],
  [
    'as the clocks go forward',
    [
      [LA, '2026-03-08T01:40-08:00'],
      [LA, '2026-03-08T23:10-07:00'],
      [LA, '2026-03-09T00:10-07:00'],
    ],
    ['2026-03-09', '2026-03-08', '2026-03-08'],
    9,
    [2, 1],
  ],
  [
    'as the clocks go back',
    [
      [LA, '2026-11-01T01:40-07:00'],
      [LA, '2026-11-01T23:30-08:00'],
    ],
    ['2026-11-01', '2026-11-01'],
    5,
    [0, 2],
  ],
  [
    'on a flight from Seoul to Los Angeles',
    [
      ['Asia/Seoul', '2026-05-04T06:00+09:00'],
      [LA, '2026-05-03T22:00-07:00'],
      [LA, '2026-05-04T08:00-07:00'],
    ],
    ['2026-05-04', '2026-05-04', '2026-05-03'],
    9,
    [1, 2],
  ],
])('caps and weekly totals hold %s', async (_, walks, dates, footprints, perWeek) => {
  let now = 0;
  const journal = await openTestJournal({ now: () => now });
  const dogId = await newDog(journal);
  const recorder = await openRecorder(journal, () => undefined);
  for (const [zone, start] of walks) {
    vi.stubEnv('TZ', zone);
    const track = route({ startedAt: (now = Date.parse(start)), stepSeconds: 30 })
      .go(3000, 2400)
      .track();
    await recorder.start([dogId]);
    now = track.endedAt;
    await recorder.addFixes(track.fixes);
    must(await recorder.finish());
  }
  expect((await listWalks(journal)).moments.map(({ date }) => date)).toEqual(dates);
  expect(await footprintTotal(journal, dogId)).toBe(footprints);
  expect(await listWeeks(journal, dates[0], 2)).toMatchObject(
    perWeek.map((count) => ({ count, distanceM: count * 3000, activeSeconds: count * 2400 })),
  );
});

test('a walk with dogs of two households is two records, edited and deleted together and counted once', async () => {
  const journal = await openTestJournal();
  const bori = await getRecord(journal, 'dog', await newDog(journal));
  const householdId = journal.newId();
  const coco = await journal.write(async (tx) => {
    await storedHouseholds.write(
      tx,
      [bori.householdId, householdId].map((id) => ({ id, keeperId: tx.userId, members: [] })),
    );
    return must(await createRecord(tx, 'dog', bori, { householdId }));
  });
  const date = '2026-05-01';
  const walk = await getRecord(
    journal,
    'walk',
    must(
      await addWalk(
        journal,
        walkOf({ dogIds: [bori.id, coco], date, activeSeconds: 600, distanceM: 1000 }),
      ),
    ),
  );
  await editWalk(journal, walk, { text: 'Together' });
  expect((await readOuting(journal, walk.outingId)).walks).toMatchObject([
    { text: 'Together' },
    { text: 'Together' },
  ]);
  expect((await listWalks(journal)).moments).toHaveLength(1);
  expect(await listWeeks(journal, date, 1)).toMatchObject([{ count: 1, distanceM: 1000 }]);
  expect([await footprintTotal(journal, bori.id), await footprintTotal(journal, coco)]).toEqual([
    2, 2,
  ]);
  await deleteWalk(journal, walk.outingId);
  expect((await readOuting(journal, walk.outingId)).walks).toEqual([]);
});
