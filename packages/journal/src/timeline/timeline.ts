import type { LocalDate } from '@doglife/domain/local-date';
import { type JournalRecord, selectRecords } from '../records/read';
import type { Reader } from '../store/database';

export type Moment = JournalRecord<'entry' | 'walk'>;

/** A page holds what lies before this place, newest first. */
export interface Place {
  date: LocalDate;
  at: number;
  id: string;
}

export interface MomentPage {
  moments: Moment[];
  next: Place | null;
}

/** A screen full of the shortest rows. */
export const PAGE_MOMENTS = 15;

export const MOMENT_TOPICS = ['entry', 'walk'];

export const END_OF_TIME: Place = { date: '9999-12-31', at: 0, id: '' };

export function listTimeline(
  db: Reader,
  dogId: string,
  before?: Place | null,
  limit = PAGE_MOMENTS,
): Promise<MomentPage> {
  return listMoments(db, 'timeline', "d.kind IN ('entry', 'walk')", dogId, before, limit);
}

/** The dog's moments that have photos. */
export function listAlbum(
  db: Reader,
  dogId: string,
  before?: Place | null,
  limit = 12,
): Promise<MomentPage> {
  return listMoments(db, 'album', 'd.photo_count > 0', dogId, before, limit);
}

export async function countPhotos(db: Reader, dogId: string): Promise<number> {
  const row = await db.get<{ count: number }>(
    'SELECT total(photo_count) AS count FROM record_dogs INDEXED BY album WHERE dog_id = ? AND photo_count > 0',
    [dogId],
  );
  return row?.count ?? 0;
}

async function listMoments(
  db: Reader,
  index: string,
  filter: string,
  dogId: string,
  before: Place | null | undefined,
  limit: number,
): Promise<MomentPage> {
  const { date, at, id } = before ?? END_OF_TIME;
  const found = await selectRecords<'entry' | 'walk'>(
    db,
    `record_dogs d INDEXED BY ${index} CROSS JOIN records r ON r.id = d.record_id
     WHERE d.dog_id = ? AND ${filter} AND (d.date, d.at, d.record_id) < (?, ?, ?)
     ORDER BY d.date DESC, d.at DESC, d.record_id DESC LIMIT ?`,
    [dogId, date, at, id, limit + 1],
  );
  return pageOf(found, limit);
}

/** `found` holds one more than the limit if there is a next page. */
export function pageOf<Item extends Place>(found: Item[], limit: number) {
  const last = found.length > limit ? found[limit - 1] : undefined;
  return {
    moments: found.slice(0, limit),
    next: last ? { date: last.date, at: last.at, id: last.id } : null,
  };
}
