import * as v from 'valibot';

const STRICTEST_FIRST = ['private', 'household', 'friends', 'public'] as const;
export type Visibility = (typeof STRICTEST_FIRST)[number];

export const DogVisibility = v.picklist(['private', 'friends', 'public']);
export const EntryVisibility = v.picklist(STRICTEST_FIRST);

export function stricter<V extends Visibility>(a: V, b: V): V {
  return STRICTEST_FIRST.indexOf(a) <= STRICTEST_FIRST.indexOf(b) ? a : b;
}
