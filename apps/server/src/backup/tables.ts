export interface BackupTables {
  unlogged_decisions: { name: string; decision: string };
  /** Decisions that a restore has yet to make again. Nothing is served while one is left. */
  undone_decisions: { name: string; decision: string };
}

export const BACKUP_TABLES = [
  'CREATE TABLE unlogged_decisions (name text PRIMARY KEY, decision text NOT NULL)',
  'CREATE TABLE undone_decisions (name text PRIMARY KEY, decision text NOT NULL)',
];
