import type { SqlDriver } from '@doglife/journal/ports';
import { openDatabaseAsync } from 'expo-sqlite';

/** Only the asynchronous calls are used: the synchronous ones corrupt results in the browser. */
export async function openSqlite(name: string): Promise<SqlDriver> {
  const db = await openDatabaseAsync(`${name}.db`);
  return {
    exec: (script) => db.execAsync(script),
    query: (statement, values) => db.getAllAsync(statement, [...values]),
    close: () => db.closeAsync(),
  };
}
