import type { Journal } from '@doglife/journal/journal';
import { storedValue } from '@doglife/journal/store/state';
import type { QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';

/** The first part of the key of every query for other people's data. */
export const REMOTE = 'remote';
export const KEPT_MS = 7 * 86_400_000;

const SAVE_DELAY_MS = 300;
const MAX_KEPT_QUERIES = 50;

const stored = storedValue<PersistedClient>('remote-cache');

/** Keeps the newest answers in this account's database. Losing them loses nothing. */
export function keepRemoteCache(journal: Journal, queryClient: QueryClient): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let saved = '';
  const write = (client: PersistedClient | null) =>
    journal.write((tx) => stored.write(tx, client)).catch(() => undefined);
  const [stop, restored] = persistQueryClient({
    queryClient,
    maxAge: KEPT_MS,
    hydrateOptions: {
      defaultOptions: {
        queries: { gcTime: KEPT_MS, meta: { topics: ['friendship', 'blocks', 'contributions'] } },
      },
    },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === REMOTE && state.data !== undefined,
    },
    persister: {
      restoreClient: async () => (await stored.read(journal)) ?? undefined,
      removeClient: () => write(null),
      persistClient(client) {
        const queries = client.clientState.queries
          .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
          .slice(0, MAX_KEPT_QUERIES)
          .map((query) => ({
            ...query,
            state: { ...query.state, status: 'success' as const, error: null },
          }));
        // This is called for every change of any query, and few of those are new answers.
        const version = queries.map(({ state }) => state.dataUpdatedAt).join();
        if (version === saved) return;
        saved = version;
        clearTimeout(timer);
        timer = setTimeout(
          () => void write({ ...client, clientState: { mutations: [], queries } }),
          SAVE_DELAY_MS,
        );
      },
    },
  });
  restored.catch(journal.reportError);
  return stop;
}
