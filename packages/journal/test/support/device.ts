import { createHash, randomUUID } from 'node:crypto';
import Sqlite from 'better-sqlite3';
import { openJournal } from '../../src/journal';

/** A real SQLite connection behind the journal's driver interface. */
export function sqliteDriver(path = ':memory:') {
  const db = new Sqlite(path);
  const statements = new Map();
  return {
    db,
    exec: async (script) => void db.exec(script),
    async query(text, values) {
      if (!statements.has(text)) statements.set(text, db.prepare(text));
      const statement = statements.get(text);
      if (statement.reader) return statement.all(...values);
      statement.run(...values);
      return [];
    },
    close: async () => void db.close(),
  };
}

/** A photo folder in memory. Set `full` to make writes fail. */
export function memoryFiles() {
  const stored = new Map();
  return {
    stored,
    full: false,
    async write(name, bytes) {
      if (this.full) throw new Error('No space left on device');
      stored.set(name, bytes);
    },
    has: async (name) => stored.has(name),
    read: async (name) => stored.get(name) ?? null,
    remove: async (name) => void stored.delete(name),
    formPart: async (name) =>
      stored.has(name) ? new Blob([stored.get(name)], { type: 'image/jpeg' }) : null,
  };
}

const noNetwork = async () => ({
  ok: false,
  problem: { kind: 'unreachable', code: 'offline', message: 'No network.' },
});

export const offlineApi = {
  call: noNetwork,
  uploadPhoto: noNetwork,
  downloadPhoto: noNetwork,
  listen: async () => undefined,
};

export function someAccount() {
  return {
    id: randomUUID(),
    email: 'mina@example.com',
    nickname: 'Mina',
    role: 'owner',
    showInNeighbourhood: false,
    householdId: randomUUID(),
  };
}

/** A journal on a device with no network. Pass the same ports again to restart it. */
export function openTestJournal(ports = {}, account = someAccount()) {
  return openJournal(account, {
    driver: ports.driver ?? sqliteDriver(),
    files: memoryFiles(),
    api: offlineApi,
    now: Date.now,
    newId: randomUUID,
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    shrink: async (full) => ({ small: full, medium: full }),
    reportError(error) {
      throw error;
    },
    ...ports,
  });
}

/** The value of a result that must have succeeded. */
export function must(result) {
  if (!result.ok) throw new Error(`Expected success, got ${JSON.stringify(result.problem)}`);
  return result.value;
}
