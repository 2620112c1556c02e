import type { Fields } from '@doglife/domain/records/kinds';
import { photosOf } from '@doglife/domain/records/kinds';
import { foldForSearch } from '@doglife/domain/text';
import { raiseCommentAlert } from '../alerts/alerts';
import type { Viewer } from '../auth/sign-ins';
import type { Db } from '../db/db';
import { overLimit } from '../http/rate-limit';
import { notFound, Refusal } from '../http/refusal';
import { flagListedWords } from '../moderation/word-list';
import { readPhotos, relinkPhotos } from '../photos/links';
import type { Services } from '../services';
import { hasParentRow, readSeen } from './read';
import type { ContributionRow } from './tables';
import { reindexTitle } from './titles';
import { sweepPhotoFiles } from '../photos/files';
import type { PostFields } from '@doglife/domain/api/community';
import { excerptOf } from './feed';

export interface Contribution extends Pick<ContributionRow, 'id' | 'kind'> {
  parentId: string;
  fields: Fields & { title?: string; rating?: number; lat?: number; lng?: number };
}

/** Among the holders of photos. Apart from records' ids, which a caller could otherwise take over. */
export const HOLDER_PREFIX = 'contribution:';

export function rowOf(
  { id, kind, parentId, fields }: Contribution,
  authorId: string | null,
  now: number,
): ContributionRow {
  return {
    id,
    kind,
    parent_id: parentId,
    author_id: authorId,
    state: 'shown',
    fields: JSON.stringify(fields),
    excerpt: kind === 'post' ? excerptOf(fields as PostFields) : null,
    created_at: now,
    sort_key: String(now).padStart(14, '0') + id.replaceAll('-', ''),
    child_count: 0,
    rating_sum: 0,
    like_count: 0,
    rating: fields.rating ?? null,
    folded_title: fields.title === undefined ? null : foldForSearch(fields.title),
    lat: fields.lat ?? null,
    lng: fields.lng ?? null,
    external_id: null,
  };
}

/** A post or place is always locked before its comments or reviews, so that counts stay exact. */
export function lockRow(tx: Db, id: string): Promise<ContributionRow | undefined> {
  return tx
    .updateTable('contributions')
    .set((row) => ({ state: row.ref('state') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

async function recount(tx: Db, child: ContributionRow) {
  if (!hasParentRow(child)) return;
  const { count, sum } = await tx
    .selectFrom('contributions')
    .select((eb) => [
      eb.fn.countAll<number>().as('count'),
      eb.fn.sum<number | null>('rating').as('sum'),
    ])
    .where('parent_id', '=', child.parent_id)
    .where('kind', '=', child.kind)
    .where('state', '=', 'shown')
    .executeTakeFirstOrThrow();
  await tx
    .updateTable('contributions')
    .set({ child_count: count, rating_sum: sum ?? 0 })
    .where('id', '=', child.parent_id)
    .execute();
}

/** Hides or restores. What is deleted stays so. */
export async function setState(
  tx: Db,
  row: ContributionRow,
  state: ContributionRow['state'],
): Promise<void> {
  if (hasParentRow(row)) await lockRow(tx, row.parent_id);
  await tx
    .updateTable('contributions')
    .set({ state })
    .where('id', '=', row.id)
    .where('state', '!=', 'deleted')
    .execute();
  await recount(tx, row);
}

/** Creates it, or replaces the viewer's own. Either is safe to repeat. */
export async function saveContribution(services: Services, viewer: Viewer, given: Contribution) {
  const { db, now, wakeups } = services;

  const limited = await overLimit(services, 'contributions', viewer.id);
  if (limited) return limited;

  const photoIds = photosOf(given.fields).map(({ id }) => id);
  const saved = await db.transaction().execute(async (tx) => {
    // The update locks the user, so nothing lands after the deletion of their account.
    const user = await tx
      .updateTable('users')
      .set((row) => ({ role: row.ref('role') }))
      .where('id', '=', viewer.id)
      .where('suspended', '=', 0)
      .returning('accepted_rules')
      .executeTakeFirst();
    if (!user?.accepted_rules)
      return new Refusal(403, 'rules-not-accepted', 'Accept the community rules first.');
    const photos = await readPhotos(tx, photoIds);
    if ([...photos.values()].some(({ ownerId }) => ownerId !== viewer.id))
      return new Refusal(403, 'photo-not-yours', 'A photo belongs to another account.');
    const row = await upsert(tx, viewer, given, now());
    if (!row) return notFound();
    const hasUnusedFiles = await relinkPhotos(
      tx,
      [{ id: HOLDER_PREFIX + row.id, fields: given.fields }],
      viewer.id,
      now(),
    );
    return {
      id: row.id,
      hasUnusedFiles,
      missingPhotoIds: photoIds.filter((id) => !photos.get(id)?.isStored),
      told: row.told,
    };
  });
  if (saved instanceof Refusal) return saved;

  if (saved.hasUnusedFiles) await sweepPhotoFiles(services);
  await flagListedWords(services, { type: given.kind, id: saved.id }, given.fields);
  if (saved.told) for (const topic of [saved.told, 'push']) wakeups.emit(topic);
  return { id: saved.id, missingPhotoIds: saved.missingPhotoIds };
}

/** `told` is the user who got an alert for it. */
async function upsert(
  tx: Db,
  viewer: Viewer,
  given: Contribution,
  now: number,
): Promise<{ id: string; told?: string } | null> {
  const parent = hasParentRow(given) ? await lockRow(tx, given.parentId) : undefined;
  if (
    hasParentRow(given) &&
    !(await readSeen(tx, viewer, given.parentId, given.kind === 'comment' ? 'post' : 'place'))
  )
    return null;
  // An owner has one review of a place, whichever device wrote it.
  const review =
    given.kind === 'review'
      ? await selectOwnReview(tx, viewer, given.parentId).executeTakeFirst()
      : undefined;
  const row = rowOf({ ...given, id: review?.id ?? given.id }, viewer.id, now);

  const isNew = await tx
    .insertInto('contributions')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  const before = isNew ? undefined : await lockRow(tx, row.id);
  if (!isNew) {
    const isMoved = !!parent && before?.parent_id !== parent.id;
    if (
      before?.author_id !== viewer.id ||
      before.kind !== row.kind ||
      before.state === 'deleted' ||
      isMoved
    )
      return null;
    const { parent_id, fields, excerpt, rating, folded_title, lat, lng } = row;
    await tx
      .updateTable('contributions')
      .set({ parent_id, fields, excerpt, rating, folded_title, lat, lng })
      .where('id', '=', row.id)
      .execute();
  }
  await reindexTitle(tx, (before ?? row).sort_key, before?.folded_title ?? null, row.folded_title);
  await recount(tx, row);

  const told =
    isNew && row.kind === 'comment' && parent?.author_id !== viewer.id ? parent?.author_id : null;
  if (told)
    await raiseCommentAlert(tx, {
      userId: told,
      postId: row.parent_id,
      commentId: row.id,
      nickname: viewer.nickname ?? '',
      at: now,
    });
  return { id: row.id, told: told ?? undefined };
}

export const selectOwnReview = (db: Db, viewer: Viewer, placeId: string) =>
  db
    .selectFrom('contributions')
    .selectAll()
    .where('author_id', '=', viewer.id)
    .where('parent_id', '=', placeId)
    .where('kind', '=', 'review')
    .where('state', '!=', 'deleted');
