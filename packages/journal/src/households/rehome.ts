import { derivedId } from '@doglife/domain/derived-id';
import type { Kind } from '@doglife/domain/records/kinds';
import { followsWriter, FORMER_MEMBER } from '@doglife/domain/records/rescue';
import type { Household, Row } from '@doglife/domain/sync/wire';
import { storedHouseholds } from '../account';
import type { Writer } from '../journal';
import { privateRecordsOf, revise, storePrivateRecords } from '../records/private-records';
import { rebuild } from '../records/rebuild';
import { takeIn } from '../records/take-in';
import { LIST } from '../store/database';
import { storedValue } from '../store/state';
import { enqueue, purgeQueued, selectQueued } from '../sync/outbox';
import { readShared } from '../sync/replay';
import { noteLostDog, placeFor } from './place';

/** Set when membership may have changed: the households that this device still has to let go of. */
const storedLeftIds = storedValue<string[]>('left-households');

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

export async function storeHouseholds(
  tx: Writer,
  households: Household[],
  wasRestored: boolean,
): Promise<void> {
  const before = await storedHouseholds.read(tx);
  const shape = (list: Household[]) =>
    JSON.stringify(list.map(({ id, members }) => [id, idsOf(members)]));
  await storedHouseholds.write(tx, households);
  for (const old of before ?? [])
    await dropRejoined(
      tx,
      old,
      households.find(({ id }) => id === old.id),
    );
  if (!before || (!wasRestored && shape(before) === shape(households))) return;
  const earlier = [...((await storedLeftIds.read(tx)) ?? []), ...idsOf(before)];
  await storedLeftIds.write(
    tx,
    [...new Set(earlier)].filter((id) => !idsOf(households).includes(id)),
  );
}

/** Before the tombstone of a dog that someone else deleted takes its profile away. */
export async function keepLostDogs(tx: Writer, rows: Row[]): Promise<void> {
  const deleted = rows.filter(
    ({ kind, fields, authorId }) => kind === 'dog' && !fields && authorId !== tx.userId,
  );
  if (deleted.length === 0) return;
  for (const { id, fields } of (await readShared(tx, idsOf(deleted))).values())
    if (fields) await noteLostDog(tx, id, fields);
}

/**
 * Once everything is sent and pulled: the server has rescued what it had, and this rescues what
 * it lacked, which is private entries, writes that came too late, and what a restore lost.
 */
export async function rehome(tx: Writer): Promise<void> {
  const leftIds = await storedLeftIds.read(tx);
  if (leftIds) {
    await leave(tx, leftIds);
    await dropFormerMembers(tx);
    await storedLeftIds.write(tx, null);
  }
  if (!(await tx.get('SELECT 1 FROM lost_dogs LIMIT 1'))) return;

  const refused = await selectQueued(tx, "refusal = 'dog-gone'");
  for (const row of (
    await readShared(
      tx,
      refused.map(({ mutation }) => mutation.recordId),
    )
  ).values()) {
    if (
      !row.fields ||
      !followsWriter(row.kind, row.fields) ||
      !(await placeFor(tx, row.fields.dogIds ?? []))
    )
      continue;
    await forget(tx, [row.id]);
    await takeIn(tx, [portable(row)]);
  }
  await movePrivate(
    tx,
    await tx.all("SELECT id FROM records WHERE is_private AND fields ->> '$.dogIds[0]' IS NULL"),
  );
}

const portable = (row: Row) => ({ ...row, kind: row.kind as Kind, isPrivate: false });

async function forget(tx: Writer, ids: string[]) {
  await tx.run(`DELETE FROM server_rows WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
  await purgeQueued(tx, ids);
  await rebuild(tx, ids);
}

async function leave(tx: Writer, householdIds: string[]) {
  if (householdIds.length === 0) return;
  const list = JSON.stringify(householdIds);
  const ids = idsOf(
    await tx.all(
      `SELECT id FROM server_rows WHERE household_id IN ${LIST}
     UNION SELECT record_id FROM outbox WHERE mutation ->> 'householdId' IN ${LIST}`,
      [list, list],
    ),
  );
  const rows = [...(await readShared(tx, ids)).values()];
  for (const { id, kind, fields } of rows)
    if (kind === 'dog' && fields) await noteLostDog(tx, id, fields);
  const privateIds = await tx.all<{ id: string }>(
    `SELECT id FROM private_records WHERE fields NOT NULL AND household_id IN ${LIST}`,
    [list],
  );
  await forget(tx, ids);

  const own = rows.filter(({ authorId, kind }) => authorId === tx.userId && kind !== 'dog');
  await takeIn(
    tx,
    own.filter(({ kind, fields }) => fields && followsWriter(kind, fields)).map(portable),
  );
  // A restored server may have rescued what the user had deleted.
  const revived = [
    ...(
      await readShared(
        tx,
        own.flatMap(({ id, fields }) => (fields ? [] : derivedId(tx.userId, id))),
      )
    ).values(),
  ].filter(({ fields }) => fields);
  await enqueue(
    tx,
    revived.map(({ id, householdId, kind }) => ({
      id: tx.newId(),
      op: 'delete',
      householdId,
      kind: kind as Kind,
      recordId: id,
    })),
  );
  await rebuild(tx, idsOf(revived));
  await movePrivate(tx, privateIds, 'or-strand');
}

async function movePrivate(tx: Writer, ids: { id: string }[], otherwise?: 'or-strand') {
  for (const record of await privateRecordsOf(tx, idsOf(ids))) {
    const placed = await placeFor(tx, record.fields?.dogIds ?? []);
    if (!placed && !otherwise) continue;
    const { householdId = record.householdId, dogIds = [] } = placed ?? {};
    await storePrivateRecords(tx, [
      revise(tx, { ...record, householdId }, { ...record.fields, dogIds }),
    ]);
    await rebuild(tx, [record.id]);
  }
}

/** A restored server sends no tombstone for a former member's record that it never had. */
async function dropFormerMembers(tx: Writer) {
  for (const { id, members } of (await storedHouseholds.read(tx)) ?? []) {
    const stale = await tx.all<{ id: string }>(
      `SELECT id FROM records WHERE kind IN ('entry', 'walk') AND household_id = ? AND author_id NOT IN ${LIST}`,
      [id, JSON.stringify([FORMER_MEMBER, ...idsOf(members)])],
    );
    if (stale.length > 0) await forget(tx, idsOf(stale));
  }
}

/** The same for a member who has left and come back unseen. The pull brings all that they have now. */
async function dropRejoined(tx: Writer, before: Household, now?: Household) {
  for (const { id, joinedAt } of before.members) {
    if (
      id === tx.userId ||
      !now?.members.some((member) => member.id === id && member.joinedAt !== joinedAt)
    )
      continue;
    await forget(
      tx,
      idsOf(
        await tx.all('SELECT id FROM records WHERE household_id = ? AND author_id = ?', [
          before.id,
          id,
        ]),
      ),
    );
  }
}
