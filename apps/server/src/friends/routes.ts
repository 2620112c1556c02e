import {
  blockOwner,
  changeFriendship,
  createHello,
  listBlocks,
  listFriendDogs,
  listFriendEntries,
  unblockOwner,
} from '@doglife/domain/api/friends';
import { overLimit } from '../http/rate-limit';
import { notFound } from '../http/refusal';
import { route } from '../http/route';
import { cardOf, readDog, readDogs } from '../neighbours/dogs';
import { listSharedEntries } from '../neighbours/entries';
import { maySeeCard, sightOf } from '../neighbours/sight';
import { blockUser, unblock } from './block';
import { applyFriendAction } from './change';
import { helloFor, isHelloFor } from './hello';

export const friendRoutes = [
  route(changeFriendship, async ({ input, viewer, services }) => {
    const limited =
      input.action === 'request' ? await overLimit(services, 'friendRequests', viewer.id) : null;
    return limited ?? (await applyFriendAction(services, viewer, input)) ?? {};
  }),

  route(listFriendDogs, async ({ viewer, services: { db, now } }) => {
    const sight = await sightOf(db, viewer.id);
    const dogs = [...(await readDogs(db, sight.knownDogIds)).values()];
    return { dogs: dogs.filter((dog) => maySeeCard(sight, dog)).map((dog) => cardOf(dog, now())) };
  }),

  route(listFriendEntries, async ({ input, viewer, services }) => {
    const sight = await sightOf(services.db, viewer.id);
    const dogs = await readDogs(services.db, sight.friendDogIds);
    return listSharedEntries(services, sight, [...dogs.values()], input.before);
  }),

  route(createHello, async ({ input, viewer, services }) => {
    const dog = await readDog(services.db, input.id);
    return dog?.keeperId === viewer.id ? { hello: helloFor(services, dog.id) } : notFound();
  }),

  route(blockOwner, async ({ input, viewer, services }) => {
    const dog = await readDog(services.db, input.dogId);
    const sight = await sightOf(services.db, viewer.id);
    if (!dog || sight.householdIds.has(dog.householdId)) return notFound();
    // Only a repeat is answered as done: someone who is blocked learns nothing here.
    const repeat = services.db
      .selectFrom('blocks')
      .select('id')
      .where('blocker_id', '=', viewer.id)
      .where('blocked_id', '=', dog.keeperId);
    if (await repeat.executeTakeFirst()) return {};
    if (!maySeeCard(sight, dog, isHelloFor(services, dog.id, input.hello))) return notFound();
    await blockUser(services, viewer, dog.keeperId, { name: dog.name, named: 'dog' });
    return {};
  }),

  route(listBlocks, async ({ viewer, services: { db } }) => ({
    blocks: await db
      .selectFrom('blocks')
      .select(['id', 'name', 'named'])
      .where('blocker_id', '=', viewer.id)
      .orderBy('name')
      .execute(),
  })),

  route(unblockOwner, async ({ input, viewer, services }) => {
    await unblock(services, viewer.id, 'id', input.id);
    return {};
  }),
];
