/**
 * `server_rows` has no constraint but its key, so that no row can wedge a pull. `lost_dogs` holds
 * the last known profile of each dog that someone else took away, for the user's private copy.
 */
export const SYNC_TABLES = `
CREATE TABLE server_rows (
  id TEXT PRIMARY KEY, household_id TEXT, kind TEXT, author_id TEXT, trail TEXT, fields TEXT
);
CREATE INDEX deleted_dogs ON server_rows (id) WHERE kind = 'dog' AND fields IS NULL;

CREATE TABLE outbox (
  seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, record_id TEXT NOT NULL, kind TEXT NOT NULL,
  op TEXT NOT NULL, mutation TEXT NOT NULL, refusal TEXT
);
CREATE INDEX outbox_by_record ON outbox (record_id);
CREATE INDEX outbox_refused ON outbox (refusal) WHERE refusal NOT NULL;
CREATE INDEX outbox_deleted_dogs ON outbox (record_id) WHERE kind = 'dog' AND op = 'delete';

CREATE TABLE lost_dogs (id TEXT PRIMARY KEY, fields TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE withdrawals (
  record_id TEXT PRIMARY KEY, private_id TEXT NOT NULL, known TEXT NOT NULL
) WITHOUT ROWID;
`;
