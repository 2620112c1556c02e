import type { Journal } from '../journal';
import type { ApiProblem } from '../ports';
import { pullProgress } from './progress';

export interface SyncStatus {
  /** Until the first page has come, an empty journal does not mean that there are no dogs. */
  pulled: 'nothing' | 'partial' | 'complete';
  /** Why the last attempt failed; null if it worked or none was made. */
  problem: ApiProblem | null;
  /** Records and photos that the server does not have yet. */
  waiting: number;
}

export const SYNC_STATUS_TOPICS = ['sync', 'outbox', pullProgress.topic];

const problems = new WeakMap<Journal, ApiProblem | null>();

export function noteSyncProblem(journal: Journal, problem: ApiProblem | null): void {
  const before = problems.get(journal);
  problems.set(journal, problem);
  if (before?.code !== problem?.code) journal.announce('sync');
}

export async function readSyncStatus(journal: Journal): Promise<SyncStatus> {
  const count = await journal.get<{ waiting: number }>(
    `SELECT (SELECT count(DISTINCT record_id) FROM outbox) + (SELECT count(*) FROM uploads) AS waiting`,
  );
  return {
    pulled: (await pullProgress.read(journal)) ?? 'nothing',
    problem: problems.get(journal) ?? null,
    waiting: count?.waiting ?? 0,
  };
}
