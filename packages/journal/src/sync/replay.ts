import { applyEdit, reconcile } from '@doglife/domain/sync/merge';
import { extendTrail } from '@doglife/domain/sync/trail';
import type { Row } from '@doglife/domain/sync/wire';
import type { Reader } from '../store/database';
import { type Queued, queuedFor } from './outbox';
import { serverRowsOf } from './server-rows';

/** A record as this device sees it: the server's row with the queued mutations on top. */
export function replay(row: Row | undefined, queue: Queued[], userId: string): Row | undefined {
  for (const { mutation, refusal } of queue) {
    if (row && !row.fields) break;
    const fresh = {
      id: mutation.recordId,
      householdId: mutation.householdId,
      kind: mutation.kind,
      authorId: userId,
      trail: extendTrail('', mutation.id),
    };
    switch (mutation.op) {
      case 'create':
      case 'offer': {
        const offered = {
          fields: mutation.fields,
          trail: mutation.op === 'offer' ? mutation.trail : fresh.trail,
        };
        row = row?.fields
          ? { ...row, ...reconcile({ fields: row.fields, trail: row.trail }, offered, mutation.id) }
          : { ...fresh, ...offered };
        break;
      }
      case 'edit':
        if (!row?.fields) break;
        row = {
          ...row,
          fields: applyEdit(row.fields, mutation),
          trail: extendTrail(row.trail, mutation.id),
        };
        break;
      case 'delete':
        // An entry made private stays away while its deletion is being settled, and nothing that was
        // deleted moves out of a household with its writer.
        if (!refusal || refusal === 'changed' || refusal === 'not-a-member')
          row = { ...(row ?? fresh), fields: null };
    }
  }
  return row;
}

/** The shared records and tombstones that this device knows, by id. */
export async function readShared(
  db: Reader & { userId: string },
  ids: string[],
): Promise<Map<string, Row>> {
  const rows = new Map((await serverRowsOf(db, ids)).map((row) => [row.id, row]));
  for (const queued of await queuedFor(db, ids)) {
    const row = replay(rows.get(queued.mutation.recordId), [queued], db.userId);
    if (row) rows.set(row.id, row);
  }
  return rows;
}
