import type { Kind } from '@doglife/domain/records/kinds';
import type { Journal } from '../journal';
import { privateRecordsOf, revise, storePrivateRecords } from '../records/private-records';
import { rebuild } from '../records/rebuild';
import { deleteRecord, type Saved } from '../records/write';
import { purgeQueued } from '../sync/outbox';

export interface DogDeletion {
  /** The user's own records that have no other dog, and go with this one. */
  deleted: Partial<Record<Kind, number>>;
  deletedPhotos: number;
  /** Entries and walks that stay, with their other dogs or with the member who wrote them. */
  kept: number;
}

const OF_DOG = 'record_dogs d JOIN records r ON r.id = d.record_id WHERE d.dog_id = ?';
const GOES_WITH_DOG = "r.author_id = ? AND json_array_length(r.fields, '$.dogIds') = 1";

/** The counts for the confirmation. */
export async function previewDogDeletion(journal: Journal, dogId: string): Promise<DogDeletion> {
  const groups = await journal.all<{ kind: Kind; goes: number; count: number; photos: number }>(
    `SELECT d.kind, ${GOES_WITH_DOG} AS goes, count(*) AS count, sum(d.photo_count) AS photos
     FROM ${OF_DOG} GROUP BY 1, 2`,
    [journal.userId, dogId],
  );
  const preview: DogDeletion = { deleted: {}, deletedPhotos: 0, kept: 0 };
  for (const { kind, goes, count, photos } of groups) {
    if (goes) {
      preview.deleted[kind] = count;
      preview.deletedPhotos += photos;
    } else if (kind === 'entry' || kind === 'walk') preview.kept += count;
  }
  return preview;
}

/** One mutation: the server takes the dog out of the shared records, and this the private ones. */
export function deleteDog(journal: Journal, dogId: string): Promise<Saved> {
  return journal.write(async (tx) => {
    const rows = await tx.all<{ id: string }>(`SELECT r.id FROM ${OF_DOG} AND ${GOES_WITH_DOG}`, [
      dogId,
      tx.userId,
    ]);
    const deleted = await deleteRecord(tx, 'dog', dogId);
    if (!deleted.ok) return deleted;

    const ids = rows.map(({ id }) => id);
    const privates = await privateRecordsOf(tx, ids);
    await storePrivateRecords(
      tx,
      privates.map((record) => revise(tx, record, null)),
    );
    await purgeQueued(tx, ids);
    await rebuild(tx, ids);
    return deleted;
  });
}
