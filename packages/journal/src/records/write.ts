import type { Fields, FieldsOf, Kind } from '@doglife/domain/records/kinds';
import { followsWriter } from '@doglife/domain/records/rescue';
import {
  type FieldProblem,
  mayWrite,
  parseFields,
  parseWritten,
} from '@doglife/domain/records/rules';
import { fail, ok, type Result } from '@doglife/domain/result';
import { applyEdit, editBetween } from '@doglife/domain/sync/merge';
import { listHouseholds } from '../account';
import { orCopiesOf } from '../households/place';
import type { Writer } from '../journal';
import { LIST, type Reader } from '../store/database';
import { enqueue, purgeQueued } from '../sync/outbox';
import { requeue } from '../sync/requeue';
import { privateRecordsOf, revise, storePrivateRecords } from './private-records';
import { getRecord, type JournalRecord } from './read';
import { rebuild } from './rebuild';

/** The record's id, or why nothing was written. */
export type Saved = Result<string, FieldProblem>;

const isPrivateEntry = (kind: Kind, fields: Fields) =>
  kind === 'entry' && fields.visibility === 'private';

/** A record with dogs goes to their household; any other needs `householdId`. */
export async function createRecord<K extends Kind>(
  tx: Writer,
  kind: K,
  written: FieldsOf<K>,
  options: { id?: string; householdId?: string } = {},
): Promise<Saved> {
  const parsed = parseWritten(kind, written);
  if (!parsed.ok) return parsed;
  const fields: Fields = parsed.value;
  if (followsWriter(kind, fields)) fields.dogIds = await orCopiesOf(tx, fields.dogIds ?? []);
  const household = options.householdId
    ? ok(options.householdId)
    : await householdOfDogs(tx, fields.dogIds ?? []);
  if (!household.ok) return household;

  const id = options.id ?? tx.newId();
  const householdId = household.value;
  if (isPrivateEntry(kind, fields)) {
    await storePrivateRecords(tx, [
      revise(tx, { id, householdId, kind, trail: '', fields }, fields),
    ]);
  } else {
    await enqueue(tx, [{ id: tx.newId(), op: 'create', householdId, kind, recordId: id, fields }]);
  }
  await rebuild(tx, [id]);
  return ok(id);
}

/** The edit that a writer means, checked, with the record that it applies to. */
export async function prepareEdit<K extends Kind>(
  tx: Writer,
  seen: JournalRecord<K>,
  wanted: Partial<FieldsOf<K>>,
) {
  const current = await getRecord(tx, seen.kind as K, seen.id);
  if (!current) return fail<FieldProblem>({ code: 'gone' });
  if (!(await isMineToChange(tx, current))) return fail<FieldProblem>({ code: 'forbidden' });
  const parsed = parseFields(seen.kind, { ...seen, ...wanted });
  if (!parsed.ok) return parsed;
  const edit = editBetween({ ...seen }, parsed.value);
  if (edit?.changes.photos || edit?.changes.text === '') {
    const written = parseWritten(seen.kind, parsed.value);
    if (!written.ok) return written;
  }
  return ok({ current, edit });
}

/**
 * `seen` is the record as the writer saw it, which may be older than the stored one: only what
 * they changed is written, and what changed meanwhile is merged.
 */
export async function editRecord<K extends Kind>(
  tx: Writer,
  seen: JournalRecord<K>,
  wanted: Partial<FieldsOf<K>>,
): Promise<Saved> {
  const prepared = await prepareEdit(tx, seen, wanted);
  if (!prepared.ok) return prepared;
  const { current, edit } = prepared.value;
  const { id, kind } = current;
  if (!edit) return ok(id);

  const household = edit.changes.dogIds
    ? await householdOfDogs(tx, edit.changes.dogIds)
    : ok(current.householdId);
  if (!household.ok) return household;
  const householdId = household.value;

  const [stored] = await privateRecordsOf(tx, [id]);
  if (edit.changes.visibility && isPrivateEntry(kind, edit.changes) !== !!stored) {
    throw new Error('An entry becomes private, or stops being so, under a new id.');
  }
  if (stored?.fields) {
    const fields = applyEdit(stored.fields, edit);
    await storePrivateRecords(tx, [revise(tx, { ...stored, householdId }, fields)]);
  } else {
    if (householdId !== current.householdId)
      return fail({ code: 'two-households', field: 'dogIds' });
    await enqueue(tx, [{ id: tx.newId(), op: 'edit', householdId, kind, recordId: id, ...edit }]);
    if (current.syncState === 'failed') await requeue(tx, id);
  }
  await rebuild(tx, [id]);
  return ok(id);
}

/** Deletion is final for an id. Safe to repeat. */
export async function deleteRecord(tx: Writer, kind: Kind, id: string): Promise<Saved> {
  const record = await getRecord(tx, kind, id);
  if (!record) return ok(id);
  if (!(await isMineToChange(tx, record))) return fail({ code: 'forbidden' });
  const [stored] = await privateRecordsOf(tx, [id]);
  if (stored) await storePrivateRecords(tx, [revise(tx, stored, null)]);
  else {
    const { householdId } = record;
    // Records that are queued after a dog name it, so the server must still hear of the dog.
    if (kind !== 'dog' || record.syncState === 'failed') await purgeQueued(tx, [id]);
    await enqueue(tx, [{ id: tx.newId(), op: 'delete', householdId, kind, recordId: id }]);
  }
  await rebuild(tx, [id]);
  return ok(id);
}

export async function isMineToChange(
  db: Reader & { userId: string },
  record: JournalRecord,
): Promise<boolean> {
  const household = (await listHouseholds(db)).find(({ id }) => id === record.householdId);
  return mayWrite(db.userId, record, household?.keeperId ?? '');
}

/** The one household that these dogs belong to. */
async function householdOfDogs(
  db: Reader,
  dogIds: string[],
): Promise<Result<string, FieldProblem>> {
  const dogs = await db.all<{ householdId: string }>(
    `SELECT household_id AS householdId FROM records WHERE id IN ${LIST} AND +kind = 'dog'`,
    [JSON.stringify(dogIds)],
  );
  const [first] = dogs;
  if (!first || dogs.length < dogIds.length) return fail({ code: 'dog-gone', field: 'dogIds' });
  return dogs.every(({ householdId }) => householdId === first.householdId)
    ? ok(first.householdId)
    : fail({ code: 'two-households', field: 'dogIds' });
}
