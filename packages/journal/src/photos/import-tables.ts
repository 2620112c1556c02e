/**
 * `staged_photos` wait for the owner's review; a null date has to be asked for. `photo_origins`
 * remembers which original a photo was made from, to skip it the next time.
 */
export const IMPORT_TABLES = `
CREATE TABLE staged_photos (
  id TEXT PRIMARY KEY, width INTEGER NOT NULL, height INTEGER NOT NULL, date TEXT, seconds INTEGER NOT NULL
) WITHOUT ROWID;
CREATE INDEX staged_photos_by_day ON staged_photos (date, seconds);
CREATE TABLE photo_origins (fingerprint TEXT NOT NULL, photo_id TEXT NOT NULL, PRIMARY KEY (fingerprint, photo_id)) WITHOUT ROWID;
CREATE TRIGGER staged_add AFTER INSERT ON staged_photos BEGIN
  INSERT OR IGNORE INTO photo_holders VALUES ('staged', new.id);
END;
CREATE TRIGGER staged_remove AFTER DELETE ON staged_photos BEGIN
  DELETE FROM photo_holders WHERE holder_id = 'staged' AND photo_id = old.id;
END;
`;
