import type { Fields } from '@doglife/domain/records/kinds';
import type { Viewer } from '../auth/sign-ins';
import { HOLDER_PREFIX } from '../community/photos';
import { readSeen } from '../community/read';
import { isHelloFor } from '../friends/hello';
import { isUnderReview } from '../moderation/cases';
import { maySeeRecord } from '../neighbours/sight';
import type { Services } from '../services';

/** Where a photo's files are, if something that names it is something this viewer may see right now. */
export async function visiblePhotoKey(
  services: Services,
  viewer: Viewer,
  photoId: string,
  hello?: string,
): Promise<string | null> {
  const { db } = services;
  const holders = await db
    .selectFrom('photos')
    .innerJoin('record_photos', 'record_photos.photo_id', 'photos.id')
    .leftJoin('records', 'records.id', 'record_photos.record_id')
    .leftJoin('members', (join) =>
      join
        .onRef('members.household_id', '=', 'records.household_id')
        .on('members.user_id', '=', viewer.id),
    )
    .leftJoin('cases', (join) =>
      join.onRef('cases.target_id', '=', 'records.id').onRef('cases.type', '=', 'records.kind'),
    )
    .select([
      'storage_key',
      'members.user_id as memberId',
      'record_id as id',
      'kind',
      'records.author_id as authorId',
      'fields',
      'is_hidden',
    ])
    .where('photos.id', '=', photoId)
    .execute();
  const key = holders[0]?.storage_key ?? null;
  if (!key || holders.some(({ memberId }) => memberId)) return key;

  const isModerator = viewer.role === 'moderator';
  for (const { id, kind, authorId, fields, is_hidden } of holders) {
    if (id.startsWith(HOLDER_PREFIX)) {
      const contributionId = id.slice(HOLDER_PREFIX.length);
      if (await readSeen(db, viewer, contributionId)) return key;
      const row =
        isModerator &&
        (await db
          .selectFrom('contributions')
          .select('kind')
          .where('id', '=', contributionId)
          .executeTakeFirst());
      if (row && (await isUnderReview(db, { type: row.kind, id: contributionId }))) return key;
    } else if (kind === 'dog' || kind === 'entry') {
      const record = {
        id,
        kind,
        authorId,
        fields: JSON.parse(fields ?? '{}') as Fields,
        isHidden: is_hidden === 1,
      };
      if (await maySeeRecord(db, viewer.id, record, isHelloFor(services, id, hello))) return key;
      if (isModerator && (await isUnderReview(db, { type: kind, id }))) return key;
    }
  }
  return null;
}
