import type { Fields, Kind } from '@doglife/domain/records/kinds';
import { extendTrail } from '@doglife/domain/sync/trail';
import type { Writer } from '../journal';
import { LIST, type Reader, type Transaction } from '../store/database';

/** A record that exists only on this device and in its backup. Null fields make it a tombstone. */
export interface PrivateRecord {
  id: string;
  householdId: string;
  kind: Kind;
  trail: string;
  fields: Fields | null;
}

export async function privateRecordsOf(db: Reader, ids: string[]): Promise<PrivateRecord[]> {
  const rows = await db.all<Omit<PrivateRecord, 'fields'> & { fields: string | null }>(
    `SELECT id, household_id AS householdId, kind, trail, fields FROM private_records
     WHERE id IN ${LIST}`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => ({ ...row, fields: JSON.parse(row.fields ?? 'null') as Fields | null }));
}

/** Stores records as they are, trails included. The caller rebuilds them. */
export async function storePrivateRecords(
  tx: Transaction,
  records: PrivateRecord[],
): Promise<void> {
  await tx.run(
    `INSERT INTO private_records
     SELECT value ->> 'id', value ->> 'householdId', value ->> 'kind', value ->> 'trail',
            value ->> 'fields'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET household_id = excluded.household_id, trail = excluded.trail,
       fields = excluded.fields`,
    [JSON.stringify(records)],
  );
}

/** The next version of a private record. */
export function revise(tx: Writer, record: PrivateRecord, fields: Fields | null): PrivateRecord {
  return { ...record, fields, trail: extendTrail(record.trail, tx.newId()) };
}
