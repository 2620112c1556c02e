import type { Fields } from '@doglife/domain/records/kinds';
import { FORMER_MEMBER } from '@doglife/domain/records/rescue';
import type { Row } from '@doglife/domain/sync/wire';
import type { SqlValue } from '../ports';
import { LIST, type Reader, type Transaction } from '../store/database';

export async function selectServerRows(
  db: Reader,
  where: string,
  values: SqlValue[],
): Promise<Row[]> {
  const rows = await db.all<Omit<Row, 'fields'> & { fields: string | null }>(
    `SELECT id, household_id AS householdId, kind, author_id AS authorId, trail, fields
     FROM server_rows WHERE ${where}`,
    values,
  );
  return rows.map((row) => ({ ...row, fields: JSON.parse(row.fields ?? 'null') as Fields | null }));
}

export function serverRowsOf(db: Reader, ids: string[]): Promise<Row[]> {
  return selectServerRows(db, `id IN ${LIST}`, [JSON.stringify(ids)]);
}

/**
 * A deletion is not overwritten, though a restored server may send the row again. A move may be, and
 * so may a dog's deletion, which stands only if whoever made it still keeps the household.
 */
export async function storeServerRows(tx: Transaction, rows: Row[]): Promise<void> {
  if (rows.length === 0) return;
  await tx.run(
    `INSERT INTO server_rows
     SELECT value ->> 'id', value ->> 'householdId', value ->> 'kind', value ->> 'authorId',
            value ->> 'trail', value ->> 'fields'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET household_id = excluded.household_id,
       author_id = excluded.author_id, trail = excluded.trail, fields = excluded.fields
     WHERE fields NOT NULL OR kind = 'dog' OR (author_id = ? AND kind != 'friendship')`,
    [JSON.stringify(rows), FORMER_MEMBER],
  );
}
