import { missedByWithdrawal } from '@doglife/domain/sync/trail';
import type { Row } from '@doglife/domain/sync/wire';
import type { Writer } from '../journal';
import { enqueue } from './outbox';
import { serverRowsOf } from './server-rows';

/**
 * After a restore, an entry can be made private by a device that never saw this one's edit. Before
 * its tombstone is stored, the copy here becomes a failed write, so that the owner decides.
 */
export async function keepMissedWords(tx: Writer, rows: Row[]): Promise<void> {
  const withdrawn = rows.filter((row) => !row.fields && row.trail && row.authorId === tx.userId);
  for (const tombstone of withdrawn) {
    const [row] = await serverRowsOf(tx, [tombstone.id]);
    const isOwnDoing = await tx.get('SELECT 1 FROM withdrawals WHERE record_id = ?', [
      tombstone.id,
    ]);
    if (isOwnDoing || !row?.fields || !missedByWithdrawal(tombstone, row.trail)) continue;
    const { id: recordId, householdId, fields, trail } = row;
    const id = tx.newId();
    await enqueue(
      tx,
      [{ id, op: 'offer', householdId, kind: 'entry', recordId, fields, trail }],
      'front',
    );
    await tx.run("UPDATE outbox SET refusal = 'gone' WHERE id = ?", [id]);
  }
}
