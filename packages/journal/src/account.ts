import { type Account, Nickname } from '@doglife/domain/account';
import type { FieldProblem } from '@doglife/domain/records/rules';
import { fail, ok, type Result } from '@doglife/domain/result';
import type { Household } from '@doglife/domain/sync/wire';
import * as v from 'valibot';
import type { Database, Reader } from './store/database';
import { storedValue } from './store/state';

export const storedAccount = storedValue<Account>('account');
export const storedHouseholds = storedValue<Household[]>('households');
export const unsentNickname = storedValue<string>('unsent-nickname');

/** The server has said so. This device may hold the only copy, and uploads it nowhere. */
export const storedAccountDeleted = storedValue<true>('account-deleted');
export const unsentLeave = storedValue<true>('unsent-leave');

export async function readAccount(db: Reader): Promise<Account> {
  const account = await storedAccount.read(db);
  if (!account) throw new Error('A journal is always opened with its account.');
  return {
    ...account,
    nickname: (await unsentNickname.read(db)) ?? account.nickname,
    showInNeighbourhood: account.showInNeighbourhood && !(await unsentLeave.read(db)),
  };
}

/** Before the first pull this is the user's own household alone. */
export async function listHouseholds(db: Reader): Promise<Household[]> {
  const households = await storedHouseholds.read(db);
  if (households) return households;
  const { id, nickname, householdId } = await readAccount(db);
  return [{ id: householdId, keeperId: id, members: [{ id, nickname }] }];
}

export async function setNickname(
  db: Database,
  nickname: string,
): Promise<Result<string, FieldProblem>> {
  const parsed = v.safeParse(Nickname, nickname);
  if (!parsed.success) return fail({ code: parsed.issues[0].message, field: 'nickname' });
  await db.transact(async (tx) => {
    await unsentNickname.write(tx, parsed.output);
    tx.changed(storedAccount.topic, 'outbox');
  });
  return ok(parsed.output);
}

/** Those that a new dog can go to, the one with the most members first. */
export async function listKeptHouseholds(db: Reader): Promise<Household[]> {
  const { id, householdId } = await readAccount(db);
  const rank = (each: Household) => each.members.length * 2 + +(each.id === householdId);
  return (await listHouseholds(db))
    .filter(({ keeperId }) => keeperId === id)
    .sort((a, b) => rank(b) - rank(a));
}
