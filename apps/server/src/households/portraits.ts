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
