import type { WalkFields } from '../records/walk';

type Recorded = Pick<WalkFields, 'dogIds' | 'at' | 'endedAt'> & { authorId: string };
type Counted = Pick<WalkFields, 'outingId' | 'sameAs'>;

/** Whether another member recorded the same dog for at least half of this walk. */
export function looksLikeSameWalk(own: Recorded, other: Recorded): boolean {
  const overlap = Math.min(own.endedAt, other.endedAt) - Math.max(own.at, other.at);
  return (
    own.authorId !== other.authorId &&
    own.dogIds.some((id) => other.dogIds.includes(id)) &&
    overlap > 0 &&
    overlap * 2 >= own.endedAt - own.at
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
