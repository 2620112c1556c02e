import { photosOf } from '@doglife/domain/records/kinds';
import { FORMER_MEMBER } from '@doglife/domain/records/rescue';
import { touchPartsWithPhoto } from '../backup/tables';
import type { Journal } from '../journal';
import { photoFileName, writePhotoFiles } from '../photos/files';
import { privateRecordsOf } from '../records/private-records';
import type { Portable } from '../records/take-in';
import { LIST, type Transaction } from '../store/database';
import { readShared } from '../sync/replay';
import { type Part, photoName } from './format';
import { type Merging, ownId, readChecked } from './merging';
import { stopWith } from './stopped';

/** Holds the photos whose records have yet to be merged, so that an interruption keeps them. */
const HOLDER = 'archive';

/** Stores the part's photos of those records that were not deleted, and returns their ids. */
export async function bringPhotos(
  merging: Merging,
  part: Part,
  records: Portable[],
): Promise<string[]> {
  const { journal, progress, report } = merging;
  const wantedIds = await wantedPhotoIds(journal, records);
  const photos = Object.entries(part.photos)
    .map(([id, hash]) => ({ name: photoName(id), id: ownId(merging, id), hash }))
    .filter(({ id }) => wantedIds.has(id));
  const ids = photos.map(({ id }) => id);
  await journal.write((tx) =>
    tx.run('INSERT OR IGNORE INTO photo_holders SELECT ?, value FROM json_each(?)', [
      HOLDER,
      JSON.stringify(ids),
    ]),
  );
  for (const [index, photo] of photos.entries()) {
    if (await journal.files.has(photoFileName(photo.id, 'full'))) continue;
    const files = await readChecked(merging, photo, async (full) => {
      const smaller = await journal.shrink(full);
      return smaller && { ...smaller, full };
    });
    if (!files) continue;
    await writePhotoFiles(journal, photo.id, files).catch(stopWith('disk-full'));
    progress.photos++;
    report(index / photos.length);
  }
  return ids;
}

/** Hands the photos over to their records, in the transaction that merges those. */
export async function settlePhotos(tx: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const list = [JSON.stringify(ids)];
  await tx.run('DELETE FROM photo_holders WHERE holder_id = ?', [HOLDER]);
  // As if sent: the next sync then says which of them the server lacks.
  await tx.run(
    `INSERT OR IGNORE INTO uploads (photo_id, sent)
     SELECT photo_id, 1 FROM photo_holders h JOIN records r ON r.id = h.holder_id
     WHERE photo_id IN ${LIST} AND NOT r.is_private`,
    list,
  );
  // A record that came before its photo was backed up without it.
  await tx.run(touchPartsWithPhoto(`IN ${LIST}`), list);
  tx.changed('outbox', 'entry');
}

async function wantedPhotoIds(journal: Journal, records: Portable[]): Promise<Set<string>> {
  const pictured = records.filter(({ fields }) => photosOf(fields).length > 0);
  const ids = pictured.map(({ id }) => id);
  const shared = [...(await readShared(journal, ids)).values()].filter(
    ({ authorId }) => authorId !== FORMER_MEMBER,
  );
  const deletedIds = new Set(
    [...shared, ...(await privateRecordsOf(journal, ids))].flatMap(({ id, fields }) =>
      fields ? [] : id,
    ),
  );
  return new Set(
    pictured.flatMap(({ id, fields }) =>
      deletedIds.has(id) ? [] : photosOf(fields).map((photo) => photo.id),
    ),
  );
}
