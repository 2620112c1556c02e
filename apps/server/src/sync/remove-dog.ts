import { followsWriter } from '@doglife/domain/records/rescue';
import type { Row } from '@doglife/domain/sync/wire';
import { dropSides, sidesOfDogs } from '../friends/sides';
import { homesOfMembers } from '../households/households';
import { rescueRecords } from '../households/rescue';
import type { Services } from '../services';
import { type Commit, commitTo } from './commit';

/** Records left with no dog are deleted, but for other members' own. The tombstone names who did it. */
export async function removeDog(commit: Commit, dog: Row, writerId: string): Promise<void> {
  const rescued = worthRescuing(await commit.recordsOfDog(dog.id));
  for (const home of await homesOfMembers(commit.tx, [dog.householdId])) {
    const own = rescued.filter(({ authorId }) => authorId === home.userId);
    if (home.userId !== writerId) await rescueRecords(commit, home, own);
  }
  commit.put({ ...dog, authorId: writerId, trail: '', fields: null });
  await dropSides(commit, await sidesOfDogs(commit.tx, [dog.id]));
  for (const record of await commit.recordsOfDog(dog.id)) {
    const dogIds = record.fields?.dogIds?.filter((id) => id !== dog.id) ?? [];
    commit.put(
      dogIds.length > 0
        ? { ...record, fields: { ...record.fields, dogIds } }
        : { ...record, trail: '', fields: null },
    );
  }
}

/** Deletes dogs that a restore has brought back, or has made the server forget. */
export async function removeDogsAgain(
  services: Services,
  householdId: string,
  keeperId: string,
  dogIds: string[],
): Promise<void> {
  if (dogIds.length === 0) return;
  const locked = [
    householdId,
    ...(await sidesOfDogs(services.db, dogIds)).map((side) => side.household_id),
    ...(await homesOfMembers(services.db, [householdId])).map(({ homeId }) => homeId),
  ];
  await commitTo(services, keeperId, locked, async (commit) => {
    await commit.load(dogIds);
    const tombstone = { householdId, kind: 'dog', authorId: keeperId, trail: '', fields: null };
    for (const id of dogIds) {
      const dog = commit.get(id);
      if (!dog || (dog.fields && dog.householdId === householdId))
        await removeDog(commit, { ...tombstone, id }, keeperId);
    }
  });
}

/** The entries and walks that have no other dog, and the marks of those walks. */
function worthRescuing(records: Row[]): Row[] {
  const isAlone = ({ fields }: Row) => fields?.dogIds?.length === 1;
  const stayingIds = new Set(
    records.flatMap((row) => (row.kind === 'walk' && !isAlone(row) ? row.fields?.outingId : [])),
  );
  return records
    .filter(isAlone)
    .filter(
      ({ kind, fields }) =>
        fields && followsWriter(kind, fields) && !stayingIds.has(fields.outingId),
    );
}
