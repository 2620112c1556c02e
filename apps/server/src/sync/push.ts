import { photosOf } from '@doglife/domain/records/kinds';
import type { Mutation, Outcome, Row, SyncRequest } from '@doglife/domain/sync/wire';
import { Id } from '@doglife/domain/values';
import * as v from 'valibot';
import { isAmong, selectFromJson } from '../db/dialect';
import { prepared, preparedForList } from '../db/prepared';
import { sidesOfDogs } from '../friends/sides';
import { homesOfMembers, type HouseholdHead, householdsOf } from '../households/households';
import { readPhotos, recordIdsNaming } from '../photos/links';
import type { Services } from '../services';
import { applyMutation, type Writer } from './apply';
import { type Commit, commitTo } from './commit';

export interface Pushed {
  outcomes: Outcome[];
  /** The records that the mutations named, as they are now. */
  rows: Row[];
  missingPhotoIds: string[];
  /** The writer's, as of this commit. `rows` holds every change after `coveredSince`. */
  households: (HouseholdHead & { coveredSince?: number })[];
}

const selectReceipts = prepared((db, { userId, ids }: Record<'userId' | 'ids', string>) =>
  db
    .selectFrom('receipts')
    .select(['id', 'refusal'])
    .where('user_id', '=', userId)
    .where(isAmong(db, 'id', ids)),
);
const insertReceipts = preparedForList((db, receipts) =>
  db
    .insertInto('receipts')
    .columns(['user_id', 'id', 'refusal'])
    .expression(selectFromJson(db, receipts, { user_id: 'text', id: 'text', refusal: 'text' })),
);

/** Applies a request's mutations in order, each with its receipt, in one transaction. */
export async function push(
  services: Services,
  writer: Writer,
  { mutations, uploadedPhotoIds }: SyncRequest,
): Promise<Pushed> {
  const householdIds = writer.households.map(({ id }) => id);
  // Deleting a dog ends its friendships and rescues members' records, in other households too.
  const dogIds = mutations
    .filter(({ op, kind }) => op === 'delete' && kind === 'dog')
    .map(({ recordId }) => recordId);
  const sides = (await sidesOfDogs(services.db, dogIds)).filter(
    (side) =>
      householdIds.includes(side.household_id) || householdIds.includes(side.other_household_id),
  );
  const homes = dogIds.length > 0 ? await homesOfMembers(services.db, householdIds) : [];
  const { commit, ...pushed } = await commitTo(
    services,
    writer.id,
    [
      ...householdIds,
      ...sides.map((side) => side.household_id),
      ...homes.map(({ homeId }) => homeId),
    ],
    async (commit) => {
      // Read again under the locks, so that nothing lands after its writer's removal.
      const households = (await householdsOf(commit.tx, writer.id)).filter(({ id }) =>
        householdIds.includes(id),
      );
      const own = (id: string) => {
        const row = commit.get(id);
        return row && households.some(({ id }) => id === row.householdId) ? [row] : [];
      };
      const outcomes = await applyOnce(commit, { id: writer.id, households }, mutations);

      // A new version tells other devices that the photo is there, and puts it behind a cursor.
      const photoHolderIds = await recordIdsNaming(commit.tx, uploadedPhotoIds);
      await commit.load(photoHolderIds);
      const holders = photoHolderIds.flatMap(own).filter(({ authorId }) => authorId === writer.id);
      for (const row of holders) commit.put(row);

      const rows = [...new Set(mutations.map(({ recordId }) => recordId))].flatMap(own);
      const named = [...rows, ...holders].flatMap(({ fields }) =>
        photosOf(fields).map(({ id }) => id),
      );
      const photos = await readPhotos(commit.tx, named);
      return {
        commit,
        households,
        outcomes,
        rows,
        missingPhotoIds: [...new Set(named)].filter((id) => !photos.get(id)?.isStored),
      };
    },
  );
  const isCovered =
    pushed.rows.filter(({ id }) => commit.changed.has(id)).length === commit.changed.size;
  const households = pushed.households.map((before) => {
    const { version, token } = commit.heads.get(before.id) ?? before;
    return { ...before, version, token, coveredSince: isCovered ? before.version : version };
  });
  return { ...pushed, households };
}

async function applyOnce(
  commit: Commit,
  writer: Writer,
  mutations: Mutation[],
): Promise<Outcome[]> {
  if (mutations.length === 0) return [];
  const ids = JSON.stringify(mutations.map(({ id }) => id));
  const receipts = await selectReceipts(commit.tx, { userId: writer.id, ids });
  const known = new Map(receipts.map((receipt) => [receipt.id, receipt]));
  await commit.load(mutations.flatMap(idsNamedBy));

  const fresh: Outcome[] = [];
  for (const mutation of mutations) {
    if (known.has(mutation.id)) continue;
    const outcome = { id: mutation.id, refusal: await applyMutation(commit, writer, mutation) };
    known.set(mutation.id, outcome);
    fresh.push(outcome);
  }
  await insertReceipts(
    commit.tx,
    fresh.map(({ id, refusal }) => ({ user_id: writer.id, id, refusal })),
  );
  return mutations.flatMap(({ id }) => known.get(id) ?? []);
}

/** Its record, and to save a statement its first dog. The fields have not been checked yet. */
function idsNamedBy(mutation: Mutation): string[] {
  const dogId = 'fields' in mutation && mutation.fields.dogIds?.[0];
  return v.is(Id, dogId) ? [mutation.recordId, dogId] : [mutation.recordId];
}
