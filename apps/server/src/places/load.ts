import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isSamePlace, type PlaceFields, SAME_PLACE_M } from '@doglife/domain/places/place';
import { STARTER_PLACES } from '@doglife/domain/places/starter';
import { rowOf } from '../community/rows';
import { type Db, inParts } from '../db/db';
import { isNear } from './near';

/** A server that waits for SQLite's lock looks every 100 ms, and would seldom find it free. */
const PAUSE_MS = 120;

export interface ListedPlace {
  externalId: string | null;
  fields: PlaceFields;
}

const placeRow = ({ externalId, fields }: ListedPlace, id: string, now: number) => ({
  ...rowOf({ id, kind: 'place', parentId: '', fields }, null, now),
  external_id: externalId,
});

/** One row for each bundled place. One that is there already, hidden or not, stays as it is. */
export async function addStarterPlaces(db: Db, now: number): Promise<void> {
  await db
    .insertInto('contributions')
    .values(STARTER_PLACES.map((place) => placeRow(place, place.id, now)))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Adds the places that are not there yet, by external id or by name and position. Returns how many. */
export async function addPlaces(
  db: Db,
  places: ListedPlace[],
  now: number,
  onProgress: (done: number) => void,
): Promise<number> {
  let added = 0;
  let done = 0;
  for (const part of inParts(places)) {
    if (done > 0) await sleep(PAUSE_MS);
    await db.transaction().execute(async (tx) => {
      for (const place of part) {
        const near = await tx
          .selectFrom('contributions')
          .select('fields')
          .where(isNear(place.fields, SAME_PLACE_M))
          .execute();
        if (near.some(({ fields }) => isSamePlace(JSON.parse(fields) as PlaceFields, place.fields)))
          continue;
        const insert = tx.insertInto('contributions').values(placeRow(place, randomUUID(), now));
        added += (
          await insert
            .onConflict((conflict) => conflict.doNothing())
            .returning('id')
            .execute()
        ).length;
      }
    });
    onProgress((done += part.length));
  }
  return added;
}
