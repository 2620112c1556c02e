import type { Dog } from '@doglife/journal/dogs/dogs';
import { syncNow } from '@doglife/journal/sync/sync-now';
import type { Moment } from '@doglife/journal/timeline/timeline';
import type { FlashListRef } from '@shopify/flash-list';
import { router, useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentList } from '@/features/entries/moment-list';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { Button, Fab } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useAfterPaint } from '@/ui/use-after-paint';
import { DogHeader } from './dog-header';
import { useTimeline } from './use-timeline';

const write = () => router.push('/entries/new');

/** One list serves every dog. */
export function Timeline({ dog: chosen }: { dog: Dog }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const refresh = useAction();
  const { dog, moments, loadMore } = useTimeline(chosen);
  const isDrawn = useAfterPaint(!!moments, false);
  // A walk is the likeliest next step. `router.prefetch` would add second tabs under an open screen.
  const tabs = useNavigation<{ preload: (name: 'walk') => void }>();
  useEffect(() => {
    if (isDrawn) tabs.preload('walk');
  }, [isDrawn, tabs]);
  const list = useRef<FlashListRef<Moment>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [dog.id]);
  return (
    <>
      <MomentList
        ref={list}
        moments={moments}
        loadMore={loadMore}
        dogId={dog.id}
        ListHeaderComponent={<DogHeader dog={dog} />}
        ListEmptyComponent={
          moments && (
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
