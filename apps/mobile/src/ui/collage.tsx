import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { DARK, SCRIM } from './tokens';

interface Props<Item> {
  /** The first four are shown. */
  items: Item[];
  render: (item: Item, index: number, isLarge: boolean) => ReactNode;
}

const SHOWN = 4;

/** Its height follows from the shapes alone, so nothing moves when the pictures load. */
export function Collage<Item extends { width: number; height: number }>({
  items,
  render,
}: Props<Item>) {
  const [first, ...rest] = items.slice(0, SHOWN);
  if (!first) return null;
  const count = rest.length + 1;
  const aspectRatio =
    count === 1
      ? Math.min(1.9, Math.max(0.9, first.width / first.height))
      : count === SHOWN
        ? 1
        : 1.5;
  return (
    <View style={[styles.box, { aspectRatio }, count < SHOWN && styles.row]}>
      <View style={{ flex: count > 2 ? 2 : 1 }}>{render(first, 0, true)}</View>
      {count > 1 && (
        <View style={[styles.box, styles.cell, count === SHOWN && styles.row]}>
          {rest.map((item, index) => (
            <View key={index} style={styles.cell}>
              {render(item, index + 1, count === 2)}
              {index === SHOWN - 2 && items.length > SHOWN && (
                <View style={styles.more}>
                  <Text style={styles.moreText}>{`+${items.length - SHOWN}`}</Text>
                </View>
              )}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 2 },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  more: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: SCRIM,
  },
  moreText: { color: DARK.ink, fontSize: 22, fontWeight: '700' },
});
