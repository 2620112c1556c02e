import { randomUUID } from 'node:crypto';
import { listAlerts } from '@doglife/domain/api/alerts';
import { getPost, listComments, saveComment } from '@doglife/domain/api/community';
import { getPlace, savePlace, saveReview, searchPlaces } from '@doglife/domain/api/places';
import { cellOf } from '@doglife/domain/geo/cell';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { must } from '../../packages/journal/test/support/device';
import { member, members, placeInput } from '../support/community';
import { startServer } from '../support/server';
import { act, statesOf } from '../support/social';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

test('each step of a friendship is safe to repeat', async () => {
  const [a, b] = await members(server, 2);
  for (const [who, action, other, states, alertCount] of [
    [a, 'request', b, [['sent'], ['received']], 1],
    [a, 'cancel', b, [[], []], 0],
    [a, 'request', b, [['sent'], ['received']], 1],
    [b, 'accept', a, [['accepted'], ['accepted']], 1],
    [a, 'remove', b, [[], []], 0],
    [a, 'request', b, [['sent'], ['received']], 1],
    [b, 'decline', a, [['sent'], []], 0],
  ]) {
    for (const _ of [1, 2]) must(await act(who, action, other));
    expect([await statesOf(a), await statesOf(b)], action).toEqual(states);
    expect((await other.ask(listAlerts)).alerts, action).toHaveLength(alertCount);
  }
});

test('a comment, place or review that is sent again is there once, as last written', async () => {
  const mina = await member(server);
  const place = placeInput();
  const comment = { id: randomUUID(), postId: await mina.post() };
  const review = { id: randomUUID(), placeId: place.id, text: '' };
  for (const [words, rating] of [
    ['First', 2],
    ['First', 2],
    ['Edited', 5],
  ]) {
    await mina.ask(saveComment, { ...comment, body: words });
    await mina.ask(savePlace, { ...place, name: words });
    await mina.ask(saveReview, { ...review, rating });
  }
  const post = { id: comment.postId };
  expect((await mina.ask(listComments, post)).items).toMatchObject([{ body: 'Edited' }]);
  expect((await mina.ask(getPost, post)).commentCount).toBe(1);
  const { places } = await mina.ask(searchPlaces, { cell: cellOf(place), radiusKm: 1 });
  expect(places).toMatchObject([{ name: 'Edited' }]);
  expect(await mina.ask(getPlace, place)).toMatchObject({ rating: 5, ratingCount: 1 });
});
