import { randomUUID } from 'node:crypto';
import type { Account } from '@doglife/domain/account';
import type { Target } from '@doglife/domain/api/moderation';
import type { Visibility } from '@doglife/domain/visibility';
import type { Db } from '../db/db';
import type { Services } from '../services';

export const PRIVACY_LOG = 'privacy-log';

/** What a restore must not undo. None holds anything that a user wrote. */
export type Decision =
  | { type: 'account-deleted' | 'suspended' | 'unsuspended' | 'left-neighbourhood'; userId: string }
  | { type: 'role-set'; userId: string; role: Account['role'] }
  | { type: 'signed-out'; signInId: string }
  | { type: 'blocked' | 'unblocked'; userId: string; blockedId: string }
  | { type: 'unfriended'; dogId: string; otherDogId: string }
  | { type: 'narrowed'; householdId: string; visibilities: Record<string, Visibility> }
  | { type: 'hidden'; target: Target }
  | { type: 'contribution-deleted'; userId: string; id: string }
  | { type: 'photos-removed'; id: string; photoIds: string[] }
  | { type: 'joined'; householdId: string; userId: string; at: number }
  | { type: 'removed'; householdId: string; userId: string }
  | {
      type: 'handed-over';
      householdId: string;
      userId: string;
      newHomeId: string;
      deletedDogIds: string[];
    }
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
  // While the file store is away, they wait in the database for a sweep.
  if (decisions.length > 0)
    await flushDecisions(services).catch(() =>
      services.log.warn('the privacy log was not written'),
    );
  return value;
}

let lastTime = 0;
/** Names sort in the order of the decisions, also within a millisecond. */
const nextTime = (now: number) =>
  String((lastTime = Math.max(now, lastTime + 1))).padStart(14, '0');

/** Oldest first, so that the log never holds a decision without those before it. */
export async function flushDecisions({ db, files }: Services): Promise<void> {
  const waiting = await db.selectFrom('unlogged_decisions').selectAll().orderBy('name').execute();
  for (const { name, decision } of waiting) {
    await files.put(name, new TextEncoder().encode(decision));
    await db.deleteFrom('unlogged_decisions').where('name', '=', name).execute();
  }
}
