import { randomUUID } from 'node:crypto';
import type { Viewer } from '../auth/sign-ins';
import type { StoredDog } from '../neighbours/dogs';
import type { Services } from '../services';
import { commitTo } from '../sync/commit';
import { dropSides } from './sides';

/** Blocks a dog's keeper, and ends every friendship and request between the two owners' dogs. */
export async function blockKeeper(
  services: Services,
  viewer: Viewer,
  dog: StoredDog,
): Promise<void> {
  const households = await services.db
    .selectFrom('households')
    .select('id')
    .where('keeper_id', 'in', [viewer.id, dog.keeperId])
    .execute();
  const ids = households.map(({ id }) => id);
  await commitTo(services, viewer.id, ids, async (commit) => {
    await commit.tx
      .insertInto('blocks')
      .values({
        id: randomUUID(),
        blocker_id: viewer.id,
        blocked_id: dog.keeperId,
        dog_name: dog.name,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await dropSides(
      commit,
      await commit.tx
        .selectFrom('friendships')
        .selectAll()
        .where('household_id', 'in', ids)
        .where('other_household_id', 'in', ids)
        .execute(),
    );
  });
}
