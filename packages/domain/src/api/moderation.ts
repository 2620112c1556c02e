import * as v from 'valibot';
import { PhotoRef } from '../photo';
import { Id } from '../values';
import { endpoint, Nothing } from './endpoint';
import { HelloCode } from './neighbours';

export const REPORTS_TO_HIDE = 3;

export const Target = v.object({
  type: v.picklist(['post', 'comment', 'place', 'review', 'dog', 'entry']),
  id: Id,
});
export type Target = v.InferOutput<typeof Target>;

export const Reason = v.picklist(['spam', 'abuse', 'cruelty', 'privacy', 'wrong', 'other']);
export type Reason = v.InferOutput<typeof Reason> | 'word-list';

export const Case = v.object({
  ...Target.entries,
  text: v.string(),
  photos: v.array(PhotoRef),
  /** One for each open report. */
  reasons: v.array(v.picklist([...Reason.options, 'word-list'])),
  isHidden: v.boolean(),
  /** Null where there is no author. */
  isSuspended: v.nullable(v.boolean()),
});
export type Case = v.InferOutput<typeof Case>;

export const Decision = v.picklist(['hide', 'restore', 'suspend', 'unsuspend']);
export type Decision = v.InferOutput<typeof Decision>;

export const reportContent = endpoint({
  method: 'POST',
  path: '/api/reports',
  summary: "Report something of someone else's that you can see. It counts once",
  access: 'signed-in',
  input: v.object({ ...Target.entries, reason: Reason, hello: HelloCode }),
  output: Nothing,
});

export const listHiddenRecords = endpoint({
  method: 'GET',
  path: '/api/hidden',
  summary: 'Your dogs and entries that are hidden from others',
  access: 'signed-in',
  input: Nothing,
  output: v.object({ ids: v.array(Id) }),
});

export const listCases = endpoint({
  method: 'GET',
  path: '/api/moderation/cases',
  summary: 'What waits for a decision, oldest first, and then what was lately hidden',
  access: 'moderator',
  input: Nothing,
  output: v.object({ cases: v.array(Case) }),
});

export const decideCase = endpoint({
  method: 'POST',
  path: '/api/moderation/cases',
  summary: 'Hide or restore reported content, or suspend its author',
  access: 'moderator',
  input: v.object({ ...Target.entries, decision: Decision }),
  output: Nothing,
});
