import type { LocalDate } from '@doglife/domain/local-date';
import type { Journal, Writer } from '../journal';
import { getRecord, type JournalRecord, selectRecords } from '../records/read';
import { createRecord, deleteRecord, editRecord, type Saved } from '../records/write';
import type { Reader } from '../store/database';

export type Weight = JournalRecord<'weight'>;

/** Newest first. */
export function listWeights(db: Reader, dogId: string): Promise<Weight[]> {
  return selectRecords<'weight'>(
    db,
    `record_dogs d CROSS JOIN records r ON r.id = d.record_id WHERE d.dog_id = ? AND d.kind = 'weight' ORDER BY d.date DESC, d.at DESC`,
    [dogId],
  );
}

/** The profile shows the newest weight. A member's edit of it is refused, which leaves it as it is. */
async function updateProfile(tx: Writer, dogId: string) {
  const [dog, [newest]] = [await getRecord(tx, 'dog', dogId), await listWeights(tx, dogId)];
  if (dog) await editRecord<'dog'>(tx, dog, { weightKg: newest?.weightKg ?? null });
}

export function logWeight(
  journal: Journal,
  dogId: string,
  date: LocalDate,
  weightKg: number,
): Promise<Saved> {
  return journal.write(async (tx) => {
    const saved = await createRecord(tx, 'weight', {
      dogIds: [dogId],
      date,
      at: tx.now(),
      weightKg,
    });
    if (saved.ok) await updateProfile(tx, dogId);
    return saved;
  });
}

export function deleteWeight(journal: Journal, { id, dogIds }: Weight): Promise<Saved> {
  return journal.write(async (tx) => {
    const deleted = await deleteRecord(tx, 'weight', id);
    for (const dogId of dogIds) await updateProfile(tx, dogId);
    return deleted;
  });
}
