export interface BackupTables {
  unlogged_decisions: { name: string; decision: string };
  /** Decisions that a restore has yet to make again. Nothing is served while one is left. */
  undone_decisions: { name: string; decision: string };
  held_photos: { id: string; ends_at: number };
}

export const BACKUP_TABLES = [
  'CREATE TABLE unlogged_decisions (name text PRIMARY KEY, decision text NOT NULL)',
  'CREATE TABLE undone_decisions (name text PRIMARY KEY, decision text NOT NULL)',
  'CREATE TABLE held_photos (id text PRIMARY KEY, ends_at bigint NOT NULL)',
];
