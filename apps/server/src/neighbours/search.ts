import type { OutputOf } from '@doglife/domain/api/endpoint';
import {
  MAX_CELLS_PER_DAY,
  MIN_COUNTED_DOGS,
  PRESENCE_DAYS,
  type searchNeighbourhood,
} from '@doglife/domain/api/neighbours';
import { cellsAround } from '@doglife/domain/geo/cell';
import { lockUser } from '../accounts/lock-user';
import type { Viewer } from '../auth/sign-ins';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { cardOf, selectDogs, storedDogOf } from './dogs';
import { dayOf } from './presence';
import { reachOf, sightOf } from './sight';

const MAX_LISTED_DOGS = 200;

export async function findNeighbours(
  services: Services,
  viewer: Viewer,
  cell: string,
): Promise<OutputOf<typeof searchNeighbourhood> | Refusal> {
  const { db, now } = services;
  if (!(await isWithinDailyCap(services, viewer, cell))) {
    return new Refusal(
      403,
      'too-many-areas',
      `At most ${MAX_CELLS_PER_DAY} areas can be searched in a day.`,
    );
  }
  const sight = await sightOf(db, viewer.id);
  // Only the dogs that each present user keeps, so that a sitter shows nobody else's.
  const rows = await selectDogs(db)
    .innerJoin('presence', 'presence.user_id', 'households.keeper_id')
    .select('presence.cell')
    .where('presence.cell', 'in', cellsAround(cell))
    .where('presence.day', '>', dayOf(now()) - PRESENCE_DAYS)
    .execute();
  const dogs = rows
    .map((row) => ({ ...storedDogOf(row), cell: row.cell }))
    .filter(
      (dog) =>
        dog.visibility === 'public' &&
        !dog.diedOn &&
        reachOf(sight, dog) &&
        !sight.householdIds.has(dog.householdId),
    );

  const cells = cellsAround(cell).flatMap((each) => {
    const count = dogs.filter((dog) => dog.cell === each).length;
    return count === 0 ? [] : [count < MIN_COUNTED_DOGS ? { cell: each } : { cell: each, count }];
  });
  // Ids are random, so this order says nothing of where or when.
  const listed = dogs.sort((a, b) => (a.id < b.id ? -1 : 1)).slice(0, MAX_LISTED_DOGS);
  return { cells, dogs: listed.map((dog) => cardOf(dog, now())) };
}

/** The cap keeps anyone from mapping a city's dogs. */
function isWithinDailyCap(
  { db, signer, now }: Services,
  viewer: Viewer,
  cell: string,
): Promise<boolean> {
  const day = dayOf(now());
  const searched = {
    user_id: viewer.id,
    day,
    cell_hash: signer.sign(`cell ${viewer.id} ${day} ${cell}`),
  };
  return db.transaction().execute(async (tx) => {
    // Locked, so that searches sent together are counted one by one.
    await lockUser(tx, viewer.id);
    const today = await tx
      .selectFrom('searched_cells')
      .select('cell_hash')
      .where('user_id', '=', viewer.id)
      .where('day', '=', day)
      .execute();
    if (today.some((row) => row.cell_hash === searched.cell_hash)) return true;
    if (today.length >= MAX_CELLS_PER_DAY) return false;
    await tx.insertInto('searched_cells').values(searched).execute();
    return true;
  });
}
