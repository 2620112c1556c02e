import * as v from 'valibot';
import { LocalDate } from '../local-date';
import { Id, Instant } from '../values';

/** One dog's side of a friendship. Only the server writes it. */
export const FriendshipFields = v.object({
  dogId: Id,
  otherDogId: Id,
  state: v.picklist(['sent', 'received', 'accepted']),
  /** The day on which it was accepted, which its footprints belong to. */
  date: v.nullable(LocalDate),
  at: Instant,
});
export type FriendshipFields = v.InferOutput<typeof FriendshipFields>;
