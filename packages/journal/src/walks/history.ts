import { addDays, type LocalDate } from '@doglife/domain/local-date';
import { weeklyTotals, weekOf } from '@doglife/domain/walks/rules';
import { selectRecords } from '../records/read';
import type { Reader } from '../store/database';
import { END_OF_TIME, PAGE_MOMENTS, pageOf, type Place } from '../timeline/timeline';

export const WEEKS = 6;

/** Every dog's walks, newest first. One that spans two households is listed once. */
export async function listWalks(db: Reader, before?: Place | null, limit = PAGE_MOMENTS) {
  const { date, at, id } = before ?? END_OF_TIME;
  const found = await selectRecords<'walk'>(
    db,
    `records r WHERE kind = 'walk' AND (date, at) <= (?, ?) AND (date, at, id) < (?, ?, ?)
       AND NOT EXISTS (
         SELECT 1 FROM records twin INDEXED BY records_by_outing
         WHERE twin.kind IN ('walk', 'care') AND twin.fields ->> 'outingId' = r.fields ->> 'outingId'
           AND twin.kind = r.kind AND twin.id < r.id)
     ORDER BY date DESC, at DESC, id DESC LIMIT ?`,
    [date, at, date, at, id, limit + 1],
  );
  return pageOf(found, limit);
}

/** The last weeks' totals, oldest first, ending with the week of `today`. */
export async function listWeeks(db: Reader, today: LocalDate, count = WEEKS) {
  const weeks = Array.from({ length: count }, (_, index) =>
    addDays(weekOf(today), (index + 1 - count) * 7),
  );
  const walks = await db.all<Parameters<typeof weeklyTotals>[0][number]>(
    `SELECT date, fields ->> 'outingId' AS outingId, fields ->> 'sameAs' AS sameAs,
       fields ->> 'distanceM' AS distanceM, fields ->> 'activeSeconds' AS activeSeconds
     FROM records INDEXED BY walk_totals WHERE kind = 'walk' AND date >= ?`,
    [weeks[0] ?? today],
  );
  return weeklyTotals(walks, weeks);
}
