import { localDateAt } from '@doglife/domain/local-date';
import type { Mutation, Refusal } from '@doglife/domain/sync/wire';
import { createEntry } from '../entries/entries';
import type { Journal, Writer } from '../journal';
import { LIST, type Reader } from '../store/database';
import { storedValue } from '../store/state';
import { holdsStory } from '../sync/missed-words';
import { serverRowsOf } from '../sync/server-rows';
import { portraitsIn } from './unsent-dogs';

/** The dogs whose changes were overruled, until the user has been told. */
const untoldIds = storedValue<string[]>('untold-overruled');

export const OVERRULED_TOPICS = [untoldIds.topic, 'dog'];

/** Their names. */
export async function listOverruled(db: Reader): Promise<string[]> {
  const ids = await untoldIds.read(db);
  if (!ids) return [];
  const dogs = await db.all<{ name: string }>(
    `SELECT fields ->> 'name' AS name FROM records WHERE id IN ${LIST}`,
    [JSON.stringify(ids)],
  );
  return dogs.map(({ name }) => name);
}

export const acknowledgeOverruled = (journal: Journal): Promise<void> =>
  journal.write((tx) => untoldIds.write(tx, null));

/**
 * A change to something that has passed to another keeper. It leaves the outbox at once: no retry
 * can help, and it must not take effect if the user is made keeper again some day.
 */
export const isOverruled = (mutation: Mutation, refusal: Refusal): boolean =>
  refusal === 'forbidden' && mutation.op !== 'create' && !holdsStory(mutation);

/** Keeps each portrait as a private entry, and notes what the user must be told. */
export async function settleOverruled(tx: Writer, mutations: Mutation[]): Promise<void> {
  const meant = mutations.filter(isUsersOwn);
  if (meant.length === 0) return;
  for (const [dogId, photo] of portraitsIn(meant))
    await createEntry(tx, {
      dogIds: [dogId],
      date: localDateAt(tx.now()),
      photos: [photo],
      visibility: 'private',
      imported: true,
    });
  const rows = await serverRowsOf(
    tx,
    meant.map(({ recordId }) => recordId),
  );
  const dogIds = rows.flatMap(({ id, fields }) => (fields ? (fields.dogIds ?? id) : []));
  await untoldIds.write(tx, [...((await untoldIds.read(tx)) ?? []), ...dogIds]);
}

/** Offers are the app's doing. So is a profile's weight, which follows the weighings. */
const isUsersOwn = (mutation: Mutation) =>
  mutation.op === 'edit'
    ? Object.keys(mutation.changes).some((name) => mutation.kind !== 'dog' || name !== 'weightKg')
    : mutation.op === 'delete';
