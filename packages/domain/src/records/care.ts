import * as v from 'valibot';
import { Id } from '../values';
import { momentFields } from './moment';

export const CareFields = v.object({
  ...momentFields,
  type: v.picklist(['meal', 'pee', 'poop', 'medicine']),
  /** The walk on which it was marked. */
  outingId: v.nullable(Id),
});
export type CareFields = v.InferOutput<typeof CareFields>;
