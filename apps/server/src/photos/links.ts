import { photosOf } from '@doglife/domain/records/kinds';
import type { Row } from '@doglife/domain/sync/wire';
import { type Db, inParts } from '../db/db';
import { discardPhotoFiles } from './files';

export async function readPhotos(db: Db, ids: Iterable<string>) {
  const photos = new Map<string, { ownerId: string; isStored: boolean }>();
  for (const part of inParts(new Set(ids))) {
    const rows = await db
      .selectFrom('photos')
      .select(['id', 'owner_id', 'storage_key'])
      .where('id', 'in', part)
      .execute();
    for (const row of rows)
      photos.set(row.id, { ownerId: row.owner_id, isStored: !!row.storage_key });
  }
  return photos;
}

export async function recordIdsNaming(db: Db, photoIds: string[]): Promise<string[]> {
  if (photoIds.length === 0) return [];
  const links = await db
    .selectFrom('record_photos')
    .select('record_id')
    .where('photo_id', 'in', photoIds)
    .execute();
  return links.map((link) => link.record_id);
}

/**
 * Makes the photos' rows follow these records: a photo named for the first time becomes the
 * writer's, and one that no record names any more goes. Tells whether files wait to be swept.
 */
export async function relinkPhotos(
  tx: Db,
  rows: Pick<Row, 'id' | 'fields'>[],
  writerId: string,
  now: number,
): Promise<boolean> {
  const released = new Set<string>();
  for (const part of inParts(rows.map(({ id }) => id))) {
    const old = await tx
      .deleteFrom('record_photos')
      .where('record_id', 'in', part)
      .returning('photo_id')
      .execute();
    for (const link of old) released.add(link.photo_id);
  }
  const links = rows.flatMap((row) =>
    photosOf(row.fields).map(({ id }) => ({ photo_id: id, record_id: row.id })),
  );
  for (const part of inParts(links)) {
    const claims = part.map(({ photo_id: id }) => ({
      id,
      owner_id: writerId,
      bytes: 0,
      created_at: now,
    }));
    await tx
      .insertInto('photos')
      .values(claims)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await tx.insertInto('record_photos').values(part).execute();
    for (const link of part) released.delete(link.photo_id);
  }

  return dropUnnamedPhotos(tx, released, now);
}

export async function dropUnnamedPhotos(
  tx: Db,
  ids: Iterable<string>,
  now: number,
): Promise<boolean> {
  const keys: string[] = [];
  for (const part of inParts(ids)) {
    const dropped = await tx
      .deleteFrom('photos')
      .where('id', 'in', part)
      .where((eb) =>
        eb.not(
          eb.exists(
            eb
              .selectFrom('record_photos')
              .select('photo_id')
              .whereRef('photo_id', '=', 'photos.id'),
          ),
        ),
      )
      .returning('storage_key')
      .execute();
    keys.push(...dropped.flatMap((photo) => photo.storage_key ?? []));
  }
  await discardPhotoFiles(tx, keys, now);
  return keys.length > 0;
}
