import { StyleSheet, View, type ViewProps } from 'react-native';
import { makeStyles } from './theme';
import { RADIUS, SPACE } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...props }: Props) {
  return <View style={[gap && gaps[gap], grow && styles.grow, style]} {...props} />;
}

export function Row({ gap = 's', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

export function Card({ padded, style, ...props }: Props & { padded?: boolean }) {
  return <Column style={[useStyles().card, padded && { padding: SPACE.l }, style]} {...props} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

const useStyles = makeStyles(({ card, line }) => ({
  card: {
    backgroundColor: card,
    borderColor: line,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
}));
