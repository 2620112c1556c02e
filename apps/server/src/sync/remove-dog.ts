import { followsWriter } from '@doglife/domain/records/rescue';
import type { Row } from '@doglife/domain/sync/wire';
import { dropSides, sidesOfDogs } from '../friends/sides';
import { homesOfMembers } from '../households/households';
import { rescueRecords } from '../households/rescue';
import type { Commit } from './commit';

/** Records left with no dog are deleted, but for other members' own. The tombstone names who did it. */
export async function removeDog(commit: Commit, dog: Row, writerId: string): Promise<void> {
  const records = await commit.recordsOfDog(dog.id);
  for (const home of await homesOfMembers(commit.tx, [dog.householdId])) {
    if (home.userId === writerId) continue;
    await rescueRecords(
      commit,
      home,
      records.filter(
        ({ authorId, kind, fields }) =>
          authorId === home.userId && fields?.dogIds?.length === 1 && followsWriter(kind, fields),
      ),
    );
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
