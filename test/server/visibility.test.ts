import { blockOwner } from '@doglife/domain/api/friends';
import {
  getDogCard,
  listDogEntries,
  reportPresence,
  searchNeighbourhood,
} from '@doglife/domain/api/neighbours';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { members } from '../support/community';
import { creation, syncAs } from '../support/requests';
import { startServer } from '../support/server';
import { befriend, setVisibility, withPhoto } from '../support/social';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

async function sees(viewer, dog, entry) {
  const { entries } = await viewer.ask(listDogEntries, { id: dog.recordId });
  const isListed = entries.some(({ id }) => id === entry.recordId);
  expect((await viewer.api.downloadPhoto(entry.photoId, 'small')).ok, 'its photo').toBe(isListed);
  return isListed;
}

test("a public entry follows its dog's visibility at each read", async () => {
  const [owner, friend, stranger] = await members(server, 3);
  await befriend(owner, friend);
  const entry = await withPhoto(owner, (photo) =>
    owner.entry({ visibility: 'public', photos: [photo] }),
  );
  for (const [from, to, expected] of [
    ['public', 'friends', [true, false]],
    ['friends', 'private', [false, false]],
    ['private', 'public', [true, true]],
  ]) {
    await setVisibility(owner, owner.dog, to, from);
    expect(
      [await sees(friend, owner.dog, entry), await sees(stranger, owner.dog, entry)],
      to,
    ).toEqual(expected);
  }
});

test("a friend of one dog does not see the friends' entries of its housemate", async () => {
  const [owner, friend] = await members(server, 2);
  const housemate = creation(owner, 'dog', { name: 'Coco' });
  await syncAs(owner, [housemate]);
  await befriend(owner, friend);
  const entryOf = (...dogs) =>
    withPhoto(owner, (photo) =>
      owner.entry({ dogIds: dogs.map(({ recordId }) => recordId), photos: [photo] }),
    );
  expect(await sees(friend, housemate, await entryOf(housemate))).toBe(false);
  expect(await sees(friend, owner.dog, await entryOf(housemate, owner.dog))).toBe(true);
});

test('a profile gives a name, breed, photo and age, and nothing else', async () => {
  const [owner, stranger] = await members(server, 2);
  const now = new Date().toISOString();
  const dog = creation(owner, 'dog', { birthDate: `${now.slice(0, 4) - 3}${now.slice(4, 8)}01` });
  await syncAs(owner, [dog]);
  // As sent, since the client would drop a field that it does not know.
  const response = await fetch(server.url + getDogCard.path.replace(':id', dog.recordId), {
    method: 'POST',
    headers: { authorization: `Bearer ${(await stranger.store.read()).accessToken}` },
  });
  expect(await response.json()).toEqual({
    id: dog.recordId,
    name: 'Bori',
    breed: 'mixed',
    breedName: '',
    photo: null,
    ageMonths: 36,
  });
});

test("a block takes each owner's dogs off the other's list and map", async () => {
  const [owners, cell] = [await members(server, 2), 'wydm9q'];
  for (const owner of owners) await owner.ask(reportPresence, { cell, join: true });
  for (const owner of owners)
    expect((await owner.ask(searchNeighbourhood, { cell })).dogs).toHaveLength(1);
  await owners[0].ask(blockOwner, { dogId: owners[1].dog.recordId });
  for (const owner of owners)
    expect(await owner.ask(searchNeighbourhood, { cell })).toEqual({ cells: [], dogs: [] });
});
