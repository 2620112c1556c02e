import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import type { Db } from './db';

/** Statements with more parameters are lists of a passing length, not worth preparing. */
const MAX_PREPARED_PARAMETERS = 16;

const isReusable = (sql: string) => (sql.match(/\?|\$\d/g)?.length ?? 0) <= MAX_PREPARED_PARAMETERS;

export function openSqlite(path: string): Db {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  file.pragma('secure_delete = ON');
  file.pragma('foreign_keys = ON');
  const statements = new Map<string, Sqlite.Statement>();
  const database = {
    close: () => void file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
    prepare(sql: string) {
      let statement = statements.get(sql);
      if (!statement) {
        // A deferred transaction fails, not waits, if another process writes after its first read.
        statement = file.prepare(sql === 'begin' ? 'begin immediate' : sql);
        if (isReusable(sql)) statements.set(sql, statement);
      }
      return statement;
    },
  };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

export function openPostgres(connectionString: string, onError: (error: Error) => void): Db {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const names = new Map<string, string>();

  class PreparingClient extends pg.Client {
    override query(text: unknown, values?: unknown): never {
      if (typeof text !== 'string' || !Array.isArray(values))
        throw new TypeError('Expected SQL and values.');
      if (values.length > 0 && !names.has(text) && isReusable(text))
        names.set(text, `s${names.size}`);
      return super.query({ name: names.get(text), text, values }) as never;
    }
  }

  const pool = new pg.Pool({
    connectionString,
    types,
    Client: PreparingClient,
    connectionTimeoutMillis: 10_000,
  });
  // Without listeners, a connection that the database drops would end the process.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function isDiskFull(error: unknown): boolean {
  const code = (error as { code?: unknown } | null)?.code;
  return code === 'ENOSPC' || code === 'EDQUOT' || code === 'SQLITE_FULL' || code === '53100';
}
