export interface HouseholdRow {
  id: string;
  keeper_id: string;
  /** The version of its newest row, and the random token of the commit that wrote it. */
  version: number;
  token: string;
}

export interface HouseholdTables {
  households: HouseholdRow;
  /** `joined_at` is null for whoever founded the household. */
  members: { household_id: string; user_id: string; joined_at: number | null };
  /** `id` is derived from the user's and the household's, so it names nobody once they are gone. */
  former_keepers: { id: string };
  /** The code is stored as a keyed hash. `used_by` lets the one who joined ask again. */
  invitations: { hash: string; household_id: string; expires_at: number; used_by: string | null };
}

export const HOUSEHOLD_TABLES = [
  `CREATE TABLE households (
    id text PRIMARY KEY, keeper_id text NOT NULL, version bigint NOT NULL, token text NOT NULL
  )`,
  `CREATE TABLE members (
    household_id text NOT NULL, user_id text NOT NULL, joined_at bigint,
    PRIMARY KEY (household_id, user_id)
  )`,
  'CREATE INDEX households_by_keeper ON households (keeper_id)',
  'CREATE INDEX members_by_user ON members (user_id)',
  'CREATE TABLE former_keepers (id text PRIMARY KEY)',
  `CREATE TABLE invitations (
    hash text PRIMARY KEY,
    household_id text NOT NULL,
    expires_at bigint NOT NULL,
    used_by text
  )`,
  'CREATE INDEX invitations_by_household ON invitations (household_id)',
];
