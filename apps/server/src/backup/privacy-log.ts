import { randomUUID } from 'node:crypto';
import type { Target } from '@doglife/domain/api/moderation';
import type { Services } from '../services';
import type { Visibility } from '@doglife/domain/visibility';
import type { Db } from '../db/db';

export const PRIVACY_LOG = 'privacy-log';

/** What a restore must not undo. None holds anything that a user wrote. */
export type Decision =
  | { type: 'account-deleted' | 'suspended' | 'unsuspended' | 'left-neighbourhood'; userId: string }
  | { type: 'signed-out'; signInId: string }
  | { type: 'blocked' | 'unblocked'; userId: string; blockedId: string }
  | { type: 'unfriended'; dogId: string; otherDogId: string }
  | { type: 'narrowed'; householdId: string; visibilities: Record<string, Visibility> }
  | { type: 'hidden'; target: Target }
  | { type: 'contribution-deleted'; userId: string; id: string }
  | { type: 'joined'; householdId: string; userId: string; at: number }
  | { type: 'removed'; householdId: string; userId: string }
  | { type: 'handed-over'; householdId: string; userId: string; newHomeId: string }
  /** By this, a restore knows whether it has the log of the server that was backed up. */
  | { type: 'backed-up' };

export type Decide = (decision: Decision) => void;

/**
 * A transaction whose decisions commit with it, and go to the log afterwards. So no crash forgets
 * one, and a backup that lists its file also holds its effect.
 */
export async function deciding<Value>(
  services: Services,
  work: (tx: Db, decide: Decide) => Value | Promise<Value>,
): Promise<Value> {
  const decisions: Decision[] = [];
  const value = await services.db.transaction().execute(async (tx) => {
    const value = await work(tx, (decision) => services.isReplaying || decisions.push(decision));
    for (const decision of decisions) {
      const name = `${PRIVACY_LOG}/${nextTime(services.now())}-${randomUUID()}.json`;
      await tx
        .insertInto('unlogged_decisions')
        .values({ name, decision: JSON.stringify(decision) })
        .execute();
    }
    return value;
  });
  if (decisions.length > 0) await flushDecisions(services);
  return value;
}

let lastTime = 0;
/** Names sort in the order of the decisions, also within a millisecond. */
const nextTime = (now: number) =>
  String((lastTime = Math.max(now, lastTime + 1))).padStart(14, '0');

/** They wait in the database while the file store is away. */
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
