import type { Journal } from '../journal';
import { createQueue } from '../store/queue';

// One for each journal: work on a journal that is erased meanwhile never ends.
const queues = new WeakMap<Journal, ReturnType<typeof createQueue>>();

/** Changes to a journal's files in iCloud happen one after another. */
export function inTurn<Value>(journal: Journal, task: () => Promise<Value>): Promise<Value> {
  const queue = queues.get(journal) ?? createQueue();
  queues.set(journal, queue);
  return queue(task);
}
