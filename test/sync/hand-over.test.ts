import {
  acceptInvitation,
  createInvitation,
  handOverHousehold,
  removeMember,
} from '@doglife/domain/api/households';
import { readAccount } from '@doglife/journal/account';
import { listReminders, markDone, saveReminder } from '@doglife/journal/care/reminders';
import { logWeight } from '@doglife/journal/care/weights';
import { deleteDog } from '@doglife/journal/dogs/delete-dog';
import { addDog, editDog, listDogs } from '@doglife/journal/dogs/dogs';
import { acknowledgeOverruled, listOverruled } from '@doglife/journal/households/overruled';
import { ensurePhoto } from '@doglife/journal/photos/files';
import { sweepPhotos } from '@doglife/journal/photos/sweep';
import { getRecord } from '@doglife/journal/records/read';
import { listFailedWrites } from '@doglife/journal/sync/failed-writes';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import {
  joinHousehold,
  newDog,
  newEntry,
  newPhoto,
  phoneOf,
  recordsOf,
  syncInOrder,
  textsOf,
} from '../support/journals';
import { creation, refusalsOf } from '../support/requests';
import { startServer } from '../support/server';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

/** Mina keeps Bori, and Joon is a member. No phone hears of `handOver` or `remove` until it syncs. */
async function household() {
  const [mina, joon] = [await phoneOf(server), await phoneOf(server)];
  const id = mina.account.householdId;
  const bori = await newDog(mina);
  await joinHousehold(mina, joon);
  const ask = (endpoint) => async (from, to) =>
    must(await from.api.call(endpoint, { id, userId: to.userId }));
  return { mina, joon, id, bori, handOver: ask(handOverHousehold), remove: ask(removeMember) };
}

const change = async (phone, dogId, wanted) =>
  must(await editDog(phone, await getRecord(phone, 'dog', dogId), wanted));
const namesOn = async (phone) => (await listDogs(phone)).map(({ name }) => name).sort();

async function bothWrite({ mina, joon, bori }) {
  await newEntry(mina, bori, 'By Mina');
  await newEntry(joon, bori, 'By Joon');
  await syncInOrder(mina, joon, mina);
}

test('a dog that the former keeper added offline joins the household, as a private dog', async () => {
  const { mina, joon, handOver } = await household();
  const photo = await newPhoto(mina);
  const coco = await newDog(mina, 'Puppy', { photo, weightKg: 3 });
  await change(mina, coco, { name: 'Coco', visibility: 'friends' });
  await newEntry(mina, coco, 'First day');
  must(await deleteDog(mina, await newDog(mina, 'Mistake')));
  await handOver(mina, joon);
  await syncInOrder(mina, joon);
  for (const phone of [mina, joon]) {
    expect([await namesOn(phone), await textsOf(phone)]).toEqual([['Bori', 'Coco'], ['First day']]);
    expect(await getRecord(phone, 'dog', coco)).toMatchObject({
      authorId: joon.userId,
      visibility: 'private',
      syncState: 'synced',
    });
  }
  expect((await joon.api.downloadPhoto(photo.id, 'small')).ok).toBe(true);
});

test('a member who never kept the household adds no dog to it', async () => {
  const { mina, joon, id } = await household();
  const dog = () => ({ ...creation(joon, 'dog'), householdId: id });
  const offer = { ...dog(), op: 'offer', trail: '00000001' };
  expect(await refusalsOf(joon, dog(), offer)).toEqual(['forbidden', 'missing']);
  await syncInOrder(mina);
  expect(await namesOn(mina)).toEqual(['Bori']);
});

test("the former keeper's late edit is undone with a notice, and its portrait becomes a private entry", async () => {
  const { mina, joon, bori, handOver } = await household();
  const photo = await newPhoto(mina);
  await change(mina, bori, { name: 'Barley', photo });
  await handOver(mina, joon);
  await syncInOrder(mina, joon);
  await sweepPhotos(mina);
  expect(await listDogs(mina)).toEqual(await listDogs(joon));
  expect([await listOverruled(mina), await listFailedWrites(mina)]).toEqual([['Bori'], []]);
  expect(await recordsOf(mina, 'entry')).toMatchObject([
    { visibility: 'private', photos: [photo] },
  ]);
  expect((await ensurePhoto(mina, photo.id, 'full')).ok).toBe(true);
  await acknowledgeOverruled(mina);
  expect(await listOverruled(mina)).toEqual([]);
});

test("the former keeper's late weighing reaches the profile, with no notice", async () => {
  const { mina, joon, bori, handOver } = await household();
  must(await logWeight(mina, bori, '2026-05-01', 4.5));
  await handOver(mina, joon);
  await syncInOrder(mina, joon, mina);
  expect(await listDogs(mina)).toMatchObject([{ weightKg: 4.5, syncState: 'synced' }]);
  expect(await listOverruled(mina)).toEqual([]);
});

