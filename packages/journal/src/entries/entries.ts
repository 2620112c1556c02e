import type { EntryFields } from '@doglife/domain/records/entry';
import { applyEdit } from '@doglife/domain/sync/merge';
import type { Journal, Writer } from '../journal';
import type { JournalRecord } from '../records/read';
import { createRecord, deleteRecord, editRecord, prepareEdit, type Saved } from '../records/write';
import { dropDraft } from '../store/drafts';
import { makePrivate } from './withdraw';

export type Entry = JournalRecord<'entry'>;
export type NewEntry = Pick<EntryFields, 'dogIds' | 'date'> & Partial<EntryFields>;

export function createEntry(tx: Writer, entry: NewEntry): Promise<Saved> {
  return createRecord(tx, 'entry', {
    at: tx.now(),
    text: '',
    otherTexts: [],
    photos: [],
    visibility: 'friends',
    imported: false,
    ...entry,
  });
}

export function addEntry(journal: Journal, entry: NewEntry, draftKey?: string): Promise<Saved> {
  return journal.write(async (tx) => {
    const saved = await createEntry(tx, entry);
    if (saved.ok) await dropDraft(tx, draftKey);
    return saved;
  });
}

/**
 * `seen` is the entry as the editor first showed it. Making it private, or sharing a private one,
 * gives it a new id. To choose between versions, pass the text and empty `otherTexts`.
 */
export function editEntry(
  journal: Journal,
  seen: Entry,
  wanted: Partial<EntryFields>,
  draftKey?: string,
): Promise<Saved> {
  const wasPrivate = seen.visibility === 'private';
  const isPrivate = (wanted.visibility ?? seen.visibility) === 'private';
  if (isPrivate && !wasPrivate) return makePrivate(journal, seen, wanted, draftKey);
  return journal.write(async (tx) => {
    const saved = await (wasPrivate && !isPrivate
      ? share(tx, seen, wanted)
      : editRecord<'entry'>(tx, seen, wanted));
    if (saved.ok) await dropDraft(tx, draftKey);
    return saved;
  });
}

export function deleteEntry(journal: Journal, id: string): Promise<Saved> {
  return journal.write((tx) => deleteRecord(tx, 'entry', id));
}

async function share(tx: Writer, seen: Entry, wanted: Partial<EntryFields>): Promise<Saved> {
  const prepared = await prepareEdit<'entry'>(tx, seen, wanted);
  if (!prepared.ok) return prepared;
  const { current, edit } = prepared.value;
  const fields = edit ? applyEdit({ ...current }, edit) : current;
  const saved = await createRecord(tx, 'entry', fields as EntryFields);
  if (saved.ok) await deleteRecord(tx, 'entry', seen.id);
  return saved;
}
