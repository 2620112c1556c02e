import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { correctCare, logCare, readDay, undoCare } from '../src/care/care';
import { addDog } from '../src/dogs/dogs';
import { addEntry } from '../src/entries/entries';
import { footprintTotal } from '../src/footprints/footprints';
import {
  addPickedPhoto,
  IMPORT_TOPIC,
  listStagedDays,
  reviewStaged,
  saveStaged,
  stagePhotos,
} from '../src/photos/import';
import { sweepPhotos } from '../src/photos/sweep';
import { endOfMonth, listMonths, listOnThisDay, searchMoments } from '../src/timeline/search';
import { listTimeline } from '../src/timeline/timeline';
import { memoryFiles, must, openTestJournal, someAccount, sqliteDriver } from './support/device';

async function withDog(ports, account) {
  const journal = await openTestJournal(ports, account);
  const dogId = must(await addDog(journal, { name: 'Bori', breed: 'mixed', sex: 'f' }));
  const write = async (date, text) =>
    must(await addEntry(journal, { dogIds: [dogId], date, text }));
  return { journal, dogId, write };
}

const bytes = new Uint8Array(1);
const picked = (name, takenAt, onPrepare) => ({
  name,
  inspect: async () => ({
    ok: true,
    value: { takenAt: [takenAt], fingerprint: createHash('sha256').update(name).digest('hex') },
  }),
  prepare: async () =>
    (await onPrepare?.()) ?? {
      ok: true,
      value: { width: 4, height: 3, files: { small: bytes, medium: bytes, full: bytes } },
    },
});

test('2,000 photos are read one at a time, survive a kill midway, queue nothing and earn nothing', async () => {
  const [ports, account] = [{ driver: sqliteDriver(), files: memoryFiles() }, someAccount()];
  const { journal, dogId } = await withDog(ports, account);
  let [prepared, mostHeld, kill] = [0, 0, null];
  const killed = new Promise((resolve) => (kill = resolve));
  const files = Array.from({ length: 2000 }, (_, n) =>
    picked(`${n}.jpg`, `20${10 + (n % 10)}:03:${10 + (n % 16)} 23:00:00`, () => {
      mostHeld = Math.max(mostHeld, ++prepared - ports.files.stored.size / 3);
      if (prepared === 900) return new Promise(kill);
    }),
  );
  void stagePhotos(journal, files);
  await killed;

  const restarted = await openTestJournal(ports, account);
  await sweepPhotos(restarted);
  expect(await stagePhotos(restarted, files)).toMatchObject({
    duplicates: 899,
    added: 1101,
    failed: [],
  });
  expect(mostHeld).toBeLessThanOrEqual(2);
  expect(must(await saveStaged(restarted, { dogIds: [dogId], visibility: 'private' }))).toBe(240);
  await sweepPhotos(restarted);
  expect(ports.files.stored.size).toBe(6000);
  expect(
    await restarted.all('SELECT kind FROM outbox UNION ALL SELECT photo_id FROM uploads'),
  ).toEqual([{ kind: 'dog' }]);
  expect(await footprintTotal(restarted, dogId)).toBe(0);
  expect((await stagePhotos(restarted, files)).duplicates).toBe(2000);
});

test('photos with no date wait to be asked about, and one that an entry already has is skipped', async () => {
  const { journal, dogId } = await withDog();
  const { photo, date } = must(
    await addPickedPhoto(journal, picked('known', '2024:02:29 23:59:59')),
  );
  must(await addEntry(journal, { dogIds: [dogId], date, photos: [photo] }));
  const broken = picked('broken', undefined, () => ({
    ok: false,
    problem: { code: 'not-a-photo' },
  }));
  const files = [
    picked('known'),
    picked('scan'),
    picked('unset', '0000:00:00 00:00:00'),
    picked('late', '2020:01:31 23:00:00'),
    broken,
  ];
  expect(await stagePhotos(journal, files)).toMatchObject({
    added: 3,
    duplicates: 1,
    failed: [{ name: 'broken' }],
  });
  const save = async () =>
    must(await saveStaged(journal, { dogIds: [dogId], visibility: 'private' }));
  expect(await save()).toBe(1);
  const [{ photos }] = await listStagedDays(journal);
  await reviewStaged(journal, [photos[0]], '2015-06-01');
  await reviewStaged(journal, [photos[1]], null);
  expect([await save(), await listStagedDays(journal)]).toEqual([1, []]);
  expect(await listMonths(journal, dogId)).toEqual(['2024-02', '2020-01', '2015-06']);
});

