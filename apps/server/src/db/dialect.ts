import Sqlite from 'better-sqlite3';
import { Kysely, PostgresAdapter, PostgresDialect, sql, SqliteDialect } from 'kysely';
import pg from 'pg';
import type { Db, Tables } from './db';

/** Statements with more parameters are lists of a passing length, not worth preparing. */
const MAX_PREPARED_PARAMETERS = 16;

const isReusable = (text: string) =>
  (text.match(/\?|\$\d/g)?.length ?? 0) <= MAX_PREPARED_PARAMETERS;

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
    prepare(text: string) {
      let statement = statements.get(text);
      if (!statement) {
        // A deferred transaction fails, not waits, if another process writes after its first read.
        statement = file.prepare(text === 'begin' ? 'begin immediate' : text);
        if (isReusable(text)) statements.set(text, statement);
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

const isPostgres = (db: Db) => db.getExecutor().adapter instanceof PostgresAdapter;

type TableReader = (table: keyof Tables) => AsyncIterable<Record<string, unknown>>;

/** Reads whole tables as of one moment, row by row, and holds back no writer. */
export function readSnapshot<Value>(
  db: Db,
  work: (rowsOf: TableReader) => Promise<Value>,
): Promise<Value> {
  return db.connection().execute(async (connection) => {
    const run = (text: string) => sql.raw<Record<string, unknown>>(text).execute(connection);
    async function* fetchAll(table: keyof Tables) {
      await run(`DECLARE rows CURSOR FOR SELECT * FROM ${table}`);
      for (let rows; (rows = (await run('FETCH 1000 FROM rows')).rows).length > 0;) yield* rows;
      await run('CLOSE rows');
    }
    await run(
      isPostgres(db) ? 'BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY' : 'BEGIN DEFERRED',
    );
    return work(
      isPostgres(db) ? fetchAll : (table) => connection.selectFrom(table).selectAll().stream(),
    ).finally(() => run('ROLLBACK'));
  });
}

/** SQLite's log holds the old content of deleted rows until it is emptied. */
export async function forgetDeletedRows(db: Db): Promise<void> {
  if (!isPostgres(db)) await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
}

export function isDiskFull(error: unknown): boolean {
  const code = (error as { code?: unknown } | null)?.code;
  return code === 'ENOSPC' || code === 'EDQUOT' || code === 'SQLITE_FULL' || code === '53100';
}
