import type { Reason, Target } from '@doglife/domain/api/moderation';

export interface CaseRow {
  type: Target['type'];
  target_id: string;
  author_id: string | null;
  is_open: number;
  /** For a dog or entry, this is what hides it. The owner's own record is never touched. */
  is_hidden: number;
  /** A hash of the content that a moderator restored, which reports no longer hide. */
  cleared: string;
  changed_at: number;
}

export interface ModerationTables {
  cases: CaseRow;
  /** The word list reports with an empty `reporter_id`. */
  reports: {
    type: Target['type'];
    target_id: string;
    reporter_id: string;
    reason: Reason;
    is_open: number;
  };
}

export const MODERATION_TABLES = [
  `CREATE TABLE cases (
    type text NOT NULL, target_id text NOT NULL, author_id text, is_open integer NOT NULL,
    is_hidden integer NOT NULL, cleared text NOT NULL, changed_at bigint NOT NULL,
    PRIMARY KEY (target_id, type)
  )`,
  'CREATE INDEX cases_by_state ON cases (is_open, changed_at)',
  'CREATE INDEX cases_by_author ON cases (author_id)',
  `CREATE TABLE reports (
    type text NOT NULL, target_id text NOT NULL, reporter_id text NOT NULL, reason text NOT NULL,
    is_open integer NOT NULL, PRIMARY KEY (target_id, type, reporter_id)
  )`,
  'CREATE INDEX reports_by_reporter ON reports (reporter_id)',
];
