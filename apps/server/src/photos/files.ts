import { PhotoSize } from '@doglife/domain/photo';
import { type Db, inParts } from '../db/db';
import type { Services } from '../services';

export type PhotoFiles = Record<PhotoSize, Uint8Array<ArrayBuffer>>;

export const photoFileName = (key: string, size: PhotoSize): string =>
  `photos/${key.slice(0, 2)}/${key}.${size}.jpg`;

export const photoFileNames = (key: string): string[] =>
  PhotoSize.options.map((size) => photoFileName(key, size));

/** Notes files to remove, in the transaction that stops naming them, so that no crash forgets them. */
export async function discardPhotoFiles(tx: Db, keys: string[], dueAt: number): Promise<void> {
  for (const part of inParts(keys)) {
    await tx
      .insertInto('discarded_photos')
      .values(part.map((key) => ({ storage_key: key, due_at: dueAt })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Removes the files that are due. While the store is away, they wait for the next sweep. */
export async function sweepPhotoFiles({ db, files, log, now }: Services): Promise<void> {
  for (;;) {
    const due = await db
      .selectFrom('discarded_photos')
      .select('storage_key')
      .where('due_at', '<=', now())
      .limit(16)
      .execute();
    const keys = due.map((row) => row.storage_key);
    if (keys.length === 0) return;
    const removals = await Promise.allSettled(
      keys.flatMap(photoFileNames).map((name) => files.remove(name)),
    );
    if (removals.some(({ status }) => status === 'rejected'))
      return log.warn('photo files were not removed');
    await db.deleteFrom('discarded_photos').where('storage_key', 'in', keys).execute();
  }
}
