import type { Account } from '@doglife/domain/account';
import { createQueue } from '@doglife/journal/store/queue';
import { eraseAccountHere } from './open-account';
import { useSession } from './session';

const inTurn = createQueue();

/** Erases an account's journal from this device, and signs it out if it is the one in use. */
export function eraseHere(target: Account): Promise<void> {
  useSession.setState(({ account, known, erasing, unendedIds }) => ({
    ...(account?.id === target.id && { account: null, unendedIds: [...unendedIds, target.id] }),
    known: known.filter(({ id }) => id !== target.id),
    erasing: [...erasing, target],
  }));
  return finishErasures();
}

export function finishErasures(): Promise<void> {
  return inTurn(async () => {
    for (const account of useSession.getState().erasing) {
      await eraseAccountHere(account);
      useSession.setState(({ erasing }) => ({
        erasing: erasing.filter(({ id }) => id !== account.id),
      }));
    }
  });
}
