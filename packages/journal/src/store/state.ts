import type { Reader, Transaction } from './database';

export const STATE_TABLES = `
CREATE TABLE state (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;

/** One small value kept for this account on this device. Its key is also its topic. */
export function storedValue<Value>(key: string) {
  return {
    topic: key,
    async read(db: Reader): Promise<Value | null> {
      const row = await db.get<{ value: string }>('SELECT value FROM state WHERE key = ?', [key]);
      return row ? (JSON.parse(row.value) as Value) : null;
    },
    async write(tx: Transaction, value: Value | null): Promise<void> {
      const changed = await tx.get(
        `INSERT INTO state VALUES (?, ?) ON CONFLICT (key) DO UPDATE SET value = excluded.value
         WHERE value != excluded.value RETURNING key`,
        [key, JSON.stringify(value)],
      );
      if (changed) tx.changed(key);
    },
  };
}
