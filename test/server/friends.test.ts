import { listAlerts } from '@doglife/domain/api/alerts';
import {
  blockOwner,
  createHello,
  listBlocks,
  listFriendEntries,
  unblockOwner,
} from '@doglife/domain/api/friends';
import { getDogCard } from '@doglife/domain/api/neighbours';
import { footprintTotal } from '@doglife/journal/footprints/footprints';
import { listFriendships } from '@doglife/journal/friendships';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { must, openTestJournal } from '../../packages/journal/test/support/device';
import { change, creation, ownerWithDog, syncAs } from '../support/requests';
import { startServer } from '../support/server';
import { act, befriend, setVisibility, statesOf, withPhoto } from '../support/social';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const DAY = 86_400_000;
const twoOwners = async () => [await ownerWithDog(server), await ownerWithDog(server)];
const alertsOf = async (owner) =>
  must(await owner.api.call(listAlerts, {})).alerts.map(({ type }) => type);

async function footprintsOf(owner) {
  owner.journal ??= await openTestJournal({ api: owner.api }, owner.account);
  must(await syncNow(owner.journal));
  return footprintTotal(owner.journal, owner.dog.recordId);
}

test('crossed and repeated requests at the same moment give one friendship and 2 footprints each', async () => {
  for (let round = 0; round < 8; round++) {
    const [a, b] = await twoOwners();
    const results = await Promise.all(
      Array.from({ length: 4 }, () => [act(a, 'request', b), act(b, 'request', a)]).flat(),
    );
    expect(results.filter(({ ok }) => !ok)).toEqual([]);
    expect([await statesOf(a), await statesOf(b)]).toEqual([['accepted'], ['accepted']]);
    expect([await footprintsOf(a), await footprintsOf(b)]).toEqual([2, 2]);
    expect([...(await alertsOf(a)), ...(await alertsOf(b))].sort()).toEqual([
      'accepted',
      'request',
    ]);
  }
});

test('unfriending closes friends-only photos at once at their old address, and takes the footprints back', async () => {
  const [a, b] = await twoOwners();
  const { photoId } = await withPhoto(a, (photo) => a.entry({ photos: [photo] }));
  const sizes = async () =>
    Promise.all(
      ['small', 'medium', 'full'].map(
        async (size) => (await b.api.downloadPhoto(photoId, size)).ok,
      ),
    );
  await act(b, 'request', a);
  expect(await sizes()).toEqual([false, false, false]);
  await act(a, 'accept', b);
  expect([await sizes(), await footprintsOf(b)]).toEqual([[true, true, true], 2]);
  for (const _ of [1, 2]) must(await act(a, 'remove', b));
  expect([await sizes(), await footprintsOf(b)]).toEqual([[false, false, false], 0]);
});

test('only the recipient accepts or declines, and only the sender cancels', async () => {
  const [a, b] = await twoOwners();
  await act(a, 'request', b);
  for (const [who, action, other] of [
    [a, 'accept', b],
    [a, 'decline', b],
    [b, 'cancel', a],
    [b, 'remove', a],
  ])
    await act(who, action, other);
  expect([await statesOf(a), await statesOf(b)]).toEqual([['sent'], ['received']]);
  await act(a, 'cancel', b);
  expect([await statesOf(a), await statesOf(b), await alertsOf(b)]).toEqual([[], [], []]);
  expect((await act(b, 'accept', a)).problem.code).toBe('not-found');
});

test('a decline is silent, and holds back a new request for 7 days', async () => {
  const [a, b] = await twoOwners();
  await act(a, 'request', b);
  const { cursors } = await syncAs(a);
  await act(b, 'decline', a);
  expect(await syncAs(a, [], cursors)).toMatchObject({ rows: [], cursors });

  const askAgain = async () => {
    await act(a, 'cancel', b);
    must(await act(a, 'request', b));
    return [await statesOf(a), await statesOf(b), await alertsOf(b)];
  };
  server.clock.aheadMs += 6 * DAY;
  expect(await askAgain()).toEqual([['sent'], [], []]);
  server.clock.aheadMs += DAY;
  expect(await askAgain()).toEqual([['sent'], ['received'], ['request']]);
});

