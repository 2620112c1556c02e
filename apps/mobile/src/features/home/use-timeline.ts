import type { Dog } from '@doglife/journal/dogs/dogs';
import { listTimeline, MOMENT_TOPICS } from '@doglife/journal/timeline/timeline';
import { useState } from 'react';
import { useDay } from '@/features/care/today-strip';
import { useOnThisDay } from '@/features/story/memories';
import { useToday } from '@/i18n/today';
import { useMoments } from '@/session/queries';
import { useAfterPaint } from '@/ui/use-after-paint';

/** Stays with the last dog until the tap on the next one shows and her moments have been read. */
export function useTimeline(dog: Dog) {
  const { moments, loadMore } = useMoments(['timeline', dog.id], MOMENT_TOPICS, (db, before) =>
    listTimeline(db, dog.id, before),
  );
  // The header's reads too, so that it is drawn once and at its final height.
  const today = useToday();
  const day = useDay(dog.id, today);
  const memories = useOnThisDay(dog.id, today);
  const isReady = useAfterPaint(dog.id) === dog.id && !!moments && !!day && !!memories;
  const [shown, setShown] = useState({ dog, moments, loadMore });
  if (isReady && (shown.dog !== dog || shown.moments !== moments))
    setShown({ dog, moments, loadMore });
  return shown;
}
