import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { removeMember } from '@doglife/domain/api/households';
import { startAutoBackup } from '@doglife/journal/backup/auto-backup';
import { backUp } from '@doglife/journal/backup/back-up';
import { deleteBackup } from '@doglife/journal/backup/delete-backup';
import { findBackups } from '@doglife/journal/backup/other-installs';
import { restoreBackup } from '@doglife/journal/backup/restore';
import { readBackupStatus, setBackupOn } from '@doglife/journal/backup/state';
import { listDogs } from '@doglife/journal/dogs/dogs';
import { deleteEntry, editEntry } from '@doglife/journal/entries/entries';
import { addPhoto, photoFileName } from '@doglife/journal/photos/files';
import { sweepPhotos } from '@doglife/journal/photos/sweep';
import { getRecord } from '@doglife/journal/records/read';
import { callAndSync } from '@doglife/journal/sync/call-and-sync';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { readTrack } from '@doglife/journal/walks/tracks';
import { trimWalk } from '@doglife/journal/walks/walks';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { cloudOn } from '../support/cloud';
import { filesIn } from '../support/files-in';
import {
  joinHousehold,
  newDog,
  newEntry,
  newPhoto,
  newWalk,
  phoneOf,
  recordsOf,
  syncInOrder,
  textsOf,
} from '../support/journals';
import { startServer } from '../support/server';
import { newestFile, ownerOn, PRIVATE, restore, save } from './owner';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

test('1,200 private photos come back with matching hashes after two interruptions', async () => {
  const { phone, dogId, install } = await ownerOn(server);
  for (let n = 0; n < 120; n++) {
    const photos = [];
    for (let k = 0; k < 10; k++) {
      const full = randomBytes(2000);
      photos.push(
        must(
          await addPhoto(phone, {
            width: 4,
            height: 3,
            files: { full, medium: full, small: full },
          }),
        ),
      );
    }
    await newEntry(phone, dogId, `Day ${n}`, { ...PRIVATE, photos, date: `202${n % 3}-05-01` });
  }
  await save(phone);

  const next = await install({ downloadsLeft: 300 });
  expect((await restore(next)).problem.code).toBe('archive-unreachable');
  await sweepPhotos(next);
  next.cloud.downloadsLeft = Infinity;
  const stop = new AbortController();
  expect(
    (
      await restore(next, {
        signal: stop.signal,
        onProgress: ({ photos }) => photos >= 500 && stop.abort(),
      })
    ).problem.code,
  ).toBe('stopped');
  await sweepPhotos(next);
  const last = must(await restore(next));
  expect(last.photos, 'nothing is fetched twice').toBeLessThan(410);
  await sweepPhotos(next);

  const hashes = (journal) =>
    Promise.all(
      [...journal.files.stored]
        .sort()
        .map(async ([name, bytes]) => name + (await journal.sha256(bytes))),
    );
  expect(next.files.stored.size).toBe(3600);
  expect(await hashes(next)).toEqual(await hashes(phone));
  expect(await recordsOf(next, 'entry')).toEqual(await recordsOf(phone, 'entry'));
});

test('a backup writes only what is new, keeps three generations, and holds no token or shared photo', async () => {
  const { phone, dogId, folder } = await ownerOn(server);
  await newEntry(phone, dogId, 'Old', {
    ...PRIVATE,
    date: '2020-01-01',
    photos: [await newPhoto(phone)],
  });
  await newEntry(phone, dogId, 'Shared', { photos: [await newPhoto(phone)] });
  await newWalk(phone, dogId);
  await syncInOrder(phone);
  await save(phone);
  expect(phone.cloud.written.filter((name) => name.endsWith('.jpg'))).toHaveLength(1);
  for (let n = 0; n < 5; n++) {
    phone.cloud.written = [];
    await save(phone);
    await newEntry(phone, dogId, `New ${n}`, PRIVATE);
    await save(phone);
    expect(phone.cloud.written).toEqual([
      expect.stringContaining('/parts/2026-05.'),
      expect.stringContaining('/snapshots/'),
    ]);
  }
  const files = filesIn(folder);
  expect(
    ['/snapshots/', '/parts/2026-05.', '/tracks/'].map(
      (part) => files.filter((name) => name.includes(part)).length,
    ),
  ).toEqual([3, 3, 1]);
  expect(files.map((name) => readFileSync(name, 'latin1')).join()).not.toMatch(
    /access\.|refresh\.|@example/,
  );
});

test('a fresh install with backup on harms no earlier backup, and finds it once it is listed', async () => {
  const { phone, dogId, install, folder } = await ownerOn(server);
  await newEntry(phone, dogId, 'Secret', PRIVATE);
  await save(phone);
  const before = filesIn(folder).map((name) => [name, readFileSync(name)]);
  const next = await install({ emptyListings: 2 });
  await syncInOrder(next);
  for (let n = 0; n < 5; n++) await newEntry(next, dogId, 'Later').then(() => save(next));
  expect(before.map(([name]) => [name, readFileSync(name)])).toEqual(before);

  expect(await findBackups(next, next.cloud)).toEqual([]);
  expect((await restore(next)).problem.code).toBe('no-backup-yet');
  expect(await findBackups(next, next.cloud)).toHaveLength(1);
  await setBackupOn(next, false);
  must(await restore(next));
  expect(await textsOf(next)).toContain('Secret');
  expect(await findBackups(next, next.cloud)).toEqual([]);
});

