import { deciding } from '../backup/privacy-log';
import { eraseContributions } from '../community/remove';
import { inParts } from '../db/db';
import { forgetDeletedRows } from '../db/dialect';
import { dropSides, sidesOfDogs } from '../friends/sides';
import { householdsOf } from '../households/households';
import { endMembership, handOver } from '../households/membership';
import { Refusal } from '../http/refusal';
import { selectDogs } from '../neighbours/dogs';
import { discardPhotoFiles, sweepPhotoFiles } from '../photos/files';
import type { Services } from '../services';
import { commitTo } from '../sync/commit';

/** Hands over what is to be handed over, and deletes the rest. */
export async function closeAccount(
  services: Services,
  userId: string,
  successors: Record<string, string | null>,
): Promise<Refusal | null> {
  const shared = (await householdsOf(services.db, userId)).filter(
    ({ keeperId, members }) => keeperId === userId && members.length > 1,
  );
  const undecided = new Refusal(
    409,
    'choose-successor',
    'For each household that you share, name its next keeper or null.',
  );
  const isDecided = shared.every(
    ({ id, members }) =>
      successors[id] === null ||
      members.some((each) => each.id === successors[id] && each.id !== userId),
  );
  if (!isDecided) return undecided;
  for (const { id: householdId } of shared) {
    const next = successors[householdId];
    if (next && !(await handOver(services, { householdId, userId: next }, userId)))
      return undecided;
  }
  await eraseAccount(services, userId);
  return null;
}

/** The first transaction ends the account. Every later step is safe to repeat. */
export async function eraseAccount(services: Services, userId: string): Promise<void> {
  const { db, wakeups, now } = services;
  const signIns = await deciding(services, async (tx, decide) => {
    decide({ type: 'account-deleted', userId });
    await tx
      .deleteFrom('sign_in_codes')
      .where('email', 'in', tx.selectFrom('users').select('email').where('id', '=', userId))
      .execute();
    await tx
      .updateTable('users')
      .set({ email: userId, suspended: 1, show_in_neighbourhood: 0 })
      .where('id', '=', userId)
      .execute();
    await tx
      .insertInto('erasures')
      .values({ user_id: userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const ended = await tx
      .deleteFrom('sign_ins')
      .where('user_id', '=', userId)
      .returning('id')
      .execute();
    for (const part of inParts(ended))
      await tx.insertInto('deleted_sign_ins').values(part).execute();
    return ended;
  });
  for (const { id } of signIns) wakeups.emit(id);

  await eraseContributions(services, userId);
  const households = await householdsOf(db, userId);
  for (const { id: householdId, keeperId } of households) {
    if (keeperId !== userId)
      await endMembership(services, { householdId, userId }, userId, 'erase');
  }
  for (const { id, keeperId, members } of households) {
    if (keeperId !== userId) continue;
    for (const member of members)
      await endMembership(services, { householdId: id, userId: member.id }, userId);
    await eraseHousehold(services, id);
  }

  await db.transaction().execute(async (tx) => {
    const photos = await tx
      .deleteFrom('photos')
      .where('owner_id', '=', userId)
      .returning('storage_key')
      .execute();
    await discardPhotoFiles(
      tx,
      photos.flatMap((photo) => photo.storage_key ?? []),
      now(),
    );
    for (const table of ['alerts', 'presence', 'searched_cells', 'receipts'] as const)
      await tx.deleteFrom(table).where('user_id', '=', userId).execute();
    await tx
      .deleteFrom('blocks')
      .where((eb) => eb('blocker_id', '=', userId).or('blocked_id', '=', userId))
      .execute();
    await tx.deleteFrom('reports').where('reporter_id', '=', userId).execute();
    // A place stays, and so does its case, or a hidden one could never be restored.
    const cases = tx
      .selectFrom('cases')
      .select('target_id')
      .where('author_id', '=', userId)
      .where('type', '!=', 'place');
    await tx.deleteFrom('reports').where('target_id', 'in', cases).execute();
    await tx.deleteFrom('cases').where('target_id', 'in', cases).execute();
    await tx
      .updateTable('cases')
      .set({ author_id: null })
      .where('author_id', '=', userId)
      .execute();
    // What is left by now are tombstones in households that the user had left before.
    await tx
      .updateTable('records')
      .set({ author_id: '' })
      .where('author_id', '=', userId)
      .where('fields', 'is', null)
      .execute();
    await tx.deleteFrom('users').where('id', '=', userId).execute();
  });
  await db.deleteFrom('erasures').where('user_id', '=', userId).execute();
  await sweepPhotoFiles(services);
  await forgetDeletedRows(db);
}

async function eraseHousehold(services: Services, householdId: string) {
  const dogs = await selectDogs(services.db)
    .where('records.household_id', '=', householdId)
    .execute();
  const dogIds = dogs.map(({ id }) => id);
  const friendIds = (await sidesOfDogs(services.db, dogIds)).map((side) => side.household_id);
  await commitTo(services, '', [householdId, ...friendIds], async (commit) =>
    dropSides(commit, await sidesOfDogs(commit.tx, dogIds)),
  );
  await commitTo(services, '', [householdId], async ({ tx }) => {
    const records = tx.selectFrom('records').select('id').where('household_id', '=', householdId);
    await tx
      .deleteFrom('record_dogs')
      .where('dog_id', 'in', records.where('kind', '=', 'dog'))
      .execute();
    await tx.deleteFrom('record_photos').where('record_id', 'in', records).execute();
    for (const table of ['records', 'commits', 'members', 'invitations'] as const)
      await tx.deleteFrom(table).where('household_id', '=', householdId).execute();
    await tx.deleteFrom('households').where('id', '=', householdId).execute();
  });
}

export async function finishErasures(services: Services): Promise<void> {
  for (const { user_id } of await services.db.selectFrom('erasures').select('user_id').execute())
    await eraseAccount(services, user_id);
}
