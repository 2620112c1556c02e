import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Card, Column } from './layout';
import { Text } from './text';
import { makeStyles } from './theme';
import { SPACE } from './tokens';
import { Touchable } from './touchable';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the whole row a link. Without it, `trailing` may hold buttons. */
  onPress?: () => void;
}

export function ListRow({ title, detail, leading, trailing, onPress }: Props) {
  const { row } = useStyles();
  const content = (
    <>
      {leading}
      <Column grow>
        <Text variant="label">{title}</Text>
        {!!detail && (
          <Text variant="caption" colour="inkSoft">
            {detail}
          </Text>
        )}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={row}>{content}</View>;
  return (
    <Touchable label={null} style={row} onPress={onPress}>
      {content}
      <Icon name="forward" colour="inkSoft" />
    </Touchable>
  );
}

/** Rows in a card, whose edge covers the last one's line. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card>
      <View style={useStyles().group}>{children}</View>
    </Card>
  );
}

const useStyles = makeStyles(({ line }) => ({
  group: { paddingHorizontal: SPACE.l, marginBottom: -1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.m,
    borderBottomWidth: 1,
    borderColor: line,
  },
}));
