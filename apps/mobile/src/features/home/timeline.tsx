import type { Dog } from '@doglife/journal/dogs/dogs';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { listTimeline, MOMENT_TOPICS } from '@doglife/journal/timeline/timeline';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MomentCard } from '@/features/entries/moment-card';
import { useJournal } from '@/session/journal-provider';
import { useMoments } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { Button, Fab, FAB_CLEARANCE } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { SPACE } from '@/ui/tokens';
import { DogHeader } from './dog-header';
import { WalkLine } from '@/features/walks/walk-figures';

const Gap = () => <View style={{ height: SPACE.l }} />;
const write = () => router.push('/entries/new');

export function Timeline({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const refresh = useAction();
  const { moments, loadMore } = useMoments(['timeline', dog.id], MOMENT_TOPICS, (_, before) =>
    listTimeline(journal, dog.id, before),
  );
  return (
    <>
      <FlashList
        data={moments}
        keyExtractor={({ id }) => id}
        getItemType={({ kind, photos }) => `${kind} ${Math.min(photos.length, 4)}`}
        renderItem={({ item }) => (
          <MomentCard moment={item} dogId={dog.id}>
            {item.kind === 'walk' && <WalkLine walk={item} />}
          </MomentCard>
        )}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={<DogHeader dog={dog} />}
        ListEmptyComponent={
          moments && (
            <EmptyState
              drawing="photos"
              title={t('entries.emptyTitle', { name: dog.name })}
              message={t('entries.emptyMessage')}
            >
              <Button label={t('entries.first')} onPress={write} />
            </EmptyState>
          )
        }
        contentContainerStyle={{ paddingHorizontal: SPACE.l, paddingBottom: FAB_CLEARANCE }}
        // Holding the position would push a new entry out of sight above it.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        refreshing={refresh.isBusy}
        onRefresh={() => refresh.run(() => syncNow(journal, 'records'))}
      />
      <Fab icon="add" label={t('entries.new')} onPress={write} />
    </>
  );
}
