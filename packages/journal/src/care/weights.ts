import type { LocalDate } from '@doglife/domain/local-date';
import type { Row } from '@doglife/domain/sync/wire';
import type { Journal, Writer } from '../journal';
import { getRecord, type JournalRecord, selectRecords } from '../records/read';
import { createRecord, deleteRecord, editRecord, type Saved } from '../records/write';
import type { Reader } from '../store/database';
import { serverRowsOf } from '../sync/server-rows';

export type Weight = JournalRecord<'weight'>;

/** Newest first. */
export function listWeights(db: Reader, dogId: string, limit = -1): Promise<Weight[]> {
  return selectRecords<'weight'>(
    db,
    `record_dogs d CROSS JOIN records r ON r.id = d.record_id
     WHERE d.dog_id = ? AND d.kind = 'weight' ORDER BY d.date DESC, d.at DESC LIMIT ?`,
    [dogId, limit],
  );
}

/** A profile shows the newest weight. Only the keeper's devices can change it, so others' do nothing. */
export async function showNewestWeights(tx: Writer, dogIds: string[]): Promise<void> {
  for (const dogId of new Set(dogIds)) {
    const dog = await getRecord(tx, 'dog', dogId);
    const [newest] = await listWeights(tx, dogId, 1);
    if (dog) await editRecord<'dog'>(tx, dog, { weightKg: newest?.weightKg ?? null });
  }
}

/** The dogs whose weights these rows change. Ask before storing them: a tombstone names no dog. */
export async function dogsWeighedIn(db: Reader, rows: Row[]): Promise<string[]> {
  const weights = rows.filter(({ kind }) => kind === 'weight');
  const deletedIds = weights.flatMap(({ id, fields }) => (fields ? [] : id));
  const deleted = deletedIds.length > 0 ? await serverRowsOf(db, deletedIds) : [];
  return [...weights, ...deleted].flatMap(({ fields }) => fields?.dogIds ?? []);
}

export const createWeight = (tx: Writer, dogId: string, date: LocalDate, weightKg: number) =>
  createRecord(tx, 'weight', { dogIds: [dogId], date, at: tx.now(), weightKg });

export function logWeight(
  journal: Journal,
  dogId: string,
  date: LocalDate,
  weightKg: number,
): Promise<Saved> {
  return journal.write(async (tx) => {
    const saved = await createWeight(tx, dogId, date, weightKg);
    if (saved.ok) await showNewestWeights(tx, [dogId]);
    return saved;
  });
}

export function deleteWeight(journal: Journal, { id, dogIds }: Weight): Promise<Saved> {
  return journal.write(async (tx) => {
    const deleted = await deleteRecord(tx, 'weight', id);
    await showNewestWeights(tx, dogIds);
    return deleted;
  });
}
