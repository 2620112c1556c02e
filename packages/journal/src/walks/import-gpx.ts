import { addDays } from '@doglife/domain/local-date';
import { fail } from '@doglife/domain/result';
import { readGpx } from '@doglife/domain/walks/gpx';
import type { Journal } from '../journal';
import type { Saved } from '../records/write';
import { roundFix } from './tracks';
import { createWalk, walkOfTrack } from './walks';

/** Nobody is on two walks at once, so a track that overlaps one of the user's own is already here. */
export async function importGpx(journal: Journal, text: string, dogIds: string[]): Promise<Saved> {
  const read = readGpx(text);
  if (!read.ok) return read;
  const { date, ...raw } = read.value;
  const track = { ...raw, fixes: raw.fixes.map(roundFix), photoTimes: {} };
  const walk = walkOfTrack(track, dogIds, date);
  return journal.write(async (tx) => {
    const overlapping = await tx.get(
      `SELECT 1 FROM records WHERE kind = 'walk' AND date BETWEEN ? AND ? AND author_id = ?
         AND at < ? AND fields ->> 'endedAt' > ?`,
      [addDays(walk.date, -8), addDays(walk.date, 8), tx.userId, walk.endedAt, walk.at],
    );
    return overlapping ? fail({ code: 'walk-exists' }) : createWalk(tx, tx.newId(), walk, track);
  });
}
