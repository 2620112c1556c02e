/** Positions live only in `live_fixes` and `tracks`, which sync never reads. */
export const WALK_TABLES = `
CREATE TABLE live_fixes (
  t INTEGER NOT NULL, lat REAL NOT NULL, lng REAL NOT NULL, accuracy REAL NOT NULL,
  PRIMARY KEY (t, accuracy, lat, lng)
) WITHOUT ROWID;

CREATE TABLE tracks (outing_id TEXT PRIMARY KEY, track TEXT NOT NULL);

CREATE INDEX records_by_outing ON records (fields ->> 'outingId') WHERE kind IN ('walk', 'care');
CREATE INDEX walk_totals ON records (
  date, fields ->> 'outingId', fields ->> 'sameAs', fields ->> 'distanceM', fields ->> 'activeSeconds'
) WHERE kind = 'walk';

CREATE TABLE loose_tracks (outing_id TEXT PRIMARY KEY) WITHOUT ROWID;
CREATE TRIGGER track_released AFTER DELETE ON records WHEN old.kind = 'walk' BEGIN
  INSERT OR IGNORE INTO loose_tracks VALUES (old.fields ->> 'outingId');
END;
`;
