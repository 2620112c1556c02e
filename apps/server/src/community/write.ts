import { type Fields, photosOf } from '@doglife/domain/records/kinds';
import { lockUser } from '../accounts/lock-user';
import { raiseCommentAlert } from '../alerts/alerts';
import type { Viewer } from '../auth/sign-ins';
import { deciding } from '../backup/privacy-log';
import type { Db } from '../db/db';
import { overLimit } from '../http/rate-limit';
import { notFound, Refusal } from '../http/refusal';
import { flagListedWords } from '../moderation/word-list';
import { sweepPhotoFiles } from '../photos/files';
import { readPhotos } from '../photos/links';
import type { Services } from '../services';
import { linkPhotos } from './photos';
import { hasParentRow, readSeen, selectOwnReview } from './read';
import { type Contribution, lockRow, recount, rowOf } from './rows';
import { reindexTitle } from './titles';

const photoIdsOf = (fields: Fields) => photosOf(fields).map(({ id }) => id);

/** Creates it, or replaces the viewer's own. Either is safe to repeat. */
export async function saveContribution(services: Services, viewer: Viewer, given: Contribution) {
  const { now, wakeups } = services;

  const limited = await overLimit(services, 'contributions', viewer.id);
  if (limited) return limited;

  const photoIds = photoIdsOf(given.fields);
  const saved = await deciding(services, async (tx, decide) => {
    // Locked, so that nothing lands after the deletion of the account.
    const user = await lockUser(tx, viewer.id);
    if (!user?.accepted_rules || user.suspended)
      return new Refusal(403, 'rules-not-accepted', 'Accept the community rules first.');
    const photos = await readPhotos(tx, photoIds);
    if ([...photos.values()].some(({ ownerId }) => ownerId !== viewer.id))
      return new Refusal(403, 'photo-not-yours', 'A photo belongs to another account.');
    const row = await upsert(tx, viewer, given, now());
    if (!row) return notFound();
    const removedIds = row.oldPhotoIds.filter((id) => !photoIds.includes(id));
    if (removedIds.length > 0) decide({ type: 'photos-removed', id: row.id, photoIds: removedIds });
    return {
      id: row.id,
      hasUnusedFiles: await linkPhotos(tx, row.id, given.fields, viewer.id, now()),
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
): Promise<{ id: string; told?: string; oldPhotoIds: string[] } | null> {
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
  const oldPhotoIds = photoIdsOf(JSON.parse(before?.fields ?? '{}') as Fields);
  return { id: row.id, told: told ?? undefined, oldPhotoIds };
}