test.each(['/snapshots/', '/parts/2026-05'])(
  'a truncated file in %s falls back a generation, and says so',
  async (part) => {
    const { phone, dogId, install, folder } = await ownerOn(server);
    for (const text of ['First', 'Second'])
      await newEntry(phone, dogId, text, PRIVATE).then(() => save(phone));
    const path = newestFile({ phone, folder }, part);
    const whole = readFileSync(path);
    truncateSync(path, 60);
    const next = await install();
    expect(must(await restore(next)).missing).toBe(1);
    expect(await textsOf(next)).toEqual(['First']);
    writeFileSync(path, whole);
    expect(must(await restore(next)).missing).toBe(0);
    expect(await textsOf(next)).toEqual(['First', 'Second']);
  },
);

test("a snapshot from a newer version is refused, and another account's is ignored", async () => {
  const { phone, dogId, install, folder } = await ownerOn(server);
  await newEntry(phone, dogId, 'Secret', PRIVATE);
  await save(phone);
  expect((await restoreBackup(await phoneOf(server), cloudOn(folder))).problem.code).toBe(
    'no-backup-yet',
  );
  const manifest = newestFile({ phone, folder }, '/snapshots/');
  writeFileSync(manifest, readFileSync(manifest, 'utf8').replace(phone.userId, randomUUID()));
  expect((await restore(await install())).problem.code).toBe('no-backup-yet');
  writeFileSync(manifest, '{"format":"doglife-journal","version":2}');
  expect((await restore(await install())).problem.code).toBe('archive-newer');
});

test("two phones' private entries both come back, and nothing deleted, trimmed or replaced does", async () => {
  const { phone, dogId, install } = await ownerOn(server);
  const ids = {};
  for (const text of ['Of the phone', 'Deleted'])
    ids[text] = await newEntry(phone, dogId, text, PRIVATE);
  for (const text of ['Shared, deleted', 'Stale']) ids[text] = await newEntry(phone, dogId, text);
  const outingId = await newWalk(phone, dogId);
  await syncInOrder(phone);
  await save(phone);

  const tablet = await install();
  must(await restore(tablet));
  await newEntry(tablet, dogId, 'Of the tablet', PRIVATE);
  for (const text of ['Deleted', 'Shared, deleted']) must(await deleteEntry(tablet, ids[text]));
  for (let n = 0; n < 20; n++)
    must(
      await editEntry(tablet, await getRecord(tablet, 'entry', ids.Stale), { text: `Edit ${n}` }),
    );
  const [walk] = await recordsOf(tablet, 'walk');
  must(await trimWalk(tablet, walk, { startedAt: walk.at + 120_000, endedAt: walk.endedAt }));
  await syncInOrder(tablet);
  await save(tablet);

  const next = await install();
  must(await restore(next));
  expect(must(await restore(next)).records).toBe(0);
  expect(
    (await recordsOf(next, 'entry'))
      .flatMap(({ text, otherTexts }) => [text, ...otherTexts])
      .sort(),
  ).toEqual(['Edit 19', 'Of the phone', 'Of the tablet']);
  expect(await readTrack(next, outingId)).toEqual(await readTrack(tablet, outingId));
});

test("one phone's edit of a private entry outlasts twenty on another", async () => {
  const { phone, dogId, install } = await ownerOn(server);
  const id = await newEntry(phone, dogId, 'First', PRIVATE);
  await syncInOrder(phone);
  await save(phone);
  const tablet = await install();
  must(await restore(tablet));
  const edit = async (device, text) =>
    must(await editEntry(device, await getRecord(device, 'entry', id), { text }));
  await edit(phone, 'Of the phone');
  await save(phone);
  for (let n = 0; n < 20; n++) await edit(tablet, `Edit ${n}`);

  must(await restore(tablet));
  const { text, otherTexts } = await getRecord(tablet, 'entry', id);
  expect([text, ...otherTexts].sort()).toEqual(['Edit 19', 'Of the phone']);
});

test('what a lost phone never sent reaches the server through its backup', async () => {
  const { phone, dogId, install } = await ownerOn(server);
  const [early, late] = [await newPhoto(phone), await newPhoto(phone)];
  const id = await newEntry(phone, dogId, 'Text sent', { photos: [early] });
  must(await syncNow(phone, 'records'));
  must(await editEntry(phone, await getRecord(phone, 'entry', id), { text: 'Edited' }));
  await newEntry(phone, await newDog(phone, 'Unsent'), 'Nothing sent', { photos: [late] });
  await save(phone);

  const [next, other] = [await install(), await install()];
  must(await restore(next));
  await syncInOrder(next, other);
  expect(await textsOf(other)).toEqual(['Edited', 'Nothing sent']);
  for (const photo of [early, late]) must(await other.api.downloadPhoto(photo.id, 'full'));
});

