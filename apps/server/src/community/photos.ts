import { type Fields, photosOf } from '@doglife/domain/records/kinds';
import type { Db } from '../db/db';
import { relinkPhotos } from '../photos/links';
import type { Services } from '../services';
import { lockRow, rowOf } from './rows';

/** Among the holders of photos. Apart from records' ids, which a caller could otherwise take over. */
export const HOLDER_PREFIX = 'contribution:';

/** Makes a contribution hold the photos of these fields and no others. Tells whether files wait to be swept. */
export const linkPhotos = (
  tx: Db,
  id: string,
  fields: Fields | null,
  authorId: string,
  now: number,
) => relinkPhotos(tx, [{ id: HOLDER_PREFIX + id, fields }], authorId, now);

/** After a restore, for photos that the author had taken out since. */
export function removePhotos({ db, now }: Services, id: string, photoIds: string[]): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const row = await lockRow(tx, id);
    if (!row || row.state === 'deleted') return;
    const before = JSON.parse(row.fields) as Fields;
    const after = {
      ...before,
      photos: photosOf(before).filter((photo) => !photoIds.includes(photo.id)),
    };
    const { fields, excerpt } = rowOf({ ...row, parentId: row.parent_id, fields: after }, null, 0);
    await tx.updateTable('contributions').set({ fields, excerpt }).where('id', '=', id).execute();
    await linkPhotos(tx, id, after, row.author_id ?? '', now());
  });
}
