import type { DogCard } from '@doglife/domain/api/neighbours';
import { dateParts } from '@doglife/domain/local-date';
import type { DogFields } from '@doglife/domain/records/dog';
import { type Db, inParts } from '../db/db';
import { FIRST_IN_PULL } from '../sync/pull-order';

export interface StoredDog extends DogFields {
  id: string;
  householdId: string;
  keeperId: string;
  isHidden: boolean;
}

/** Dogs that exist, with their keepers. Narrow it, then pass each row to `storedDogOf`. */
export const selectDogs = (db: Db) =>
  db
    .selectFrom('records')
    .innerJoin('households', 'households.id', 'records.household_id')
    .leftJoin('cases', (join) =>
      join.onRef('cases.target_id', '=', 'records.id').onRef('cases.type', '=', 'records.kind'),
    )
    .select([
      'cases.is_hidden',
      'records.id',
      'records.household_id as householdId',
      'households.keeper_id as keeperId',
      'records.fields',
    ])
    .where('records.pull_order', '>=', FIRST_IN_PULL)
    .where('records.kind', '=', 'dog');

export function storedDogOf({
  id,
  householdId,
  keeperId,
  fields,
  is_hidden,
}: Pick<StoredDog, 'id' | 'householdId' | 'keeperId'> & {
  fields: string | null;
  is_hidden: number | null;
}): StoredDog {
  return {
    ...(JSON.parse(fields ?? '') as DogFields),
    id,
    householdId,
    keeperId,
    isHidden: is_hidden === 1,
  };
}

export async function readDogs(db: Db, ids: Iterable<string>): Promise<Map<string, StoredDog>> {
  const dogs = new Map<string, StoredDog>();
  for (const part of inParts(new Set(ids))) {
    for (const row of await selectDogs(db).where('records.id', 'in', part).execute())
      dogs.set(row.id, storedDogOf(row));
  }
  return dogs;
}

export const readDog = async (db: Db, id: string): Promise<StoredDog | undefined> =>
  (await readDogs(db, [id])).get(id);

/** Built field by field, so that a new field of a dog is never shown by accident. */
export function cardOf(
  { id, name, breed, breedName, photo, birthDate, diedOn }: StoredDog,
  now: number,
): DogCard {
  const born = birthDate && dateParts(birthDate);
  const last = dateParts(diedOn ?? new Date(now).toISOString().slice(0, 10));
  const ageMonths = born
    ? Math.max(0, (last.year - born.year) * 12 + last.month - born.month)
    : null;
  return { id, name, breed, breedName, photo, ageMonths };
}
