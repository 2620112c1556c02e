import type { Fields } from '@doglife/domain/records/kinds';
import { FORMER_MEMBER } from '@doglife/domain/records/rescue';
import { deciding } from '../backup/privacy-log';
import type { Db } from '../db/db';
import { notFound, type Refusal } from '../http/refusal';
import { sweepPhotoFiles } from '../photos/files';
import type { Services } from '../services';
import { changeLike } from './likes';
import { linkPhotos } from './photos';
import { lockRow, setState } from './rows';
import type { ContributionRow } from './tables';
import { reindexTitle } from './titles';

/** A post takes its comments and likes along. */
async function wipe(tx: Db, row: ContributionRow) {
  const { id } = row;
  await setState(tx, row, 'deleted');
  await reindexTitle(tx, row.sort_key, (await lockRow(tx, id))?.folded_title ?? null, null);
  await tx
    .updateTable('contributions')
    .set({
      state: 'deleted',
      fields: '{}',
      excerpt: null,
      folded_title: null,
      rating: null,
      child_count: 0,
      like_count: 0,
    })
    .where((eb) => eb('id', '=', id).or('parent_id', '=', id))
    .execute();
  await tx.deleteFrom('likes').where('post_id', '=', id).execute();
  await tx
    .deleteFrom('alerts')
    .where((eb) => eb('subject_id', '=', id).or('source_id', '=', id))
    .execute();
}

/** Safe to repeat. */
export async function removeContribution(
  services: Services,
  userId: string,
  id: string,
): Promise<Refusal | null> {
  const { db, now } = services;
  const row = await db
    .selectFrom('contributions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (row?.author_id !== userId || row.kind === 'place') return notFound();
  const hasUnusedFiles = await deciding(services, async (tx, decide) => {
    await wipe(tx, row);
    decide({ type: 'contribution-deleted', userId, id });
    return linkPhotos(tx, id, null, userId, now());
  });
  if (hasUnusedFiles) await sweepPhotoFiles(services);
  return null;
}

/** Of all that a user wrote and liked, only their places' facts stay. */
export async function eraseContributions({ db, now }: Services, userId: string): Promise<void> {
  const rows = await db
    .selectFrom('contributions')
    .selectAll()
    .where('author_id', '=', userId)
    .execute();
  for (const row of rows) {
    await db.transaction().execute(async (tx) => {
      if (row.kind !== 'place') await wipe(tx, row);
      const fields =
        row.kind === 'place' ? { ...(JSON.parse(row.fields) as Fields), photos: [] } : {};
      await tx
        .updateTable('contributions')
        .set({ author_id: FORMER_MEMBER, fields: JSON.stringify(fields) })
        .where('id', '=', row.id)
        .execute();
      await linkPhotos(tx, row.id, null, userId, now());
    });
  }
  for (const { post_id } of await db
    .selectFrom('likes')
    .select('post_id')
    .where('user_id', '=', userId)
    .execute()) {
    await db.transaction().execute(async (tx) => {
      await lockRow(tx, post_id);
      await changeLike(tx, post_id, userId, false);
    });
  }
}
