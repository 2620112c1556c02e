import { randomUUID } from 'node:crypto';
import { PhotoSize } from '@doglife/domain/photo';
import type { Viewer } from '../auth/sign-ins';
import type { Db } from '../db/db';
import { isKeptPortrait } from '../households/portraits';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { encodePhoto } from './encode';
import { discardPhotoFiles, photoFileName, sweepPhotoFiles } from './files';

/** Far longer than storing takes. Files that no row has claimed by then are swept. */
const UNATTACHED_MS = 3_600_000;

const gone = () => new Refusal(410, 'gone', 'No saved record names this photo.');

export async function storageOf(db: Db, { config }: Services, userId: string) {
  const { used } = await db
    .selectFrom('photos')
    .select((eb) => eb.fn.sum<number | null>('bytes').as('used'))
    .where('owner_id', '=', userId)
    .executeTakeFirstOrThrow();
  return { usedBytes: used ?? 0, quotaBytes: config.DOGLIFE_QUOTA_MB * 1e6 };
}

/**
 * Takes a photo only for a record that the viewer has saved, or a dog that they keep. The files are
 * stored before the row.
 */
export async function storeUpload(
  services: Services,
  viewer: Viewer,
  id: string,
  read: () => Promise<Buffer | Refusal>,
): Promise<Refusal | null> {
  const { db, now } = services;
  const photo = await db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
  if (!photo || (photo.owner_id !== viewer.id && !(await isKeptPortrait(db, id, viewer.id))))
    return gone();
  if (photo.storage_key) return null;
  const { usedBytes, quotaBytes } = await storageOf(db, services, viewer.id);
  if (usedBytes >= quotaBytes)
    return new Refusal(
      403,
      'over-quota',
      `This account's photos have used its ${quotaBytes / 1e6} MB.`,
    );

  const upload = await read();
  if (upload instanceof Refusal) return upload;
  const files = await encodePhoto(upload);
  if (files instanceof Refusal) return files;

  const key = randomUUID();
  await discardPhotoFiles(db, [key], now() + UNATTACHED_MS);
  await Promise.all(
    PhotoSize.options.map((size) => services.files.put(photoFileName(key, size), files[size])),
  );
  const isStored = await db.transaction().execute(async (tx) => {
    const stored = await tx
      .updateTable('photos')
      .set({
        owner_id: viewer.id,
        storage_key: key,
        bytes: files.full.length + files.medium.length + files.small.length,
      })
      .where('id', '=', id)
      .where('owner_id', '=', photo.owner_id)
      .where('storage_key', 'is', null)
      .returning('id')
      .executeTakeFirst();
    await tx.deleteFrom('discarded_photos').where('storage_key', '=', key).execute();
    // A repeat got there first, or the record was deleted meanwhile.
    if (!stored) await discardPhotoFiles(tx, [key], now());
    return !!stored;
  });
  if (!isStored) await sweepPhotoFiles(services);
  return null;
}
