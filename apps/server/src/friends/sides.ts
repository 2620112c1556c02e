import { randomUUID } from 'node:crypto';
import type { FriendshipFields } from '@doglife/domain/records/friendship';
import type { Db } from '../db/db';
import type { StoredDog } from '../neighbours/dogs';
import { sightOf } from '../neighbours/sight';
import type { Commit } from '../sync/commit';
import type { SideRow } from './tables';

export function readSide(db: Db, dogId: string, otherDogId: string): Promise<SideRow | undefined> {
  return db
    .selectFrom('friendships')
    .selectAll()
    .where('dog_id', '=', dogId)
    .where('other_dog_id', '=', otherDogId)
    .executeTakeFirst();
}

/** Both sides of every pair that these dogs are in. */
export async function sidesOfDogs(db: Db, dogIds: string[]): Promise<SideRow[]> {
  if (dogIds.length === 0) return [];
  return db
    .selectFrom('friendships')
    .selectAll()
    .where((eb) => eb.or([eb('dog_id', 'in', dogIds), eb('other_dog_id', 'in', dogIds)]))
    .execute();
}

/** Both sides of a household's pairs with those whose keeper has a block with this user. */
export async function sidesAcrossBlocks(
  db: Db,
  householdId: string,
  userId: string,
): Promise<SideRow[]> {
  const { blockedIds } = await sightOf(db, userId);
  if (blockedIds.size === 0) return [];
  const theirs = db
    .selectFrom('households')
    .select('id')
    .where('keeper_id', 'in', [...blockedIds]);
  return db
    .selectFrom('friendships')
    .selectAll()
    .where((eb) =>
      eb.or([
        eb('household_id', '=', householdId).and('other_household_id', 'in', theirs),
        eb('other_household_id', '=', householdId).and('household_id', 'in', theirs),
      ]),
    )
    .execute();
}

/** A friendship's record has no author, so that it names no user to either household. */
function putRecord(commit: Commit, side: SideRow, fields: FriendshipFields | null) {
  commit.put({
    id: side.record_id,
    householdId: side.household_id,
    kind: 'friendship',
    authorId: '',
    trail: '',
    fields,
  });
}

/** Sets one side, and the record that syncs it to that dog's household. */
export async function setSide(
  commit: Commit,
  dog: StoredDog,
  other: StoredDog,
  state: SideRow['state'],
  when: { date: string; at: number },
  hasHello = false,
): Promise<void> {
  const before = await readSide(commit.tx, dog.id, other.id);
  const side: SideRow = {
    dog_id: dog.id,
    other_dog_id: other.id,
    household_id: dog.householdId,
    other_household_id: other.householdId,
    state,
    // Deletion is final for an id, so a side that was declined needs a new one.
    record_id: before && before.state !== 'declined' ? before.record_id : randomUUID(),
    changed_at: when.at,
    has_hello: hasHello ? 1 : (before?.has_hello ?? 0),
  };
  await commit.tx
    .insertInto('friendships')
    .values(side)
    .onConflict((conflict) => conflict.columns(['dog_id', 'other_dog_id']).doUpdateSet(side))
    .execute();
  putRecord(
    commit,
    side,
    state === 'declined' ? null : { dogIds: [dog.id], otherDogId: other.id, state, ...when },
  );
}

/** Removes sides, with their records and the alerts that told of them. */
export async function dropSides(commit: Commit, sides: (SideRow | undefined)[]): Promise<void> {
  for (const side of sides) {
    if (!side) continue;
    await commit.tx
      .deleteFrom('friendships')
      .where('dog_id', '=', side.dog_id)
      .where('other_dog_id', '=', side.other_dog_id)
      .execute();
    await commit.tx
      .deleteFrom('alerts')
      .where('subject_id', '=', side.dog_id)
      .where('source_id', '=', side.other_dog_id)
      .execute();
    putRecord(commit, side, null);
  }
}
