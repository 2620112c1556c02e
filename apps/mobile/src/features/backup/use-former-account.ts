import type { Account } from '@doglife/domain/account';
import { useSession } from '@/session/session';

/** A journal on this device of an earlier account with this address, which the server no longer knows. */
export const useFormerAccount = (): Account | undefined =>
  useSession(({ account, known }) =>
    known.findLast(({ id, email }) => email === account?.email && id !== account.id),
  );
