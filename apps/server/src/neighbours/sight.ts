import type { Fields } from '@doglife/domain/records/kinds';
import type { Db } from '../db/db';
import { readDogs, type StoredDog } from './dogs';

/** A viewer's ties to other owners and dogs, read afresh for each request. */
export interface Sight {
  householdIds: Set<string>;
  friendDogIds: Set<string>;
  /** Friends, dogs that have asked, and dogs that were asked after their own hello. */
  knownDogIds: Set<string>;
  /** Blocked by the viewer, or blocking them. */
  blockedIds: Set<string>;
}

export const STRANGER: Sight = {
  householdIds: new Set(),
  friendDogIds: new Set(),
  knownDogIds: new Set(),
  blockedIds: new Set(),
};

export async function sightOf(db: Db, userId: string): Promise<Sight> {
  const sides = await db
    .selectFrom('members')
    .leftJoin('friendships', 'friendships.household_id', 'members.household_id')
    .select(['members.household_id', 'other_dog_id', 'state', 'has_hello'])
    .where('members.user_id', '=', userId)
    .execute();
  const blocks = await db
    .selectFrom('blocks')
    .select('blocked_id as id')
    .where('blocker_id', '=', userId)
    .unionAll(db.selectFrom('blocks').select('blocker_id as id').where('blocked_id', '=', userId))
    .execute();
  const dogsWhere = (holds: (side: (typeof sides)[number]) => boolean) =>
    new Set(sides.filter(holds).flatMap((side) => side.other_dog_id ?? []));
  return {
    householdIds: new Set(sides.map((side) => side.household_id)),
    friendDogIds: dogsWhere(({ state }) => state === 'accepted'),
    knownDogIds: dogsWhere(({ state, has_hello }) =>
      state === 'sent' ? !!has_hello : state !== 'declined',
    ),
    blockedIds: new Set(blocks.map(({ id }) => id)),
  };
}

const isShutOff = (sight: Sight, dog: StoredDog) =>
  dog.visibility === 'private' || dog.isHidden || sight.blockedIds.has(dog.keeperId);

/** Which of a dog's entries reach the viewer through it: those for friends too, public ones, or none. */
export function reachOf(sight: Sight, dog: StoredDog): 'friends' | 'public' | null {
  if (sight.householdIds.has(dog.householdId)) return 'friends';
  if (isShutOff(sight, dog)) return null;
  if (sight.friendDogIds.has(dog.id)) return 'friends';
  return dog.visibility === 'public' ? 'public' : null;
}

/** A request or a hello also shows a friends-only dog's card, or nobody could answer it. */
export function maySeeCard(sight: Sight, dog: StoredDog, hasHello = false): boolean {
  return (
    !!reachOf(sight, dog) || (!isShutOff(sight, dog) && (hasHello || sight.knownDogIds.has(dog.id)))
  );
}

/** The stricter of dog and entry applies. `dogs` are the entry's. */
export function maySeeEntry(
  sight: Sight,
  entry: { authorId: string; visibility: unknown; isHidden: boolean },
  dogs: StoredDog[],
): boolean {
  if (entry.isHidden || sight.blockedIds.has(entry.authorId)) return false;
  const reaches = dogs.map((dog) => reachOf(sight, dog));
  if (entry.visibility === 'public') return reaches.some(Boolean);
  return entry.visibility === 'friends' && reaches.includes('friends');
}

/** For one dog or entry on its own. */
export async function maySeeRecord(
  db: Db,
  viewerId: string,
  record: { id: string; kind: string; authorId: string | null; fields: Fields; isHidden: boolean },
  hasHello: boolean,
): Promise<boolean> {
  const { dogIds = [record.id], visibility } = record.fields;
  const sight = await sightOf(db, viewerId);
  const dogs = [...(await readDogs(db, dogIds)).values()];
  return record.kind === 'dog'
    ? dogs.some((dog) => maySeeCard(sight, dog, hasHello))
    : maySeeEntry(sight, { ...record, authorId: record.authorId ?? '', visibility }, dogs);
}
