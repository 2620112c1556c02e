import type { Result } from '@doglife/domain/result';
import type { Journal } from '@doglife/journal/journal';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';
import type { ShownProblem } from '@/i18n/problems';
import { useWhenShown } from '@/ui/use-when-shown';
import { useJournal } from './journal-provider';
import { useSyncStatus } from './queries';
import { KEPT_MS, REMOTE } from './remote-cache';
import { TOKENS_KEY } from './use-photo-headers';

const FRESH_MS = 5000;

class NotLoaded extends Error {
  constructor(readonly problem: ShownProblem) {
    super(problem.code);
  }
}

interface Options<Page> {
  /** Journal topics after which the answer may differ. */
  topics?: string[];
  enabled?: boolean;
  nextOf?: (page: Page) => string | null;
}

/**
 * Other people's data, fetched whenever its screen comes into view and kept for when there is no
 * network. What the server no longer shows is a null page, which replaces the kept one.
 */
export function useRemote<Page>(
  key: unknown[],
  fetchPage: (journal: Journal, before: string | null) => Promise<Result<Page, ShownProblem>>,
  { topics = ['friendship', 'blocks'], enabled = true, nextOf }: Options<Page> = {},
) {
  const journal = useJournal();
  const isCutOff = !!useSyncStatus()?.problem;
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [REMOTE, ...key],
    queryFn: async ({ pageParam, client }) => {
      const page = await fetchPage(journal, pageParam);
      // The request may have renewed the token, and a recycled row would go on sending the old one.
      void client.invalidateQueries({ queryKey: TOKENS_KEY });
      if (page.ok || ['not-found', 'invalid-id'].includes(page.problem.code))
        return page.ok ? page.value : null;
      throw new NotLoaded(page.problem);
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => (page && nextOf ? nextOf(page) : null),
    enabled,
    // That would also fetch for the tabs behind this one, and send the owner's cell unasked.
    refetchOnWindowFocus: false,
    staleTime: FRESH_MS,
    gcTime: KEPT_MS,
    meta: { topics },
  });

  useWhenShown(
    useCallback(() => void (enabled && refetch({ cancelRefetch: false })), [enabled, refetch]),
  );
  const fetchAgain = useEffectEvent(() => void (enabled && refetch()));
  // The clean-up runs when the server can be reached again.
  useEffect(() => (isCutOff ? () => fetchAgain() : undefined), [isCutOff]);

  const failure = error instanceof NotLoaded ? error.problem : error && { code: 'unexpected' };
  return {
    pages: data?.pages,
    data: data?.pages[0],
    problem: failure ?? (isCutOff && data ? { code: 'offline' } : null),
    reload: () => refetch().then(() => undefined),
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}

export type Remote<Page> = ReturnType<typeof useRemote<Page>>;
