import { deleteAccount } from '@doglife/domain/api/account';
import { storedAccountDeleted } from '@doglife/journal/account';
import { backUp } from '@doglife/journal/backup/back-up';
import { deleteBackup } from '@doglife/journal/backup/delete-backup';
import { readBackupStatus } from '@doglife/journal/backup/state';
import { joinNeighbourhood, refreshPresence } from '@doglife/journal/neighbourhood';
import { countOnlyHere } from '@doglife/journal/only-here';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { must, offlineApi } from '../../packages/journal/test/support/device';
import { filesIn } from '../support/files-in';
import { newEntry, newPhoto } from '../support/journals';
import { startServer } from '../support/server';
import { ownerOn, PRIVATE, save } from './owner';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

/** A tablet with a backup, and a way to delete its account from the owner's phone. */
async function twoDevices() {
  const { phone: tablet, install, ...owner } = await ownerOn(server);
  const phone = await install();
  await save(tablet);
  async function deleteOnPhone({ keepsCopy = false } = {}) {
    must(await phone.api.call(deleteAccount, { successors: {} }));
    if (!keepsCopy) await deleteBackup(phone, phone.cloud);
  }
  return { ...owner, tablet, deleteOnPhone };
}

const cutOff = ({ api }) => vi.spyOn(api, 'call').mockImplementation(offlineApi.call);

test("a deleted account's other device puts nothing back in iCloud, also while the server is out of reach", async () => {
  const { tablet, folder, deleteOnPhone } = await twoDevices();
  await deleteOnPhone();
  const calls = cutOff(tablet);
  await backUp(tablet, tablet.cloud);
  expect(filesIn(folder)).toEqual([]);
  expect(await readBackupStatus(tablet)).toMatchObject({
    problem: 'icloud-gone',
    backedUpAt: null,
  });
  calls.mockRestore();
  await backUp(tablet, tablet.cloud);
  expect([filesIn(folder), (await countOnlyHere(tablet)).isEverything]).toEqual([[], true]);
});

test('it removes what it backed up before it could know', async () => {
  const { tablet, dogId, folder, deleteOnPhone } = await twoDevices();
  tablet.cloud.isOnline = false;
  await newEntry(tablet, dogId, 'Secret', { ...PRIVATE, photos: [await newPhoto(tablet)] });
  await backUp(tablet, tablet.cloud);
  await deleteOnPhone();
  // iCloud uploads what was waiting without asking the app.
  tablet.cloud.isOnline = true;
  expect(await tablet.cloud.stateOf(tablet.cloud.written.at(-1))).toBe('uploaded');
  await syncNow(tablet);
  await backUp(tablet, tablet.cloud);
  expect(filesIn(folder)).toEqual([]);
});

test('a copy that the owner chose to keep is neither added to nor removed', async () => {
  const { tablet, dogId, folder, deleteOnPhone } = await twoDevices();
  const files = filesIn(folder);
  await deleteOnPhone({ keepsCopy: true });
  await syncNow(tablet);
  await newEntry(tablet, dogId, 'Secret', PRIVATE);
  await backUp(tablet, tablet.cloud);
  expect(filesIn(folder)).toEqual(files);
});

test('once told, it sends the server no write and no cell, and remembers with no network', async () => {
  const { tablet, dogId, deleteOnPhone } = await twoDevices();
  const home = { lat: 37.55, lng: 126.92 };
  must(await joinNeighbourhood(tablet, home));
  await deleteOnPhone();
  await syncNow(tablet);
  await newEntry(tablet, dogId, 'Written afterwards');
  const calls = cutOff(tablet);
  await refreshPresence(tablet, async () => home);
  expect((await syncNow(tablet)).problem.code).toBe('account-deleted');
  expect(calls.mock.calls.map(([, input]) => input)).toEqual([{}]);
});

test('if the account exists after all, sync and backup go on', async () => {
  const { tablet } = await twoDevices();
  await tablet.write((tx) => storedAccountDeleted.write(tx, true));
  must(await syncNow(tablet));
  await save(tablet);
});
