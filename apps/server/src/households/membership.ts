import { randomUUID } from 'node:crypto';
import { photosOf } from '@doglife/domain/records/kinds';
import { FORMER_MEMBER } from '@doglife/domain/records/rescue';
import type { Row } from '@doglife/domain/sync/wire';
import type { Db } from '../db/db';
import { dropSides, sidesAcrossBlocks } from '../friends/sides';
import type { Services } from '../services';
import { type Commit, commitTo } from '../sync/commit';
import { removeDogsAgain } from '../sync/remove-dog';
import { noteFormerKeeper } from './former-keepers';
import { createHousehold, homesOfMembers, householdsOf } from './households';
import { moveOut } from './rescue';

export interface Membership {
  householdId: string;
  userId: string;
}

/** The household, if this user is in it. */
export const householdOf = async (db: Db, { householdId, userId }: Membership) =>
  (await householdsOf(db, userId)).find(({ id }) => id === householdId);

export const keeperIdOf = async (db: Db, membership: Membership) =>
  (await householdOf(db, membership))?.keeperId;

/** Tells the members' open apps. */
export function announceMembership(
  { wakeups }: Services,
  { householdId, userId }: Membership,
): void {
  for (const topic of [householdId, userId]) wakeups.emit(topic);
}

export async function addMember(
  tx: Db,
  { householdId, userId, at }: Membership & { at: number },
): Promise<void> {
  await tx
    .insertInto('members')
    .values({ household_id: householdId, user_id: userId, joined_at: at })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Open invitations end too, since whoever leaves may have seen one. */
async function dropMember(commit: Commit, { householdId, userId }: Membership) {
  await commit.tx
    .deleteFrom('members')
    .where('household_id', '=', householdId)
    .where('user_id', '=', userId)
    .execute();
  await commit.tx.deleteFrom('invitations').where('household_id', '=', householdId).execute();
}

/**
 * Takes a member out, as long as `askerId` is that member or the keeper. With `rescue` their
 * entries and walks go with them; with `erase` all that they wrote is deleted.
 */
export async function endMembership(
  services: Services,
  membership: Membership,
  askerId: string,
  records: 'rescue' | 'erase' = 'rescue',
): Promise<void> {
  const { householdId, userId } = membership;
  const home = (await homesOfMembers(services.db, [householdId])).find(
    (member) => member.userId === userId,
  );
  if (!home) return;
  const hasEnded = await commitTo(services, userId, [householdId, home.homeId], async (commit) => {
    const keeperId = await keeperIdOf(commit.tx, membership);
    if (!keeperId || keeperId === userId || ![keeperId, userId].includes(askerId)) return false;
    await dropMember(commit, membership);
    const rows = await commit.recordsBy(householdId, userId);
    if (records === 'erase') eraseRecords(commit, rows);
    else await moveOut(commit, home, rows);
    commit.decide({ type: 'removed', ...membership });
    return true;
  });
  if (hasEnded) announceMembership(services, membership);
}

function eraseRecords(commit: Commit, rows: Row[]) {
  for (const row of rows) {
    // A tick holds no words, and without it a dose that was given would be due again.
    const erased = row.kind === 'done' && row.fields ? row : { ...row, trail: '', fields: null };
    commit.put({ ...erased, authorId: FORMER_MEMBER });
  }
}

/**
 * The dogs' profiles and their photos pass to the new keeper. The old one gets a new home. After a
 * restore their phone could not delete a dog again, so the decision lists those that they deleted.
 */
export async function handOver(
  services: Services,
  { deletedDogIds = [], ...membership }: Membership & { deletedDogIds?: string[] },
  keeperId: string,
  newHomeId: string = randomUUID(),
): Promise<boolean> {
  const { householdId, userId } = membership;
  await removeDogsAgain(services, householdId, keeperId, deletedDogIds);
  const blocked = await sidesAcrossBlocks(services.db, householdId, userId);
  const locked = [householdId, ...blocked.map((side) => side.household_id)];
  const isDone = await commitTo(services, keeperId, locked, async (commit) => {
    const { tx } = commit;
    if (userId === keeperId || (await keeperIdOf(tx, membership)) !== keeperId) return false;
    await tx
      .updateTable('households')
      .set({ keeper_id: userId })
      .where('id', '=', householdId)
      .execute();
    await tx.deleteFrom('invitations').where('household_id', '=', householdId).execute();
    const hadHomeHere = await tx
      .updateTable('users')
      .set({ household_id: newHomeId })
      .where('id', '=', keeperId)
      .where('household_id', '=', householdId)
      .returning('id')
      .executeTakeFirst();
    if (hadHomeHere) await createHousehold(tx, keeperId, newHomeId);
    await noteFormerKeeper(tx, householdId, keeperId);
    const dogs = (await commit.recordsBy(householdId, keeperId)).filter(
      ({ kind }) => kind === 'dog',
    );
    for (const dog of dogs.filter(({ fields }) => fields)) {
      commit.put({ ...dog, authorId: userId });
      await tx
        .updateTable('cases')
        .set({ author_id: userId })
        .where('target_id', '=', dog.id)
        .execute();
      // A photo that has yet to arrive stays the old keeper's, so that they can upload it.
      for (const { id } of photosOf(dog.fields))
        await tx
          .updateTable('photos')
          .set({ owner_id: userId })
          .where('id', '=', id)
          .where('storage_key', 'is not', null)
          .execute();
    }
    await dropSides(commit, blocked);
    const handed = {
      newHomeId,
      deletedDogIds: dogs.flatMap(({ id, fields }) => (fields ? [] : id)),
    };
    commit.decide({ type: 'handed-over', ...membership, ...handed });
    return true;
  });
  if (!isDone) return false;
  services.wakeups.emit(keeperId);
  announceMembership(services, membership);
  return true;
}
