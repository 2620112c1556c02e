/**
 * A photo's files are kept while it has a holder: a record, or any other id that a feature puts in
 * `photo_holders`. One that is new or has lost a holder is loose, and the sweep looks at it.
 */
export const PHOTO_TABLES = `
CREATE TABLE photo_holders (
  holder_id TEXT NOT NULL, photo_id TEXT NOT NULL, PRIMARY KEY (holder_id, photo_id)
) WITHOUT ROWID;
CREATE INDEX photo_holders_by_photo ON photo_holders (photo_id);
CREATE TABLE loose_photos (photo_id TEXT PRIMARY KEY) WITHOUT ROWID;

CREATE TABLE uploads (
  photo_id TEXT NOT NULL UNIQUE, sent INTEGER NOT NULL DEFAULT 0, refusal TEXT
);

CREATE TRIGGER record_photos_add AFTER INSERT ON records BEGIN
  INSERT OR IGNORE INTO photo_holders
  SELECT new.id, value ->> 'id' FROM json_each(new.fields, '$.photos')
  UNION ALL SELECT new.id, new.fields ->> '$.photo.id' WHERE new.fields ->> '$.photo.id' NOT NULL;
END;
CREATE TRIGGER record_photos_remove AFTER DELETE ON records BEGIN
  DELETE FROM photo_holders WHERE holder_id = old.id;
END;
CREATE TRIGGER photo_held AFTER INSERT ON photo_holders BEGIN
  DELETE FROM loose_photos WHERE photo_id = new.photo_id;
END;
CREATE TRIGGER photo_released AFTER DELETE ON photo_holders BEGIN
  INSERT OR IGNORE INTO loose_photos VALUES (old.photo_id);
END;
`;
