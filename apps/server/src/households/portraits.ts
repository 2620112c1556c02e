import type { Fields } from '@doglife/domain/records/kinds';
import type { Household } from '@doglife/domain/sync/wire';
import type { Db } from '../db/db';
import { readPhotos, recordIdsNaming } from '../photos/links';
import { isFormerKeeper } from './former-keepers';

/**
 * A dog that is offered again may have another keeper's portrait. She keeps it if its owner is still
 * a member and the restore left it in no record. Otherwise she comes back without it.
 */
export async function withOthersPortrait(
  db: Db,
  { id: householdId, keeperId, members }: Household,
  dog: Fields,
): Promise<Fields> {
  const id = dog.photo?.id ?? '';
  const ownerId = (await readPhotos(db, [id])).get(id)?.ownerId ?? '';
  const isFree =
    members.some((member) => member.id === ownerId) &&
    (ownerId === keeperId || (await isFormerKeeper(db, householdId, ownerId))) &&
    (await db.selectFrom('held_photos').select('id').where('id', '=', id).executeTakeFirst()) &&
    (await recordIdsNaming(db, [id])).length === 0;
  return isFree ? dog : { ...dog, photo: null };
}

/**
 * Whether this photo is nothing but the portrait of a dog that this user keeps. A former keeper who
 * brings her back after a restore names it first, but may not have its file.
 */
export async function isKeptPortrait(db: Db, photoId: string, userId: string): Promise<boolean> {
  const holders = await db
    .selectFrom('record_photos')
    .leftJoin('records', 'records.id', 'record_photos.record_id')
    .select(['kind', 'author_id'])
    .where('photo_id', '=', photoId)
    .execute();
  return (
    holders.length > 0 && holders.every((row) => row.kind === 'dog' && row.author_id === userId)
  );
}
