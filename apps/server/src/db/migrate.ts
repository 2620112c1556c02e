import { type Migration, Migrator, sql } from 'kysely';
import { ACCOUNT_TABLES } from '../accounts/tables';
import { ALERT_TABLES } from '../alerts/tables';
import { AUTH_TABLES } from '../auth/tables';
import { BACKUP_TABLES } from '../backup/tables';
import { COMMUNITY_TABLES } from '../community/tables';
import { FRIEND_TABLES } from '../friends/tables';
import { HOUSEHOLD_TABLES } from '../households/tables';
import { LIMIT_TABLES } from '../http/rate-limit';
import { MODERATION_TABLES } from '../moderation/tables';
import { NEIGHBOUR_TABLES } from '../neighbours/tables';
import { PHOTO_TABLES } from '../photos/tables';
import { SYNC_TABLES } from '../sync/tables';
import type { Db, Tables } from './db';

/** Runs statements in SQL that both databases read alike. */
const migration = (statements: string[]): Migration => ({
  async up(tx) {
    for (const statement of statements) await sql.raw(statement).execute(tx);
  },
});

const FIRST = [
  ...ACCOUNT_TABLES,
  ...AUTH_TABLES,
  ...HOUSEHOLD_TABLES,
  ...PHOTO_TABLES,
  ...SYNC_TABLES,
  ...NEIGHBOUR_TABLES,
  ...FRIEND_TABLES,
  ...ALERT_TABLES,
  ...COMMUNITY_TABLES,
  ...MODERATION_TABLES,
  ...LIMIT_TABLES,
  ...BACKUP_TABLES,
];

const MIGRATIONS = { '001-first': FIRST };

/** Each comes after the tables that it refers to. */
export const TABLE_NAMES = Object.values(MIGRATIONS)
  .flat()
  .flatMap((statement) => /^CREATE TABLE (\w+)/.exec(statement)?.[1] ?? []) as (keyof Tables)[];

export async function migrate(db: Db): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(
    ([name, statements]) => [name, migration(statements)] as const,
  );
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(Object.fromEntries(migrations)) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
