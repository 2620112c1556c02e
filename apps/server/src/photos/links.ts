import { photosOf } from '@doglife/domain/records/kinds';
import type { Row } from '@doglife/domain/sync/wire';
import { type Db, inParts } from '../db/db';
import { isAmong, packedRows } from '../db/dialect';
import { preparedForList, preparedTogether, shared } from '../db/prepared';
import { discardPhotoFiles } from './files';

export interface PhotoState {
  ownerId: string;
  isStored: boolean;
}

const selectPhotos = shared(
  preparedForList((db, ids) =>
    db
      .selectFrom('photos')
      .select(['id', 'owner_id', 'storage_key'])
      .where(isAmong(db, 'id', ids)),
  ),
);

export async function readPhotos(db: Db, ids: Iterable<string>) {
  const wanted = new Set(ids);
  const photos = new Map<string, PhotoState>();
  if (wanted.size === 0) return photos;
  for (const row of await selectPhotos(db, [...wanted]))
    if (wanted.has(row.id))
      photos.set(row.id, { ownerId: row.owner_id, isStored: !!row.storage_key });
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

const CLAIMS = packedRows({ id: 'text', owner_id: 'text', bytes: 'bigint', created_at: 'bigint' });
const LINKS = packedRows({ photo_id: 'text', record_id: 'text' });

const deleteLinks = preparedForList((db, recordIds) =>
  db
    .deleteFrom('record_photos')
    .where(isAmong(db, 'record_id', recordIds))
    .returning('photo_id'),
);
const claimAndLink = preparedTogether(
  (db, { firstClaims, claims, links }: Record<'firstClaims' | 'claims' | 'links', string>) => [
    db.insertInto('photos').columns(CLAIMS.names).expression(CLAIMS.select(db, firstClaims)),
    db
      .insertInto('photos')
      .columns(CLAIMS.names)
      .expression(CLAIMS.select(db, claims))
      .onConflict((conflict) => conflict.doNothing()),
    db.insertInto('record_photos').columns(LINKS.names).expression(LINKS.select(db, links)),
  ],
);

/**
 * Makes the photos' rows follow these records: a photo named for the first time becomes the
 * writer's, and one that no record names any more goes. Tells whether files wait to be swept.
 * Fails if a photo that the writer found free has been claimed since.
 */
export async function relinkPhotos(
  tx: Db,
  rows: Pick<Row, 'id' | 'fields'>[],
  writerId: string,
  now: number,
  freeIds: ReadonlySet<string> = new Set(),
): Promise<boolean> {
  const old = await deleteLinks(
    tx,
    rows.map(({ id }) => id),
  );
  const released = new Set(old.map((link) => link.photo_id));
  const links = rows.flatMap((row) =>
    photosOf(row.fields).map(({ id }) => ({ photo_id: id, record_id: row.id })),
  );
  // In one order, so that two transactions that claim the same ids cannot deadlock.
  const claims = [...new Set(links.map((link) => link.photo_id))].sort().map((id) => ({
    id,
    owner_id: writerId,
    bytes: 0,
    created_at: now,
  }));
  if (links.length > 0)
    await claimAndLink(tx, {
      firstClaims: CLAIMS.pack(
        tx,
        claims.filter(({ id }) => freeIds.has(id)),
      ),
      claims: CLAIMS.pack(
        tx,
        claims.filter(({ id }) => !freeIds.has(id)),
      ),
      links: LINKS.pack(tx, links),
    });
  for (const link of links) released.delete(link.photo_id);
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
