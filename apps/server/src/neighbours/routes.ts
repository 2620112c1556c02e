import {
  getDogCard,
  listDogEntries,
  reportPresence,
  searchNeighbourhood,
} from '@doglife/domain/api/neighbours';
import type { Viewer } from '../auth/sign-ins';
import type { Db } from '../db/db';
import { isHelloFor } from '../friends/hello';
import { notFound } from '../http/refusal';
import { route } from '../http/route';
import { cardOf, readDog } from './dogs';
import { listSharedEntries } from './entries';
import { notePresence } from './presence';
import { findNeighbours } from './search';
import { maySeeCard, sightOf, STRANGER } from './sight';

/** Seeing as a stranger drops the viewer's ties, but is no way around a block. */
async function sightFor(db: Db, viewer: Viewer, asStranger = false) {
  const sight = await sightOf(db, viewer.id);
  return asStranger ? { ...STRANGER, blockedIds: sight.blockedIds } : sight;
}

export const neighbourRoutes = [
  route(searchNeighbourhood, ({ input, viewer, services }) =>
    findNeighbours(services, viewer, input.cell),
  ),

  route(reportPresence, async ({ input, viewer, services }) => {
    await notePresence(services, viewer.id, input.cell, input.join);
    return {};
  }),

  route(getDogCard, async ({ input, viewer, services }) => {
    const dog = await readDog(services.db, input.id);
    const sight = await sightFor(services.db, viewer, input.asStranger);
    return dog && maySeeCard(sight, dog, isHelloFor(services, dog.id, input.hello))
      ? cardOf(dog, services.now())
      : notFound();
  }),

  route(listDogEntries, async ({ input, viewer, services }) => {
    const dog = await readDog(services.db, input.id);
    return listSharedEntries(
      services,
      await sightFor(services.db, viewer, input.asStranger),
      dog ? [dog] : [],
      input.before,
    );
  }),
];
