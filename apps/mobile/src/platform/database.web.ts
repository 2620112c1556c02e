import type * as Phone from './database';
import { openSqlite } from './sqlite';

/** The browser's file system has no shared memory, which SQLite's write-ahead log needs. */
export const openDatabase: typeof Phone.openDatabase = (name) => {
  // Without this, a browser short of space may clear the journal.
  void navigator.storage.persist();
  return openSqlite(name);
};
