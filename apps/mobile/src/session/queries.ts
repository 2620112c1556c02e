import type { Kind } from '@doglife/domain/records/kinds';
import type { Journal } from '@doglife/journal/journal';
import { getRecord } from '@doglife/journal/records/read';
import { readSyncStatus, SYNC_STATUS_TOPICS } from '@doglife/journal/sync/status';
import type { Place } from '@doglife/journal/timeline/timeline';
import {
  type InfiniteData,
  replaceEqualDeep,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useJournal } from './journal-provider';

/** Reads from the journal, and again whenever one of the topics changes. */
export function useJournalQuery<Data>(
  queryKey: unknown[],
  topics: string[],
  read: (journal: Journal) => Promise<Data>,
) {
  const journal = useJournal();
  return useQuery({ queryKey, queryFn: () => read(journal), meta: { topics }, throwOnError: true });
}

/** Its data is null if there is no such record. */
export function useRecord<K extends Kind>(kind: K, id: string) {
  return useJournalQuery([kind, id], [kind], (journal) => getRecord(journal, kind, id));
}

interface Page<Item> {
  moments: Item[];
  next: Place | null;
}

/** Keeps each unchanged item the same object wherever it has moved, so that its row is not drawn again. */
function shareById(before: unknown, after: unknown) {
  type Pages = InfiniteData<Page<{ id: string }>>;
  const known = new Map(
    (before as Pages | undefined)?.pages.flatMap(({ moments }) =>
      moments.map((item) => [item.id, item]),
    ),
  );
  const { pages, pageParams } = after as Pages;
  return {
    pageParams,
    pages: pages.map(({ moments, next }) => ({
      next,
      moments: moments.map((item) => replaceEqualDeep(known.get(item.id), item)),
    })),
  };
}

export function useMoments<Item extends { id: string }>(
  queryKey: unknown[],
  topics: string[],
  read: (journal: Journal, before: Place | null) => Promise<Page<Item>>,
) {
  const journal = useJournal();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => read(journal, pageParam),
    initialPageParam: null as Place | null,
    getNextPageParam: (page) => page.next,
    structuralSharing: shareById,
    meta: { topics },
    throwOnError: true,
  });
  const moments = useMemo(() => data?.pages.flatMap((page) => page.moments), [data]);
  return { moments, loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })) };
}

export const useSyncStatus = () =>
  useJournalQuery(['sync-status'], SYNC_STATUS_TOPICS, readSyncStatus).data;
