// What the journal needs from a device, in Node: for the demo, the benchmarks and the tests.
import { createHash, randomUUID } from 'node:crypto';
import type { Api, Ports, SqlValue } from '@doglife/journal/ports';
import Sqlite from 'better-sqlite3';

export function sqliteDriver(path = ':memory:') {
  const db = new Sqlite(path);
  const statements = new Map<string, Sqlite.Statement>();
  return {
    db,
    exec: async (script: string) => void db.exec(script),
    async query<Row>(text: string, values: readonly SqlValue[]) {
      const statement = statements.get(text) ?? db.prepare(text);
      statements.set(text, statement);
      if (statement.reader) return statement.all(...values) as Row[];
      statement.run(...values);
      return [];
    },
    close: async () => void db.close(),
  };
}

/** A photo folder in memory. Set `full` to make writes fail. */
export function memoryFiles() {
  const stored = new Map<string, Uint8Array>();
  return {
    stored,
    full: false,
    async write(name: string, bytes: Uint8Array) {
      if (this.full) throw new Error('No space left on device');
      stored.set(name, bytes);
    },
    has: async (name: string) => stored.has(name),
    read: async (name: string) => stored.get(name) ?? null,
    remove: async (name: string) => void stored.delete(name),
    formPart: async (name: string) =>
      stored.has(name) ? new Blob([stored.get(name) as BlobPart], { type: 'image/jpeg' }) : null,
  };
}

/** Thumbnails are the full photo here, since nothing shows them. */
export const nodePorts = (api: Api, driver: Ports['driver'] = sqliteDriver()): Ports => ({
  driver,
  api,
  files: memoryFiles(),
  now: Date.now,
  newId: randomUUID,
  sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  shrink: async (full) => ({ small: full, medium: full }),
  reportError(error) {
    throw error;
  },
});
