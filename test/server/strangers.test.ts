import { getPost, listPosts } from '@doglife/domain/api/community';
import { blockOwner, createHello, listBlocks, unblockOwner } from '@doglife/domain/api/friends';
import {
  acceptInvitation,
  createInvitation,
  handOverHousehold,
} from '@doglife/domain/api/households';
import { decideCase, listCases, reportContent } from '@doglife/domain/api/moderation';
import { getDogCard } from '@doglife/domain/api/neighbours';
import { getPlace } from '@doglife/domain/api/places';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { members, moderator } from '../support/community';
import { change, creation, syncAs } from '../support/requests';
import { startServer } from '../support/server';
import { act, befriend, setVisibility, statesOf, withPhoto } from '../support/social';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

test('blocking and unblocking does not lift a decline', async () => {
  const [a, b] = await members(server, 2);
  await act(a, 'request', b);
  await act(b, 'decline', a);
  await a.ask(blockOwner, { dogId: b.dog.recordId });
  await a.ask(unblockOwner, (await a.ask(listBlocks)).blocks[0]);
  await act(a, 'request', b);
  expect(await statesOf(b)).toEqual([]);
});

test('a handover to a blocked owner ends the friendship', async () => {
  const [a, keeper, heir] = await members(server, 3);
  const id = keeper.account.householdId;
  await heir.ask(acceptInvitation, await keeper.ask(createInvitation, { id }));
  await befriend(a, keeper);
  await a.ask(blockOwner, { dogId: heir.dog.recordId });
  await keeper.ask(handOverHousehold, { id, userId: heir.account.id });
  expect(await statesOf(a)).toEqual([]);
});

test("changing a restored place's rules counts as an edit", async () => {
  const [[author, ...readers], judge] = [await members(server, 7), await moderator(server)];
  const target = { type: 'place', id: await author.place(), reason: 'wrong' };
  for (const each of readers.slice(0, 3)) await each.ask(reportContent, target);
  await judge.ask(decideCase, { ...target, decision: 'restore' });
  await author.place({ id: target.id, category: 'vet', indoorAllowed: true });
  for (const each of readers.slice(3)) await each.ask(reportContent, target);
  expect((await author.ask(getPlace, target)).isHidden).toBe(true);
});

test('a dog opened by a hello link shows her photo and can be reported, and not without it', async () => {
  const [a, b] = await members(server, 2);
  const { recordId: id, photoId } = await withPhoto(a, (photo) =>
    creation(a, 'dog', { visibility: 'friends', photo }),
  );
  const headers = { authorization: `Bearer ${(await b.store.read()).accessToken}` };
  const tryWith = async ({ hello }) => [
    (await fetch(`${server.url}/api/photos/${photoId}/small?hello=${hello}`, { headers })).ok,
    (await b.api.call(reportContent, { type: 'dog', id, reason: 'spam', hello })).ok,
  ];
  expect(await tryWith(await a.ask(createHello, { id: a.dog.recordId }))).toEqual([false, false]);
  expect(await tryWith(await a.ask(createHello, { id }))).toEqual([true, true]);
});

test('having asked a public dog does not keep her in sight once she is for friends only', async () => {
  const [a, b] = await members(server, 2);
  await act(a, 'request', b);
  await setVisibility(b, b.dog, 'friends', 'public');
  expect((await a.api.call(getDogCard, { id: b.dog.recordId })).problem.code).toBe('not-found');
});

test('a dog who has died keeps her age for others too, and gets no requests', async () => {
  const [a, b] = await members(server, 2);
  const dog = creation(a, 'dog', { birthDate: '2005-01-01', diedOn: '2015-01-01' });
  await syncAs(a, [dog]);
  expect((await b.ask(getDogCard, { id: dog.recordId })).ageMonths).toBe(120);
  expect((await act(b, 'request', { dog })).problem.code).toBe('not-found');
});

test('a moderator stops seeing a reported entry when its dog is made private', async () => {
  const [[a], judge] = [await members(server, 1), await moderator(server)];
  const entry = a.entry({ visibility: 'public' });
  await syncAs(a, [entry]);
  await judge.ask(reportContent, { type: 'entry', id: entry.recordId, reason: 'spam' });
  await setVisibility(a, a.dog, 'private', 'public');
  await syncAs(a, [
    change(entry, { op: 'edit', changes: { text: 'At home' }, replaced: { text: 'Park' } }),
  ]);
  expect(JSON.stringify(await judge.ask(listCases))).not.toContain('At home');
});

test("a post shows only its author's own dog, and only to those who may see her", async () => {
  const [a, b] = await members(server, 2);
  const dogId = a.dog.recordId;
  const [own, borrowed] = [await a.post({ dogId }), await b.post({ dogId })];
  expect((await b.ask(getPost, { id: own })).dog.name).toBe('Bori');
  expect((await b.ask(getPost, { id: borrowed })).dog).toBeNull();
  await setVisibility(a, a.dog, 'friends', 'public');
  const headers = { authorization: `Bearer ${(await b.store.read()).accessToken}` };
  for (const [method, path] of [
    ['GET', `/api/posts/${own}`],
    ['POST', listPosts.path],
  ]) {
    const answer = await (await fetch(server.url + path, { method, headers })).text();
    expect([answer.includes(own), answer.includes(dogId)]).toEqual([true, false]);
  }
});
