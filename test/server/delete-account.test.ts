import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { deleteAccount } from '@doglife/domain/api/account';
import { registerPushToken } from '@doglife/domain/api/alerts';
import { acceptRules, getPost, listPosts, setLike } from '@doglife/domain/api/community';
import { blockOwner } from '@doglife/domain/api/friends';
import { handOverHousehold } from '@doglife/domain/api/households';
import { reportContent } from '@doglife/domain/api/moderation';
import { reportPresence, searchNeighbourhood } from '@doglife/domain/api/neighbours';
import { getPlace, saveReview } from '@doglife/domain/api/places';
import { setNickname } from '@doglife/journal/account';
import { logCare } from '@doglife/journal/care/care';
import { saveReminder } from '@doglife/journal/care/reminders';
import { logWeight } from '@doglife/journal/care/weights';
import { listDogs } from '@doglife/journal/dogs/dogs';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { member } from '../support/community';
import { filesIn } from '../support/files-in';
import {
  exportOf,
  joinHousehold,
  newDog,
  newEntry,
  newPhoto,
  newWalk,
  phoneOf,
  syncInOrder,
  textsOf,
} from '../support/journals';
import { preparedPhoto } from '../support/pictures';
import { startServer } from '../support/server';
import { befriend, statesOf } from '../support/social';

let server;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.close());

test("after deletion, the database and the photo store hold nothing of the account but its places' facts", async () => {
  const [gone, friend, pest] = [await member(server), await member(server), await member(server)];
  const [phone, host] = [await phoneOf(server, gone.account.email), await phoneOf(server)];
  const hostDogId = await newDog(host);
  await joinHousehold(host, phone);
  must(await setNickname(phone, 'secret-name'));
  for (const dogId of [
    await newDog(phone, 'secret-dog', { photo: await newPhoto(phone) }),
    hostDogId,
  ]) {
    await newEntry(phone, dogId, 'secret-entry', { photos: [await newPhoto(phone)] });
    await newWalk(phone, dogId);
    must(await logCare(phone, 'medicine', [dogId]));
    must(await logWeight(phone, dogId, '2026-05-01', 7.654321));
    must(
      await saveReminder(phone, null, {
        dogIds: [dogId],
        title: 'secret-reminder',
        date: '2026-05-01',
        every: null,
      }),
    );
  }
  await syncInOrder(phone);
  await befriend(gone, friend);
  await gone.ask(registerPushToken, { token: 'ExpoPushToken[secret]', language: 'en' });
  await gone.ask(reportPresence, { cell: 'wydm9q', join: true });
  await gone.ask(searchNeighbourhood, { cell: 'wydm9q' });
  const photos = [1, 2].map(() => ({ id: randomUUID(), width: 8, height: 6 }));
  const [ownPost, placeId, theirPost] = [
    await gone.post({ title: 'secret-post', photos: [photos[0]] }),
    await gone.place({ name: 'Maru', photos: [photos[1]] }),
    await friend.post(),
  ];
  for (const { id } of photos)
    must(await gone.api.uploadPhoto(id, new Blob([(await preparedPhoto()).files.full])));
  await gone.comment(theirPost, 'secret-comment');
  await friend.comment(ownPost);
  await gone.ask(setLike, { id: theirPost, isLiked: true });
  await gone.ask(saveReview, { id: randomUUID(), placeId, rating: 1, text: 'secret-review' });
  await gone.ask(reportContent, { type: 'post', id: theirPost, reason: 'spam' });
  await friend.ask(reportContent, { type: 'dog', id: gone.dog.recordId, reason: 'spam' });
  await pest.ask(blockOwner, { dogId: gone.dog.recordId });

  const { id, email, householdId } = gone.account;
  const traces = [
    'secret',
    id,
    email,
    householdId,
    gone.dog.recordId,
    'wydm9q',
    '7.654321',
    'medicine',
    'activeSeconds',
    ...photos.map((photo) => photo.id),
  ];
  const found = async () => {
    const tables = JSON.stringify(await server.dump());
    return traces.filter((trace) => tables.includes(trace));
  };
  expect(await found(), 'the search sees what is there').toEqual(traces);
  await gone.ask(deleteAccount, { successors: {} });

  expect(await found()).toEqual([]);
  const files = filesIn(server.dataDir);
  expect(files.filter((name) => name.endsWith('.jpg'))).toEqual([]);
  expect(
    files.filter((name) => new RegExp(`secret-|${email}`).test(readFileSync(name, 'latin1'))),
  ).toEqual([]);
  expect(await friend.ask(getPlace, { id: placeId })).toMatchObject({
    name: 'Maru',
    isFromFormerMember: true,
    photos: [],
    rating: null,
  });
  expect(await friend.ask(getPost, { id: theirPost })).toMatchObject({
    likeCount: 0,
    commentCount: 0,
  });
  expect((await friend.ask(listPosts)).items).toHaveLength(1);
  expect(await statesOf(friend)).toEqual([]);

  // Its other device is told, now and after its token has expired, and can still export.
  for (const aheadMs of [0, 86_400_000]) {
    server.clock.aheadMs = aheadMs;
    expect((await syncNow(phone)).problem.code).toBe('account-deleted');
  }
  expect(String(await exportOf(phone))).toContain('secret-entry');
  expect((await server.signIn(email)).account.id).not.toBe(id);
});

