import type { Fields } from '@doglife/domain/records/kinds';
import { copyIdOf, privateCopyOf } from '@doglife/domain/records/rescue';
import { extendTrail } from '@doglife/domain/sync/trail';
import { readAccount } from '../account';
import type { Writer } from '../journal';
import { rebuild } from '../records/rebuild';
import { LIST } from '../store/database';
import { enqueue } from '../sync/outbox';
import { readShared } from '../sync/replay';

export interface Placement {
  householdId: string;
  dogIds: string[];
  /** The dogs are the user's private copies. */
  isRescued: boolean;
}

/**
 * Where a record of these dogs belongs now: with those that the user still shares, or else with
 * private copies of those that were taken away. Null if the user deleted them all.
 */
export async function placeFor(tx: Writer, dogIds: string[]): Promise<Placement | null> {
  const dogs = await readShared(tx, dogIds);
  const shared = dogIds.flatMap((id) => (dogs.get(id)?.fields ? (dogs.get(id) ?? []) : []));
  const householdId = shared[0]?.householdId;
  if (householdId)
    return {
      householdId,
      dogIds: shared.filter((dog) => dog.householdId === householdId).map(({ id }) => id),
      isRescued: false,
    };

  const home = (await readAccount(tx)).householdId;
  const copyIds: string[] = [];
  for (const dogId of dogIds) {
    const lost = await tx.get<{ fields: string }>('SELECT fields FROM lost_dogs WHERE id = ?', [
      dogId,
    ]);
    if (lost && dogs.get(dogId)?.authorId !== tx.userId)
      copyIds.push(await ensureCopy(tx, home, dogId, JSON.parse(lost.fields) as Fields));
  }
  return copyIds.length > 0 ? { householdId: home, dogIds: copyIds, isRescued: true } : null;
}

/** For a walk or draft that was begun before its dogs were taken away: the private copies of them. */
export async function orCopiesOf(tx: Writer, dogIds: string[]): Promise<string[]> {
  const lost = await tx.get(`SELECT 1 FROM lost_dogs WHERE id IN ${LIST}`, [
    JSON.stringify(dogIds),
  ]);
  const placed = lost ? await placeFor(tx, dogIds) : null;
  return placed?.isRescued ? placed.dogIds : dogIds;
}

async function ensureCopy(
  tx: Writer,
  householdId: string,
  dogId: string,
  dog: Fields,
): Promise<string> {
  const read = async (id: string) => (await readShared(tx, [id])).get(id);
  const id = await copyIdOf(tx.userId, dogId, async (id) => {
    const copy = await read(id);
    return copy
      ? !copy.fields || copy.householdId !== householdId
      : !!(await tx.get('SELECT 1 FROM lost_dogs WHERE id = ?', [id]));
  });
  if (await read(id)) return id;
  // With the trail that the server gives its own copy, so that the two are taken for one.
  await enqueue(tx, [
    {
      id: tx.newId(),
      op: 'offer',
      householdId,
      kind: 'dog',
      recordId: id,
      fields: privateCopyOf(dogId, dog),
      trail: extendTrail('', id),
    },
  ]);
  await rebuild(tx, [id]);
  return id;
}

export function noteLostDog(tx: Writer, id: string, fields: Fields): Promise<void> {
  return tx.run('REPLACE INTO lost_dogs VALUES (?, ?)', [id, JSON.stringify(fields)]);
}
