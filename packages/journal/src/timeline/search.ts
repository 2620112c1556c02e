import { addMonths, dateParts, type LocalDate } from '@doglife/domain/local-date';
import { foldWords } from '@doglife/domain/text';
import { selectRecords } from '../records/read';
import { LIST, type Reader } from '../store/database';
import {
  END_OF_TIME,
  type Moment,
  type MomentPage,
  PAGE_MOMENTS,
  pageOf,
  type Place,
} from './timeline';

const MAX_WORDS = 10;

/** Every dog's moments whose text holds each word, in any order, case or accent. */
export async function searchMoments(
  db: Reader,
  query: string,
  before?: Place | null,
  limit = PAGE_MOMENTS,
): Promise<MomentPage> {
  const words = foldWords(query).split(' ').slice(0, MAX_WORDS);
  const { date, at, id } = before ?? END_OF_TIME;
  const found = await selectRecords<'entry' | 'walk'>(
    db,
    `(SELECT rowid AS row FROM records INDEXED BY records_by_text
      WHERE folded_text NOT NULL AND (date, at, id) < (?, ?, ?) ${words.map(() => 'AND instr(folded_text, ?)').join(' ')}
      ORDER BY date DESC, at DESC, id DESC LIMIT ?) found
     CROSS JOIN records r ON r.rowid = found.row ORDER BY r.date DESC, r.at DESC, r.id DESC`,
    [date, at, id, ...words, limit + 1],
  );
  return pageOf(found, limit);
}

/** The months with a moment of this dog, as `YYYY-MM`, newest first. It reads one row for each. */
export async function listMonths(db: Reader, dogId: string): Promise<string[]> {
  const latestBefore = (limit: string) =>
    `(SELECT substr(date, 1, 7) FROM record_dogs INDEXED BY timeline
      WHERE dog_id = ? AND kind IN ('entry', 'walk') AND date < ${limit} ORDER BY date DESC LIMIT 1)`;
  const rows = await db.all<{ month: string }>(
    `WITH RECURSIVE months (month) AS (SELECT ${latestBefore("'9999'")} UNION ALL SELECT ${latestBefore('month')} FROM months WHERE month NOT NULL)
     SELECT month FROM months WHERE month NOT NULL`,
    [dogId, dogId],
  );
  return rows.map(({ month }) => month);
}

/** The place just after a month, from which a timeline shows it. */
export const endOfMonth = (month: string): Place => ({ date: `${month}-32`, at: 0, id: '' });

const OLDEST_YEARS = 30;

/** The dog's entries of this day in earlier years, newest first. */
export function listOnThisDay(
  db: Reader,
  dogId: string,
  today: LocalDate,
  limit = 20,
): Promise<Moment[]> {
  const dates = Array.from(
    { length: OLDEST_YEARS },
    (_, index) => dateParts(today).year - index - 1,
  ).flatMap((year) =>
    [`${year}${today.slice(4)}`, `${year}-02-29`].filter(
      (date) => addMonths(date, (dateParts(today).year - year) * 12) === today,
    ),
  );
  return selectRecords<'entry'>(
    db,
    `record_dogs d CROSS JOIN records r ON r.id = d.record_id
     WHERE d.dog_id = ? AND d.kind = 'entry' AND d.date IN ${LIST} ORDER BY d.date DESC, d.at DESC LIMIT ?`,
    [dogId, JSON.stringify(dates), limit],
  );
}
