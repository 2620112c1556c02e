import type { FieldsOf, Kind } from '@doglife/domain/records/kinds';
import type { SqlValue } from '../ports';
import type { Reader } from '../store/database';

/** `local`: on this device only. `synced`: the server has the record and its photos. */
export type SyncState = 'local' | 'pending' | 'synced' | 'failed';

interface Envelope {
  id: string;
  householdId: string;
  authorId: string;
  syncState: SyncState;
  /** Why the server refused it or one of its photos. */
  refusal: string | null;
}

export type JournalRecord<K extends Kind = Kind> = K extends Kind
  ? Envelope & { kind: K } & FieldsOf<K>
  : never;

const UPLOADS = 'photo_holders h JOIN uploads u USING (photo_id) WHERE h.holder_id = r.id';

/** Reads records. `from` is everything after FROM, and must call the `records` table `r`. */
export async function selectRecords<K extends Kind>(
  db: Reader,
  from: string,
  values: SqlValue[] = [],
): Promise<JournalRecord<K>[]> {
  const rows = await db.all<
    Omit<Envelope, 'syncState'> & { isPrivate: number; waits: number; fields: string }
  >(
    `SELECT r.id, r.kind, r.household_id AS householdId, r.author_id AS authorId, r.fields,
       r.is_private AS isPrivate,
       EXISTS (SELECT 1 FROM outbox o WHERE o.record_id = r.id) OR EXISTS (SELECT 1 FROM ${UPLOADS}) AS waits,
       coalesce(
         (SELECT max(o.refusal) FROM outbox o INDEXED BY outbox_by_record WHERE o.record_id = r.id),
         (SELECT max(u.refusal) FROM ${UPLOADS})
       ) AS refusal
     FROM ${from}`,
    values,
  );
  return rows.map(({ fields, isPrivate, waits, ...envelope }) => {
    const shared = envelope.refusal ? 'failed' : waits ? 'pending' : 'synced';
    const syncState = isPrivate ? 'local' : shared;
    return { ...(JSON.parse(fields) as object), ...envelope, syncState } as JournalRecord<K>;
  });
}

export async function getRecord<K extends Kind>(
  db: Reader,
  kind: K,
  id: string,
): Promise<JournalRecord<K> | null> {
  const [record] = await selectRecords<K>(db, 'records r WHERE r.id = ? AND r.kind = ?', [
    id,
    kind,
  ]);
  return record ?? null;
}
