import { derivedId } from '@doglife/domain/derived-id';
import type { Fields } from '@doglife/domain/records/kinds';
import type { Portable } from '../records/take-in';

export interface Adoption {
  userId: string;
  householdId: string;
  /** Keeps each dog's and entry's visibility. Otherwise nothing is seen beyond the household. */
  shareAgain: boolean;
}

const ID_FIELDS = ['outingId', 'reminderId', 'sameAs', 'copyOf'];

/** Another account's record as this account's own, with every id in it derived from the old one. */
export function adopt(record: Portable, { userId, householdId, shareAgain }: Adoption): Portable {
  const own = (id: string) => derivedId(userId, id);
  const fields: Fields | null = record.fields && { ...record.fields };
  if (fields) {
    for (const name of ID_FIELDS)
      if (typeof fields[name] === 'string') fields[name] = own(fields[name]);
    if (fields.dogIds) fields.dogIds = fields.dogIds.map(own);
    if (fields.photo) fields.photo = { ...fields.photo, id: own(fields.photo.id) };
    if (fields.photos)
      fields.photos = fields.photos.map((photo) => ({ ...photo, id: own(photo.id) }));
    if (!shareAgain && fields.visibility && !record.isPrivate)
      fields.visibility = record.kind === 'dog' ? 'private' : 'household';
  }
  return { ...record, id: own(record.id), householdId, fields };
}
