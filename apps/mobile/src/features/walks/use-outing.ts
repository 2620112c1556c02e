import { measureWalk } from '@doglife/domain/walks/meter';
import { suggestTrim } from '@doglife/domain/walks/rules';
import { readTrack } from '@doglife/journal/walks/tracks';
import { readOuting, type Walk } from '@doglife/journal/walks/walks';
import { useJournalQuery } from '@/session/queries';

/** A walk's marks and dogs in every household, and its route if it is on this device. */
export function useOuting({ outingId, photos }: Walk) {
  const { data } = useJournalQuery(['outing', outingId], ['walk', 'care'], async (journal) => {
    const track = await readTrack(journal, outingId);
    const lines = track ? measureWalk(track).lines : [];
    return {
      ...(await readOuting(journal, outingId)),
      track,
      lines,
      trim: track && suggestTrim(track, lines),
    };
  });
  const photoMarks = photos.flatMap(({ id }) => {
    const at = data?.track?.photoTimes[id];
    return at === undefined ? [] : [{ type: 'photo', at }];
  });
  return data && { ...data, pins: [...data.marks, ...photoMarks] };
}

export type LoadedOuting = NonNullable<ReturnType<typeof useOuting>>;
