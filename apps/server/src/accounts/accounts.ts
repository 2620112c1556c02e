import { randomUUID } from 'node:crypto';
import type { Account } from '@doglife/domain/account';
import type { Db } from '../db/db';
import { createHousehold } from '../households/households';
import type { UserRow } from './tables';

export function accountOf(user: Omit<UserRow, 'accepted_rules' | 'created_at'>): Account {
  return {
    id: user.id,
    email: user.email,
    nickname: user.nickname,
    role: user.role,
    showInNeighbourhood: user.show_in_neighbourhood === 1,
    householdId: user.household_id,
  };
}

export async function findOrCreateUser(tx: Db, email: string, now: number): Promise<UserRow> {
  const known = await tx
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (known) return known;
  const id = randomUUID();
  const user: UserRow = {
    id,
    email,
    nickname: null,
    role: 'owner',
    show_in_neighbourhood: 0,
    accepted_rules: 0,
    suspended: 0,
    household_id: await createHousehold(tx, id),
    created_at: now,
  };
  await tx.insertInto('users').values(user).execute();
  return user;
}
