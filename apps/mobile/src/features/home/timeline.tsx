import type { Dog } from '@doglife/journal/dogs/dogs';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { listTimeline, MOMENT_TOPICS } from '@doglife/journal/timeline/timeline';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MomentList } from '@/features/entries/moment-list';
import { useJournal } from '@/session/journal-provider';
import { useMoments } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { Button, Fab } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { DogHeader } from './dog-header';

const write = () => router.push('/entries/new');

export function Timeline({ dog }: { dog: Dog }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const refresh = useAction();
  const page = useMoments(['timeline', dog.id], MOMENT_TOPICS, (_, before) =>
    listTimeline(journal, dog.id, before),
  );
  return (
    <>
      <MomentList
        {...page}
        dogId={dog.id}
        ListHeaderComponent={<DogHeader dog={dog} />}
        ListEmptyComponent={
          page.moments && (
            <EmptyState
              drawing="photos"
              title={t('entries.emptyTitle', { name: dog.name })}
              message={t('entries.emptyMessage')}
            >
              <Button label={t('entries.first')} onPress={write} />
              <Button
                look="plain"
                label={t('story.import')}
                onPress={() => router.push('/import')}
              />
            </EmptyState>
          )
        }
        refreshing={refresh.isBusy}
        onRefresh={() => refresh.run(() => syncNow(journal, 'records'))}
      />
      <Fab icon="add" label={t('entries.new')} onPress={write} />
    </>
  );
}
