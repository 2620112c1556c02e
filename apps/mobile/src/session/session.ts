import type { Account } from '@doglife/domain/account';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/platform/device-storage';
import { server } from '@/platform/server';

interface Session {
  /** Who is signed in here. It stays when the server ends the sign-in, so the journal still opens. */
  account: Account | null;
  /** Accounts signed out here whose sign-in the server has yet to end. */
  unendedIds: string[];
  /** Set by choosing a first nickname, which leads to Add Dog. */
  isNew: boolean;
  /** Every account with a journal on this device. One address can have several, one after another. */
  known: Account[];
  /** Accounts whose journal is being erased here. A kill leaves it to the next start. */
  erasing: Account[];
}

export const useSession = create<Session>()(
  persist(
    (): Session => ({ account: null, unendedIds: [], isNew: false, known: [], erasing: [] }),
    {
      name: `session ${server.url}`,
      storage: createJSONStorage(() => deviceStorage),
    },
  ),
);
