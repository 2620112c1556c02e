import type { Alert } from '@doglife/domain/api/alerts';

export interface PushRow {
  id: string;
  alert_id: string;
  token: string;
  /** The message as JSON. */
  message: string;
  /** Set once the push service has taken it; the row then waits for the receipt. */
  ticket_id: string | null;
  attempts: number;
  due_at: number;
}

export interface AlertTables {
  /** The subject is the user's own dog or post; the source is the other dog, or the comment. */
  alerts: {
    id: string;
    user_id: string;
    type: Alert['type'];
    subject_id: string;
    source_id: string;
    created_at: number;
    is_read: number;
  };
  push_tokens: { token: string; sign_in_id: string; language: 'en' | 'ko'; muted: string };
  push_queue: PushRow;
}

/** A push that is still queued goes with its alert or its token, and a token with its sign-in. */
export const ALERT_TABLES = [
  `CREATE TABLE alerts (
    id text PRIMARY KEY, user_id text NOT NULL, type text NOT NULL, subject_id text NOT NULL,
    source_id text NOT NULL, created_at bigint NOT NULL, is_read integer NOT NULL
  )`,
  'CREATE INDEX alerts_by_user ON alerts (user_id, created_at)',
  'CREATE INDEX alerts_by_pair ON alerts (subject_id, source_id)',
  'CREATE INDEX alerts_by_source ON alerts (source_id)',
  `CREATE TABLE push_tokens (
    token text PRIMARY KEY, sign_in_id text NOT NULL UNIQUE REFERENCES sign_ins ON DELETE CASCADE,
    language text NOT NULL,
    muted text NOT NULL
  )`,
  `CREATE TABLE push_queue (
    id text PRIMARY KEY, alert_id text NOT NULL REFERENCES alerts ON DELETE CASCADE,
    token text NOT NULL REFERENCES push_tokens ON DELETE CASCADE, message text NOT NULL,
    ticket_id text, attempts integer NOT NULL, due_at bigint NOT NULL
  )`,
  'CREATE INDEX push_queue_by_time ON push_queue (due_at)',
];
