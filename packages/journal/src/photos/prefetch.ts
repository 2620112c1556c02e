import type { Journal } from '../journal';
import { singleFlight } from '../store/single-flight';
import { ensurePhoto } from './files';

/** Older thumbnails are fetched when they are first shown, and kept from then on. */
const NEWEST_RECORDS_PER_KIND = 100;

const fetched = new WeakMap<Journal, Set<string>>();

/** Brings the thumbnails of the dogs and the newest moments here, so that they show offline. */
export const prefetchThumbnails = singleFlight(async (journal: Journal): Promise<void> => {
  const done = fetched.get(journal) ?? new Set<string>();
  fetched.set(journal, done);
  for (const kind of ['dog', 'entry', 'walk']) {
    const photos = await journal.all<{ id: string }>(
      `SELECT h.photo_id AS id
       FROM (SELECT id FROM records WHERE kind = ? ORDER BY date DESC, at DESC LIMIT ?) r
       JOIN photo_holders h ON h.holder_id = r.id`,
      [kind, NEWEST_RECORDS_PER_KIND],
    );
    for (const { id } of photos) {
      if (done.has(id)) continue;
      const file = await ensurePhoto(journal, id, 'small');
      if (file.ok) done.add(id);
      else if (file.problem.kind !== 'refused') return;
    }
  }
});
