import * as v from 'valibot';
import { Id, Instant, wholeNumber } from '../values';
import { momentFields, storyFields } from './moment';

export const MAX_WALK_SECONDS = 7 * 86_400;

const Seconds = wholeNumber(0, MAX_WALK_SECONDS);

/** A walk's totals. `at` is its start and `text` its note; the path never leaves the phone. */
export const WalkFields = v.object({
  ...momentFields,
  ...storyFields,
  /** Shared by the records of one walk that spans two households. */
  outingId: Id,
  /** Another member's outing that was this same walk, and counts in its place. */
  sameAs: v.nullish(Id),
  endedAt: Instant,
  activeSeconds: Seconds,
  sniffSeconds: Seconds,
  distanceM: wholeNumber(0, 5_000_000),
});
export type WalkFields = v.InferOutput<typeof WalkFields>;
