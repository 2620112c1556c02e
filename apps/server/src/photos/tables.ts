export interface PhotoTables {
  /** A row exists while a record names the photo, or a restore holds it. */
  photos: {
    id: string;
    owner_id: string;
    /** Null until the files are stored. Random, so that removing old files never hits new ones. */
    storage_key: string | null;
    bytes: number;
    created_at: number;
  };
  record_photos: { photo_id: string; record_id: string };
  /** Files that no photo names, or whose upload has not finished. */
  discarded_photos: { storage_key: string; due_at: number };
}

export const PHOTO_TABLES = [
  `CREATE TABLE photos (
    id text PRIMARY KEY, owner_id text NOT NULL, storage_key text, bytes integer NOT NULL,
    created_at bigint NOT NULL
  )`,
  'CREATE INDEX photos_by_owner ON photos (owner_id, bytes)',
  'CREATE TABLE discarded_photos (storage_key text PRIMARY KEY, due_at bigint NOT NULL)',
  `CREATE TABLE record_photos (
    photo_id text NOT NULL, record_id text NOT NULL, PRIMARY KEY (photo_id, record_id)
  )`,
  'CREATE INDEX record_photos_by_record ON record_photos (record_id)',
];