test.each([
  ['hands the household over', true],
  ['deletes the household', false],
])('a keeper must choose, and %s', async (_, handsOver) => {
  const [keeper, partner] = [await phoneOf(server), await phoneOf(server)];
  const dogId = await newDog(keeper, 'Bori', { photo: await newPhoto(keeper) });
  await joinHousehold(keeper, partner);
  await newEntry(keeper, dogId, 'By the keeper');
  await newEntry(partner, dogId, 'By the partner');
  await newEntry(partner, dogId, 'Private', { visibility: 'private' });
  await syncInOrder(keeper, partner);
  expect((await keeper.api.call(deleteAccount, { successors: {} })).problem.code).toBe(
    'choose-successor',
  );
  must(
    await keeper.api.call(deleteAccount, {
      successors: { [keeper.account.householdId]: handsOver ? partner.userId : null },
    }),
  );
  await syncInOrder(partner);
  const dogs = await listDogs(partner);
  expect(dogs).toMatchObject([{ name: 'Bori', copyOf: handsOver ? null : dogId }]);
  if (handsOver) must(await partner.api.downloadPhoto(dogs[0].photo.id, 'full'));
  expect(await textsOf(partner)).toEqual(['By the partner', 'Private']);
  expect(JSON.stringify(await server.dump())).not.toContain(keeper.userId);
});

test('a deletion that is refused has handed no household over', async () => {
  const [keeper, partner, friend] = [
    await phoneOf(server),
    await phoneOf(server),
    await phoneOf(server),
  ];
  const [ownId, givenId] = [keeper.account.householdId, friend.account.householdId];
  await joinHousehold(keeper, partner);
  await joinHousehold(friend, keeper);
  must(await friend.api.call(handOverHousehold, { id: givenId, userId: keeper.userId }));
  const { households } = await server.dump();
  // Each of them is in only one of the two.
  for (const { userId } of [partner, friend]) {
    const successors = { [ownId]: userId, [givenId]: userId };
    expect((await keeper.api.call(deleteAccount, { successors })).problem?.code).toBe(
      'choose-successor',
    );
    expect((await server.dump()).households).toEqual(households);
  }
});

test('a deletion that fails midway has ended the account, and the next sweep finishes it', async () => {
  const gone = await member(server);
  await gone.post();
  const { db } = server.services;
  const transaction = db.transaction.bind(db);
  vi.spyOn(db, 'transaction')
    .mockImplementationOnce(transaction)
    .mockImplementationOnce(() => {
      throw new Error('The database went away.');
    });
  expect((await gone.api.call(deleteAccount, { successors: {} })).problem.code).toBe(
    'server-error',
  );
  expect((await gone.api.call(acceptRules, {})).problem.code).toBe('account-deleted');
  server.clock.aheadMs += 600_000;
  await server.chores.run();
  expect(JSON.stringify(await server.dump())).not.toContain(gone.account.id);
});
