import { deciding } from '../backup/privacy-log';
import { leaveNeighbourhood } from '../neighbours/presence';
import type { Services } from '../services';

/** A suspended account is signed out everywhere at once, and cannot sign in. Its data stays. */
export async function setSuspended(
  services: Services,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  const ended = await deciding(services, async (tx, decide) => {
    await tx
      .updateTable('users')
      .set({ suspended: +isSuspended })
      .where('id', '=', userId)
      .execute();
    decide({ type: isSuspended ? 'suspended' : 'unsuspended', userId });
    return isSuspended
      ? tx.deleteFrom('sign_ins').where('user_id', '=', userId).returning('id').execute()
      : [];
  });
  for (const { id } of ended) services.wakeups.emit(id);
  if (isSuspended) await leaveNeighbourhood(services, userId);
}
