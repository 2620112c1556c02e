import { randomUUID } from 'node:crypto';
import { listAlerts } from '@doglife/domain/api/alerts';
import {
  blockAuthor,
  deleteContribution,
  getPost,
  listComments,
  listPosts,
  saveComment,
  savePost,
  setLike,
} from '@doglife/domain/api/community';
import { decideCase, reportContent } from '@doglife/domain/api/moderation';
import {
  getPlace,
  listReviews,
  savePlace,
  saveReview,
  searchPlaces,
} from '@doglife/domain/api/places';
import { cellOf } from '@doglife/domain/geo/cell';
import { METRES_PER_DEGREE } from '@doglife/domain/geo/position';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { member, members, moderator, placeInput, postInput } from '../support/community';
import { ownerWithDog } from '../support/requests';
import { startServer } from '../support/server';
import { withPhoto } from '../support/social';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

test('the rules come first, a retry never doubles a post, and a late one does not bring it back', async () => {
  expect((await (await ownerWithDog(server)).api.call(savePost, postInput())).problem.code).toBe(
    'rules-not-accepted',
  );
  const [mina, input] = [await member(server), postInput({ boardId: 'pug' })];
  await Promise.all([1, 2, 3].map(() => mina.ask(savePost, input)));
  expect((await mina.ask(listPosts, { boardId: 'pug' })).items).toMatchObject([
    { id: input.id, isMine: true },
  ]);
  await mina.comment(input.id, 'Regrettable');
  await mina.ask(deleteContribution, input);
  expect((await mina.api.call(savePost, input)).problem.code).toBe('not-found');
  expect(JSON.stringify(await server.dump())).not.toContain('Regrettable');
});

test('title search matches substrings in any case and accent, takes % and _ as letters, and follows edits', async () => {
  const mina = await member(server);
  const titles = [
    '물설사가 멈추지 않아요',
    'CAFÉ near the river',
    '100% kibble',
    '1000 kibbles',
    'a_b!',
    'axb',
    '사설 보호소',
  ];
  const ids = [];
  for (const title of titles) ids.push(await mina.post({ title, boardId: 'food' }));
  const found = async (query) =>
    (await mina.ask(listPosts, { query, boardId: 'food' })).items
      .map(({ title }) => titles.indexOf(title))
      .sort();
  expect(
    await Promise.all(['설사', '설', 'cafe N', '0% k', '%', 'a_b!', "'; --", 'kibble'].map(found)),
  ).toEqual([[0], [0, 6], [1], [2], [2], [4], [], [2, 3]]);
  await mina.ask(savePost, postInput({ id: ids[0], boardId: 'food', title: 'axb' }));
  expect([await found('설사'), await found('axb')]).toEqual([[], [5, 5]]);
});

test.each(['', 'paged'])('pages skip and repeat nothing, with the query %j', async (query) => {
  const [mina, boardId] = [await member(server), query ? 'beagle' : 'boxer'];
  const ids = await Promise.all(
    Array.from({ length: 45 }, () => mina.post({ boardId, title: 'Paged' })),
  );
  const seen = [];
  for (let after; after !== null;) {
    const page = await mina.ask(listPosts, { boardId, query, after });
    seen.push(...page.items.map(({ id }) => id));
    after = page.next;
  }
  expect(seen.sort()).toEqual(ids.sort());
});

