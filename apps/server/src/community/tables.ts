/** Posts, comments, places and reviews: what owners write for everyone. */
export interface ContributionRow {
  id: string;
  kind: 'post' | 'comment' | 'place' | 'review';
  /** A post's board, a comment's post, a review's place. */
  parent_id: string;
  /** Null for a bundled or imported place, and empty once the account is deleted. */
  author_id: string | null;
  /** A deleted one keeps its id and no content, so that a late retry cannot bring it back. */
  state: 'shown' | 'hidden' | 'deleted';
  fields: string;
  /** What a list shows of a post's fields, as JSON. */
  excerpt: string | null;
  created_at: number;
  /** The time and id, which pages are cut by. */
  sort_key: string;
  /** Of its comments or reviews that are shown. Changed only while this row is locked. */
  child_count: number;
  rating_sum: number;
  like_count: number;
  rating: number | null;
  folded_title: string | null;
  lat: number | null;
  lng: number | null;
  external_id: string | null;
}

export interface CommunityTables {
  contributions: ContributionRow;
  likes: { post_id: string; user_id: string };
  /** Every run of one, two and four letters of each title. */
  title_grams: { gram: string; sort_key: string };
}

export const COMMUNITY_TABLES = [
  `CREATE TABLE contributions (
    id text PRIMARY KEY, kind text NOT NULL, parent_id text NOT NULL, author_id text,
    state text NOT NULL, fields text NOT NULL, excerpt text, created_at bigint NOT NULL,
    sort_key text NOT NULL UNIQUE, child_count integer NOT NULL, rating_sum integer NOT NULL,
    like_count integer NOT NULL, rating integer, folded_title text, lat double precision,
    lng double precision, external_id text UNIQUE
  )`,
  'CREATE INDEX contributions_by_kind ON contributions (kind, sort_key)',
  'CREATE INDEX contributions_by_parent ON contributions (parent_id, kind, sort_key)',
  'CREATE INDEX contributions_by_author ON contributions (author_id, parent_id)',
  'CREATE INDEX places_by_position ON contributions (lat, lng) WHERE lat IS NOT NULL',
  'CREATE TABLE likes (post_id text NOT NULL, user_id text NOT NULL, PRIMARY KEY (post_id, user_id))',
  'CREATE INDEX likes_by_user ON likes (user_id)',
  `CREATE TABLE title_grams (
    gram text NOT NULL, sort_key text NOT NULL, PRIMARY KEY (gram, sort_key)
  )`,
];
