import * as v from 'valibot';
import { Id } from '../values';
import { momentFields } from './moment';

/**
 * One dog's side of a friendship; `dogIds` holds that dog alone. Only the server writes it. Once it
 * is accepted, `date` is that day, which its footprints belong to.
 */
export const FriendshipFields = v.object({
  ...momentFields,
  otherDogId: Id,
  state: v.picklist(['sent', 'received', 'accepted']),
});
export type FriendshipFields = v.InferOutput<typeof FriendshipFields>;
