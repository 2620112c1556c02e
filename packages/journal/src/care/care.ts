import { isLocalDate, type LocalDate, localDateAt } from '@doglife/domain/local-date';
import type { CareFields } from '@doglife/domain/records/care';
import { fail, ok, type Result } from '@doglife/domain/result';
import { isCountedElsewhere } from '@doglife/domain/walks/same-walk';
import type { Journal } from '../journal';
import { type JournalRecord, selectRecords } from '../records/read';
import { createRecord, deleteRecord, editRecord, type Saved } from '../records/write';
import type { Reader } from '../store/database';

export type Care = JournalRecord<'care'>;

/** One dog's care and walks of a day, earliest first. Marks made on walks are care too. */
export async function readDay(db: Reader, dogId: string, date: LocalDate) {
  const records = await selectRecords<'care' | 'walk'>(
    db,
    `record_dogs d CROSS JOIN records r ON r.id = d.record_id
     WHERE d.dog_id = ? AND d.kind IN ('care', 'walk') AND d.date = ? ORDER BY d.at`,
    [dogId, date],
  );
  const walks = records.filter((record) => record.kind === 'walk');
  return {
    care: records.filter((record) => record.kind === 'care'),
    walks: walks.filter((walk) => !isCountedElsewhere(walk, walks)),
  };
}

/** A record for each dog, so that each can be corrected alone. Returns their ids. */
export function logCare(
  journal: Journal,
  type: CareFields['type'],
  dogIds: string[],
  at = journal.now(),
): Promise<Result<string[], { code: string }>> {
  return journal.write(async (tx) => {
    const saved: Saved[] = [];
    for (const dogId of dogIds)
      saved.push(
        await createRecord(tx, 'care', {
          type,
          dogIds: [dogId],
          date: localDateAt(at),
          at,
          outingId: null,
        }),
      );
    const ids = saved.flatMap((each) => (each.ok ? each.value : []));
    return ids.length > 0 ? ok(ids) : fail({ code: 'dog-gone' });
  });
}

export function undoCare(journal: Journal, ids: string[]): Promise<void> {
  return journal.write(async (tx) => {
    for (const id of ids) await deleteRecord(tx, 'care', id);
  });
}

/** `time` is `HH:MM` on this device's clock. The day moves too, for a supper logged after midnight. */
export async function correctCare(
  journal: Journal,
  care: Care,
  { date, time }: { date: string; time: string },
): Promise<Saved> {
  if (!isLocalDate(date)) return fail({ code: 'invalid-date', field: 'date' });
  const at = new Date(`${date}T${time}:00`).getTime();
  if (Number.isNaN(at)) return fail({ code: 'invalid-time', field: 'at' });
  if (at > journal.now()) return fail({ code: 'future-time', field: 'at' });
  return journal.write((tx) => editRecord<'care'>(tx, care, { date, at }));
}
