/**
 * `records` is what screens read. It is derived (see rebuild.ts) from the server's rows, the outbox
 * and `private_records`, which sync never reads. Its rows are only inserted and deleted, never
 * updated, so an index or cache needs just those two triggers.
 */
export const RECORD_TABLES = `
CREATE TABLE private_records (
  id TEXT PRIMARY KEY, household_id TEXT NOT NULL, kind TEXT NOT NULL, trail TEXT NOT NULL,
  fields TEXT
);

CREATE INDEX private_tombstones ON private_records (id) WHERE fields IS NULL;
CREATE TABLE records (
  id TEXT PRIMARY KEY, household_id TEXT NOT NULL, kind TEXT NOT NULL, author_id TEXT NOT NULL,
  is_private INTEGER NOT NULL, date TEXT, at INTEGER,
  fields TEXT NOT NULL, trail TEXT NOT NULL, folded_text TEXT
);
CREATE INDEX records_by_text ON records (date, at, id, folded_text) WHERE folded_text NOT NULL;
CREATE INDEX records_by_kind ON records (kind, date, at);
CREATE INDEX records_stranded ON records (id) WHERE is_private AND fields ->> '$.dogIds[0]' IS NULL;

CREATE TABLE record_dogs (
  dog_id TEXT NOT NULL, kind TEXT NOT NULL, date TEXT NOT NULL, at INTEGER NOT NULL,
  record_id TEXT NOT NULL, photo_count INTEGER NOT NULL,
  PRIMARY KEY (dog_id, kind, date, at, record_id)
) WITHOUT ROWID;
CREATE INDEX timeline ON record_dogs (dog_id, date, at, record_id) WHERE kind IN ('entry', 'walk');
CREATE INDEX album ON record_dogs (dog_id, date, at, record_id) WHERE photo_count > 0;

CREATE TRIGGER record_dogs_add AFTER INSERT ON records BEGIN
  INSERT OR IGNORE INTO record_dogs
  SELECT value, new.kind, new.date, new.at, new.id,
         coalesce(json_array_length(new.fields, '$.photos'), 0)
  FROM json_each(new.fields, '$.dogIds');
END;
CREATE TRIGGER record_dogs_remove AFTER DELETE ON records BEGIN
  DELETE FROM record_dogs
  WHERE dog_id IN (SELECT value FROM json_each(old.fields, '$.dogIds'))
    AND kind = old.kind AND date = old.date AND at = old.at AND record_id = old.id;
END;
`;
