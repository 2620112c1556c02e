import type { Row } from '@doglife/domain/sync/wire';
import type { Journal, Writer } from '../journal';
import { storedValue } from '../store/state';
import { readShared } from '../sync/replay';
import { idsOf } from './members';
import { noteLostDog } from './place';

/** The names of the dogs that are no longer shared with the user, until they have been told. */
export const untoldLosses = storedValue<string[]>('untold-losses');

export const acknowledgeLosses = (journal: Journal): Promise<void> =>
  journal.write((tx) => untoldLosses.write(tx, null));

/** Keeps the profiles of the dogs among these rows, which are about to leave this device. */
export async function loseDogs(tx: Writer, rows: Iterable<Row>): Promise<void> {
  const names = new Set(await untoldLosses.read(tx));
  for (const { id, kind, fields } of rows) {
    if (kind !== 'dog' || !fields) continue;
    await noteLostDog(tx, id, fields);
    await untoldLosses.write(tx, [...names.add(fields.name as string)]);
  }
}

/** Before the tombstone of a dog that someone else deleted takes its profile away. */
export async function keepLostDogs(tx: Writer, pulled: Row[]): Promise<void> {
  const deleted = pulled.filter(
    ({ kind, fields, authorId }) => kind === 'dog' && !fields && authorId !== tx.userId,
  );
  if (deleted.length > 0) await loseDogs(tx, (await readShared(tx, idsOf(deleted))).values());
}
