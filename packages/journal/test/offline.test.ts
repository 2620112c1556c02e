import { expect, test } from 'vitest';
import { readAccount, setNickname } from '../src/account';
import { deleteDog, previewDogDeletion } from '../src/dogs/delete-dog';
import { addDog, listDogs } from '../src/dogs/dogs';
import { addEntry, deleteEntry, editEntry } from '../src/entries/entries';
import { addPhoto } from '../src/photos/files';
import { sweepPhotos } from '../src/photos/sweep';
import { getRecord } from '../src/records/read';
import { readDraft, saveDraft } from '../src/store/drafts';
import { countPhotos, listAlbum, listTimeline } from '../src/timeline/timeline';
import { memoryFiles, must, openTestJournal, someAccount, sqliteDriver } from './support/device';

const date = '2026-05-01';
const bytes = new Uint8Array([1, 2, 3]);
const picture = { width: 4, height: 3, files: { small: bytes, medium: bytes, full: bytes } };

async function twoDogs(ports = {}, account = someAccount()) {
  let now = 1;
  const journal = await openTestJournal({ now: () => now++, ...ports }, account);
  const bori = must(await addDog(journal, { name: 'Bori', breed: 'mixed', sex: 'f' }));
  const coco = must(await addDog(journal, { name: 'Coco', breed: 'mixed', sex: 'm' }));
  return { journal, bori, coco };
}

const texts = async (page) => (await page).moments.map(({ text }) => text);

test('each dog has its own timeline and album, newest first, also after a restart', async () => {
  const [ports, account] = [{ driver: sqliteDriver() }, someAccount()];
  const { journal, bori, coco } = await twoDogs(ports, account);
  const photos = [must(await addPhoto(journal, picture))];
  await addEntry(journal, { dogIds: [bori], date, text: 'Bath', photos });
  await addEntry(journal, { dogIds: [coco], date, text: 'Nap', visibility: 'private' });
  await addEntry(journal, { dogIds: [bori, coco], date: '2026-05-02', text: 'Park' });
  await setNickname(journal, ' 미나 ');

  const again = await openTestJournal(ports, account);
  expect(await texts(listTimeline(again, bori))).toEqual(['Park', 'Bath']);
  expect((await listTimeline(again, coco)).moments).toMatchObject([
    { text: 'Park', syncState: 'pending' },
    { text: 'Nap', syncState: 'local' },
  ]);
  expect(await texts(listAlbum(again, bori))).toEqual(['Bath']);
  expect(await texts(listAlbum(again, coco))).toEqual([]);
  expect([await countPhotos(again, bori), await countPhotos(again, coco)]).toEqual([1, 0]);
  expect((await readAccount(again)).nickname).toBe('미나');
});

test('pages of one day with one time skip and repeat nothing', async () => {
  const { journal, bori } = await twoDogs();
  for (let n = 0; n < 12; n++)
    await addEntry(journal, { dogIds: [bori], date, at: 5, text: `${n}` });
  const seen = [];
  let next = null;
  do {
    const page = await listTimeline(journal, bori, next, 4);
    seen.push(...(await texts(page)));
    next = page.next;
  } while (next);
  expect(seen.map(Number).sort((a, b) => a - b)).toEqual([...Array(12).keys()]);
});

test('an entry that breaks a rule is refused by name, and its draft stays', async () => {
  const { journal, bori } = await twoDogs();
  await saveDraft(journal, 'entry', { text: 'Half a thought' });
  const photos = [];
  for (let n = 0; n < 11; n++) photos.push(must(await addPhoto(journal, picture)));
  const problemOf = async (entry) =>
    (await addEntry(journal, { dogIds: [bori], date, ...entry }, 'entry')).problem;

  expect(await problemOf({ text: ' \u200b' })).toEqual({ code: 'empty-entry', field: 'text' });
  expect(await problemOf({ text: '가'.repeat(2001) })).toEqual({ code: 'too-long', field: 'text' });
  expect(await problemOf({ photos })).toEqual({ code: 'too-many-photos', field: 'photos' });
  expect(await problemOf({ text: 'Hi', dogIds: [] })).toEqual({ code: 'no-dog', field: 'dogIds' });
  expect(await readDraft(journal, 'entry')).toEqual({ text: 'Half a thought' });

  expect(await problemOf({ text: '🐕‍🦺'.repeat(2000) })).toBeUndefined();
  expect(await readDraft(journal, 'entry')).toBeNull();
});