test("a dog's portrait is imported like any other photo", async () => {
  const journal = await openTestJournal();
  const favourite = picked('favourite', '2024:05:01 10:00:00');
  const { photo } = must(await addPickedPhoto(journal, favourite));
  must(await addDog(journal, { name: 'Bori', breed: 'mixed', sex: 'f', photo }));
  expect(await stagePhotos(journal, [favourite, favourite])).toMatchObject({
    added: 1,
    duplicates: 1,
  });
});

test("an import that breaks off shows what it has read, and removes the picker's copies", async () => {
  const { journal } = await withDog();
  const [released, topics] = [[], []];
  journal.subscribe((changed) => topics.push(...changed));
  const files = [
    picked('read', '2024:05:01 10:00:00'),
    picked('fatal', undefined, () => Promise.reject(new Error('database or disk is full'))),
    picked('unread'),
  ].map((file) => ({ ...file, release: () => released.push(file.name) }));
  await expect(stagePhotos(journal, files)).rejects.toThrow('disk is full');
  expect(released).toEqual(['read', 'fatal', 'unread']);
  expect(topics).toContain(IMPORT_TOPIC);
  expect(await listStagedDays(journal)).toMatchObject([{ date: '2024-05-01' }]);
});

test('search finds parts of words in any order, case and accent, and takes % as a character', async () => {
  const { journal, write } = await withDog();
  for (const [index, text] of [
    '물설사가 멈췄다',
    'At the\nCAFÉ by the river',
    '100% mud',
  ].entries())
    await write(`2026-05-0${index + 1}`, text);
  const found = async (query, ...page) =>
    (await searchMoments(journal, query, ...page)).moments.map(({ date }) => +date.at(-1));
  expect(
    await Promise.all(['설사', ' river  cafe ', '%', '_', 'sea'].map((query) => found(query))),
  ).toEqual([[1], [2], [3], [], []]);
  expect(await found('', (await searchMoments(journal, '', null, 1)).next)).toEqual([2, 1]);
});

test('a month is jumped to from its last day, and 29 February is remembered on the 28th', async () => {
  const { journal, dogId, write } = await withDog();
  for (const date of ['2024-02-28', '2024-02-29', '2024-03-01', '2025-02-28'])
    await write(date, date);
  const dates = (moments) => moments.map(({ date }) => date);
  expect(dates((await listTimeline(journal, dogId, endOfMonth('2024-02'))).moments)).toEqual([
    '2024-02-29',
    '2024-02-28',
  ]);
  expect(dates(await listOnThisDay(journal, dogId, '2025-02-28'))).toEqual([
    '2024-02-29',
    '2024-02-28',
  ]);
  expect(dates(await listOnThisDay(journal, dogId, '2028-02-29'))).toEqual(['2024-02-29']);
});

test('care is logged for each dog, moved to last night but not ahead, and undone', async () => {
  const noon = new Date(2026, 4, 1, 12).getTime();
  const { journal, dogId } = await withDog({ now: () => noon });
  const ids = must(
    await logCare(journal, 'meal', [
      dogId,
      must(await addDog(journal, { name: 'Choco', breed: 'mixed', sex: 'm' })),
    ]),
  );
  const careOn = async (date) => (await readDay(journal, dogId, date)).care;
  const [meal] = await careOn('2026-05-01');
  const correct = async (date, time) =>
    (await correctCare(journal, meal, { date, time })).problem?.code;
  expect([
    await correct('2026-05-01', '12:01'),
    await correct('2026-05-01', ''),
    await correct('', '07:30'),
    await correct('2026-04-30', '23:30'),
  ]).toEqual(['future-time', 'invalid-time', 'invalid-date', undefined]);
  expect([ids.length, await careOn('2026-05-01'), await careOn('2026-04-30')]).toMatchObject([
    2,
    [],
    [{ at: new Date(2026, 3, 30, 23, 30).getTime() }],
  ]);
  await undoCare(journal, ids);
  expect(await careOn('2026-04-30')).toEqual([]);
});
