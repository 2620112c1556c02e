import * as v from 'valibot';
import { momentFields } from './moment';

export const CareFields = v.object({
  ...momentFields,
  type: v.picklist(['meal', 'pee', 'poop', 'medicine']),
});
export type CareFields = v.InferOutput<typeof CareFields>;
