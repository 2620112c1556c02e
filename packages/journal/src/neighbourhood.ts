import { reportPresence } from '@doglife/domain/api/neighbours';
import { cellOf } from '@doglife/domain/geo/cell';
import type { Position } from '@doglife/domain/geo/position';
import { readAccount, storedAccount, storedAccountDeleted, unsentLeave } from './account';
import type { Journal } from './journal';
import type { ApiResult } from './ports';
import { storedValue } from './store/state';
import { syncNow } from './sync/sync-now';
import { storedLiveWalk } from './walks/live-walk';

/** Whether the owner has answered "Show Bori to neighbours?" on this device, either way. */
export const storedHasAnswered = storedValue<boolean>('answered-neighbours');

/** A position leaves the phone only as its cell, and never during a walk. */
async function sendPresence(journal: Journal, position: Position | null, join: boolean) {
  const cell = position && !(await storedLiveWalk.read(journal)) ? cellOf(position) : null;
  return journal.api.call(reportPresence, { cell, join });
}

/** Needs the network: presence is never queued, since it would then tell where the owner was. */
export async function joinNeighbourhood(
  journal: Journal,
  position: Position | null,
): Promise<ApiResult<unknown>> {
  // A leave that is still waiting goes first, or it would undo this.
  const flushed = await syncNow(journal, 'records');
  const joined = flushed.ok ? await sendPresence(journal, position, true) : flushed;
  if (!joined.ok) return joined;
  await journal.write((tx) => storedHasAnswered.write(tx, true));
  return syncNow(journal, 'records');
}

/** Works offline: it holds here at once, and goes to the server with the next sync. */
export function leaveNeighbourhood(journal: Journal): Promise<void> {
  return journal.write(async (tx) => {
    await storedHasAnswered.write(tx, true);
    await unsentLeave.write(tx, true);
    tx.changed(storedAccount.topic, 'outbox');
  });
}

/** For opening the app and finishing a walk. The position is read only if the owner has agreed. */
export async function refreshPresence(
  journal: Journal,
  locate: () => Promise<Position | null>,
): Promise<void> {
  if (!(await readAccount(journal)).showInNeighbourhood) return;
  if (await storedAccountDeleted.read(journal)) return;
  const position = await locate();
  if (position && (await readAccount(journal)).showInNeighbourhood)
    await sendPresence(journal, position, false);
}
