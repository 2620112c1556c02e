import type { PhotoRef } from '@doglife/domain/photo';
import { followsWriter } from '@doglife/domain/records/rescue';
import type { Mutation } from '@doglife/domain/sync/wire';
import { adopt } from '../archive/adopt';
import type { Writer } from '../journal';
import { getRecord } from '../records/read';
import { type Portable, takeIn } from '../records/take-in';
import { editRecord } from '../records/write';
import { writtenBy } from '../sync/outbox';
import { placeFor } from './place';

/** The last portrait that the user gave each dog, by the dog's id. One in an offer may be anybody's. */
export function portraitsIn(mutations: Mutation[]): Map<string, PhotoRef> {
  const portraits = new Map<string, PhotoRef>();
  for (const mutation of mutations.filter(({ op }) => op !== 'offer')) {
    const { photo } = writtenBy(mutation);
    if (photo) portraits.set(mutation.recordId, photo);
    else if (photo === null || mutation.op === 'delete') portraits.delete(mutation.recordId);
  }
  return portraits;
}

/**
 * What a former keeper had yet to send of a household that they are out of. A dog that they added
 * gets a private copy with all their `own` care records, and a portrait goes onto its dog's copy.
 */
export async function keepUnsentDogs(
  tx: Writer,
  unsent: Mutation[],
  own: Portable[],
): Promise<void> {
  const dogIdsWith = (wanted: Mutation['op']) =>
    unsent.flatMap(({ kind, op, recordId }) => (kind === 'dog' && op === wanted ? recordId : []));
  const addedIds = dogIdsWith('create').filter((id) => !dogIdsWith('delete').includes(id));
  await placeFor(tx, addedIds);

  for (const [dogId, photo] of portraitsIn(unsent)) {
    const [copyId] = (await placeFor(tx, [dogId]))?.dogIds ?? [];
    const copy = copyId && (await getRecord(tx, 'dog', copyId));
    if (copy) await editRecord<'dog'>(tx, copy, { photo });
  }
  for (const record of own) {
    const dogIds = record.fields?.dogIds?.filter((id) => addedIds.includes(id)) ?? [];
    if (dogIds.length === 0 || followsWriter(record.kind, record.fields ?? {})) continue;
    const placed = await placeFor(tx, dogIds);
    if (!placed) continue;
    const moved = adopt(record, { ...placed, userId: tx.userId, shareAgain: true });
    await takeIn(tx, [{ ...moved, fields: { ...moved.fields, dogIds: placed.dogIds } }]);
  }
}
