export interface UserRow {
  id: string;
  email: string;
  nickname: string | null;
  role: 'owner' | 'moderator';
  show_in_neighbourhood: number;
  accepted_rules: number;
  suspended: number;
  household_id: string;
  created_at: number;
}

export interface AccountTables {
  users: UserRow;
  /** Accounts whose deletion has begun. A crash leaves the rest to the next sweep. */
  erasures: { user_id: string };
}

export const ACCOUNT_TABLES = [
  `CREATE TABLE users (
    id text PRIMARY KEY, email text NOT NULL UNIQUE, nickname text, role text NOT NULL,
    show_in_neighbourhood integer NOT NULL, accepted_rules integer NOT NULL,
    suspended integer NOT NULL, household_id text NOT NULL, created_at bigint NOT NULL
  )`,
  'CREATE TABLE erasures (user_id text PRIMARY KEY)',
];