test('a private entry about a dog of a household that was left since comes back under a copy', async () => {
  const { phone, install } = await ownerOn(server);
  const keeper = await phoneOf(server);
  const dogId = await newDog(keeper, 'Choco');
  await joinHousehold(keeper, phone);
  await newEntry(phone, dogId, 'Secret', PRIVATE);
  await newEntry(phone, dogId, 'Shared');
  await syncInOrder(phone);
  await save(phone);
  must(
    await callAndSync(keeper, removeMember, {
      id: keeper.account.householdId,
      userId: phone.userId,
    }),
  );

  const next = await install();
  must(await restore(next));
  await syncInOrder(next);
  const copies = (await listDogs(next)).filter(({ copyOf }) => copyOf);
  expect(copies).toMatchObject([{ name: 'Choco', visibility: 'private' }]);
  expect((await recordsOf(next, 'entry')).map(({ dogIds }) => dogIds)).toEqual([
    [copies[0].id],
    [copies[0].id],
  ]);
});

test('offline, full, off and deleted are each told from backed up, and each recovers', async () => {
  const { phone, dogId, folder, install } = await ownerOn(server);
  const photo = await newPhoto(phone);
  const after = async (settings) => {
    await backUp(phone, Object.assign(phone.cloud, settings));
    return readBackupStatus(phone);
  };
  await newEntry(phone, dogId, 'Secret', { ...PRIVATE, photos: [photo] });
  expect(await after({ isOn: false })).toMatchObject({ problem: 'icloud-off', backedUpAt: null });
  expect(await after({ isOn: true, isOnline: false })).toMatchObject({
    problem: null,
    backedUpAt: null,
    waitingFiles: 4,
  });
  expect(await after({ isOnline: true, freeBytes: 0 })).toMatchObject({
    problem: 'icloud-full',
    backedUpAt: null,
  });
  expect(await after({ freeBytes: Infinity })).toMatchObject({
    problem: null,
    backedUpAt: expect.any(Number),
    waitingFiles: 0,
  });

  rmSync(join(folder, phone.userId), { recursive: true });
  await save(phone);
  const next = await install();
  must(await restore(next));
  expect(await next.files.has(photoFileName(photo.id, 'full'))).toBe(true);
  must(await deleteBackup(phone, phone.cloud));
  expect(await backUp(phone, phone.cloud)).toBe('off');
  expect(filesIn(folder)).toEqual([]);
});

test('turning backup off stops the one that is being written', async () => {
  const { phone, dogId } = await ownerOn(server);
  const photos = [await newPhoto(phone), await newPhoto(phone), await newPhoto(phone)];
  await newEntry(phone, dogId, 'Secret', { ...PRIVATE, photos });
  const { write } = phone.cloud;
  phone.cloud.write = async (name, bytes) => {
    if (name.endsWith('.jpg')) await setBackupOn(phone, false);
    return write(name, bytes);
  };
  await backUp(phone, phone.cloud);
  expect(phone.cloud.written.filter((name) => /photos|2026|snapshots/.test(name))).toHaveLength(1);
  expect(await readBackupStatus(phone)).toMatchObject({ backedUpAt: null, problem: null });
});

test("a journal that is erased during its backup does not hold up the next one's", async () => {
  const { phone, install } = await ownerOn(server);
  await new Promise((resolve) => {
    phone.cloud.write = () => phone.close().then(resolve);
    void backUp(phone, phone.cloud);
  });
  await save(await install());
}, 10_000);

test('deleting the copy while iCloud is off says so, and leaves backup on', async () => {
  const { phone, folder } = await ownerOn(server);
  await save(phone);
  const files = filesIn(folder);
  phone.cloud.isOn = false;
  expect((await deleteBackup(phone, phone.cloud)).problem.code).toBe('icloud-off');
  expect([filesIn(folder), (await readBackupStatus(phone)).isOn]).toEqual([files, true]);
}, 10_000);

test('a change is backed up by itself, and counts once iCloud has uploaded it', async () => {
  const { phone, dogId, folder } = await ownerOn(server);
  const auto = startAutoBackup(phone, phone.cloud);
  onTestFinished(auto.stop);
  auto.now();
  await save(phone);
  Object.assign(phone.cloud, { isOnline: false, written: [] });
  await newEntry(phone, dogId, 'Secret', PRIVATE);
  const soon = (read) => expect.poll(read, { timeout: 20_000 });
  await soon(() => phone.cloud.written).toHaveLength(2);
  await soon(() => readBackupStatus(phone)).toMatchObject({ waitingFiles: 2 });
  phone.cloud.isOnline = true;
  await soon(() => readBackupStatus(phone)).toMatchObject({ waitingFiles: 0 });
  expect(readFileSync(newestFile({ phone, folder }, '/parts/'), 'utf8')).toContain('Secret');
});
