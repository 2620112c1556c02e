import type { SqlDriver, SqlValue } from '@doglife/journal/ports';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

/** Only the asynchronous calls are used: the synchronous ones corrupt results in the browser. */
export async function openSqlite(name: string): Promise<SqlDriver> {
  const db = await openDatabaseAsync(`${name}.db`);
  // Ids are random, so a first pull writes all over the indexes. 32 MB holds ten years of them.
  await db.execAsync('PRAGMA cache_size = -32000');
  // Each call crosses to another thread, so statements are kept. Reads side by side each need their own.
  const idle = new Map<string, SQLiteStatement[]>();
  return {
    exec: (script) => db.execAsync(script),
    async query<Row>(text: string, values: readonly SqlValue[]) {
      const statement = idle.get(text)?.pop() ?? (await db.prepareAsync(text));
      try {
        const rows = await (await statement.executeAsync<Row>([...values])).getAllAsync();
        idle.set(text, [...(idle.get(text) ?? []), statement]);
        return rows;
      } catch (error) {
        // Finalizing reports the same error again.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    // This also finalizes the statements that were kept.
    close: () => db.closeAsync(),
  };
}

/** It must be closed first. */
export const eraseSqlite = (name: string): Promise<void> => deleteDatabaseAsync(`${name}.db`);
