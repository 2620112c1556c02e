import { type Db, inParts } from '../db/db';

/** Trigrams would miss two-syllable Korean words, and pairs alone narrow a long query too little. */
const GRAM_LENGTHS = [4, 2, 1];
/** Enough to tell a rare run of letters from a common one. */
const PROBE_ROWS = 300;
const PROBED_GRAMS = 8;

const runsOf = (letters: string[], length: number) =>
  letters.slice(length - 1).map((_, start) => letters.slice(start, start + length).join(''));

const gramsOf = (folded: string | null) =>
  new Set(GRAM_LENGTHS.flatMap((length) => runsOf([...(folded ?? '')], length)));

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

export async function rarestGramOf(db: Db, folded: string): Promise<string> {
  const letters = [...folded];
  const length = GRAM_LENGTHS.find((each) => each <= letters.length) ?? 0;
  if (length === letters.length) return folded;
  let rarest = { gram: folded, count: Infinity };
  for (const gram of [...new Set(runsOf(letters, length))].slice(0, PROBED_GRAMS)) {
    const { length: count } = await db
      .selectFrom('title_grams')
      .select('sort_key')
      .where('gram', '=', gram)
      .limit(PROBE_ROWS)
      .execute();
    if (count < rarest.count) rarest = { gram, count };
  }
  return rarest.gram;
}
