import type { SqlDriver } from '@doglife/journal/ports';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** Only the asynchronous calls are used: the synchronous ones corrupt results in the browser. */
export async function openSqlite(name: string): Promise<SqlDriver> {
  const db = await openDatabaseAsync(`${name}.db`);
  return {
    exec: (script) => db.execAsync(script),
    query: (statement, values) => db.getAllAsync(statement, [...values]),
    close: () => db.closeAsync(),
  };
}

/** It must be closed first. */
export const eraseSqlite = (name: string): Promise<void> => deleteDatabaseAsync(`${name}.db`);
