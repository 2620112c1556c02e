const markStale = (row: 'new' | 'old') => `
  WHEN ${row}.kind IN ('entry', 'walk', 'friendship') BEGIN
    INSERT INTO footprint_days VALUES (${row}.dog_id, ${row}.date, NULL)
    ON CONFLICT DO UPDATE SET amount = NULL;
    DELETE FROM footprint_sums WHERE dog_id = ${row}.dog_id;
  END;`;

/** A cache of what each dog's day earns, and of the sum. What is null or missing is worked out at the next read. */
export const FOOTPRINT_TABLES = `
CREATE TABLE footprint_days (
  dog_id TEXT NOT NULL, date TEXT NOT NULL, amount INTEGER, PRIMARY KEY (dog_id, date)
) WITHOUT ROWID;
CREATE TABLE footprint_sums (dog_id TEXT PRIMARY KEY, total INTEGER NOT NULL) WITHOUT ROWID;
CREATE INDEX footprint_days_stale ON footprint_days (dog_id, date) WHERE amount IS NULL;
CREATE TRIGGER footprints_add AFTER INSERT ON record_dogs ${markStale('new')}
CREATE TRIGGER footprints_remove AFTER DELETE ON record_dogs ${markStale('old')}
`;
