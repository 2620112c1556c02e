import { FORMER_MEMBER } from '@doglife/domain/records/rescue';
import type { Household, Mutation, SyncResponse } from '@doglife/domain/sync/wire';
import { storedHouseholds } from '../account';
import type { Writer } from '../journal';
import { LIST } from '../store/database';
import { storedValue } from '../store/state';
import { forget } from '../sync/forget';

/** Set when membership may have changed: the households that this device still has to let go of. */
export const storedLeftIds = storedValue<string[]>('left-households');

export const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);

export async function storeHouseholds(
  tx: Writer,
  sent: Mutation[],
  { households, restored }: SyncResponse,
): Promise<void> {
  // A device can write for a household, and lose it, before its first answer.
  const before =
    (await storedHouseholds.read(tx)) ??
    sent.map(({ householdId: id }) => ({ id, keeperId: tx.userId, members: [] }));
  await storedHouseholds.write(tx, households);
  if (before.length === 0) return;
  await dropRejoined(tx, before, households);

  const shape = (list: Household[]) =>
    JSON.stringify(list.map(({ id, members }) => [id, idsOf(members)]));
  if (restored.length === 0 && shape(before) === shape(households)) return;
  const earlier = [...((await storedLeftIds.read(tx)) ?? []), ...idsOf(before)];
  await storedLeftIds.write(
    tx,
    [...new Set(earlier)].filter((id) => !idsOf(households).includes(id)),
  );
}

/** A restored server sends no tombstone for a former member's record that it never had. */
export async function dropFormerMembers(tx: Writer): Promise<void> {
  for (const { id, members } of (await storedHouseholds.read(tx)) ?? []) {
    const stale = await tx.all<{ id: string }>(
      `SELECT id FROM records
       WHERE kind IN ('entry', 'walk') AND household_id = ? AND author_id NOT IN ${LIST}`,
      [id, JSON.stringify([FORMER_MEMBER, ...idsOf(members)])],
    );
    await forget(tx, idsOf(stale));
  }
}

/** The same for a member who has come back before that was done. The pull brings all that they have now. */
async function dropRejoined(tx: Writer, before: Household[], now: Household[]) {
  for (const household of now) {
    const earlier = before.find(({ id }) => id === household.id)?.members ?? [];
    for (const { id, joinedAt } of household.members) {
      const hasStayed = earlier.some((member) => member.id === id && member.joinedAt === joinedAt);
      if (hasStayed || id === tx.userId) continue;
      const stale = await tx.all<{ id: string }>(
        "SELECT id FROM records WHERE household_id = ? AND author_id = ? AND kind != 'dog'",
        [household.id, id],
      );
      await forget(tx, idsOf(stale));
    }
  }
}
