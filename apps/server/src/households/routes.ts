import {
  acceptInvitation,
  createInvitation,
  handOverHousehold,
  previewInvitation,
  removeMember,
  withdrawInvitations,
} from '@doglife/domain/api/households';
import { overLimit } from '../http/rate-limit';
import { notFound, Refusal } from '../http/refusal';
import { route } from '../http/route';
import { selectDogs, storedDogOf } from '../neighbours/dogs';
import { endOpenInvitations, invite, join, readInvitation } from './invitations';
import { endMembership, handOver, keeperIdOf } from './membership';

export const householdRoutes = [
  route(createInvitation, async ({ input: { id }, viewer, services }) => {
    const keeperId = await keeperIdOf(services.db, { householdId: id, userId: viewer.id });
    if (keeperId !== viewer.id) return notFound();
    return (
      (await overLimit(services, 'invitations', viewer.id)) ?? { code: await invite(services, id) }
    );
  }),

  route(withdrawInvitations, async ({ input: { id }, viewer, services: { db } }) => {
    const keeperId = await keeperIdOf(db, { householdId: id, userId: viewer.id });
    if (keeperId !== viewer.id) return notFound();
    await endOpenInvitations(db, id);
    return {};
  }),

  route(previewInvitation, async ({ input: { code }, viewer, services }) => {
    const found = await readInvitation(services.db, services, viewer.id, code);
    if (found instanceof Refusal) return found;
    const dogs = await selectDogs(services.db)
      .where('records.household_id', '=', found.householdId)
      .execute();
    return {
      nickname: found.nickname,
      isMember: found.isMember,
      dogNames: dogs.map((dog) => storedDogOf(dog).name),
    };
  }),

  route(
    acceptInvitation,
    async ({ input, viewer, services }) => (await join(services, viewer.id, input.code)) ?? {},
  ),

  route(removeMember, async ({ input: { id: householdId, userId }, viewer, services }) => {
    const keeperId = await keeperIdOf(services.db, { householdId, userId: viewer.id });
    if (userId !== viewer.id && keeperId !== viewer.id) return notFound();
    if (userId === keeperId)
      return new Refusal(409, 'keeper-stays', 'Hand the household over before you leave it.');
    await endMembership(services, { householdId, userId }, viewer.id);
    return {};
  }),

  route(handOverHousehold, async ({ input: { id: householdId, userId }, viewer, services }) =>
    (await handOver(services, { householdId, userId }, viewer.id)) ? {} : notFound(),
  ),
];
