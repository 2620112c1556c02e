import type { Mutation, Row, SyncResponse } from '@doglife/domain/sync/wire';
import type { Journal, Writer } from '../journal';
import { LIST, type Reader } from '../store/database';
import { storedValue } from '../store/state';
import { readShared } from '../sync/replay';
import { idsOf } from './members';
import { noteLostDog } from './place';

/** The dogs that were taken away, until the user has been told. */
const untoldIds = storedValue<string[]>('untold-losses');

export const LOSS_TOPICS = [untoldIds.topic, 'dog'];

/** Their names, but for those that the user shares again by now. */
export async function listUntoldLosses(db: Reader): Promise<string[]> {
  const ids = await untoldIds.read(db);
  if (!ids) return [];
  const dogs = await db.all<{ name: string }>(
    `SELECT fields ->> 'name' AS name FROM lost_dogs
     WHERE id IN ${LIST} AND NOT EXISTS (SELECT 1 FROM records r WHERE r.id = lost_dogs.id)`,
    [JSON.stringify(ids)],
  );
  return dogs.map(({ name }) => name);
}

export const acknowledgeLosses = (journal: Journal): Promise<void> =>
  journal.write((tx) => untoldIds.write(tx, null));

/** Keeps the profiles of the dogs among these rows, which are about to leave this device. */
export async function loseDogs(tx: Writer, rows: Iterable<Row>): Promise<void> {
  for (const { id, kind, fields } of rows) {
    if (kind !== 'dog' || !fields) continue;
    await noteLostDog(tx, id, fields);
    await untoldIds.write(tx, [...((await untoldIds.read(tx)) ?? []), id]);
  }
}

/**
 * Before an answer takes a profile away: by the tombstone of a dog that someone else deleted, or by
 * a receipt that comes with no row, since the user has left the household.
 */
export async function keepLostDogs(
  tx: Writer,
  sent: Mutation[],
  { rows, households }: SyncResponse,
): Promise<void> {
  const deleted = rows.filter(
    ({ kind, fields, authorId }) => kind === 'dog' && !fields && authorId !== tx.userId,
  );
  const left = sent.filter(
    ({ kind, householdId }) => kind === 'dog' && !idsOf(households).includes(householdId),
  );
  const ids = [...idsOf(deleted), ...left.map(({ recordId }) => recordId)];
  if (ids.length > 0) await loseDogs(tx, (await readShared(tx, ids)).values());
}
