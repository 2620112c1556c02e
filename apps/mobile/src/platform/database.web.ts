import type * as Phone from './database';
import { openSqlite } from './sqlite';

/** Room for the databases of 20 accounts, and for the journal of a transaction. */
const POOL_SIZE = 22;

/**
 * expo-sqlite keeps each database in one of the files of this folder. It makes only six and has no
 * setting for more, but takes up any empty file that it finds there when it starts.
 */
async function widenPool() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  let size = 0;
  for await (const _ of pool.keys()) size++;
  for (; size < POOL_SIZE; size++) await pool.getFileHandle(`spare-${size}`, { create: true });
}

/** The browser's file system has no shared memory, which SQLite's write-ahead log needs. */
export const openDatabase: typeof Phone.openDatabase = async (name) => {
  // Without this, a browser short of space may clear the journal.
  void navigator.storage.persist();
  await widenPool();
  return openSqlite(name);
};
