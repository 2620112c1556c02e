import { MAX_ROWS_PER_PAGE } from '@doglife/domain/sync/wire';
import type { Db } from '../db/db';
import type { HouseholdHead } from '../households/households';
import type { Cursor } from './cursor';
import type { RecordRow } from './tables';

/** The first page of a first pull is short, so that a new phone shows something at once. */
const FIRST_PAGE_ROWS = 100;

/**
 * The next page of a household. Nothing past `household.version` is read, so the cursor's token
 * vouches for every row; a row changed since then comes with a later page.
 */
export async function pull(db: Db, household: HouseholdHead, from: Cursor, isFirst: boolean) {
  const cursor = { ...from, head: household.version, token: household.token };
  const records = db.selectFrom('records').selectAll().where('household_id', '=', household.id);
  let rows: RecordRow[] = [];

  if (cursor.since < cursor.head) {
    rows = await records
      .where('version', '>', cursor.since)
      .where('version', '<=', cursor.head)
      .orderBy('version')
      .limit(MAX_ROWS_PER_PAGE)
      .execute();
    cursor.since = rows[MAX_ROWS_PER_PAGE - 1]?.version ?? cursor.head;
  }
  const room = (isFirst ? FIRST_PAGE_ROWS : MAX_ROWS_PER_PAGE) - rows.length;
  if (cursor.before && room > 0) {
    const older = await records
      .where('pull_order', '<', cursor.before)
      .orderBy('pull_order', 'desc')
      .limit(room)
      .execute();
    cursor.before = older[room - 1]?.pull_order ?? '';
    rows.push(...older.filter(({ version }) => version <= cursor.since));
  }
  return { rows, cursor, more: cursor.since < cursor.head || cursor.before !== '' };
}

/** The row on the wire. Its fields are stored as JSON already, and ids and kinds need no escaping. */
export function rowJson(row: RecordRow): string {
  return `{"id":"${row.id}","householdId":"${row.household_id}","kind":"${row.kind}","authorId":"${row.author_id}","trail":"${row.trail}","fields":${row.fields}}`;
}
