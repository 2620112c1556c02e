import { randomUUID } from 'node:crypto';
import { derivedId } from '@doglife/domain/derived-id';
import type { Fields } from '@doglife/domain/records/kinds';
import { MAX_DOGS_PER_RECORD } from '@doglife/domain/records/moment';
import {
  copyIdOf,
  followsWriter,
  FORMER_MEMBER,
  mayFollowWriter,
  privateCopyOf,
} from '@doglife/domain/records/rescue';
import { reconcile } from '@doglife/domain/sync/merge';
import { extendTrail } from '@doglife/domain/sync/trail';
import type { Mutation, Row } from '@doglife/domain/sync/wire';
import type { Commit } from '../sync/commit';

/** A member, and the household that is their own. */
export interface Home {
  userId: string;
  homeId: string;
}

/** Sorts all that a departing member wrote into what goes with them and what stays with the dogs. */
export async function moveOut(commit: Commit, home: Home, rows: Row[]): Promise<void> {
  const follows = ({ kind, fields }: Row) => !!fields && followsWriter(kind, fields);
  await rescueRecords(commit, home, rows.filter(follows));
  await rescueTombstones(commit, home, rows);
  for (const row of rows)
    if (row.fields && !follows(row)) commit.put({ ...row, authorId: FORMER_MEMBER });
}

/**
 * Moves a member's records to their own household, under private copies of the dogs. Both
 * households must be locked, and the dogs not yet deleted.
 */
export async function rescueRecords(
  commit: Commit,
  { userId, homeId }: Home,
  rows: Row[],
): Promise<void> {
  const own = { householdId: homeId, authorId: userId };
  const oldDogIds = new Set(rows.flatMap(({ fields }) => fields?.dogIds ?? []));
  await commit.load([...oldDogIds, ...rows.map(({ id }) => derivedId(userId, id))]);

  const copyIds = new Map<string, string>();
  for (const dogId of oldDogIds) {
    const id = await copyIdIn(commit, homeId, userId, dogId);
    const fields = privateCopyOf(dogId, commit.get(dogId)?.fields ?? {});
    if (!commit.get(id))
      commit.put({ ...own, id, kind: 'dog', trail: extendTrail('', id), fields });
    copyIds.set(dogId, id);
  }
  for (const row of rows) {
    const id = derivedId(userId, row.id);
    const moved = {
      trail: row.trail,
      fields: {
        ...row.fields,
        dogIds: row.fields?.dogIds?.map((dogId) => copyIds.get(dogId) ?? dogId),
      },
    };
    // After a restore, the member's phone may have brought the moved record back already.
    const there = commit.get(id);
    if (!there) commit.put({ ...own, id, kind: row.kind, ...moved });
    else if (there.fields && there.householdId === homeId)
      commit.put({
        ...there,
        ...reconcile({ ...there, fields: there.fields }, moved, randomUUID()),
      });
    commit.put({ ...row, authorId: FORMER_MEMBER, trail: '', fields: null });
  }
}

/**
 * A member's deletions go with them too. Otherwise a device of theirs that missed one would take the
 * record for something that the server had lost, and send it again.
 */
async function rescueTombstones(
  commit: Commit,
  { userId, homeId }: Home,
  rows: Row[],
): Promise<void> {
  const moved = rows
    .filter(({ kind, fields }) => !fields && mayFollowWriter(kind))
    .map((row) => ({ ...row, id: derivedId(userId, row.id), householdId: homeId }));
  await commit.load(moved.map(({ id }) => id));
  for (const tombstone of moved) if (!commit.get(tombstone.id)) commit.put(tombstone);
}

const copyIdIn = (commit: Commit, householdId: string, userId: string, dogId: string) =>
  copyIdOf(userId, dogId, async (id) => {
    await commit.load([id]);
    const dog = commit.get(id);
    return !!dog && (!dog.fields || dog.householdId !== householdId);
  });

/** Where a rescue would put this mutation's record, unless it is at home already. */
export const rescuedPlaceOf = (
  { userId, homeId }: Home,
  { kind, householdId, recordId }: Mutation,
) =>
  householdId !== homeId && mayFollowWriter(kind)
    ? { householdId: homeId, recordId: derivedId(userId, recordId) }
    : null;

/** A change written before its record was rescued, aimed at where the record is now. */
export async function followRescue(
  commit: Commit,
  userId: string,
  mutation: Mutation,
): Promise<Mutation | null> {
  // Deleting her copy would take along what has been written for it since.
  if (mutation.kind === 'dog' && mutation.op === 'delete') return null;
  const recordId = derivedId(userId, mutation.recordId);
  await commit.load([recordId]);
  const moved = commit.get(recordId);
  if (!moved) return null;
  const { householdId } = moved;

  async function withCopies(fields: Fields): Promise<Fields> {
    if (!Array.isArray(fields.dogIds)) return fields;
    const dogIds = [];
    for (const dogId of fields.dogIds.slice(0, MAX_DOGS_PER_RECORD))
      if (typeof dogId === 'string')
        dogIds.push(await copyIdIn(commit, householdId, userId, dogId));
    const copied = dogIds.filter((id) => commit.get(id));
    return { ...fields, dogIds: copied.length > 0 ? copied : moved?.fields?.dogIds };
  }
  const target = { householdId, recordId };
  if (mutation.op === 'delete') return { ...mutation, ...target };
  return mutation.op === 'edit'
    ? {
        ...mutation,
        ...target,
        changes: await withCopies(mutation.changes),
        replaced: await withCopies(mutation.replaced),
      }
    : { ...mutation, ...target, fields: await withCopies(mutation.fields) };
}
