import { foldForSearch } from '@doglife/domain/text';
import { sql } from 'kysely';
import { type Db, inParts } from '../db/db';
import { PAGE_READ, type Seen, type selectSeen } from './read';

/** Enough to tell a rare pair of letters from a common one. */
const PROBE_ROWS = 300;
const PROBED_GRAMS = 8;

function pairsOf(folded: string): string[] {
  const letters = [...folded];
  return letters.slice(1).map((letter, index) => letters[index] + letter);
}

const gramsOf = (folded: string | null) => new Set(folded ? [...folded, ...pairsOf(folded)] : []);

export async function reindexTitle(
  tx: Db,
  sortKey: string,
  before: string | null,
  after: string | null,
): Promise<void> {
  if (before === after) return;
  for (const part of inParts(gramsOf(before)))
    await tx
      .deleteFrom('title_grams')
      .where('sort_key', '=', sortKey)
      .where('gram', 'in', part)
      .execute();
  for (const part of inParts(gramsOf(after)))
    await tx
      .insertInto('title_grams')
      .values(part.map((gram) => ({ gram, sort_key: sortKey })))
      .execute();
}

/** Walks the titles that hold the query's rarest pair of letters, newest first, and checks each. */
export async function findByTitle(
  db: Db,
  posts: ReturnType<typeof selectSeen>,
  query: string,
  after: string | null | undefined,
): Promise<Seen[]> {
  const folded = foldForSearch(query).replace(/\s+/g, ' ');
  let rarest = { gram: folded, count: Infinity };
  for (const gram of [...new Set(pairsOf(folded))].slice(0, PROBED_GRAMS)) {
    const { length: count } = await db
      .selectFrom('title_grams')
      .select('sort_key')
      .where('gram', '=', gram)
      .limit(PROBE_ROWS)
      .execute();
    if (count < rarest.count) rarest = { gram, count };
  }
  const pattern = `%${folded.replace(/[!%_]/g, '!$&')}%`;
  const matches = posts
    .innerJoin('title_grams as g', 'g.sort_key', 'c.sort_key')
    .where('g.gram', '=', rarest.gram)
    .where(sql<boolean>`c.folded_title LIKE ${pattern} ESCAPE '!'`);
  return (after ? matches.where('g.sort_key', '<', after) : matches)
    .orderBy('g.sort_key', 'desc')
    .limit(PAGE_READ)
    .execute();
}
