import type { Byline as Written } from '@doglife/domain/api/community';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ItemMenu } from '@/features/moderation/item-menu';
import { Card } from '@/ui/layout';
import { SPACE } from '@/ui/tokens';
import { Byline } from './byline';

interface Props {
  type: 'comment' | 'review';
  item: Written;
  onEdit: () => void;
  children: ReactNode;
}

export function ReplyCard({ children, ...menu }: Props) {
  return (
    <Card role="article" gap="xs" style={styles.card}>
      <Byline item={menu.item}>
        <ItemMenu key={menu.item.id} {...menu} />
      </Byline>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.l, paddingTop: SPACE.xs, paddingRight: SPACE.s, marginBottom: SPACE.s },
});
