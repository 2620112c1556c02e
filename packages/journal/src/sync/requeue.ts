import type { Mutation } from '@doglife/domain/sync/wire';
import type { Writer } from '../journal';
import { rebuild } from '../records/rebuild';
import { enqueue, purgeQueued, queuedFor } from './outbox';
import { replay } from './replay';

/** Sends a refused record again, under new mutation ids: the old ones have their receipts. */
export async function requeue(tx: Writer, recordId: string): Promise<void> {
  const queue = await queuedFor(tx, [recordId]);
  const [first] = queue;
  if (first && queue.some(({ refusal }) => refusal)) {
    let mutations: Mutation[] = queue.map(({ mutation, refusal }) =>
      refusal ? { ...mutation, id: tx.newId() } : mutation,
    );
    if (first.mutation.op === 'create' && first.refusal) {
      // The server has nothing, and a later edit may have mended what it refused.
      const fields = replay(undefined, queue, tx.userId)?.fields;
      mutations = fields ? [{ ...first.mutation, id: tx.newId(), fields }] : [];
    }
    await purgeQueued(tx, [recordId]);
    await enqueue(tx, mutations);
  }
  await tx.run(
    `UPDATE uploads SET refusal = NULL
     WHERE photo_id IN (SELECT photo_id FROM photo_holders WHERE holder_id = ?)`,
    [recordId],
  );
  tx.changed('outbox');
  await rebuild(tx, [recordId]);
}
