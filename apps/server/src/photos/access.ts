import type { Viewer } from '../auth/sign-ins';
import type { Db } from '../db/db';

/** Where a photo's files are, if this viewer may see it at this moment. */
export async function visiblePhotoKey(
  db: Db,
  viewer: Viewer,
  photoId: string,
): Promise<string | null> {
  const photo = await db
    .selectFrom('photos')
    .innerJoin('record_photos', 'record_photos.photo_id', 'photos.id')
    .innerJoin('records', 'records.id', 'record_photos.record_id')
    .innerJoin('members', 'members.household_id', 'records.household_id')
    .select('photos.storage_key')
    .where('photos.id', '=', photoId)
    .where('members.user_id', '=', viewer.id)
    .executeTakeFirst();
  return photo?.storage_key ?? null;
}
