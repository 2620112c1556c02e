import { MAX_ROWS_PER_PAGE } from '@doglife/domain/sync/wire';
import { sql } from 'kysely';
import type { Db } from '../db/db';
import { prepared } from '../db/prepared';
import type { HouseholdHead } from '../households/households';
import type { Cursor } from './cursor';

/** The first page of a first pull is short, so that a new phone shows something at once. */
const FIRST_PAGE_ROWS = 100;

/** Rows as on the wire, in one text. Fields are stored as JSON already, and the rest needs no escaping. */
const JOINED = sql<
  string | null
>`string_agg('{"id":"' || id || '","householdId":"' || household_id || '","kind":"' || kind
  || '","authorId":"' || author_id || '","trail":"' || trail || '","fields":' || coalesce(fields, 'null') || '}', ',')`;
const COUNT = sql<number>`count(*)`.as('count');

const recordsOf = (db: Db, id: string) =>
  db.selectFrom('records').selectAll().where('household_id', '=', id);

const selectChanged = prepared(
  (db, { id, since, head }: { id: string; since: number; head: number }) =>
    db
      .selectFrom(
        recordsOf(db, id)
          .where('version', '>', since)
          .where('version', '<=', head)
          .orderBy('version')
          .limit(sql.lit(MAX_ROWS_PER_PAGE))
          .as('page'),
      )
      .select((eb) => [JOINED.as('json'), COUNT, eb.fn.max('version').as('last')]),
);

const selectOlder = prepared(
  (db, { id, before, since, room }: { id: string; before: string; since: number; room: number }) =>
    db
      .selectFrom(
        recordsOf(db, id)
          .where('pull_order', '<', before)
          .orderBy('pull_order', 'desc')
          .limit(room)
          .as('page'),
      )
      .select((eb) => [
        sql<string | null>`${JOINED} FILTER (WHERE version <= ${since})`.as('json'),
        COUNT,
        eb.fn.min('pull_order').as('last'),
      ]),
);

/**
 * The next page of a household. Nothing past `household.version` is read, so the cursor's token
 * vouches for every row; a row changed since then comes with a later page.
 */
export async function pull(db: Db, household: HouseholdHead, from: Cursor, isFirst: boolean) {
  const cursor = { ...from, head: household.version, token: household.token };
  const { id } = household;
  const rows: string[] = [];
  let room = isFirst ? FIRST_PAGE_ROWS : MAX_ROWS_PER_PAGE;

  if (cursor.since < cursor.head) {
    const [page] = await selectChanged(db, { ...cursor, id });
    if (page?.json) rows.push(page.json);
    room -= page?.count ?? 0;
    cursor.since = page?.count === MAX_ROWS_PER_PAGE ? page.last : cursor.head;
  }
  if (cursor.before && room > 0) {
    const [page] = await selectOlder(db, { ...cursor, id, room });
    if (page?.json) rows.push(page.json);
    cursor.before = page?.count === room ? page.last : '';
  }
  return { rows, cursor, more: cursor.since < cursor.head || cursor.before !== '' };
}
