import { renameSync } from 'node:fs';
import { join } from 'node:path';
import { deleteAccount } from '@doglife/domain/api/account';
import { backUp, deleteBackup } from '@doglife/journal/backup/back-up';
import { dropRestoredBackups, findBackups } from '@doglife/journal/backup/other-installs';
import { deleteEntry, editEntry } from '@doglife/journal/entries/entries';
import { countOnlyHere } from '@doglife/journal/only-here';
import { getRecord } from '@doglife/journal/records/read';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { filesIn } from '../support/files-in';
import {
  newDog,
  newEntry,
  newPhoto,
  newWalk,
  recordsOf,
  syncInOrder,
  textsOf,
} from '../support/journals';
import { startServer } from '../support/server';
import { ownerOn, PRIVATE, restore, save } from './owner';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const edit = async (phone, id, wanted) =>
  must(await editEntry(phone, await getRecord(phone, 'entry', id), wanted));

/** Runs `work` while iCloud lacks the newest file of this kind. */
async function without({ phone, folder }, part, work) {
  const path = join(
    folder,
    phone.cloud.written.findLast((name) => name.includes(part)),
  );
  renameSync(path, `${path}.late`);
  await work();
  renameSync(`${path}.late`, path);
}

test('months that came before their dogs are read again', async () => {
  const owner = await ownerOn(server);
  const [{ phone }, next] = [owner, await owner.install()];
  const dogId = await newDog(phone, 'Never synced');
  await newEntry(phone, dogId, 'Shared');
  await newEntry(phone, dogId, 'Private', PRIVATE);
  await newWalk(phone, dogId);
  await save(phone);
  await without(owner, 'parts/dogs', async () => expect(must(await restore(next)).missing).toBe(1));
  expect(must(await restore(next))).toMatchObject({ records: 4, routes: 1, missing: 0 });
  expect((await recordsOf(next, 'entry')).map(({ dogIds }) => dogIds)).toEqual([[dogId], [dogId]]);
});

test('a snapshot that is listed late is offered, and a later one of a phone in use is not', async () => {
  const owner = await ownerOn(server);
  const [{ phone, dogId }, next] = [owner, await owner.install()];
  const write = (text) => newEntry(phone, dogId, text, PRIVATE).then(() => save(phone));
  await write('One');
  await write('Two');
  await without(owner, 'snapshots', () => restore(next));
  expect(await findBackups(next, next.cloud)).toHaveLength(1);
  await restore(next);
  await write('Three');
  expect([await findBackups(next, next.cloud), await textsOf(next)]).toEqual([[], ['One', 'Two']]);
});

test('what was deleted or made private with no server stays so on the next phone', async () => {
  const owner = await ownerOn(server);
  const [{ phone, dogId }, next, tablet] = [owner, await owner.install(), await owner.install()];
  const hidden = await newEntry(phone, dogId, 'Hidden', { photos: [await newPhoto(phone)] });
  const deleted = await newEntry(phone, dogId, 'Deleted');
  await syncInOrder(phone);
  await edit(phone, hidden, PRIVATE);
  await deleteEntry(phone, deleted);
  await save(phone);

  await without(owner, 'photos/', () => restore(next));
  await syncInOrder(next, tablet);
  expect(await textsOf(tablet), 'the server has the only photo').toEqual(['Hidden']);
  await restore(next);
  await syncInOrder(next, tablet);
  expect(await recordsOf(next, 'entry')).toMatchObject([{ text: 'Hidden', ...PRIVATE }]);
  expect(await textsOf(tablet)).toEqual([]);
});

test("an earlier phone's very old copy of a private entry changes nothing", async () => {
  const { phone, dogId, install } = await ownerOn(server);
  const id = await newEntry(phone, dogId, 'Old', { ...PRIVATE, photos: [await newPhoto(phone)] });
  await save(phone);
  const [second, third] = [await install(), await install()];
  await restore(second);
  for (let n = 1; n <= 20; n++) await edit(second, id, { text: `Version ${n}`, photos: [] });
  await save(second);
  await restore(third);
  expect(await getRecord(third, 'entry', id)).toMatchObject({
    text: 'Version 20',
    otherTexts: [],
    photos: [],
  });
});

test("an earlier phone's backup is removed only when this phone's holds all of it", async () => {
  const { phone, dogId, install, folder } = await ownerOn(server);
  await newEntry(phone, dogId, 'Nap', { ...PRIVATE, photos: [await newPhoto(phone)] });
  await save(phone);
  const [next, third] = [await install(), await install()];
  const photoCount = () => filesIn(folder).filter((name) => name.endsWith('.jpg')).length;
  await restore(next);
  next.cloud.isOnline = false;
  expect((await dropRestoredBackups(next, next.cloud)).problem.code).toBe('not-backed-up');
  next.cloud.isOnline = true;
  await newEntry(phone, dogId, 'Still in use', PRIVATE);
  await save(phone);
  must(await dropRestoredBackups(next, next.cloud));
  expect(photoCount()).toBe(2);
  await restore(next);
  must(await dropRestoredBackups(next, next.cloud));
  expect(photoCount()).toBe(1);
  expect(must(await restore(third))).toMatchObject({ records: 2, photos: 1 });
});

test("a deleted account's other device puts nothing back in iCloud, and knows that it has the only copy", async () => {
  const { phone: tablet, install, folder } = await ownerOn(server);
  const phone = await install();
  await save(tablet);
  must(await phone.api.call(deleteAccount, { successors: {} }));
  await deleteBackup(phone, phone.cloud);
  await backUp(tablet, tablet.cloud);
  expect([filesIn(folder), (await countOnlyHere(tablet)).isEverything]).toEqual([[], true]);
});
