import { startAutoBackup } from '@doglife/journal/backup/auto-backup';
import type { Journal } from '@doglife/journal/journal';
import { startAutoSync } from '@doglife/journal/sync/auto-sync';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { cloud } from '@/platform/icloud';
import { watchNetwork } from '@/platform/network';
import type { OpenAccount } from './open-account';
import { keepRemoteCache } from './remote-cache';

/** How a query follows the journal. */
export interface JournalMeta extends Record<string, unknown> {
  topics: string[];
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: JournalMeta;
  }
}

const Context = createContext<(OpenAccount & { wakeSync: () => void }) | null>(null);

export function useOpenAccount() {
  const open = use(Context);
  if (!open) throw new Error('This screen needs a signed-in account.');
  return open;
}

export const useJournal = (): Journal => useOpenAccount().journal;

/** Gives screens one account's journal, keeps it in sync, and refreshes queries as it changes. */
export function JournalProvider({ open, children }: { open: OpenAccount; children: ReactNode }) {
  const { journal } = open;
  const [queries] = useState(createQueryClient);
  const [value] = useState(() => ({ ...open, wakeSync: () => journal.announce('wake') }));

  useEffect(() => {
    const sync = startAutoSync(journal);
    const stopKeeping = keepRemoteCache(journal, queries);
    const backup = cloud && startAutoBackup(journal, cloud);
    const appState = AppState.addEventListener('change', (state) => {
      sync.setActive(state !== 'background');
      backup?.now();
    });
    const stopWatching = watchNetwork(() => sync.wake());
    const unsubscribe = journal.subscribe((changed) => {
      if (changed.has('wake')) sync.wake();
      const predicate = ({ meta }: { meta?: JournalMeta }) =>
        !!meta?.topics.some((topic) => changed.has(topic));
      queries.removeQueries({ predicate, type: 'inactive' });
      // Cancelled first, because a first read in flight would otherwise end with the old answer.
      void queries
        .cancelQueries({ predicate })
        .then(() => queries.invalidateQueries({ predicate }));
    });
    return () => {
      sync.stop();
      backup?.stop();
      stopKeeping();
      appState.remove();
      stopWatching();
      unsubscribe();
      queries.clear();
    };
  }, [journal, queries]);

  return (
    <Context value={value}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </Context>
  );
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    // These queries read the device: they work offline, and go stale only when the journal says so.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, gcTime: 60_000 },
    },
  });
}
