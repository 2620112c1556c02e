import type { Fields } from '@doglife/domain/records/kinds';
import type { Mutation, Refusal } from '@doglife/domain/sync/wire';
import type { SqlValue } from '../ports';
import { LIST, type Reader, type Transaction } from '../store/database';

export interface Queued {
  seq: number;
  mutation: Mutation;
  refusal: Refusal | null;
}

/** The fields that a mutation sets. */
export const writtenBy = (mutation: Mutation): Fields =>
  mutation.op === 'edit' ? mutation.changes : mutation.op === 'delete' ? {} : mutation.fields;

export async function selectQueued(
  db: Reader,
  where: string,
  values: SqlValue[] = [],
  limit = -1,
): Promise<Queued[]> {
  const rows = await db.all<Omit<Queued, 'mutation'> & { mutation: string }>(
    `SELECT seq, mutation, refusal FROM outbox WHERE ${where} ORDER BY seq LIMIT ?`,
    [...values, limit],
  );
  return rows.map((row) => ({ ...row, mutation: JSON.parse(row.mutation) as Mutation }));
}

export function queuedFor(db: Reader, recordIds: string[]): Promise<Queued[]> {
  return selectQueued(db, `record_id IN ${LIST}`, [JSON.stringify(recordIds)]);
}

/** A queued mutation never changes, since the server may already have it. */
export async function enqueue(
  tx: Transaction,
  mutations: Mutation[],
  end: 'back' | 'front' = 'back',
): Promise<void> {
  const firstSeq =
    end === 'back' ? 'coalesce(max(seq), 0) + 1' : `coalesce(min(seq), 0) - ${mutations.length}`;
  await tx.run(
    `INSERT INTO outbox
     SELECT (SELECT ${firstSeq} FROM outbox) + key, value ->> 'id', value ->> 'recordId',
            value ->> 'kind', value ->> 'op', value, NULL
     FROM json_each(?)`,
    [JSON.stringify(mutations)],
  );
  tx.changed('outbox');
}

export async function purgeQueued(tx: Transaction, recordIds: string[]): Promise<void> {
  await tx.run(`DELETE FROM outbox WHERE record_id IN ${LIST}`, [JSON.stringify(recordIds)]);
  tx.changed('sync');
}
