import { randomUUID } from 'node:crypto';
import { listPosts, saveComment, savePost } from '@doglife/domain/api/community';
import { saveReview } from '@doglife/domain/api/places';
import { sync } from '@doglife/domain/api/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { member, postInput } from '../support/community';
import { creation, refusalsOf } from '../support/requests';
import { startServer } from '../support/server';

let server, mina, postId, placeId;
beforeAll(async () => {
  server = await startServer();
  mina = await member(server);
  [postId, placeId] = [await mina.post({ boardId: 'beagle' }), await mina.place()];
});
afterAll(() => server.close());

/** Each syllable is typed as three code points. */
const syllables = (count) => '강'.normalize('NFD').repeat(count);
const codeOf = async (endpoint, input) => (await mina.api.call(endpoint, input)).problem?.code;
const post = (fields) => codeOf(savePost, postInput({ boardId: 'beagle', ...fields }));
const review = (fields) =>
  codeOf(saveReview, { id: randomUUID(), placeId, rating: 3, text: '', ...fields });

test.each([
  ['nickname', 16, (nickname) => codeOf(sync, { nickname, mutations: [], cursors: {} })],
  ['title', 80, (title) => post({ title })],
  ['post', 5000, (body) => post({ body })],
  ['comment', 1000, (body) => codeOf(saveComment, { id: randomUUID(), postId, body })],
  ['review', 500, (text) => review({ text })],
])('the longest %s has %i characters as people see them', async (_, max, send) => {
  expect(await send(syllables(max))).toBeUndefined();
  expect(await send(syllables(max + 1))).toBe('too-long');
});

test("a dog's name is visible, and has at most 20 characters", async () => {
  const dogs = [syllables(20), syllables(21), '\u3164\u200b'].map((name) =>
    creation(mina, 'dog', { name }),
  );
  expect(await refusalsOf(mina, ...dogs)).toEqual([null, 'invalid', 'invalid']);
});

test('a post has at most 5 photos', async () => {
  const photos = (length) =>
    Array.from({ length }, () => ({ id: randomUUID(), width: 8, height: 6 }));
  expect(await post({ photos: photos(5) })).toBeUndefined();
  expect(await post({ photos: photos(6) })).toBe('too-many-photos');
});

test('a rating is a whole number from 1 to 5', async () => {
  const codes = [];
  for (const rating of [0, 1, 2.5, 5, 6]) codes.push(await review({ rating }));
  expect(codes).toEqual(['too-small', undefined, 'not-a-number', undefined, 'too-large']);
});

test('each topic and breed has a board of its own, and there are no others', async () => {
  const boardIds = ['food', 'health', 'vets', 'training', 'free-talk', 'maltese'];
  for (const boardId of boardIds) await mina.post({ boardId, title: boardId });
  for (const boardId of boardIds)
    expect((await mina.ask(listPosts, { boardId })).items).toMatchObject([{ title: boardId }]);
  expect(await post({ boardId: 'cats' })).toBe('no-board');
});
