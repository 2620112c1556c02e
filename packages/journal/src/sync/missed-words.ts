import type { Kind } from '@doglife/domain/records/kinds';
import { hasStory } from '@doglife/domain/records/rules';
import { missedByWithdrawal } from '@doglife/domain/sync/trail';
import type { Mutation, Row, SyncResponse } from '@doglife/domain/sync/wire';
import type { Writer } from '../journal';
import { LIST } from '../store/database';
import { enqueue, type Queued, queuedFor, writtenBy } from './outbox';
import { replay } from './replay';
import { serverRowsOf } from './server-rows';

/**
 * After a restore, an entry can be made private by a device that never saw this one's edit. Before
 * its tombstone is stored, the copy here becomes a failed write, so that the owner decides.
 */
export async function keepMissedWords(tx: Writer, { rows, outcomes }: SyncResponse): Promise<void> {
  const withdrawn = rows.filter((row) => !row.fields && row.trail && row.authorId === tx.userId);
  for (const tombstone of withdrawn) {
    const [stored] = await serverRowsOf(tx, [tombstone.id]);
    // Edits that were accepted, but whose answer only comes now, are about to leave the outbox.
    const accepted = (await queuedFor(tx, [tombstone.id])).filter(({ mutation }) =>
      outcomes.some(({ id, refusal }) => id === mutation.id && !refusal),
    );
    const row = replay(stored, accepted, tx.userId);
    const isOwnDoing = await tx.get('SELECT 1 FROM withdrawals WHERE record_id = ?', [
      tombstone.id,
    ]);
    if (!isOwnDoing && row && missedByWithdrawal(tombstone, row.trail))
      await keepForReview(tx, row);
  }
}

/** Keeps this device's copy of a record that is gone as a failed write, which is never sent. */
export async function keepForReview(tx: Writer, row: Row): Promise<void> {
  const { id: recordId, householdId, fields, trail } = row;
  if (!fields) return;
  const id = tx.newId();
  const kind = row.kind as Kind;
  await enqueue(tx, [{ id, op: 'offer', householdId, kind, recordId, fields, trail }], 'front');
  await tx.run("UPDATE outbox SET refusal = 'gone' WHERE id = ?", [id]);
}

/** Leaves the words among these writes for review if their record is deleted. Gives those records' ids. */
export async function keepWordsForGone(tx: Writer, unsent: Queued[]): Promise<Set<string>> {
  const written = unsent.flatMap(({ mutation }) => (holdsStory(mutation) ? mutation.recordId : []));
  const ids = (await serverRowsOf(tx, written)).flatMap(({ id, fields }) => (fields ? [] : id));
  await tx.run(`UPDATE outbox SET refusal = 'gone' WHERE record_id IN ${LIST}`, [
    JSON.stringify(ids),
  ]);
  return new Set(ids);
}

export const holdsStory = (mutation: Mutation): boolean => hasStory(writtenBy(mutation));
