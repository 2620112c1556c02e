import type { Kind } from '@doglife/domain/records/kinds';
import { fail } from '@doglife/domain/result';
import type { Journal } from '../journal';
import { getRecord } from '../records/read';
import { deleteRecord, isMineToChange, type Saved } from '../records/write';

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

/** The server takes the dog out of the records that it has, and deletes those left with none. */
export function deleteDog(journal: Journal, dogId: string): Promise<Saved> {
  return journal.write(async (tx) => {
    const dog = await getRecord(tx, 'dog', dogId);
    if (dog && !(await isMineToChange(tx, dog))) return fail({ code: 'forbidden' });
    // The server lacks a private record, and may know other dogs for one with unsent changes.
    const unknownToServer = await tx.all<{ id: string; kind: Kind }>(
      `SELECT r.id, r.kind FROM ${OF_DOG} AND ${GOES_WITH_DOG}
         AND (r.is_private OR EXISTS (SELECT 1 FROM outbox WHERE record_id = r.id))`,
      [dogId, tx.userId],
    );
    for (const { kind, id } of unknownToServer) await deleteRecord(tx, kind, id);
    return deleteRecord(tx, 'dog', dogId);
  });
}
