import type { Reader } from '../store/database';
import { storedValue } from '../store/state';

export const storedCursors = storedValue<Record<string, string>>('cursors');

/** Null before the first page, which holds the dogs and the newest moments. */
export const pullProgress = storedValue<'partial' | 'complete'>('pull-progress');

/** Whether a record that seems gone may come back: its deletion can be refused, or it is being rescued. */
export async function isUnsettled(db: Reader): Promise<boolean> {
  const queued = await db.get(
    "SELECT 1 FROM outbox WHERE op != 'create' OR refusal = 'dog-gone' LIMIT 1",
  );
  return !!queued || (await pullProgress.read(db)) === 'partial';
}
