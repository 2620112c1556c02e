import { listPosts, type Post } from '@doglife/domain/api/community';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemotePhoto } from '@/features/photos/remote-photo';
import { RemoteList, StaleNotice } from '@/features/shell/remote-list';
import { useRemote } from '@/session/remote';
import { useSession } from '@/session/session';
import { Fab, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Card, Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { RADIUS, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { ALL_BOARDS, BoardField, useBoardName } from './board-field';
import { Byline } from './byline';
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
    <Row style={{ alignItems: 'flex-start', paddingBottom: SPACE.s }}>
      <Column grow>
        <BoardField withAll value={board} onChange={setBoard} />
      </Column>
      <Column grow>
        <TextField
          label={t('community.search')}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
          enterKeyHint="search"
        />
      </Column>
    </Row>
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

function PostCard({ post }: { post: Post }) {
  const { t } = useTranslation();
  const [photo] = post.photos;
  const facts = [
    useBoardName()(post.boardId),
    t('community.comments', { count: post.commentCount }),
    t('community.likes', { count: post.likeCount }),
  ];
  return (
    <Card role="article" style={{ marginBottom: SPACE.m }}>
      <Touchable
        label={null}
        style={{ padding: SPACE.l, gap: SPACE.xs }}
        onPress={() => router.push(`/posts/${post.id}`)}
      >
        <Text variant="small" colour="accent">
          {facts.join(' · ')}
        </Text>
        <Row gap="m" style={{ alignItems: 'flex-start' }}>
          <Column grow gap="xs">
            <Text variant="heading">{post.title}</Text>
            <Text numberOfLines={2}>{post.body}</Text>
          </Column>
          {photo && (
            <View style={{ width: 76, height: 76, borderRadius: RADIUS.field, overflow: 'hidden' }}>
              <RemotePhoto photo={photo} size="small" />
            </View>
          )}
        </Row>
        <Byline item={post} />
      </Touchable>
    </Card>
  );
}
