import type { PhotoRef } from '@doglife/domain/photo';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ColoursContext } from '@/ui/theme';
import { DARK, SPACE } from '@/ui/tokens';
import { Photo } from './photo';

interface Props<Item> {
  items: Item[];
  start: number;
  /** Where `items` holds only those read so far. */
  total?: number;
  Picture?: typeof Photo;
  captionOf?: (item: Item) => ReactNode;
  onEndReached?: () => void;
  onClose: () => void;
}

/** Full-screen photos to swipe through, dark in both themes. On iOS they can be pinched. */
export function PhotoViewer<Item extends { photo: PhotoRef }>({
  items,
  start,
  total,
  Picture = Photo,
  captionOf,
  onEndReached,
  onClose,
}: Props<Item>) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const list = useRef<FlatList<Item>>(null);
  const [index, setIndex] = useState(start);
  const [height, setHeight] = useState(0);
  const item = items[index];
  const position = t('entries.photo', { number: index + 1, total: total ?? items.length });
  const step = (by: number) => list.current?.scrollToIndex({ index: index + by });
  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={onClose} aria-label={position}>
      <ColoursContext value={DARK}>
        <StatusBar style="light" />
        <View
          onAccessibilityEscape={onClose}
          style={{ flex: 1, backgroundColor: 'black', paddingTop: top, paddingBottom: bottom }}
        >
          <Row style={{ padding: SPACE.s }}>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            <Text variant="caption" colour="inkSoft" style={{ flex: 1 }}>
              {position}
            </Text>
            <IconButton
              icon="back"
              label={t('entries.previous')}
              disabled={index === 0}
              onPress={() => step(-1)}
            />
            <IconButton
              icon="forward"
              label={t('entries.next')}
              disabled={index >= items.length - 1}
              onPress={() => step(1)}
            />
          </Row>
          <FlatList
            ref={list}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            data={items}
            keyExtractor={(_, at) => String(at)}
            initialScrollIndex={start}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_, at) => ({ index: at, length: width, offset: width * at })}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
            onScroll={({ nativeEvent }) =>
              setIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
            }
            onEndReached={onEndReached}
            renderItem={({ item: { photo } }) => (
              <ScrollView
                maximumZoomScale={4}
                style={{ width }}
                contentContainerStyle={{ width, height }}
              >
                <Picture photo={photo} size="full" whole />
              </ScrollView>
            )}
          />
          {captionOf && (
            <Column style={{ minHeight: 132, padding: SPACE.l }}>{item && captionOf(item)}</Column>
          )}
        </View>
      </ColoursContext>
    </Modal>
  );
}
