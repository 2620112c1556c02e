import { derivedId } from '@doglife/domain/derived-id';
import type { EntryFields } from '@doglife/domain/records/entry';
import { type Fields, photosOf } from '@doglife/domain/records/kinds';
import { parseFields } from '@doglife/domain/records/rules';
import { fail, ok } from '@doglife/domain/result';
import { applyEdit, textsBeside } from '@doglife/domain/sync/merge';
import type { Row } from '@doglife/domain/sync/wire';
import type { Journal, Writer } from '../journal';
import { ensureWholePhotos } from '../photos/files';
import type { ApiResult } from '../ports';
import { privateRecordsOf, revise, storePrivateRecords } from '../records/private-records';
import { getRecord, type JournalRecord } from '../records/read';
import { rebuild } from '../records/rebuild';
import { prepareEdit, type Saved } from '../records/write';
import { dropDraft } from '../store/drafts';
import { enqueue, purgeQueued, queuedFor, writtenBy } from '../sync/outbox';
import { replay } from '../sync/replay';
import { serverRowsOf } from '../sync/server-rows';

/** The texts and photo ids of the shared entry that this device has already taken into account. */
type Known = string[];

const contentOf = (fields: Fields | null | undefined): Known => [
  ...textsBeside('', [fields?.text, ...(fields?.otherTexts ?? [])]),
  ...photosOf(fields).map(({ id }) => id),
];

/** Brings the photos here, then in one transaction copies the entry and queues its deletion. */
export async function makePrivate(
  journal: Journal,
  seen: JournalRecord<'entry'>,
  wanted: Partial<EntryFields>,
  draftKey?: string,
): Promise<Saved> {
  const latest = await getRecord(journal, 'entry', seen.id);
  const dropped = seen.photos.filter(({ id }) => wanted.photos?.every((photo) => photo.id !== id));
  const photos = (latest?.photos ?? []).filter(({ id }) =>
    dropped.every((photo) => photo.id !== id),
  );
  const fetched = await ensureWholePhotos(journal, photos);
  if (!fetched.ok) {
    return fail({
      code: fetched.problem.code === 'disk-full' ? 'disk-full' : 'photos-unavailable',
    });
  }

  const saved = await journal.write(async (tx): Promise<Saved | 'photo-arrived'> => {
    const prepared = await prepareEdit<'entry'>(tx, seen, wanted);
    if (!prepared.ok) return prepared;
    const { current, edit } = prepared.value;
    if (current.photos.some(({ id }) => !contentOf({ ...latest }).includes(id)))
      return 'photo-arrived';
    const fields = parseFields('entry', edit ? applyEdit({ ...current }, edit) : current);
    if (!fields.ok) return fields;

    const { id, householdId } = current;
    const copy = { id: tx.newId(), householdId, kind: 'entry', trail: '', fields: null } as const;
    await storePrivateRecords(tx, [revise(tx, copy, fields.value)]);
    const [row] = await serverRowsOf(tx, [id]);
    const queue = await queuedFor(tx, [id]);
    const written = queue.map(({ mutation }) => writtenBy(mutation));
    const shared = replay(row, queue, tx.userId);
    if (!shared) throw new Error('A shared record has a row or a queued mutation.');
    await withdraw(tx, shared, copy.id, [row?.fields, ...written].flatMap(contentOf));
    await dropDraft(tx, draftKey);
    return ok(copy.id);
  });
  return saved === 'photo-arrived' ? makePrivate(journal, seen, wanted, draftKey) : saved;
}

/**
 * Where another device had changed an entry that was made private here, the server narrowed it to
 * the household and refused to delete it. This takes in what is new, and asks again.
 */
export async function settleWithdrawals(journal: Journal): Promise<ApiResult<{ again: boolean }>> {
  const withdrawals = await journal.all<{
    id: string;
    privateId: string;
    known: string;
    refusal: string | null;
    done: number;
  }>(
    `SELECT w.record_id AS id, private_id AS privateId, known, o.refusal, o.id IS NULL AS done
     FROM withdrawals w LEFT JOIN outbox o USING (record_id)`,
  );
  let again = false;
  for (const { id, privateId, refusal, done, ...stored } of withdrawals) {
    const [original] = await serverRowsOf(journal, [id]);
    const isOver = done || (refusal && !original?.fields);
    // Meanwhile the server may have moved the changed entry to its writer's own household.
    const [row] = isOver
      ? await serverRowsOf(journal, [derivedId(journal.userId, id)])
      : [original];
    if (isOver && !row?.fields) await journal.write((tx) => dropWithdrawal(tx, id));
    else if ((isOver || refusal === 'changed') && row) {
      const known = JSON.parse(stored.known) as Known;
      const fetched = await ensureWholePhotos(
        journal,
        photosOf(row.fields).filter((photo) => !known.includes(photo.id)),
      );
      // A photo that the other device is still sending brings its own sync when it lands.
      if (!fetched.ok && fetched.problem.kind !== 'refused') return fetched;
      if (fetched.ok)
        await journal.write(async (tx) => {
          await dropWithdrawal(tx, id);
          await takeIn(tx, row, privateId, known);
        });
      again ||= fetched.ok;
    }
  }
  return ok({ again });
}

async function dropWithdrawal(tx: Writer, id: string) {
  await tx.run('DELETE FROM withdrawals WHERE record_id = ?', [id]);
  await purgeQueued(tx, [id]);
}

async function takeIn(tx: Writer, row: Row, privateId: string, known: Known) {
  const texts = textsBeside('', [row.fields?.text, ...(row.fields?.otherTexts ?? [])]).filter(
    (text) => !known.includes(text),
  );
  const photos = photosOf(row.fields).filter(({ id }) => !known.includes(id));
  if (texts.length + photos.length > 0) {
    const [stored] = await privateRecordsOf(tx, [privateId]);
    // If the private copy has gone since, the other device's words get one of their own.
    const copy = stored?.fields
      ? stored
      : { ...row, id: tx.newId(), kind: 'entry' as const, trail: '' };
    const base = stored?.fields ?? {
      ...row.fields,
      text: texts[0] ?? '',
      otherTexts: [],
      photos: [],
      visibility: 'private',
    };
    const fields = applyEdit(base, {
      changes: { otherTexts: texts, photos: [...photosOf(base), ...photos] },
      replaced: {},
    });
    await storePrivateRecords(tx, [revise(tx, copy, fields)]);
    privateId = copy.id;
  }
  await withdraw(tx, row, privateId, [...known, ...contentOf(row.fields)]);
}

async function withdraw(
  tx: Writer,
  { id, householdId, trail }: Row,
  privateId: string,
  known: Known,
) {
  await purgeQueued(tx, [id]);
  await enqueue(tx, [
    {
      id: tx.newId(),
      op: 'delete',
      householdId,
      kind: 'entry',
      recordId: id,
      seen: trail,
    },
  ]);
  await tx.run('REPLACE INTO withdrawals VALUES (?, ?, ?)', [id, privateId, JSON.stringify(known)]);
  await rebuild(tx, [privateId, id]);
}
