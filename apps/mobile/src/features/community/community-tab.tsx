import { listPosts } from '@doglife/domain/api/community';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoteList, StaleNotice } from '@/features/shell/remote-list';
import { useRemote } from '@/session/remote';
import { useSession } from '@/session/session';
import { Fab, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { SPACE } from '@/ui/tokens';
import { ALL_BOARDS } from './board-field';
import { BoardFilter } from './board-filter';
import { PostCard } from './post-card';
import { SHARED_TOPICS } from './use-contribution';

const TYPING_PAUSE_MS = 250;

export function CommunityTab() {
  const { t } = useTranslation();
  const isModerator = useSession(({ account }) => account?.role === 'moderator');
  const [board, setBoard] = useState(ALL_BOARDS);
  const [typed, setTyped] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const boardId = board === ALL_BOARDS ? null : board;
  const remote = useRemote(
    ['posts', board, query],
    ({ api }, after) => api.call(listPosts, { boardId, query, after }),
    { topics: SHARED_TOPICS, nextOf: ({ next }) => next },
  );

  const filters = (
    <Column gap="s" style={{ paddingBottom: SPACE.s }}>
      <SearchField label={t('community.search')} value={typed} onChange={setTyped} />
      <BoardFilter value={board} onChange={setBoard} />
    </Column>
  );
  return (
    <Screen
      isTab
      hasList
      title={t('community.tab')}
      right={
        isModerator && (
          <IconButton
            icon="report"
            colour="inkSoft"
            label={t('community.reports')}
            onPress={() => router.push('/reports')}
          />
        )
      }
      notice={
        <>
          <StaleNotice remote={remote} />
          {filters}
        </>
      }
    >
      <RemoteList
        underFab
        remote={remote}
        items={remote.pages?.flatMap((page) => page?.items ?? [])}
        empty={
          <EmptyState
            drawing="dog"
            title={t('community.emptyTitle')}
            message={t(query ? 'community.noMatch' : 'community.emptyMessage')}
          />
        }
        renderItem={({ item }) => <PostCard post={item} />}
      />
      <Fab
        icon="edit"
        label={t('community.write')}
        onPress={() => router.push(`/posts/new?board=${boardId ?? ''}`)}
      />
    </Screen>
  );
}
