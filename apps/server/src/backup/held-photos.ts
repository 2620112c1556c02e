import type { Db, Tables } from '../db/db';
import { discardPhotoFiles, photoFileNames } from '../photos/files';
import { dropUnnamedPhotos } from '../photos/links';
import type { Services } from '../services';

const HELD_MS = 180 * 86_400_000;

/**
 * Keeps the photos that are newer than a backup, for the phones that will bring their records
 * back: the files here may be the only ones. Nobody can fetch a photo that no record names.
 */
export async function holdPhotos(
  tx: Db,
  { files, now }: Services,
  photos: Tables['photos'][],
): Promise<void> {
  for (const photo of photos) {
    const key = photo.storage_key ?? '';
    const owner = await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', photo.owner_id)
      .executeTakeFirst();
    const sizes = await Promise.all(photoFileNames(key).map((name) => files.get(name)));
    const held =
      owner &&
      sizes.every(Boolean) &&
      (await tx
        .insertInto('photos')
        .values(photo)
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet({ storage_key: key, bytes: photo.bytes })
            .where('photos.storage_key', 'is', null),
        )
        .returning('id')
        .executeTakeFirst());
    // The backup may have caught its upload half done.
    await tx.deleteFrom('discarded_photos').where('storage_key', '=', key).execute();
    if (!held) await discardPhotoFiles(tx, [key], now());
    else
      await tx
        .insertInto('held_photos')
        .values({ id: photo.id, ends_at: now() + HELD_MS })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
  }
}

export function releaseHeldPhotos({ db, now }: Services): Promise<void> {
  return db.transaction().execute(async (tx) => {
    const ended = await tx
      .deleteFrom('held_photos')
      .where('ends_at', '<=', now())
      .returning('id')
      .execute();
    await dropUnnamedPhotos(
      tx,
      ended.map(({ id }) => id),
      now(),
    );
  });
}