test('a dog deleted too late comes back with her timeline, and stays when the keeping returns', async () => {
  const home = await household();
  const { mina, joon, bori, handOver } = home;
  await bothWrite(home);
  must(await deleteDog(mina, bori));
  await handOver(mina, joon);
  await syncInOrder(mina);
  expect([await listOverruled(mina), await textsOf(mina)]).toEqual([
    ['Bori'],
    ['By Joon', 'By Mina'],
  ]);

  await handOver(joon, mina);
  await syncInOrder(mina);
  await change(mina, bori, { name: 'Barley' });
  await syncInOrder(mina, joon);
  expect(await namesOn(joon)).toEqual(['Barley']);
});

test('a former keeper who is removed keeps the dog that they added offline, her care, and portraits', async () => {
  const { mina, joon, bori, handOver, remove } = await household();
  const photos = [await newPhoto(mina), await newPhoto(mina)];
  await change(mina, bori, { photo: photos[0] });
  const coco = await newDog(mina, 'Coco', { photo: photos[1], weightKg: 3 });
  const every = { count: 1, unit: 'years' };
  must(await saveReminder(mina, null, { dogIds: [coco], title: 'Jab', date: '2900-01-01', every }));
  must(await markDone(mina, (await listReminders(mina))[0]));
  await handOver(mina, joon);
  await remove(joon, mina);
  const tablet = await phoneOf(server, mina.email);
  await syncInOrder(mina, tablet, joon);

  const { householdId } = await readAccount(mina);
  expect(await listDogs(tablet)).toMatchObject([
    { copyOf: bori, photo: photos[0], householdId },
    { copyOf: coco, photo: photos[1], householdId },
  ]);
  for (const { id } of photos) expect((await ensurePhoto(tablet, id, 'full')).ok).toBe(true);
  expect(await recordsOf(tablet, 'weight')).toMatchObject([{ weightKg: 3 }]);
  expect(await listReminders(tablet)).toMatchObject([{ dueOn: '2901-01-01' }]);
  expect(await namesOn(joon)).toEqual(['Bori']);
});

test('entries follow a removed former keeper who never heard that their dog was accepted', async () => {
  const { mina, joon, handOver, remove } = await household();
  const coco = await newDog(mina, 'Coco');
  const { call } = mina.api;
  vi.spyOn(mina.api, 'call').mockImplementationOnce((...request) =>
    call(...request).then(() => Promise.reject(new Error('Killed'))),
  );
  await expect(syncInOrder(mina)).rejects.toThrow('Killed');
  await newEntry(mina, coco, 'First day');
  await handOver(mina, joon);
  await remove(joon, mina);
  await syncInOrder(mina);
  expect(await listDogs(mina)).toMatchObject([{ copyOf: coco }]);
  expect(await recordsOf(mina, 'entry')).toMatchObject([{ syncState: 'synced' }]);
});

test("a former keeper's late deletion of a dog spares what they wrote for her copy", async () => {
  const { mina, joon, bori, handOver, remove } = await household();
  const tablet = await phoneOf(server, mina.email);
  await newEntry(mina, bori, 'Before');
  await syncInOrder(mina, tablet);
  must(await deleteDog(tablet, bori));
  await handOver(mina, joon);
  await remove(joon, mina);
  await syncInOrder(mina);
  await newEntry(mina, (await listDogs(mina))[0].id, 'After');
  await syncInOrder(mina, tablet, mina);
  expect([await textsOf(mina), await textsOf(tablet)]).toEqual([
    ['After', 'Before'],
    ['After', 'Before'],
  ]);
  expect(await listFailedWrites(tablet)).toEqual([]);
});

test('a dog deleted before a hand-over stays deleted after a restore', async () => {
  const home = await household();
  const { mina, joon, bori, handOver } = home;
  await bothWrite(home);
  const restore = await server.backUp();
  const coco = await newDog(mina, 'Coco');
  await syncInOrder(mina, joon);
  for (const id of [bori, coco]) must(await deleteDog(mina, id));
  await syncInOrder(mina);
  await handOver(mina, joon);
  await restore();
  await syncInOrder(joon, mina, joon);
  expect([await listDogs(mina), await listDogs(joon)]).toMatchObject([[], [{ copyOf: bori }]]);
  expect([await textsOf(mina), await textsOf(joon)]).toEqual([[], ['By Joon']]);
});

