import { randomUUID } from 'node:crypto';
import type { Viewer } from '../auth/sign-ins';
import { deciding } from '../backup/privacy-log';
import type { Services } from '../services';
import { commitTo } from '../sync/commit';
import { dropSides } from './sides';
import type { FriendTables } from './tables';

/** Ends every friendship and request between the two. `label` is what the viewer knew them as. */
export async function blockUser(
  services: Services,
  viewer: Pick<Viewer, 'id'>,
  userId: string,
  label: Pick<FriendTables['blocks'], 'name' | 'named'>,
): Promise<void> {
  const households = await services.db
    .selectFrom('households')
    .select('id')
    .where('keeper_id', 'in', [viewer.id, userId])
    .execute();
  const ids = households.map(({ id }) => id);
  await commitTo(services, viewer.id, ids, async (commit) => {
    await commit.tx
      .insertInto('blocks')
      .values({
        id: randomUUID(),
        blocker_id: viewer.id,
        blocked_id: userId,
        ...label,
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
        // Or blocking and unblocking would lift a decline.
        .where('state', '!=', 'declined')
        .execute(),
    );
    commit.decide({ type: 'blocked', userId: viewer.id, blockedId: userId });
  });
}

export function unblock(
  services: Services,
  userId: string,
  by: 'id' | 'blocked_id',
  id: string,
): Promise<void> {
  return deciding(services, async (tx, decide) => {
    const lifted = await tx
      .deleteFrom('blocks')
      .where(by, '=', id)
      .where('blocker_id', '=', userId)
      .returning('blocked_id')
      .executeTakeFirst();
    if (lifted) decide({ type: 'unblocked', userId, blockedId: lifted.blocked_id });
  });
}
