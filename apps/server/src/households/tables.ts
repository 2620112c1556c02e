export interface HouseholdRow {
  id: string;
  keeper_id: string;
  /** The version of its newest row, and the random token of the commit that wrote it. */
  version: number;
  token: string;
}

export interface HouseholdTables {
  households: HouseholdRow;
  members: { household_id: string; user_id: string };
}

export const HOUSEHOLD_TABLES = [
  `CREATE TABLE households (
    id text PRIMARY KEY, keeper_id text NOT NULL, version bigint NOT NULL, token text NOT NULL
  )`,
  `CREATE TABLE members (
    household_id text NOT NULL, user_id text NOT NULL, PRIMARY KEY (household_id, user_id)
  )`,
  'CREATE INDEX households_by_keeper ON households (keeper_id)',
  'CREATE INDEX members_by_user ON members (user_id)',
];