test('a dog that a restore lost comes back from the former keeper', async () => {
  const { mina, joon, handOver } = await household();
  const restore = await server.backUp();
  await newEntry(mina, await newDog(mina, 'Coco'), 'First day');
  await syncInOrder(mina);
  await handOver(mina, joon);
  await syncInOrder(mina);
  await restore();
  await syncInOrder(mina, joon);
  expect([await namesOn(joon), await textsOf(joon)]).toEqual([['Bori', 'Coco'], ['First day']]);
});

test('a member is told of a dog that a restore lost, until her keeper sends her again', async () => {
  const { mina, joon } = await household();
  const restore = await server.backUp();
  await newDog(mina, 'Coco');
  await syncInOrder(mina, joon);
  await restore();
  await syncInOrder(joon);
  expect(await listFailedWrites(joon)).toMatchObject([{ text: 'Coco', reason: 'missing' }]);
  await syncInOrder(mina, joon);
  expect([await listFailedWrites(joon), await listDogs(joon)]).toEqual([[], await listDogs(mina)]);
});

test('a dog that a restore brought back and that was then handed over is on every phone', async () => {
  const home = await household();
  const { mina, joon, bori, handOver } = home;
  await bothWrite(home);
  const restore = await server.backUp();
  must(await deleteDog(mina, bori));
  await syncInOrder(mina, joon);
  await restore();
  await handOver(mina, joon);
  await syncInOrder(mina, joon, mina);
  for (const phone of [mina, joon]) expect(await getRecord(phone, 'dog', bori)).not.toBeNull();
  expect([await listOverruled(mina), await textsOf(mina)]).toEqual([['Bori'], ['By Joon']]);
});

test("a member's unsent entry outlives its dog, also if her keeper has left and come back unseen", async () => {
  const { mina, joon, id, bori, handOver, remove } = await household();
  await newEntry(joon, bori, 'Offline');
  must(await deleteDog(mina, bori));
  await syncInOrder(mina);
  await handOver(mina, joon);
  await remove(joon, mina);
  must(await mina.api.call(acceptInvitation, must(await joon.api.call(createInvitation, { id }))));
  await syncInOrder(joon);
  expect([await textsOf(joon), await listFailedWrites(joon)]).toEqual([['Offline'], []]);
});

test.each([
  ['with her portrait while its owner is a member', false],
  ['without her portrait once its owner has left', true],
])('the new keeper brings back a dog that a restore lost, %s', async (_, hasLeft) => {
  const { mina, joon, handOver, remove } = await household();
  const restore = await server.backUp();
  const photo = await newPhoto(mina);
  const coco = await newDog(mina, 'Coco', { photo });
  await handOver(mina, joon);
  await syncInOrder(mina, joon);
  if (hasLeft) await remove(joon, mina);
  await restore();
  await syncInOrder(joon);
  expect(await getRecord(joon, 'dog', coco)).toMatchObject({
    photo: hasLeft ? null : photo,
    syncState: 'synced',
  });
});

test("after a restore, the keeper cannot give a dog the photo of a member's lost entry", async () => {
  const { mina, joon, bori } = await household();
  const restore = await server.backUp();
  const photo = await newPhoto(joon);
  await newEntry(joon, bori, 'Ours alone', { visibility: 'household', photos: [photo] });
  await syncInOrder(joon);
  await restore();
  const offer = { ...creation(mina, 'dog', { photo }), op: 'offer', trail: '00000001' };
  expect(await refusalsOf(mina, offer)).toEqual([null]);
  expect((await mina.api.downloadPhoto(photo.id, 'small')).ok).toBe(false);
});

test('the keeper uploads a portrait that a restore lost, though the former keeper brought the dog back', async () => {
  const { mina, joon, id, handOver } = await household();
  await handOver(mina, joon);
  await syncInOrder(joon);
  const restore = await server.backUp();
  const photo = await newPhoto(joon);
  must(await addDog(joon, { name: 'Coco', breed: 'mixed', sex: 'f', photo, householdId: id }));
  must(await syncNow(joon, 'records'));
  await syncInOrder(mina);
  await restore();
  await syncInOrder(mina, joon);
  expect(await namesOn(mina)).toEqual(['Bori', 'Coco']);
  expect((await mina.api.downloadPhoto(photo.id, 'small')).ok).toBe(true);
});

test('a device that loses its household before its first sync brings its dog to the new home', async () => {
  const { mina, joon, handOver, remove } = await household();
  const tablet = await phoneOf(server, mina.email);
  await newEntry(tablet, await newDog(tablet, 'Coco'), 'First day');
  await handOver(mina, joon);
  await remove(joon, mina);
  await syncInOrder(tablet, mina);
  expect([await namesOn(mina), await textsOf(mina)]).toEqual([['Coco'], ['First day']]);
});
