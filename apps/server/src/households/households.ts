import { randomUUID } from 'node:crypto';
import type { Household } from '@doglife/domain/sync/wire';
import type { Db } from '../db/db';
import { isAmong } from '../db/dialect';
import { sharedLookUp } from '../db/prepared';

/** A household as of its newest commit. */
export type HouseholdHead = Household & { version: number; token: string };

export async function createHousehold(
  tx: Db,
  keeperId: string,
  id: string = randomUUID(),
): Promise<string> {
  await tx
    .insertInto('households')
    .values({ id, keeper_id: keeperId, version: 0, token: '' })
    .execute();
  await tx.insertInto('members').values({ household_id: id, user_id: keeperId }).execute();
  return id;
}

const membersBeside = sharedLookUp((db, userIds) =>
  db
    .selectFrom('members as mine')
    .innerJoin('households as h', 'h.id', 'mine.household_id')
    .innerJoin('members as m', 'm.household_id', 'h.id')
    .innerJoin('users as u', 'u.id', 'm.user_id')
    .select([
      'mine.user_id as key',
      'h.id',
      'h.keeper_id',
      'h.version',
      'h.token',
      'm.user_id',
      'm.joined_at as joinedAt',
      'u.nickname',
    ])
    .where(isAmong(db, 'mine.user_id', userIds))
    .orderBy('h.id')
    .orderBy('m.user_id'),
);

/** Each member of these households, with the household that is their own. */
export const homesOfMembers = (db: Db, householdIds: string[]) =>
  db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.user_id')
    .select(['users.id as userId', 'users.household_id as homeId'])
    .where('members.household_id', 'in', householdIds)
    .execute();

export async function householdsOf(db: Db, userId: string): Promise<HouseholdHead[]> {
  const rows = await membersBeside(db, userId);
  const households = new Map<string, HouseholdHead>();
  for (const { id, keeper_id: keeperId, version, token, user_id, nickname, joinedAt } of rows) {
    const household = households.get(id) ?? { id, keeperId, version, token, members: [] };
    household.members.push({ id: user_id, nickname, joinedAt });
    households.set(id, household);
  }
  return [...households.values()];
}
