export interface AuthTables {
  /** One row per address. `wrong_tries` is a JSON list of times. */
  sign_in_codes: {
    email: string;
    hash: string;
    expires_at: number;
    wrong_tries: string;
    touched_at: number;
  };
  /** `generation` numbers the newest refresh token. The tokens themselves are not stored. */
  sign_ins: { id: string; user_id: string; generation: number; created_at: number };
  /** Sign-ins of deleted accounts, so that their devices can be told. The ids lead to nobody. */
  deleted_sign_ins: { id: string };
}

export const AUTH_TABLES = [
  `CREATE TABLE sign_in_codes (
    email text PRIMARY KEY, hash text NOT NULL, expires_at bigint NOT NULL,
    wrong_tries text NOT NULL, touched_at bigint NOT NULL
  )`,
  'CREATE INDEX sign_in_codes_by_age ON sign_in_codes (touched_at)',
  `CREATE TABLE sign_ins (
    id text PRIMARY KEY, user_id text NOT NULL, generation bigint NOT NULL, created_at bigint NOT NULL
  )`,
  'CREATE INDEX sign_ins_by_user ON sign_ins (user_id)',
  'CREATE TABLE deleted_sign_ins (id text PRIMARY KEY)',
];
