import { FORMER_MEMBER } from '@doglife/domain/records/rescue';
import type { Row } from '@doglife/domain/sync/wire';
import type { Writer } from '../journal';
import { readDeletedDogIds, rebuild } from '../records/rebuild';

/**
 * Runs `store`, which stores these pulled rows. They may hold a dog that is deleted on this device:
 * the deletion was refused, or a restore undid it. Her records then come back with her.
 */
export async function withReturnedDogs<Value>(
  tx: Writer,
  pulled: Row[],
  store: () => Promise<Value>,
): Promise<Value> {
  const dogs = pulled.filter(({ kind, fields }) => kind === 'dog' && fields);
  if (dogs.length === 0) return store();
  const deletedIds = await readDeletedDogIds(tx);
  const returned = dogs.filter(({ id }) => deletedIds.has(id));
  // A tombstone does not say whether it went with the dog, so the pull decides about other members'.
  for (const { householdId } of returned)
    await tx.run(
      `DELETE FROM server_rows
       WHERE household_id = ? AND fields IS NULL AND trail = '' AND kind != 'dog' AND author_id NOT IN (?, ?)`,
      [householdId, tx.userId, FORMER_MEMBER],
    );
  const value = await store();
  for (const { id } of returned) {
    const naming = await tx.all<{ id: string }>(
      `SELECT id FROM server_rows WHERE instr(fields, ?)
       UNION SELECT id FROM private_records WHERE instr(fields, ?)
       UNION SELECT record_id FROM outbox WHERE instr(mutation, ?)`,
      [id, id, id],
    );
    await rebuild(
      tx,
      naming.map((record) => record.id),
    );
  }
  return value;
}
