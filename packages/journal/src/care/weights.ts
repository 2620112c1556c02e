import type { LocalDate } from '@doglife/domain/local-date';
import type { Journal, Writer } from '../journal';
import { getRecord, type JournalRecord, selectRecords } from '../records/read';
import { createRecord, deleteRecord, editRecord, type Saved } from '../records/write';
import type { Reader } from '../store/database';
import type { Row } from '@doglife/domain/sync/wire';
import { listDogs } from '../dogs/dogs';

export type Weight = JournalRecord<'weight'>;

/** Newest first. */
export function listWeights(db: Reader, dogId: string): Promise<Weight[]> {
  return selectRecords<'weight'>(
    db,
    `record_dogs d CROSS JOIN records r ON r.id = d.record_id WHERE d.dog_id = ? AND d.kind = 'weight' ORDER BY d.date DESC, d.at DESC`,
    [dogId],
  );
}

/** The profile shows the newest weight. Only the keeper's devices can change it. */
async function updateProfile(tx: Writer, dogId: string) {
  const [dog, [newest]] = [await getRecord(tx, 'dog', dogId), await listWeights(tx, dogId)];
  if (dog) await editRecord<'dog'>(tx, dog, { weightKg: newest?.weightKg ?? null });
}

/** Carries the weights that other members logged or deleted into the profiles. */
export async function followWeights(tx: Writer, rows: Row[]): Promise<void> {
  const theirs = rows.filter(({ kind, authorId }) => kind === 'weight' && authorId !== tx.userId);
  if (theirs.length === 0) return;
  for (const { id, householdId } of await listDogs(tx)) {
    const isNamed = theirs.some(
      (row) => row.fields?.dogIds?.includes(id) ?? row.householdId === householdId,
    );
    if (isNamed && (await listWeights(tx, id)).length > 0) await updateProfile(tx, id);
  }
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
