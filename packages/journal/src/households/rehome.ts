import { derivedId } from '@doglife/domain/derived-id';
import type { Kind } from '@doglife/domain/records/kinds';
import { followsWriter, FORMER_MEMBER, mayFollowWriter } from '@doglife/domain/records/rescue';
import { missedByWithdrawal } from '@doglife/domain/sync/trail';
import type { Row } from '@doglife/domain/sync/wire';
import { readAccount } from '../account';
import type { Writer } from '../journal';
import { privateRecordsOf, revise, storePrivateRecords } from '../records/private-records';
import { rebuild } from '../records/rebuild';
import { takeIn } from '../records/take-in';
import { LIST } from '../store/database';
import { forget } from '../sync/forget';
import { holdsStory, keepForReview, keepWordsForGone } from '../sync/missed-words';
import { enqueue, type Queued, queuedFor, selectQueued } from '../sync/outbox';
import { readShared } from '../sync/replay';
import { requeue } from '../sync/requeue';
import { storeServerRows } from '../sync/server-rows';
import { loseDogs } from './lost-dogs';
import { dropFormerMembers, idsOf, storedLeftIds } from './members';
import { placeFor } from './place';
import { keepUnsentDogs } from './unsent-dogs';

/**
 * Once everything is sent and pulled: the server has rescued what it had, and this rescues what
 * it lacked, which is private entries, writes that came too late, and what a restore lost.
 */
export async function rehome(tx: Writer): Promise<void> {
  const leftIds = await storedLeftIds.read(tx);
  if (leftIds) {
    if (leftIds.length > 0) await leave(tx, leftIds);
    await dropFormerMembers(tx);
    // What is still refused for this reason is of a household that the user has joined again.
    for (const { mutation } of await selectQueued(tx, "refusal = 'not-a-member'"))
      await requeue(tx, mutation.recordId);
    await storedLeftIds.write(tx, null);
  }
  if (!(await tx.get('SELECT 1 FROM lost_dogs LIMIT 1'))) return;

  await moveRefused(tx);
  const stranded = await tx.all<{ id: string }>(
    "SELECT id FROM records WHERE is_private AND fields ->> '$.dogIds[0]' IS NULL",
  );
  await movePrivate(tx, idsOf(stranded));
}

const rowsOf = async (tx: Writer, ids: string[]) => [...(await readShared(tx, ids)).values()];
const isPortable = ({ kind, fields }: Row) => !!fields && followsWriter(kind, fields);
const portable = (row: Row) => ({ ...row, kind: row.kind as Kind, isPrivate: false });

async function leave(tx: Writer, householdIds: string[]) {
  const list = JSON.stringify(householdIds);
  const shared = await tx.all<{ id: string }>(
    `SELECT id FROM server_rows WHERE household_id IN ${LIST}
     UNION SELECT record_id FROM outbox WHERE mutation ->> 'householdId' IN ${LIST}`,
    [list, list],
  );
  const unshared = await tx.all<{ id: string }>(
    `SELECT id FROM private_records WHERE fields NOT NULL AND household_id IN ${LIST}`,
    [list],
  );
  const rows = await rowsOf(tx, idsOf(shared));
  const unsent = await queuedFor(tx, idsOf(shared));
  await loseDogs(tx, rows);
  const keptIds = await keepWordsForGone(tx, unsent);
  await forget(
    tx,
    idsOf(shared).filter((id) => !keptIds.has(id)),
  );

  const own = rows.filter(({ authorId, kind }) => authorId === tx.userId && kind !== 'dog');
  await takeIn(tx, own.filter(isPortable).map(portable));
  await keepUnsentDogs(
    tx,
    unsent.map(({ mutation }) => mutation),
    own.map(portable),
  );
  await keepUnmoved(tx, own.filter(isPortable), unsent);
  await deleteAgain(
    tx,
    own.filter(({ fields }) => !fields),
  );
  await movePrivate(tx, idsOf(unshared), 'or-strand');
}

/** Words that only this device has, of a record that was deleted or made private elsewhere. */
async function keepUnmoved(tx: Writer, rows: Row[], unsent: Queued[]) {
  const writtenIds = new Set(
    unsent.flatMap(({ mutation }) => (holdsStory(mutation) ? mutation.recordId : [])),
  );
  const byMovedId = new Map(rows.map((row) => [derivedId(tx.userId, row.id), row]));
  const movedRows = await readShared(tx, [...byMovedId.keys()]);
  for (const [movedId, row] of byMovedId) {
    const moved = movedRows.get(movedId);
    const hasNews = writtenIds.has(row.id) || (moved && missedByWithdrawal(moved, row.trail));
    if (moved?.fields || !hasNews) continue;
    await storeServerRows(tx, [{ ...row, authorId: FORMER_MEMBER, trail: '', fields: null }]);
    await keepForReview(tx, row);
  }
}

/**
 * A restored server may have rescued what the user had deleted, or may take it from another device
 * later. An entry that is being made private is left to its withdrawal, which first takes in what
 * another device wrote.
 */
async function deleteAgain(tx: Writer, tombstones: Row[]) {
  const { householdId: homeId } = await readAccount(tx);
  const withdrawnIds = idsOf(await tx.all('SELECT record_id AS id FROM withdrawals'));
  const moved = tombstones
    .filter(({ id, kind }) => mayFollowWriter(kind) && !withdrawnIds.includes(id))
    .map((row) => ({ ...row, id: derivedId(tx.userId, row.id) }));
  const known = await readShared(tx, idsOf(moved));
  const due = moved.filter(({ id }) => known.get(id)?.fields !== null);
  await enqueue(
    tx,
    due.map(({ id, kind, trail }) => ({
      id: tx.newId(),
      op: 'delete',
      householdId: known.get(id)?.householdId ?? homeId,
      kind: kind as Kind,
      recordId: id,
      trail: trail || undefined,
    })),
  );
  await rebuild(tx, idsOf(due));
}

/** What reached the server after someone else had deleted its dog. */
async function moveRefused(tx: Writer) {
  const refused = await selectQueued(tx, "refusal = 'dog-gone'");
  const ids = refused.map(({ mutation }) => mutation.recordId);
  for (const row of (await rowsOf(tx, ids)).filter(isPortable)) {
    if (!(await placeFor(tx, row.fields?.dogIds ?? []))) continue;
    await forget(tx, [row.id]);
    await takeIn(tx, [portable(row)]);
  }
}

async function movePrivate(tx: Writer, ids: string[], otherwise?: 'or-strand') {
  for (const record of await privateRecordsOf(tx, ids)) {
    const placed = await placeFor(tx, record.fields?.dogIds ?? []);
    if (!placed && !otherwise) continue;
    const { householdId = record.householdId, dogIds = [] } = placed ?? {};
    await storePrivateRecords(tx, [
      revise(tx, { ...record, householdId }, { ...record.fields, dogIds }),
    ]);
    await rebuild(tx, [record.id]);
  }
}
