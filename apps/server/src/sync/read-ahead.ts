import { photosOf } from '@doglife/domain/records/kinds';
import { MAX_DOGS_PER_RECORD, PHOTOS_MAX } from '@doglife/domain/records/moment';
import type { Mutation } from '@doglife/domain/sync/wire';
import { Id } from '@doglife/domain/values';
import * as v from 'valibot';
import { type Home, rescuedPlaceOf } from '../households/rescue';
import type { Commit } from './commit';

const firstOf = <Item>(list: Item[] | undefined, count: number): (Item | null)[] =>
  Array.isArray(list) ? list.slice(0, count) : [];
const idsAmong = (values: Set<unknown>) => [...values].filter((value) => v.is(Id, value));

/**
 * Reads the records, dogs and photos that these mutations name, which spares each a statement of
 * its own. Their fields have not been checked yet, and may hold anything.
 */
export async function readAhead(commit: Commit, home: Home, mutations: Mutation[]): Promise<void> {
  const dogIds = new Set<unknown>();
  const photoIds = new Set<unknown>();
  for (const mutation of mutations) {
    if (mutation.op === 'delete') continue;
    const fields = mutation.op === 'edit' ? mutation.changes : mutation.fields;
    for (const id of firstOf(fields.dogIds, MAX_DOGS_PER_RECORD)) dogIds.add(id);
    for (const photo of firstOf(photosOf(fields), PHOTOS_MAX)) photoIds.add(photo?.id);
  }
  const rescuedIds = mutations.flatMap((each) => rescuedPlaceOf(home, each)?.recordId ?? []);
  await Promise.all([
    commit.load([...mutations.map(({ recordId }) => recordId), ...rescuedIds, ...idsAmong(dogIds)]),
    commit.photos(idsAmong(photoIds)),
  ]);
}
