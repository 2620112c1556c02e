import type { SqlDriver, SqlValue } from '@doglife/journal/ports';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

/** Only the asynchronous calls are used: the synchronous ones corrupt results in the browser. */
export async function openSqlite(name: string): Promise<SqlDriver> {
  const db = await openDatabaseAsync(`${name}.db`);
  // Each call crosses to another thread, so statements and their column names are kept.
  const idle = new Map<string, { statement: SQLiteStatement; names: string[] }[]>();
  async function prepare(text: string) {
    const statement = await db.prepareAsync(text);
    return { statement, names: await statement.getColumnNamesAsync() };
  }
  return {
    exec: (script) => db.execAsync(script),
    async query<Row>(text: string, values: readonly SqlValue[]) {
      const { statement, names } = idle.get(text)?.pop() ?? (await prepare(text));
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>([
          ...values,
        ]);
        const rows = await result.getAllAsync();
        idle.set(text, [...(idle.get(text) ?? []), { statement, names }]);
        return rows.map((cells) => {
          const row: Record<string, unknown> = {};
          names.forEach((name, index) => (row[name] = cells[index]));
          return row as Row;
        });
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
