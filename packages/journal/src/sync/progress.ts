import { storedValue } from '../store/state';

export const storedCursors = storedValue<Record<string, string>>('cursors');

/** Null before the first page, which holds the dogs and the newest moments. */
export const pullProgress = storedValue<'partial' | 'complete'>('pull-progress');
