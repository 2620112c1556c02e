/** One dog's side of a pair. Both sides change only while both households are locked. */
export interface SideRow {
  dog_id: string;
  other_dog_id: string;
  household_id: string;
  other_household_id: string;
  /** `declined` is kept only to silence the next request, and has no synced record. */
  state: 'sent' | 'received' | 'accepted' | 'declined';
  record_id: string;
  changed_at: number;
  /** Whether the request answered a hello of the other dog. */
  has_hello: number;
}

export interface FriendTables {
  friendships: SideRow;
  blocks: {
    id: string;
    blocker_id: string;
    blocked_id: string;
    name: string;
    named: 'dog' | 'owner';
  };
}

export const FRIEND_TABLES = [
  `CREATE TABLE friendships (
    dog_id text NOT NULL, other_dog_id text NOT NULL, household_id text NOT NULL,
    other_household_id text NOT NULL, state text NOT NULL, record_id text NOT NULL,
    changed_at bigint NOT NULL, has_hello integer NOT NULL, PRIMARY KEY (dog_id, other_dog_id)
  )`,
  'CREATE INDEX friendships_by_household ON friendships (household_id)',
  'CREATE INDEX friendships_by_other_dog ON friendships (other_dog_id)',
  `CREATE TABLE blocks (
    id text NOT NULL UNIQUE, blocker_id text NOT NULL, blocked_id text NOT NULL,
    name text NOT NULL, named text NOT NULL, PRIMARY KEY (blocker_id, blocked_id)
  )`,
  'CREATE INDEX blocks_by_blocked ON blocks (blocked_id)',
];
