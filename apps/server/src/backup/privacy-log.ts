import { randomUUID } from 'node:crypto';
import type { Target } from '@doglife/domain/api/moderation';
import type { Services } from '../services';

export const PRIVACY_LOG = 'privacy-log';

/** What a restore must not undo. Each holds ids and nothing else. */
export type Decision =
  | { type: 'account-deleted' | 'suspended' | 'left-neighbourhood'; userId: string }
  | { type: 'signed-out'; signInId: string }
  | { type: 'blocked'; userId: string; blockedId: string }
  | { type: 'hidden'; target: Target }
  | { type: 'contribution-deleted'; userId: string; id: string }
  | { type: 'joined' | 'removed'; householdId: string; userId: string }
  | { type: 'handed-over'; householdId: string; userId: string; newHomeId: string };

/**
 * Called after the decision has committed, so a backup that lists its file also holds its effect.
 * It waits in the database while the file store is away.
 */
export async function logDecision(services: Services, decision: Decision): Promise<void> {
  if (services.isReplaying) return;
  const name = `${PRIVACY_LOG}/${nextTime(services.now())}-${randomUUID()}.json`;
  await services.db
    .insertInto('unlogged_decisions')
    .values({ name, decision: JSON.stringify(decision) })
    .execute();
  await flushDecisions(services);
}

let lastTime = 0;
/** Names sort in the order of the decisions, also within a millisecond. */
const nextTime = (now: number) =>
  String((lastTime = Math.max(now, lastTime + 1))).padStart(14, '0');

export async function flushDecisions({ db, files, log }: Services): Promise<void> {
  for (const { name, decision } of await db
    .selectFrom('unlogged_decisions')
    .selectAll()
    .execute()) {
    try {
      await files.put(name, new TextEncoder().encode(decision));
    } catch {
      return log.warn('the privacy log was not written');
    }
    await db.deleteFrom('unlogged_decisions').where('name', '=', name).execute();
  }
}
