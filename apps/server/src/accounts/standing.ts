import { leaveNeighbourhood } from '../neighbours/presence';
import type { Services } from '../services';
import { logDecision } from '../backup/privacy-log';

/** A suspended account is signed out everywhere at once, and cannot sign in. Its data stays. */
export async function setSuspended(
  services: Services,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  await services.db
    .updateTable('users')
    .set({ suspended: +isSuspended })
    .where('id', '=', userId)
    .execute();
  if (!isSuspended) return;
  const ended = await services.db
    .deleteFrom('sign_ins')
    .where('user_id', '=', userId)
    .returning('id')
    .execute();
  for (const { id } of ended) services.wakeups.emit(id);
  await leaveNeighbourhood(services, userId);
  await logDecision(services, { type: 'suspended', userId });
}
