import type { LocalDate } from '@doglife/domain/local-date';
import type { PhotoRef } from '@doglife/domain/photo';
import { MAX_WALK_SECONDS } from '@doglife/domain/records/walk';
import type { Fix } from '@doglife/domain/walks/line';
import type { Pause } from '@doglife/domain/walks/meter';
import { trimTrack } from '@doglife/domain/walks/rules';
import type { Writer } from '../journal';
import { createRecord, type Saved } from '../records/write';
import type { Reader, Transaction } from '../store/database';
import { storedValue } from '../store/state';
import { createWalk, walkOfTrack } from './walks';

export interface Mark {
  type: 'pee' | 'poop';
  dogId: string;
  at: number;
}

/** The walk being recorded, apart from its fixes. */
export interface LiveWalk {
  outingId: string;
  dogIds: string[];
  date: LocalDate;
  startedAt: number;
  pauses: Pause[];
  marks: Mark[];
  photos: { photo: PhotoRef; at: number }[];
  /** When the owner last started, resumed, or said that they are still walking. */
  confirmedAt: number;
  /** The app was killed during it, and the owner has yet to continue or finish. */
  isInterrupted: boolean;
}

export const storedLiveWalk = storedValue<LiveWalk>('live-walk');

/** The last moment at which the app is known to have been recording. */
export const storedAliveAt = storedValue<number>('live-walk-alive-at');

export const pausedAt = ({ pauses }: LiveWalk): number | undefined =>
  pauses.find(({ to }) => to === null)?.from;

export const readLiveFixes = (db: Reader): Promise<Fix[]> =>
  db.all<Fix>(
    'SELECT t, lat, lng, accuracy AS accuracyM FROM live_fixes ORDER BY t, accuracy, lat, lng',
  );

/** Returns those that were not there already, in the order in which they are measured. */
export async function storeLiveFixes(tx: Transaction, fixes: Fix[]): Promise<Fix[]> {
  const fresh: Fix[] = [];
  for (const fix of [...fixes].sort((a, b) => a.t - b.t)) {
    const values = [fix.t, fix.lat, fix.lng, fix.accuracyM];
    if (await tx.get('INSERT OR IGNORE INTO live_fixes VALUES (?, ?, ?, ?) RETURNING t', values))
      fresh.push(fix);
  }
  return fresh;
}

/** Turns the live walk into records, in the transaction that ends it. A paused walk ends at its pause. */
export async function saveLiveWalk(tx: Writer, live: LiveWalk): Promise<Saved> {
  const { outingId, startedAt, date } = live;
  const endedAt = Math.min(
    Math.max(pausedAt(live) ?? tx.now(), startedAt),
    startedAt + MAX_WALK_SECONDS * 1000,
  );
  const track = {
    ...trimTrack({ ...live, endedAt, fixes: await readLiveFixes(tx) }, { startedAt, endedAt }),
    photoTimes: Object.fromEntries(live.photos.map(({ photo, at }) => [photo.id, at])),
  };
  const walk = {
    ...walkOfTrack(track, live.dogIds, date),
    photos: live.photos.map(({ photo }) => photo),
  };
  const saved = await createWalk(tx, outingId, walk, track);
  if (!saved.ok) return saved;
  // A mark of a dog that was deleted meanwhile is refused, and rightly left out.
  for (const { type, dogId, at } of live.marks)
    await createRecord(tx, 'care', { type, dogIds: [dogId], date, at, outingId });
  await clearLiveWalk(tx, live);
  return saved;
}

export async function clearLiveWalk(tx: Transaction, { outingId }: LiveWalk): Promise<void> {
  await storedLiveWalk.write(tx, null);
  await tx.run('DELETE FROM live_fixes');
  await tx.run('DELETE FROM photo_holders WHERE holder_id = ?', [outingId]);
}
