import pLimit from 'p-limit';
import { Refusal } from './refusal';

const MAX_UNDER_WAY = 16;
const MAX_WAITING = 200;
/** So that one slow sender cannot hold every turn. */
const MAX_PER_ACCOUNT = 4;

/** A large body is read only in its turn, so a burst waits in the network and not in memory. */
export function takingTurns() {
  const inTurn = pLimit(MAX_UNDER_WAY);
  const accountIds: string[] = [];
  return async <Value>(accountId: string, work: () => Promise<Value>): Promise<Value | Refusal> => {
    const own = accountIds.filter((id) => id === accountId);
    if (inTurn.pendingCount >= MAX_WAITING || own.length >= MAX_PER_ACCOUNT)
      return new Refusal(429, 'too-many-requests', 'The server is busy. Try again in a moment.', {
        retryAfterSeconds: 5,
      });
    accountIds.push(accountId);
    return inTurn(work).finally(() => accountIds.splice(accountIds.indexOf(accountId), 1));
  };
}
