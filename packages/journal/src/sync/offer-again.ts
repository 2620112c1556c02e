import { Kind } from '@doglife/domain/records/kinds';
import type { Mutation } from '@doglife/domain/sync/wire';
import * as v from 'valibot';
import { listHouseholds } from '../account';
import type { Writer } from '../journal';
import { rebuild } from '../records/rebuild';
import { enqueue } from './outbox';
import { storedCursors } from './progress';
import { selectServerRows } from './server-rows';

const BATCH = 500;

/**
 * The server was restored from a backup, and may lack anything that it once accepted. This queues
 * the dogs and the user's own rows and tombstones ahead of their unsent writes, and starts the pull
 * afresh.
 */
export async function offerAgain(tx: Writer, householdIds: string[]): Promise<void> {
  const cursors = Object.entries((await storedCursors.read(tx)) ?? {});
  await storedCursors.write(
    tx,
    Object.fromEntries(cursors.filter(([id]) => !householdIds.includes(id))),
  );

  for (const { id: householdId } of await listHouseholds(tx)) {
    if (!householdIds.includes(householdId)) continue;
    // Only the server writes friendships, so the pull is the truth about them.
    const friendships = await tx.all<{ id: string }>(
      "DELETE FROM server_rows WHERE household_id = ? AND kind = 'friendship' RETURNING id",
      [householdId],
    );
    await rebuild(
      tx,
      friendships.map(({ id }) => id),
    );

    const rows = await selectServerRows(
      tx,
      `household_id = ? AND id NOT IN (SELECT record_id FROM outbox WHERE op = 'delete')
       ORDER BY fields NOT NULL, kind != 'dog'`,
      [householdId],
    );
    const offers = rows.flatMap(({ id, kind, authorId, trail, fields }): Mutation[] => {
      // Repeating another keeper's deletion of a dog would take this user's entries with her.
      const isDue = authorId === tx.userId || (kind === 'dog' && fields);
      if (!isDue || !v.is(Kind, kind)) return [];
      const target = { id: tx.newId(), householdId, kind, recordId: id };
      return [
        fields
          ? { ...target, op: 'offer', fields, trail }
          : { ...target, op: 'delete', trail: trail || undefined },
      ];
    });
    for (let end = offers.length; end > 0; end -= BATCH) {
      await enqueue(tx, offers.slice(Math.max(0, end - BATCH), end), 'front');
    }
  }
}
