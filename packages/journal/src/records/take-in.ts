import { derivedId } from '@doglife/domain/derived-id';
import type { Fields, Kind } from '@doglife/domain/records/kinds';
import { followsWriter, FORMER_MEMBER } from '@doglife/domain/records/rescue';
import { reconcile } from '@doglife/domain/sync/merge';
import { descendsFrom, isFirstVersion, shareAncestor } from '@doglife/domain/sync/trail';
import type { Mutation, Row } from '@doglife/domain/sync/wire';
import { listHouseholds } from '../account';
import { noteLostDog, placeFor, type Placement } from '../households/place';
import type { Writer } from '../journal';
import { enqueue } from '../sync/outbox';
import { readShared } from '../sync/replay';
import { type PrivateRecord, privateRecordsOf, storePrivateRecords } from './private-records';
import { rebuild } from './rebuild';

/** A copy of one of the user's records, from an archive or from a household that they have left. */
export interface Portable extends PrivateRecord {
  isPrivate: boolean;
}

/**
 * Merges records by id. Nothing newer is replaced, nothing is doubled, and nothing deleted comes
 * back. Dogs must be taken in before their records. Returns how many were new or newer.
 */
export async function takeIn(tx: Writer, records: Portable[]): Promise<number> {
  const places = new Map<string, Placement | null>();
  const place = async ({ dogIds = [] }: Fields) => {
    if (!places.has(dogIds.join())) places.set(dogIds.join(), await placeFor(tx, dogIds));
    return places.get(dogIds.join()) ?? null;
  };
  const stored = await mergePrivate(
    tx,
    records.filter(({ isPrivate }) => isPrivate),
    place,
  );
  const offers = await mergeShared(
    tx,
    records.filter(({ isPrivate }) => !isPrivate),
    place,
  );
  await storePrivateRecords(tx, stored);
  if (offers.length > 0) await enqueue(tx, offers);
  await rebuild(tx, [...stored.map(({ id }) => id), ...offers.map(({ recordId }) => recordId)]);
  return [...stored, ...offers].filter((each) => 'fields' in each && each.fields).length;
}

type Place = (fields: Fields) => Promise<Placement | null>;

/**
 * With no remembered version in common, the copy with the shorter trail is very old. If it was ever
 * edited it may still have words that the other lacks, so only a deletion takes its place.
 */
const supersedes = (copy: PrivateRecord, { trail }: PrivateRecord) =>
  descendsFrom(copy.trail, trail) ||
  (!shareAncestor(copy.trail, trail) &&
    copy.trail.length > trail.length &&
    (!copy.fields || isFirstVersion(trail)));

async function mergePrivate(
  tx: Writer,
  records: Portable[],
  place: Place,
): Promise<PrivateRecord[]> {
  const here = new Map(
    (
      await privateRecordsOf(
        tx,
        records.map(({ id }) => id),
      )
    ).map((record) => [record.id, record]),
  );
  const merged: PrivateRecord[] = [];
  for (const record of records) {
    const { fields, trail } = record;
    const ours = here.get(record.id);
    if (ours && (!ours.fields || supersedes(ours, record))) continue;
    const diverged = ours?.fields && !supersedes(record, ours) && { ...ours, fields: ours.fields };
    if (!fields) {
      // A deletion elsewhere does not take what was written here since.
      if (!diverged) merged.push(record);
      continue;
    }
    const next = diverged ? reconcile(diverged, { fields, trail }, tx.newId()) : { fields, trail };
    const { householdId = record.householdId, dogIds = [] } = (await place(next.fields)) ?? {};
    merged.push({ ...record, householdId, trail: next.trail, fields: { ...next.fields, dogIds } });
  }
  return merged;
}

async function mergeShared(tx: Writer, records: Portable[], place: Place): Promise<Mutation[]> {
  const known = await readShared(
    tx,
    records.map(({ id }) => id),
  );
  const households = await listHouseholds(tx);
  const keptIds = households.flatMap(({ id, keeperId }) => (keeperId === tx.userId ? id : []));
  const offers: Mutation[] = [];
  for (const { id, kind, trail, fields, householdId } of records) {
    if (!fields) {
      const row = known.get(id);
      // One that the server never had is deleted too, or an older archive would bring it there.
      const isDue = row
        ? row.fields && row.authorId === tx.userId && descendsFrom(trail, row.trail)
        : households.some((each) => each.id === householdId);
      // A dog that the server has would take along whatever was written about her since.
      if (isDue && !(row && kind === 'dog'))
        offers.push({
          id: tx.newId(),
          op: 'delete',
          householdId: row?.householdId ?? householdId,
          kind,
          recordId: id,
        });
      continue;
    }
    const offer = (recordId: string, to: string, dogIds?: string[]) =>
      offers.push({
        id: tx.newId(),
        op: 'offer',
        householdId: to,
        kind,
        recordId,
        trail,
        fields: dogIds ? { ...fields, dogIds } : fields,
      });
    const row = await whereNow(tx, id, kind, fields, known.get(id));
    if (
      kind === 'dog' &&
      !row?.fields &&
      row?.authorId !== tx.userId &&
      (row || !keptIds.includes(householdId))
    )
      await noteLostDog(tx, id, fields);
    else if (row) {
      const isMine =
        kind === 'dog' ? keptIds.includes(row.householdId) : row.authorId === tx.userId;
      // A copy that shares no remembered version with ours is only very old.
      const hasNews = !descendsFrom(row.trail, trail) && shareAncestor(row.trail, trail);
      if (row.fields && isMine && hasNews)
        offer(row.id, row.householdId, row.id === id ? undefined : row.fields.dogIds);
    } else if (kind === 'dog') offer(id, householdId);
    else {
      const placed = await place(fields);
      if (placed && (!placed.isRescued || followsWriter(kind, fields)))
        offer(placed.isRescued ? derivedId(tx.userId, id) : id, placed.householdId, placed.dogIds);
    }
  }
  return offers;
}

/** A record's row, followed to where a rescue has moved it. */
async function whereNow(
  tx: Writer,
  id: string,
  kind: Kind,
  fields: Fields,
  row: Row | undefined,
): Promise<Row | undefined> {
  if (!followsWriter(kind, fields) || row?.fields || (row && row.authorId !== FORMER_MEMBER))
    return row;
  const movedId = derivedId(tx.userId, id);
  const moved = (await readShared(tx, [movedId])).get(movedId);
  return moved ? whereNow(tx, movedId, kind, fields, moved) : row;
}
