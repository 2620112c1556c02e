import { createHash } from 'node:crypto';
import type { Target } from '@doglife/domain/api/moderation';
import type { PhotoRef } from '@doglife/domain/photo';
import { type Fields, photosOf } from '@doglife/domain/records/kinds';
import type { Viewer } from '../auth/sign-ins';
import { readSeen } from '../community/read';
import type { ContributionRow } from '../community/tables';
import type { Db } from '../db/db';
import { readDogs } from '../neighbours/dogs';
import { maySeeRecord } from '../neighbours/sight';

/** What others were shown of something, whatever its type. */
export interface Content {
  authorId: string | null;
  text: string;
  photos: PhotoRef[];
  hash: string;
  contribution?: ContributionRow;
  fields: Fields;
}

const WORDS = ['title', 'name', 'breedName', 'address', 'body', 'text'];

export const wordsOf = (fields: Fields): string =>
  WORDS.map((name) => fields[name])
    .filter(Boolean)
    .join('\n');

/** Null once it is deleted, or no longer shared beyond its household. */
export async function readContent(db: Db, { type, id }: Target): Promise<Content | null> {
  const contribution =
    type === 'dog' || type === 'entry'
      ? undefined
      : await db
          .selectFrom('contributions')
          .selectAll()
          .where('id', '=', id)
          .where('kind', '=', type)
          .where('state', '!=', 'deleted')
          .executeTakeFirst();
  const row =
    contribution ??
    (await db
      .selectFrom('records')
      .select(['author_id', 'fields'])
      .where('id', '=', id)
      .where('kind', '=', type)
      .executeTakeFirst());
  const fields = JSON.parse(row?.fields ?? 'null') as Fields | null;
  if (!row || !fields || fields.visibility === 'household' || fields.visibility === 'private')
    return null;
  const dogs = [...(await readDogs(db, fields.dogIds ?? [])).values()];
  if (type === 'entry' && dogs.every(({ visibility }) => visibility === 'private')) return null;
  const text = wordsOf(fields);
  const photos = photosOf(fields);
  const hash = createHash('sha256')
    .update(contribution?.fields ?? JSON.stringify([text, photos]))
    .digest('hex');
  return { authorId: row.author_id, text, photos, hash, contribution, fields };
}

export async function mayReport(
  db: Db,
  viewer: Viewer,
  { type, id }: Target,
  { authorId, contribution, fields }: Content,
  hasHello: boolean,
): Promise<boolean> {
  if (authorId === viewer.id) return false;
  if (contribution) return !!(await readSeen(db, viewer, id));
  return maySeeRecord(
    db,
    viewer.id,
    { id, kind: type, authorId, fields, isHidden: false },
    hasHello,
  );
}
