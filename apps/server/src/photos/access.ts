import type { Fields } from '@doglife/domain/records/kinds';
import type { Viewer } from '../auth/sign-ins';
import type { Db } from '../db/db';
import { readDogs } from '../neighbours/dogs';
import { maySeeCard, maySeeEntry, sightOf } from '../neighbours/sight';

/** Where a photo's files are, if a record that names it is one that this viewer may see right now. */
export async function visiblePhotoKey(
  db: Db,
  viewer: Viewer,
  photoId: string,
): Promise<string | null> {
  const holders = await db
    .selectFrom('photos')
    .innerJoin('record_photos', 'record_photos.photo_id', 'photos.id')
    .innerJoin('records', 'records.id', 'record_photos.record_id')
    .leftJoin('members', (join) =>
      join
        .onRef('members.household_id', '=', 'records.household_id')
        .on('members.user_id', '=', viewer.id),
    )
    .select([
      'storage_key',
      'members.user_id as memberId',
      'records.id',
      'kind',
      'author_id as authorId',
      'fields',
    ])
    .where('photos.id', '=', photoId)
    .execute();
  const key = holders[0]?.storage_key ?? null;
  if (!key || holders.some(({ memberId }) => memberId)) return key;

  const sight = await sightOf(db, viewer.id);
  for (const { id, kind, authorId, ...holder } of holders) {
    const { dogIds = [id], visibility } = JSON.parse(holder.fields ?? '{}') as Fields;
    const dogs = [...(await readDogs(db, dogIds)).values()];
    if (kind === 'dog' && dogs.some((dog) => maySeeCard(sight, dog))) return key;
    if (kind === 'entry' && maySeeEntry(sight, { authorId, visibility }, dogs)) return key;
  }
  return null;
}
