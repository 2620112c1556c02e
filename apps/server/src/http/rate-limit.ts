import { sql } from 'kysely';
import type { Services } from '../services';
import { Refusal } from './refusal';

const HOUR_MS = 3_600_000;
const PER_HOUR = {
  contributions: 120,
  reports: 30,
  friendRequests: 60,
  invitations: 60,
  codesPerAddress: 10,
};

export interface LimitTables {
  /** In the database, so that all processes count together. The key is a keyed hash. */
  rate_limits: { key: string; used: number; ends_at: number };
}

export const LIMIT_TABLES = [
  'CREATE TABLE rate_limits (key text PRIMARY KEY, used integer NOT NULL, ends_at bigint NOT NULL)',
];

export async function overLimit(
  { db, config, signer, now }: Services,
  limit: keyof typeof PER_HOUR | 'codesPerClient',
  who: string,
): Promise<Refusal | null> {
  const at = now();
  const next = (column: 'used' | 'ends_at', by: number) =>
    sql<number>`CASE WHEN rate_limits.ends_at > ${at} THEN ${sql.ref(`rate_limits.${column}`)} + ${sql.lit(by)} ELSE ${sql.ref(`excluded.${column}`)} END`;
  const { used, ends_at } = await db
    .insertInto('rate_limits')
    .values({ key: signer.sign(`${limit} ${who}`), used: 1, ends_at: at + HOUR_MS })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ used: next('used', 1), ends_at: next('ends_at', 0) }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (used <= (limit === 'codesPerClient' ? config.DOGLIFE_CODES_PER_CLIENT_HOUR : PER_HOUR[limit]))
    return null;
  const retryAfterSeconds = Math.ceil((ends_at - at) / 1000);
  const message = `Too many requests. Try again in ${Math.ceil(retryAfterSeconds / 60)} minutes.`;
  return new Refusal(429, 'too-many-requests', message, { retryAfterSeconds });
}

export async function eraseOldLimits({ db, now }: Services): Promise<void> {
  await db.deleteFrom('rate_limits').where('ends_at', '<=', now()).execute();
}
