import type { WalkFields } from '../records/walk';

type Recorded = Pick<WalkFields, 'dogIds' | 'at' | 'endedAt'> & { authorId: string };
type Counted = Pick<WalkFields, 'outingId' | 'sameAs'>;

/** Two members with the same dog, for at least half of the longer recording. */
export function looksLikeSameWalk(a: Recorded, b: Recorded): boolean {
  const overlap = Math.min(a.endedAt, b.endedAt) - Math.max(a.at, b.at);
  const longer = Math.max(a.endedAt - a.at, b.endedAt - b.at);
  return (
    a.authorId !== b.authorId &&
    a.dogIds.some((id) => b.dogIds.includes(id)) &&
    overlap > 0 &&
    overlap * 2 >= longer
  );
}

/** Whether another of these walks counts in its place. Of those that name each other, one counts. */
export function isCountedElsewhere(walk: Counted, walks: Counted[]): boolean {
  const chain = [walk.outingId];
  for (let at = walk; ;) {
    const { sameAs } = at;
    const next = walks.find(({ outingId }) => outingId === sameAs);
    if (!next) return at !== walk;
    if (next.outingId === walk.outingId) return chain.some((id) => id < walk.outingId);
    if (chain.includes(next.outingId)) return true;
    chain.push((at = next).outingId);
  }
}
