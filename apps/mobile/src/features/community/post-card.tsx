import type { Post } from '@doglife/domain/api/community';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RemotePhoto } from '@/features/photos/remote-photo';
import { Icon, type IconName } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useBoardName } from './board-field';
import { Byline } from './byline';

export function PostCard({ post }: { post: Post }) {
  const { t } = useTranslation();
  const nameOf = useBoardName();
  const [photo] = post.photos;
  return (
    <Card role="article" style={styles.card}>
      <Touchable
        label={null}
        style={styles.content}
        onPress={() => router.push(`/posts/${post.id}`)}
      >
        <Byline item={post}>
          <Text variant="small" colour="accent" numberOfLines={1} style={styles.board}>
            {nameOf(post.boardId)}
          </Text>
        </Byline>
        <Row gap="m" style={{ alignItems: 'flex-start' }}>
          <Column grow gap="xs">
            <Text variant="heading">{post.title}</Text>
            <Text colour="inkSoft" numberOfLines={2}>
              {post.body}
            </Text>
          </Column>
          {photo && (
            <View style={styles.photo}>
              <RemotePhoto photo={photo} size="small" />
            </View>
          )}
        </Row>
        <Row wrap gap="l">
          <Count icon="comment" text={t('community.comments', { count: post.commentCount })} />
          <Count icon="like" text={t('community.likes', { count: post.likeCount })} />
        </Row>
      </Touchable>
    </Card>
  );
}

function Count({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} colour="inkSoft" />
      <Text variant="caption" colour="inkSoft">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.m },
  content: { padding: SPACE.l, gap: SPACE.s },
  board: { maxWidth: '40%' },
  photo: { width: 88, height: 88, borderRadius: RADIUS.field, overflow: 'hidden' },
});
