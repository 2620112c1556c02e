const keyOf = (row: string) =>
  `coalesce(substr(${row}.date, 1, 7) || iif(${row}.kind IN ('entry', 'walk'), '', '-care'), 'dogs')`;

const touch = (keys: string) =>
  `INSERT INTO archive_parts (key) ${keys} ON CONFLICT DO UPDATE SET changes = changes + 1;`;

/** Counts a change to each part that names a photo whose id passes the test. */
export const touchPartsWithPhoto = (idTest: string): string =>
  `UPDATE archive_parts SET changes = changes + 1 WHERE key IN (
    SELECT ${keyOf('r')} FROM photo_holders h CROSS JOIN records r ON r.id = h.holder_id WHERE h.photo_id ${idTest})`;

/**
 * `archive_parts` counts the changes to each part, so a backup rewrites only those that have new
 * ones. `backup_files` holds what this install has written, by the photo or outing that it is of,
 * and `backup_uses` which parts name it. `retired_in` is the first generation that does not.
 */
export const BACKUP_TABLES = `
CREATE TABLE archive_parts (
  key TEXT PRIMARY KEY, changes INTEGER NOT NULL DEFAULT 1, backed_up INTEGER NOT NULL DEFAULT 0, hash TEXT
) WITHOUT ROWID;
CREATE INDEX archive_parts_stale ON archive_parts (key) WHERE changes != backed_up;
CREATE TABLE backup_files (
  name TEXT PRIMARY KEY, source_id TEXT UNIQUE, hash TEXT, is_uploaded INTEGER NOT NULL DEFAULT 0, retired_in INTEGER
) WITHOUT ROWID;
CREATE INDEX backup_files_waiting ON backup_files (name) WHERE NOT is_uploaded;
CREATE INDEX backup_files_retired ON backup_files (retired_in) WHERE retired_in NOT NULL;
CREATE TABLE backup_uses (part TEXT NOT NULL, file TEXT NOT NULL, PRIMARY KEY (part, file)) WITHOUT ROWID;
CREATE INDEX backup_uses_by_file ON backup_uses (file);
CREATE TABLE merged_parts (hash TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TRIGGER archive_add AFTER INSERT ON records WHEN new.kind != 'friendship' BEGIN
  ${touch(`VALUES (${keyOf('new')})`)}
END;
CREATE TRIGGER archive_remove AFTER DELETE ON records WHEN old.kind != 'friendship' BEGIN
  ${touch(`VALUES (${keyOf('old')})`)}
END;
CREATE TRIGGER archive_deleted AFTER UPDATE ON private_records WHEN new.fields IS NULL BEGIN
  ${touch("VALUES ('deleted')")}
END;
CREATE TRIGGER archive_deleted_elsewhere AFTER INSERT ON private_records WHEN new.fields IS NULL BEGIN
  ${touch("VALUES ('deleted')")}
END;
CREATE TRIGGER archive_deleting AFTER INSERT ON outbox WHEN new.op = 'delete' BEGIN
  ${touch("VALUES ('deleted')")}
END;
CREATE TRIGGER archive_track AFTER INSERT ON tracks BEGIN
  UPDATE backup_files SET source_id = NULL WHERE source_id = new.outing_id;
  UPDATE archive_parts SET changes = changes + 1 WHERE key IN (
    SELECT ${keyOf('r')} FROM records r WHERE kind IN ('walk', 'care') AND fields ->> 'outingId' = +new.outing_id);
END;
CREATE TRIGGER archive_uploaded AFTER DELETE ON uploads BEGIN
  ${touchPartsWithPhoto('= old.photo_id')};
END;
`;
