import { type LocalDate, localDateAt } from '@doglife/domain/local-date';
import { dueAfter, type ReminderFields } from '@doglife/domain/records/reminder';
import { listDogs } from '../dogs/dogs';
import type { Journal } from '../journal';
import { type JournalRecord, selectRecords } from '../records/read';
import { createRecord, deleteRecord, editRecord, type Saved } from '../records/write';
import type { Reader } from '../store/database';
import { dropDraft } from '../store/drafts';

export type Reminder = JournalRecord<'reminder'> & {
  /** Null once one that does not repeat is done. */
  dueOn: LocalDate | null;
  lastDone: JournalRecord<'done'> | null;
};

export const REMINDER_TOPICS = ['reminder', 'done', 'dog'];

/** The living dogs' reminders, the soonest first. Turns that were missed are due as one. */
export async function listReminders(db: Reader): Promise<Reminder[]> {
  const livingIds = (await listDogs(db)).flatMap(({ id, diedOn }) => (diedOn ? [] : id));
  const reminders: Reminder[] = [];
  for (const reminder of await selectRecords<'reminder'>(db, "records r WHERE kind = 'reminder'")) {
    const dogIds = reminder.dogIds.filter((id) => livingIds.includes(id));
    if (dogIds.length === 0) continue;
    const [lastDone = null] = await selectRecords<'done'>(
      db,
      `records r INDEXED BY done_by_reminder WHERE kind = 'done' AND fields ->> 'reminderId' = ? AND fields ->> 'since' = ?
       ORDER BY fields ->> 'dueOn' DESC LIMIT 1`,
      [reminder.id, reminder.date],
    );
    const settledUpTo =
      lastDone && (lastDone.date > lastDone.dueOn ? lastDone.date : lastDone.dueOn);
    reminders.push({ ...reminder, dogIds, lastDone, dueOn: dueAfter(reminder, settledUpTo) });
  }
  return reminders.sort((a, b) => ((a.dueOn ?? 'z') < (b.dueOn ?? 'z') ? -1 : 1));
}

export function saveReminder(
  journal: Journal,
  seen: JournalRecord<'reminder'> | null,
  fields: Omit<ReminderFields, 'at'>,
  draftKey?: string,
): Promise<Saved> {
  return journal.write(async (tx) => {
    const saved = await (seen
      ? editRecord<'reminder'>(tx, seen, fields)
      : createRecord(tx, 'reminder', { ...fields, at: tx.now() }));
    if (saved.ok) await dropDraft(tx, draftKey);
    return saved;
  });
}

/** Done for everyone in the household. Deleting the record that it returns undoes it. */
export function markDone(journal: Journal, { id, dogIds, dueOn, date }: Reminder): Promise<Saved> {
  return journal.write((tx) =>
    createRecord(tx, 'done', {
      dogIds,
      reminderId: id,
      since: date,
      dueOn: dueOn ?? date,
      date: localDateAt(tx.now()),
      at: tx.now(),
    }),
  );
}

export const deleteOwn = (
  journal: Journal,
  { kind, id }: Pick<JournalRecord, 'kind' | 'id'>,
): Promise<Saved> => journal.write((tx) => deleteRecord(tx, kind, id));