test('a dog cannot ask itself or a dog of its owner, and a private dog neither asks nor is asked', async () => {
  const [a, b] = await twoOwners();
  const sibling = { dog: creation(a, 'dog') };
  await syncAs(a, [sibling.dog]);
  await setVisibility(b, b.dog, 'private', 'public');
  const codes = [
    await act(a, 'request', a),
    await act(a, 'request', sibling),
    await act(a, 'request', b),
    await act(b, 'request', a),
  ];
  expect(codes.map(({ problem }) => problem.code)).toEqual([
    'own-dog',
    'own-dog',
    'not-found',
    'private-dog',
  ]);
});

test('a hello code opens one friends-only dog, for 7 days', async () => {
  const [[a, b], [other]] = [await twoOwners(), await twoOwners()];
  for (const owner of [b, other]) await setVisibility(owner, owner.dog, 'friends', 'public');
  const { hello } = must(await b.api.call(createHello, { id: b.dog.recordId }));
  const sees = async (viewer, owner) =>
    (await viewer.api.call(getDogCard, { id: owner.dog.recordId, hello })).ok;
  expect([(await act(a, 'request', b)).ok, await sees(a, other), await sees(other, b)]).toEqual([
    false,
    false,
    true,
  ]);
  must(await act(a, 'request', b, { hello }));
  server.clock.aheadMs += 7 * DAY;
  expect([await sees(other, b), await statesOf(b)]).toEqual([false, ['received']]);
});

test('a block hides both from each other and ends their friendships, until it is undone', async () => {
  const [a, b] = await twoOwners();
  await befriend(a, b);
  must(await a.api.call(blockOwner, { dogId: b.dog.recordId }));
  const seeEachOther = async () => [
    (await a.api.call(getDogCard, { id: b.dog.recordId })).ok,
    (await b.api.call(getDogCard, { id: a.dog.recordId })).ok,
  ];
  expect([await seeEachOther(), await statesOf(a), await statesOf(b), await alertsOf(a)]).toEqual([
    [false, false],
    [],
    [],
    [],
  ]);
  expect((await act(b, 'request', a)).problem.code).toBe('not-found');
  const { blocks } = must(await a.api.call(listBlocks, {}));
  await a.api.call(unblockOwner, blocks[0]);
  expect(await seeEachOther()).toEqual([true, true]);
});

test("deleting a dog ends its friendships in the other household's journal too", async () => {
  const [a, b] = await twoOwners();
  await befriend(a, b);
  expect(await footprintsOf(b)).toBe(2);
  await syncAs(a, [change(a.dog, { op: 'delete' })]);
  expect([await footprintsOf(b), await statesOf(a), await alertsOf(b)]).toEqual([0, [], []]);
});

test('after a restore the phone shows the friendships that the server has', async () => {
  const [a, b] = await twoOwners();
  const restore = await server.backUp();
  await befriend(a, b);
  expect(await footprintsOf(a)).toBe(2);
  await restore();
  expect([await footprintsOf(a), await listFriendships(a.journal)]).toEqual([0, []]);
});

test("the feed pages through all friends' entries, newest first, each once", async () => {
  const [[a, b], [c]] = [await twoOwners(), await twoOwners()];
  for (const [friend, offset] of [
    [b, 0],
    [c, 1],
  ]) {
    await befriend(a, friend);
    await syncAs(
      friend,
      Array.from({ length: 25 }, (_, n) =>
        friend.entry({ at: n * 2 + offset, text: `${n * 2 + offset}` }),
      ),
    );
  }
  const texts = [];
  let before = null;
  do {
    const page = must(await a.api.call(listFriendEntries, { before }));
    texts.push(...page.entries.map(({ text }) => Number(text)));
    before = page.next;
  } while (before);
  expect(texts).toEqual([...Array(50).keys()].reverse());
});
