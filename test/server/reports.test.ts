import { randomUUID } from 'node:crypto';
import { listComments } from '@doglife/domain/api/community';
import { decideCase, listCases, reportContent } from '@doglife/domain/api/moderation';
import { reportPresence, searchNeighbourhood } from '@doglife/domain/api/neighbours';
import { listReviews, saveReview, searchPlaces } from '@doglife/domain/api/places';
import { sync } from '@doglife/domain/api/sync';
import { cellOf } from '@doglife/domain/geo/cell';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { member, members, moderator } from '../support/community';
import { startServer } from '../support/server';

let server, readers, judge;
beforeAll(async () => {
  server = await startServer();
  [readers, judge] = [await members(server, 4), await moderator(server)];
});
afterAll(() => server.close());

const report = (reporter, target) =>
  reporter.api.call(reportContent, { ...target, reason: 'spam' });

/** Each writes one, and returns its id with the list that holds it. */
const WRITERS = {
  async comment(author) {
    const id = await author.post();
    return [await author.comment(id), async (as) => (await as.ask(listComments, { id })).items];
  },
  async review(author) {
    const id = await author.place();
    const review = { id: randomUUID(), placeId: id, rating: 1, text: '' };
    await author.ask(saveReview, review);
    return [review.id, async (as) => (await as.ask(listReviews, { id })).items];
  },
  async place(author) {
    const at = { lat: -20, lng: 20 };
    const search = { cell: cellOf(at), radiusKm: 1 };
    return [await author.place(at), async (as) => (await as.ask(searchPlaces, search)).places];
  },
};

test.each(Object.keys(WRITERS))(
  'three reports, none by its author, hide a %s until it is restored',
  async (type) => {
    const author = await member(server);
    const [id, listFor] = await WRITERS[type](author);
    expect((await report(author, { type, id })).problem.code).toBe('not-found');
    for (const index of [0, 0, 1]) await report(readers[index], { type, id });
    expect(await listFor(readers[3])).toMatchObject([{ id }]);

    await report(readers[2], { type, id });
    expect(await listFor(readers[3])).toEqual([]);
    expect(await listFor(author)).toMatchObject([{ id, isHidden: true }]);

    await judge.ask(decideCase, { type, id, decision: 'restore' });
    expect(await listFor(readers[3])).toMatchObject([{ id, isHidden: false }]);
  },
);

test('a hidden dog leaves the neighbourhood', async () => {
  const [owner, cell] = [await member(server), 'wydm9q'];
  await owner.ask(reportPresence, { cell, join: true });
  expect((await readers[3].ask(searchNeighbourhood, { cell })).dogs).toHaveLength(1);
  for (const reader of readers.slice(0, 3))
    await report(reader, { type: 'dog', id: owner.dog.recordId });
  expect(await readers[3].ask(searchNeighbourhood, { cell })).toEqual({ cells: [], dogs: [] });
});

test('an owner cannot send themselves the moderator role', async () => {
  const owner = await member(server);
  const role = { role: 'moderator' };
  await owner.ask(sync, { mutations: [], cursors: {}, nickname: 'Mina', ...role, account: role });
  expect((await owner.ask(sync, { mutations: [], cursors: {} })).account).toMatchObject({
    nickname: 'Mina',
    role: 'owner',
  });
  expect((await owner.api.call(listCases, {})).problem.code).toBe('not-found');
});