test('deleting a dog deletes only what is left with no dog, as the confirmation counts', async () => {
  const { journal, bori, coco } = await twoDogs();
  const photos = [must(await addPhoto(journal, picture))];
  const alone = must(await addEntry(journal, { dogIds: [bori], date, photos }));
  const secret = must(
    await addEntry(journal, { dogIds: [bori], date, text: 'Secret', visibility: 'private' }),
  );
  await addEntry(journal, { dogIds: [bori, coco], date, text: 'Park' });
  await addEntry(journal, { dogIds: [bori, coco], date, text: 'Vet', visibility: 'private' });

  expect(await previewDogDeletion(journal, bori)).toEqual({
    deleted: { entry: 2 },
    deletedPhotos: 1,
    kept: 2,
  });
  must(await deleteDog(journal, bori));
  expect(await listDogs(journal)).toMatchObject([{ name: 'Coco' }]);
  expect(await getRecord(journal, 'entry', alone)).toBeNull();
  expect(await getRecord(journal, 'entry', secret)).toBeNull();
  expect((await listTimeline(journal, coco)).moments).toMatchObject([
    { text: 'Vet', dogIds: [coco] },
    { text: 'Park', dogIds: [coco] },
  ]);
});

test('an entry made private leaves none of its words in the outbox', async () => {
  const { journal, bori } = await twoDogs();
  const id = must(await addEntry(journal, { dogIds: [bori], date, text: 'Our door code' }));
  const privateId = must(
    await editEntry(journal, await getRecord(journal, 'entry', id), { visibility: 'private' }),
  );
  expect(privateId).not.toBe(id);
  expect(JSON.stringify(await journal.all('SELECT * FROM outbox'))).not.toContain('door');
  expect((await listTimeline(journal, bori)).moments).toMatchObject([
    { id: privateId, text: 'Our door code', syncState: 'local' },
  ]);
});

test('the sweep removes the photos that no record or draft names', async () => {
  const files = memoryFiles();
  const { journal, bori } = await twoDogs({ files });
  const add = async () => must(await addPhoto(journal, picture));
  const [kept, drafted, deleted] = [await add(), await add(), await add(), await add()];
  await addEntry(journal, { dogIds: [bori], date, photos: [kept] });
  await saveDraft(journal, 'entry', { photos: [drafted] });
  await deleteEntry(
    journal,
    must(
      await addEntry(journal, { dogIds: [bori], date, photos: [deleted], visibility: 'private' }),
    ),
  );

  await sweepPhotos(journal);
  const left = new Set([...files.stored.keys()].map((name) => name.split('.')[0]));
  expect(left).toEqual(new Set([kept.id, drafted.id]));
});

test('a full disk refuses the write whole, and the journal works afterwards', async () => {
  const [driver, files] = [sqliteDriver(), memoryFiles()];
  const { journal, bori } = await twoDogs({ driver, files });
  files.full = true;
  expect((await addPhoto(journal, picture)).problem).toEqual({ code: 'disk-full' });

  const entry = { dogIds: [bori], date, text: '가'.repeat(2000) };
  driver.db.pragma(`max_page_count = ${driver.db.pragma('page_count', { simple: true })}`);
  await expect(addEntry(journal, entry)).rejects.toThrow('full');
  expect(await texts(listTimeline(journal, bori))).toEqual([]);

  driver.db.pragma('max_page_count = 100000');
  must(await addEntry(journal, entry));
  expect(await texts(listTimeline(journal, bori))).toEqual([entry.text]);
});
