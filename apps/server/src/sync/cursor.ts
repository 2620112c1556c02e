import type { Db } from '../db/db';
import type { HouseholdHead } from '../households/households';
import { FIRST_IN_PULL } from './pull-order';

export interface Cursor {
  /** The newest commit that the phone can have seen anything of. */
  head: number;
  token: string;
  /** Every change up to this version has been sent, once the first pull is through. */
  since: number;
  /** Where the first pull has got to, going back in time; empty when it is through. */
  before: string;
}

/** A first pull fixes its place among the versions, then pages newest first. */
export const firstCursor = ({ version, token }: HouseholdHead): Cursor => ({
  head: version,
  token,
  since: version,
  before: `${FIRST_IN_PULL}z`,
});

export const formatCursor = ({ head, token, since, before }: Cursor): string =>
  [head, token, since, before].join('.');

/** Null if it comes from a history that this database does not have. */
export async function readCursor(
  db: Db,
  household: HouseholdHead,
  text: string,
): Promise<Cursor | null> {
  const parts = /^(\d{1,15})\.(\w*)\.(\d{1,15})\.(\w*)$/.exec(text);
  if (!parts) return null;
  const [, head = '', token = '', since = '', before = ''] = parts;
  const cursor = { head: +head, token, since: +since, before };
  if (cursor.head === 0 || (cursor.head === household.version && token === household.token))
    return cursor;
  const commit = await db
    .selectFrom('commits')
    .select('token')
    .where('household_id', '=', household.id)
    .where('version', '=', cursor.head)
    .executeTakeFirst();
  return commit?.token === token ? cursor : null;
}
