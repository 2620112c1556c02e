import * as v from 'valibot';
import { EntryVisibility } from '../visibility';
import { momentFields, storyFields } from './moment';

export const EntryFields = v.object({
  ...momentFields,
  ...storyFields,
  visibility: EntryVisibility,
  /** Made by a bulk photo import, so it earns no footprint. */
  imported: v.boolean(),
});
export type EntryFields = v.InferOutput<typeof EntryFields>;
