import { View, type ViewProps } from 'react-native';
import { makeStyles } from './theme';
import { RADIUS, SPACE } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...props }: Props) {
  return (
    <View
      style={[{ gap: gap && SPACE[gap] }, grow && { flex: 1, minWidth: 0 }, style]}
      {...props}
    />
  );
}

export function Row({ gap = 's', wrap, style, ...props }: Props & { wrap?: boolean }) {
  const row = {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  } as const;
  return <Column gap={gap} style={[row, style]} {...props} />;
}

export function Card({ padded, style, ...props }: Props & { padded?: boolean }) {
  return <Column style={[useStyles().card, padded && { padding: SPACE.l }, style]} {...props} />;
}

const useStyles = makeStyles(({ card, line }) => ({
  card: {
    backgroundColor: card,
    borderColor: line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
}));
