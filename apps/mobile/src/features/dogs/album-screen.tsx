import type { PhotoRef } from '@doglife/domain/photo';
import type { Dog } from '@doglife/journal/dogs/dogs';
import { listAlbum, type Moment, MOMENT_TOPICS } from '@doglife/journal/timeline/timeline';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/features/photos/photo';
import { WithRecord } from '@/features/shell/with-record';
import { useFormat } from '@/i18n/format';
import { useMoments } from '@/session/queries';
import { IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Touchable } from '@/ui/touchable';
import { AlbumViewer } from './album-viewer';

const COLUMNS = 3;
/** The list would draw and measure its first screen two rows at a time. */
const IN_ONE_PASS = { initialDrawBatchSize: 8 };

export function AlbumScreen() {
  return <WithRecord kind="dog">{(dog) => <Album dog={dog} />}</WithRecord>;
}

function Album({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { moments, loadMore } = useMoments(['album', dog.id], MOMENT_TOPICS, (journal, before) =>
    listAlbum(journal, dog.id, before),
  );
  const items = useMemo(
    () =>
      moments?.flatMap((moment) =>
        moment.photos.map((photo, place) => ({ moment, photo, place })),
      ) ?? [],
    [moments],
  );
  // The list measures each of its items, so an item is a whole row.
  const rows = items.flatMap((_, index) => (index % COLUMNS === 0 ? index : []));
  const [viewed, setViewed] = useState<number | null>(null);

  const labelOf = ({ date, photos }: Moment, place: number) =>
    `${format.date(date)}, ${t('entries.photo', { number: place + 1, total: photos.length })}`;
  return (
    <Screen
      hasList
      title={t('dogs.albumOf', { name: dog.name })}
      right={
        <IconButton
          icon="add"
          colour="accent"
          label={t('story.import')}
          onPress={() => router.push('/import')}
        />
      }
    >
      {moments?.length === 0 ? (
        <EmptyState
          drawing="photos"
          title={t('dogs.albumEmptyTitle')}
          message={t('dogs.albumEmptyMessage')}
        />
      ) : (
        <List
          data={rows}
          keyExtractor={String}
          overrideProps={IN_ONE_PASS}
          onEndReached={loadMore}
          renderItem={({ item: start }) => (
            <View style={styles.row}>
              {items.slice(start, start + COLUMNS).map((item, column) => (
                <Cell
                  key={column}
                  {...item}
                  index={start + column}
                  labelOf={labelOf}
                  onOpen={setViewed}
                />
              ))}
            </View>
          )}
        />
      )}
      {viewed !== null && (
        <AlbumViewer
          dogId={dog.id}
          items={items}
          start={viewed}
          onEndReached={loadMore}
          onClose={() => setViewed(null)}
        />
      )}
    </Screen>
  );
}

interface CellProps {
  moment: Moment;
  photo: PhotoRef;
  /** Among its moment's photos. */
  place: number;
  index: number;
  labelOf: (moment: Moment, place: number) => string;
  onOpen: (index: number) => void;
}

function Cell({ moment, photo, place, index, labelOf, onOpen }: CellProps) {
  return (
    <Touchable label={labelOf(moment, place)} style={styles.cell} onPress={() => onOpen(index)}>
      <Photo photo={photo} size="small" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { width: `${100 / COLUMNS}%`, aspectRatio: 1, padding: 1 },
});
