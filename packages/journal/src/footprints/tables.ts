const markStale = (row: 'new' | 'old') => `
  WHEN ${row}.kind IN ('entry', 'walk', 'friendship') BEGIN
    INSERT INTO footprint_days VALUES (${row}.dog_id, ${row}.date, NULL)
    ON CONFLICT DO UPDATE SET amount = NULL;
  END;`;

/** A cache of what each dog's day earns. A null amount is worked out at the next read. */
export const FOOTPRINT_TABLES = `
CREATE TABLE footprint_days (
  dog_id TEXT NOT NULL, date TEXT NOT NULL, amount INTEGER, PRIMARY KEY (dog_id, date)
) WITHOUT ROWID;
CREATE INDEX footprint_days_stale ON footprint_days (dog_id, date) WHERE amount IS NULL;
CREATE TRIGGER footprints_add AFTER INSERT ON record_dogs ${markStale('new')}
CREATE TRIGGER footprints_remove AFTER DELETE ON record_dogs ${markStale('old')}
`;
