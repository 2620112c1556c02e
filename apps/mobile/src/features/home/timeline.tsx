import type { Dog } from '@doglife/journal/dogs/dogs';
import { syncNow } from '@doglife/journal/sync/sync-now';
import { listTimeline, type Moment, MOMENT_TOPICS } from '@doglife/journal/timeline/timeline';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDay } from '@/features/care/today-strip';
import { MomentList } from '@/features/entries/moment-list';
import { useOnThisDay } from '@/features/story/memories';
import { useToday } from '@/i18n/today';
import { useJournal } from '@/session/journal-provider';
import { useMoments } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { Button, Fab } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { DogHeader } from './dog-header';

const write = () => router.push('/entries/new');

/** One list serves every dog, and turns to the next when her moments have been read. */
export function Timeline({ dog: chosen }: { dog: Dog }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const refresh = useAction();
  const read = useMoments(['timeline', chosen.id], MOMENT_TOPICS, (_, before) =>
    listTimeline(journal, chosen.id, before),
  );
  // The header's reads too, so that it is drawn once and at its final height.
  const today = useToday();
  const day = useDay(chosen.id, today);
  const memories = useOnThisDay(chosen.id, today);
  const [ready, setReady] = useState({ dog: chosen, moments: read.moments });
  if (read.moments && day && memories && (ready.dog !== chosen || ready.moments !== read.moments))
    setReady({ dog: chosen, moments: read.moments });
  const { dog, moments } = ready;
  const list = useRef<FlashListRef<Moment>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [dog.id]);
  return (
    <>
      <MomentList
        ref={list}
        moments={moments}
        loadMore={read.loadMore}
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
