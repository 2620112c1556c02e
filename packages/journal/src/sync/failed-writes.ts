import type { PhotoRef } from '@doglife/domain/photo';
import { type Fields, type Kind, photosOf } from '@doglife/domain/records/kinds';
import { applyEdit, textsBeside } from '@doglife/domain/sync/merge';
import type { Journal } from '../journal';
import { selectRecords } from '../records/read';
import { rebuild } from '../records/rebuild';
import { deleteRecord } from '../records/write';
import type { Reader } from '../store/database';
import { purgeQueued, selectQueued, writtenBy } from './outbox';
import { requeue } from './requeue';

/** Something that the user wrote and that has nowhere to go until they decide. */
export interface FailedWrite {
  recordId: string;
  kind: Kind;
  reason: string;
  /** False where the record or its dog is gone, so that only keeping or discarding is left. */
  canRetry: boolean;
  /** The entry's or walk's words, every version of them, or the dog's name. */
  text: string;
  photos: PhotoRef[];
  date: string | null;
}

export const FAILED_WRITE_TOPICS = ['sync', 'outbox', 'entry'];

export async function listFailedWrites(db: Reader): Promise<FailedWrite[]> {
  const refused = new Map<string, { kind: Kind; reason: string; fields: Fields }>();
  for (const { mutation, refusal } of await selectQueued(
    db,
    "refusal NOT NULL AND refusal != 'changed'",
  )) {
    const earlier = refused.get(mutation.recordId);
    refused.set(mutation.recordId, {
      kind: mutation.kind,
      reason: earlier?.reason ?? refusal ?? '',
      // Merged like any edits, so that a text which no later one replaced is still shown.
      fields: applyEdit(earlier?.fields ?? {}, {
        changes: writtenBy(mutation),
        replaced: earlier && mutation.op === 'edit' ? mutation.replaced : {},
      }),
    });
  }
  const stranded = await selectRecords<'entry'>(
    db,
    `records r WHERE is_private AND fields ->> '$.dogIds[0]' IS NULL`,
  );
  for (const entry of stranded) {
    refused.set(entry.id, { kind: 'entry', reason: 'dog-gone', fields: { ...entry } });
  }
  return [...refused].map(([recordId, { kind, reason, fields }]) => ({
    recordId,
    kind,
    reason,
    canRetry: reason !== 'gone' && reason !== 'dog-gone',
    text: textsBeside('', [
      fields.text ?? (fields.name as string | undefined),
      ...(fields.otherTexts ?? []),
    ]).join('\n\n'),
    photos: photosOf(fields),
    date: fields.date ?? null,
  }));
}

/** Sends a failed record and its photos again. */
export function retryRecord(journal: Journal, recordId: string): Promise<void> {
  return journal.write((tx) => requeue(tx, recordId));
}

/** Gives up a failed write. What the server has of the record, if anything, shows again. */
export function discardFailedWrite(journal: Journal, recordId: string): Promise<void> {
  return journal.write(async (tx) => {
    const isPrivate = await tx.get('SELECT 1 FROM private_records WHERE id = ?', [recordId]);
    if (isPrivate) await deleteRecord(tx, 'entry', recordId);
    await purgeQueued(tx, [recordId]);
    await rebuild(tx, [recordId]);
  });
}
