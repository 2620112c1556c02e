import {
  acceptRules,
  blockAuthor,
  deleteContribution,
  getPost,
  listComments,
  listPosts,
  type Post,
  type PostFields,
  saveComment,
  savePost,
  setLike,
} from '@doglife/domain/api/community';
import type { Viewer } from '../auth/sign-ins';
import { blockUser } from '../friends/block';
import { notFound } from '../http/refusal';
import { JSON_TYPE, route } from '../http/route';
import { cardOf, readDog } from '../neighbours/dogs';
import { reachOf, sightOf } from '../neighbours/sight';
import type { Services } from '../services';
import { readFeed } from './feed';
import { changeLike } from './likes';
import { readPage, readSeen, type Seen, selectSeen, shownAs } from './read';
import { removeContribution } from './remove';
import { lockRow } from './rows';
import { saveContribution } from './write';

function postOf(row: Seen, viewer: Viewer): Post {
  const { dogId: _, ...post } = shownAs<StoredPost>(row, viewer);
  return { ...post, likeCount: row.like_count, commentCount: row.child_count };
}

type StoredPost = PostFields & { dogId: string | null };

async function dogOf({ db, now }: Services, row: Seen, viewer: Viewer) {
  const { dogId } = JSON.parse(row.fields) as StoredPost;
  const dog = dogId && (await readDog(db, dogId));
  if (!dog || dog.keeperId !== row.author_id) return null;
  return reachOf(await sightOf(db, viewer.id), dog) ? cardOf(dog, now()) : null;
}

export const communityRoutes = [
  route(acceptRules, async ({ viewer, services: { db } }) => {
    await db.updateTable('users').set({ accepted_rules: 1 }).where('id', '=', viewer.id).execute();
    return {};
  }),

  route(listPosts, async ({ input, viewer, services, c }) =>
    c.body(await readFeed(services.db, viewer.id, input), 200, JSON_TYPE),
  ),

  route(getPost, async ({ input: { id }, viewer, services }) => {
    const { db } = services;
    const row = await readSeen(db, viewer, id, 'post');
    const like = await db
      .selectFrom('likes')
      .select('post_id')
      .where('post_id', '=', id)
      .where('user_id', '=', viewer.id)
      .executeTakeFirst();
    return row
      ? { ...postOf(row, viewer), isLiked: !!like, dog: await dogOf(services, row, viewer) }
      : notFound();
  }),

  route(savePost, ({ input: { id, ...fields }, viewer, services }) =>
    saveContribution(services, viewer, { id, kind: 'post', parentId: fields.boardId, fields }),
  ),

  route(setLike, ({ input: { id, isLiked }, viewer, services: { db } }) =>
    db.transaction().execute(async (tx) => {
      await lockRow(tx, id);
      if (!(await readSeen(tx, viewer, id, 'post'))) return notFound();
      await changeLike(tx, id, viewer.id, isLiked);
      return {};
    }),
  ),

  route(listComments, async ({ input: { id, after }, viewer, services: { db } }) => {
    if (!(await readSeen(db, viewer, id, 'post'))) return notFound();
    const comments = selectSeen(db, viewer)
      .where('c.parent_id', '=', id)
      .where('c.kind', '=', 'comment');
    return readPage(comments, 'asc', after, (row) => shownAs<{ body: string }>(row, viewer));
  }),

  route(saveComment, ({ input: { id, postId, body }, viewer, services }) =>
    saveContribution(services, viewer, { id, kind: 'comment', parentId: postId, fields: { body } }),
  ),

  route(
    deleteContribution,
    async ({ input, viewer, services }) =>
      (await removeContribution(services, viewer.id, input.id)) ?? {},
  ),

  route(blockAuthor, async ({ input, viewer, services }) => {
    const row = await readSeen(services.db, viewer, input.id);
    if (!row?.author_id || row.author_id === viewer.id || row.kind === 'place') return notFound();
    await blockUser(services, viewer, row.author_id, { name: row.nickname ?? '', named: 'owner' });
    return {};
  }),
];
