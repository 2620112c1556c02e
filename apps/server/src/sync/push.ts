import { photosOf } from '@doglife/domain/records/kinds';
import type { Mutation, Outcome, Row, SyncRequest } from '@doglife/domain/sync/wire';
import { isLostRace } from '../db/dialect';
import { sidesOfDogs } from '../friends/sides';
import { homesOfMembers, type HouseholdHead, householdsOf } from '../households/households';
import { recordIdsNaming } from '../photos/links';
import type { Services } from '../services';
import { applyMutation, type Writer } from './apply';
import { type Commit, commitTo } from './commit';
import { keepReceipts, loadWithReceipts } from './receipts';
import { commitShared } from './shared-commit';

export interface Pushed {
  outcomes: Outcome[];
  /** The records that the mutations named, as they are now. */
  rows: Row[];
  missingPhotoIds: string[];
  /** The writer's, as of this commit. `rows` holds every change after `coveredSince`. */
  households: (HouseholdHead & { coveredSince?: number })[];
}

const MAX_TRIES = 3;

/** Applies a request's mutations in order, each with its receipt, in one transaction. */
export async function push(
  services: Services,
  writer: Writer,
  request: SyncRequest,
): Promise<Pushed> {
  for (let tries = 1; ; tries++) {
    try {
      return await tryPush(services, writer, request);
    } catch (error) {
      // No lock covers a new id that two households send at once. The next try finds it taken.
      if (!isLostRace(error) || tries === MAX_TRIES) throw error;
    }
  }
}

async function tryPush(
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
  // It can also take years of records along, which nobody else should wait for.
  const inCommit = dogIds.length > 0 ? commitTo : commitShared;
  const { commit, ...pushed } = await inCommit(
    services,
    writer.id,
    [
      ...householdIds,
      ...sides.map((side) => side.household_id),
      ...homes.map(({ homeId }) => homeId),
    ],
    async (commit) => {
      // Read again under the locks, so that nothing lands after its writer's removal.
      const [current, known] = await Promise.all([
        householdsOf(commit.tx, writer.id),
        loadWithReceipts(commit, { userId: writer.id, homeId: writer.homeId }, mutations),
      ]);
      const households = current.filter(({ id }) => householdIds.includes(id));
      const own = (id: string) => {
        const row = commit.get(id);
        return row && households.some(({ id }) => id === row.householdId) ? [row] : [];
      };
      const outcomes = await applyOnce(commit, { ...writer, households }, mutations, known);

      // A new version tells other devices that the photo is there, and puts it behind a cursor.
      const photoHolderIds = await recordIdsNaming(commit.tx, uploadedPhotoIds);
      await commit.load(photoHolderIds);
      const holders = photoHolderIds.flatMap(own).filter(({ authorId }) => authorId === writer.id);
      for (const row of holders) commit.put(row);

      const rows = [...new Set(mutations.map(({ recordId }) => recordId))].flatMap(own);
      const named = [...rows, ...holders].flatMap(({ fields }) =>
        photosOf(fields).map(({ id }) => id),
      );
      const photos = await commit.photos(named);
      return {
        commit,
        households,
        outcomes,
        rows,
        missingPhotoIds: [...new Set(named.filter((_, index) => !photos[index]?.isStored))],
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
  known: Map<string, Outcome>,
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  const applied = [];
  for (const mutation of mutations) {
    const { id, recordId } = mutation;
    let outcome = known.get(id);
    if (!outcome) {
      const refusal = await applyMutation(commit, writer, mutation);
      known.set(id, (outcome = { id, refusal }));
      applied.push({ id, refusal, recordId });
    }
    outcomes.push(outcome);
  }
  // Only an account that is being deleted has no household, and its receipts may be erased by now.
  if (writer.households.length > 0) keepReceipts(commit, writer.id, applied);
  return outcomes;
}
