import { derivedId } from '@doglife/domain/derived-id';
import type { Mutation } from '@doglife/domain/sync/wire';
import type { Db } from '../db/db';
import type { Commit } from '../sync/commit';

export async function noteFormerKeeper(tx: Db, householdId: string, userId: string): Promise<void> {
  await tx
    .insertInto('former_keepers')
    .values({ id: derivedId(userId, householdId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function isFormerKeeper(
  db: Db,
  householdId: string,
  userId: string,
): Promise<boolean> {
  return !!(await db
    .selectFrom('former_keepers')
    .select('id')
    .where('id', '=', derivedId(userId, householdId))
    .executeTakeFirst());
}

/**
 * Whether a former keeper is writing a dog that the server lacked until this request: one added
 * offline, or lost in a restore. No other member may have her.
 */
export async function isLateDog(
  commit: Commit,
  userId: string,
  { kind, recordId, householdId }: Mutation,
): Promise<boolean> {
  if (kind !== 'dog' || commit.stored.has(recordId)) return false;
  return isFormerKeeper(commit.tx, householdId, userId);
}
