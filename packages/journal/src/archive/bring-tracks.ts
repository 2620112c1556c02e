import { trimTrack } from '@doglife/domain/walks/rules';
import { StoredTrack, storeTrack, unpackTrack, type WalkTrack } from '../walks/tracks';
import { readOuting } from '../walks/walks';
import { type Part, readJsonAs, trackName } from './format';
import { type Merging, ownId, readChecked } from './merging';

/** Stores the part's routes for the walks that are here and have none. */
export async function bringTracks(merging: Merging, part: Part): Promise<void> {
  const { journal, progress } = merging;
  const tracks = new Map<string, WalkTrack>();
  for (const [oldId, hash] of Object.entries(part.tracks)) {
    const outingId = ownId(merging, oldId);
    const [walk] = (await readOuting(journal, outingId)).walks;
    if (!walk || (await journal.get('SELECT 1 FROM tracks WHERE outing_id = ?', [outingId])))
      continue;
    const file = { name: trackName(oldId, hash), hash };
    const stored = await readChecked(merging, file, (bytes) => readJsonAs(StoredTrack, bytes));
    if (!stored) continue;
    const track = unpackTrack(stored);
    // What the owner has trimmed off since stays off.
    const wasTrimmed = walk.at >= track.startedAt && walk.endedAt <= track.endedAt;
    const kept = wasTrimmed
      ? trimTrack(track, { startedAt: walk.at, endedAt: walk.endedAt })
      : track;
    const photoTimes = Object.fromEntries(
      Object.entries(track.photoTimes).map(([id, at]) => [ownId(merging, id), at]),
    );
    tracks.set(outingId, { ...kept, photoTimes });
  }
  if (tracks.size === 0) return;
  await journal.write(async (tx) => {
    for (const [outingId, track] of tracks) await storeTrack(tx, outingId, track);
  });
  progress.routes += tracks.size;
}