test('counts and ratings stay exact under concurrent likes, comments, reviews, hides and deletions', async () => {
  const [[author, ...others], judge] = [await members(server, 9), await moderator(server)];
  const [postId, placeId] = [await author.post(), await author.place()];
  await Promise.all(
    others.map(async (other, index) => {
      const review = () =>
        other.ask(saveReview, { id: randomUUID(), placeId, rating: 1 + (index % 5), text: '' });
      const like = (isLiked) => other.ask(setLike, { id: postId, isLiked });
      const [comment, { id: reviewId }] = await Promise.all([
        other.comment(postId),
        review(),
        review(),
        like(true),
        like(true),
        other.comment(postId),
      ]);
      const targets = [
        { type: 'comment', id: comment },
        { type: 'review', id: reviewId },
      ];
      if (index % 4 === 0)
        await Promise.all([
          like(false),
          like(false),
          ...targets.map((target) => other.ask(deleteContribution, target)),
        ]);
      if (index % 4 !== 1 && index % 4 !== 2) return;
      for (const target of targets) {
        await author.ask(reportContent, { ...target, reason: 'spam' });
        await Promise.all([1, 2].map(() => judge.ask(decideCase, { ...target, decision: 'hide' })));
        if (index % 4 === 2) await judge.ask(decideCase, { ...target, decision: 'restore' });
      }
    }),
  );
  expect(await author.ask(getPost, { id: postId })).toMatchObject({
    likeCount: 6,
    commentCount: 12,
  });
  expect((await author.ask(listComments, { id: postId })).items).toHaveLength(12);
  expect(
    (await author.ask(listReviews, { id: placeId })).items.map(({ rating }) => rating).sort(),
  ).toEqual([2, 3, 3, 4]);
  expect(await author.ask(getPlace, { id: placeId })).toMatchObject({ rating: 3, ratingCount: 4 });
});

test("a comment alerts the post's author once, and a block hides both owners' words from each other", async () => {
  const [mina, joon] = await members(server, 2);
  const postId = await mina.post();
  const comment = { id: randomUUID(), postId, body: 'Hello' };
  for (const _ of [1, 2]) await joon.ask(saveComment, comment);
  await mina.comment(postId, 'Mine');
  expect((await mina.ask(listAlerts)).alerts).toMatchObject([{ type: 'comment', postId }]);

  await mina.ask(blockAuthor, comment);
  expect((await mina.ask(listComments, { id: postId })).items).toMatchObject([{ body: 'Mine' }]);
  expect((await mina.ask(listAlerts)).alerts).toEqual([]);
  expect((await joon.api.call(saveComment, { ...comment, id: randomUUID() })).problem.code).toBe(
    'not-found',
  );
});

test("a post cannot take over someone else's post, or an entry's photos by its id", async () => {
  const [mina, joon] = await members(server, 2);
  const entry = await withPhoto(mina, (photo) => mina.entry({ photos: [photo] }));
  expect((await joon.api.call(savePost, postInput({ id: await mina.post() }))).problem.code).toBe(
    'not-found',
  );
  expect(
    (await joon.api.call(savePost, postInput({ photos: entry.fields.photos }))).problem.code,
  ).toBe('photo-not-yours');
  await joon.post({ id: entry.recordId });
  expect((await mina.api.downloadPhoto(entry.photoId, 'full')).ok).toBe(true);
});

test.each([
  [-16.8, 179.9995],
  [0, 30],
  [78.2, 15.6],
])(
  'a search from %d, %d finds what is within its radius, and only the adder corrects a place',
  async (lat, lng) => {
    const [mina, joon] = await members(server, 2);
    const east = (metres) => ({
      lat,
      lng: ((lng + metres / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180) + 540) % 360) - 180,
    });
    const [near, far] = [await mina.place(east(990)), await mina.place(east(-2900))];
    const found = async (radiusKm) =>
      (await joon.ask(searchPlaces, { cell: cellOf({ lat, lng }), radiusKm })).places;
    expect(await found(1)).toMatchObject([
      { id: near, rating: null, nickname: null, sizeLimit: null },
    ]);
    expect((await found(3)).map(({ id }) => id)).toEqual([near, far]);
    expect((await joon.api.call(savePlace, placeInput({ id: near }))).ok).toBe(false);
    await mina.place({ id: near, ...east(990), name: 'Corrected' });
    expect(await found(1)).toMatchObject([{ name: 'Corrected' }]);
  },
);
