import type { Refusal } from '@doglife/domain/sync/wire';

export interface RecordRow {
  id: string;
  household_id: string;
  kind: string;
  author_id: string;
  version: number;
  pull_order: string;
  trail: string;
  fields: string | null;
  /** The author's mutation that this row is the receipt of. Replacing the row moves it to `receipts`. */
  creation_id: string | null;
}

export interface SyncTables {
  records: RecordRow;
  /** `audience` is empty unless it is an entry that is shared beyond its household. */
  record_dogs: { dog_id: string; audience: string; pull_order: string; record_id: string };
  /** The token of every commit, by the version that it ended on. */
  commits: { household_id: string; version: number; token: string };
  receipts: { user_id: string; id: string; refusal: Refusal | null };
}

export const SYNC_TABLES = [
  `CREATE TABLE records (
    id text PRIMARY KEY, household_id text NOT NULL, kind text NOT NULL, author_id text NOT NULL,
    version bigint NOT NULL, pull_order text NOT NULL, trail text NOT NULL, fields text,
    creation_id text
  )`,
  'CREATE INDEX records_by_version ON records (household_id, version)',
  'CREATE INDEX tombstones_by_author ON records (author_id) WHERE fields IS NULL',
  'CREATE INDEX records_by_pull_order ON records (household_id, pull_order)',
  `CREATE TABLE record_dogs (
    dog_id text NOT NULL, audience text NOT NULL, pull_order text NOT NULL, record_id text NOT NULL,
    PRIMARY KEY (dog_id, audience, pull_order)
  )`,
  `CREATE TABLE commits (
    household_id text NOT NULL, version bigint NOT NULL, token text NOT NULL,
    PRIMARY KEY (household_id, version)
  )`,
  `CREATE TABLE receipts (
    user_id text NOT NULL, id text NOT NULL, refusal text, PRIMARY KEY (user_id, id)
  )`,
];
