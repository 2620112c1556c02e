import { type Comment, getPost, listComments, setLike } from '@doglife/domain/api/community';
import type { OutputOf } from '@doglife/domain/api/endpoint';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemMenu } from '@/features/moderation/item-menu';
import { CardAvatar, openDog } from '@/features/neighbours/dog-card';
import { PhotoCollage } from '@/features/photos/photo-collage';
import { RemotePhoto } from '@/features/photos/remote-photo';
import { RemoteList, StaleNotice } from '@/features/shell/remote-list';
import { WithRemote } from '@/features/shell/with-remote';
import { useJournal } from '@/session/journal-provider';
import { useRemote } from '@/session/remote';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { ErrorBanner } from '@/ui/notice';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useBoardName } from './board-field';
import { Byline } from './byline';
import { CommentBox } from './comment-box';
import { ReplyCard } from './reply-card';
import { SHARED_TOPICS } from './use-contribution';

const topics = [...SHARED_TOPICS, 'event:alerts'];

export function usePost() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useRemote(['post', id], ({ api }) => api.call(getPost, { id }), { topics });
}

export function PostScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const remote = usePost();
  const nameOf = useBoardName();
  const comments = useRemote(
    ['comments', id],
    ({ api }, after) => api.call(listComments, { id, after }),
    { topics, nextOf: ({ next }) => next },
  );
  const [edited, setEdited] = useState<Comment | null>(null);
  return (
    <WithRemote remote={remote}>
      {(post) => (
        <Screen
          hasList
          title={nameOf(post.boardId)}
          right={
            <ItemMenu
              type="post"
              item={post}
              onEdit={() => router.push(`/posts/${id}/edit`)}
              onGone={goBack}
            />
          }
          notice={<StaleNotice remote={remote} />}
          footer={
            <CommentBox
              key={edited?.id}
              postId={id}
              edited={edited}
              onDone={() => setEdited(null)}
            />
          }
        >
          <RemoteList
            remote={comments}
            items={comments.pages?.flatMap((page) => page?.items ?? [])}
            header={<PostBody post={post} />}
            empty={<Text colour="inkSoft">{t('community.noComments')}</Text>}
            renderItem={({ item }) => (
              <ReplyCard type="comment" item={item} onEdit={() => setEdited(item)}>
                <Text selectable>{item.body}</Text>
              </ReplyCard>
            )}
          />
        </Screen>
      )}
    </WithRemote>
  );
}

function PostBody({ post: { dog, ...post } }: { post: OutputOf<typeof getPost> }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const like = () =>
    action.run(
      () => journal.api.call(setLike, { id: post.id, isLiked: !post.isLiked }),
      () => journal.announce('contributions'),
    );
  return (
    <Column gap="m" style={{ paddingBottom: SPACE.s }}>
      <Text variant="title" role="heading" selectable>
        {post.title}
      </Text>
      <Byline item={post} />
      <Text selectable>{post.body}</Text>
      {post.photos.length > 0 && (
        <Card>
          <PhotoCollage photos={post.photos} Picture={RemotePhoto} />
        </Card>
      )}
      {dog && (
        <Touchable label={dog.name} onPress={() => openDog(dog.id)}>
          <Row>
            <CardAvatar dog={dog} size={44} />
            <Text variant="label" colour="accent">
              {dog.name}
            </Text>
          </Row>
        </Touchable>
      )}
      <ErrorBanner text={action.error} />
      <Row>
        <Text variant="heading" style={{ flex: 1 }}>
          {t('community.comments', { count: post.commentCount })}
        </Text>
        <Button
          role="checkbox"
          aria-checked={post.isLiked}
          look={post.isLiked ? 'primary' : 'secondary'}
          icon="like"
          label={t('community.likes', { count: post.likeCount })}
          onPress={like}
        />
      </Row>
    </Column>
  );
}
