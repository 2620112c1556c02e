import type { Fields } from '@doglife/domain/records/kinds';
import { foldWords } from '@doglife/domain/text';
import type { Writer } from '../journal';
import { LIST, type Reader } from '../store/database';
import { readShared } from '../sync/replay';
import { privateRecordsOf } from './private-records';

const BATCH = 500;

interface Derived {
  id: string;
  householdId: string;
  kind: string;
  authorId: string;
  isPrivate: 0 | 1;
  trail: string;
  fields: string;
  foldedText: string | null;
}

/** Brings `records` up to date for these ids. Whatever changes a record's sources calls this. */
export async function rebuild(tx: Writer, ids: string[]): Promise<void> {
  const unique = [...new Set(ids)];
  const goneDogIds: string[] = [];
  for (let start = 0; start < unique.length; start += BATCH) {
    goneDogIds.push(...(await rebuildBatch(tx, unique.slice(start, start + BATCH))));
  }
  if (goneDogIds.length > 0) await rebuild(tx, await recordIdsOfDogs(tx, goneDogIds));
}

async function recordIdsOfDogs(db: Reader, dogIds: string[]): Promise<string[]> {
  const rows = await db.all<{ id: string }>(
    `SELECT record_id AS id FROM record_dogs WHERE dog_id IN ${LIST}`,
    [JSON.stringify(dogIds)],
  );
  return rows.map(({ id }) => id);
}

/** Returns the ids of the deleted dogs among them. */
async function rebuildBatch(tx: Writer, ids: string[]): Promise<string[]> {
  const deletedDogIds = await readDeletedDogIds(tx);
  const wanted = await derive(tx, ids, deletedDogIds);
  const stored = await tx.all<Derived>(
    `SELECT id, household_id AS householdId, kind, author_id AS authorId, fields, trail FROM records
     WHERE id IN ${LIST}`,
    [JSON.stringify(ids)],
  );
  // Sync states change even where the fields do not.
  tx.changed(...new Set([...stored, ...wanted.values()].map(({ kind }) => kind)));

  const staleIds: string[] = [];
  for (const { id, fields, householdId, authorId, trail } of stored) {
    const next = wanted.get(id);
    if (
      next?.fields === fields &&
      next.trail === trail &&
      next.householdId === householdId &&
      next.authorId === authorId
    ) {
      wanted.delete(id);
    } else staleIds.push(id);
  }
  if (staleIds.length > 0) {
    await tx.run(`DELETE FROM records WHERE id IN ${LIST}`, [JSON.stringify(staleIds)]);
  }
  if (wanted.size > 0) {
    await tx.run(
      `INSERT INTO records
       SELECT value ->> 'id', value ->> 'householdId', value ->> 'kind', value ->> 'authorId',
              value ->> 'isPrivate', value ->> 'fields' ->> 'date', value ->> 'fields' ->> 'at',
         value ->> 'fields', value ->> 'trail', value ->> 'foldedText'
       FROM json_each(?)`,
      [JSON.stringify([...wanted.values()])],
    );
  }
  return ids.filter((id) => deletedDogIds.has(id));
}

async function derive(
  tx: Writer,
  ids: string[],
  deletedDogIds: Set<string>,
): Promise<Map<string, Derived>> {
  const derived = new Map<string, Derived>();
  const add = (record: Omit<Derived, 'fields' | 'foldedText'>, fields: Fields) => {
    const dogIds = fields.dogIds?.filter((id) => !deletedDogIds.has(id));
    // A private entry outlives its dog: whoever deleted the dog did not know of it.
    if (dogIds?.length === 0 && !record.isPrivate) return;
    const foldedText = fields.text
      ? foldWords([fields.text, ...(fields.otherTexts ?? [])].join(' '))
      : null;
    derived.set(record.id, {
      ...record,
      foldedText,
      fields: JSON.stringify({ ...fields, dogIds }),
    });
  };
  for (const row of (await readShared(tx, ids)).values()) {
    if (row.fields) add({ ...row, isPrivate: 0 }, row.fields);
  }
  for (const record of await privateRecordsOf(tx, ids)) {
    if (record.fields) add({ ...record, authorId: tx.userId, isPrivate: 1 }, record.fields);
  }
  return derived;
}

export async function readDeletedDogIds(db: Reader): Promise<Set<string>> {
  const rows = await db.all<{ id: string }>(
    `SELECT id FROM server_rows WHERE kind = 'dog' AND fields IS NULL
     UNION ALL SELECT record_id FROM outbox WHERE kind = 'dog' AND op = 'delete' AND refusal IS NULL`,
  );
  return new Set(rows.map(({ id }) => id));
}
