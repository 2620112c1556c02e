import { localDateAt } from '@doglife/domain/local-date';
import type { PhotoRef } from '@doglife/domain/photo';
import { fail } from '@doglife/domain/result';
import type { Fix } from '@doglife/domain/walks/line';
import { isUsable, type Measure, Meter } from '@doglife/domain/walks/meter';
import type { Journal, Writer } from '../journal';
import type { Saved } from '../records/write';
import { createQueue } from '../store/queue';
import {
  clearLiveWalk,
  type LiveWalk,
  type Mark,
  pausedAt,
  readLiveFixes,
  saveLiveWalk,
  storedAliveAt,
  storedLiveWalk,
  storeLiveFixes,
} from './live-walk';
import { roundFix, sweepTracks } from './tracks';

export interface Recording extends LiveWalk {
  isPaused: boolean;
  /** It was paused by this start's recovery, not by the owner. */
  wasKilledRunning: boolean;
  measure: Measure;
  /** The disk is refusing them, so they are only in memory and not yet measured. */
  hasUnsavedFixes: boolean;
  /** The newest fix of any quality, which tells how the signal is. */
  lastFix: Fix | null;
}

export type Recorder = Awaited<ReturnType<typeof openRecorder>>;

const withPause = (live: LiveWalk, from: number): LiveWalk =>
  pausedAt(live) === undefined ? { ...live, pauses: [...live.pauses, { from, to: null }] } : live;

/**
 * Opened once for each run of the app. Each fix and change is written as it comes,
 * and a walk found running was killed, so it comes back paused from its last sign of life.
 */
export async function openRecorder(
  journal: Journal,
  onChange: (recording: Recording | null) => void,
) {
  // Location batches can overlap each other and the owner's taps.
  const inTurn = createQueue();
  let wasKilledRunning = false;
  let live = await journal.write(async (tx) => {
    await sweepTracks(tx);
    const found = await storedLiveWalk.read(tx);
    if (!found) return null;
    wasKilledRunning = pausedAt(found) === undefined;
    const recovered = {
      ...withPause(found, (await storedAliveAt.read(tx)) ?? found.startedAt),
      isInterrupted: true,
    };
    await storedLiveWalk.write(tx, recovered);
    return recovered;
  });
  let meter: Meter | null = null;
  let lastFix: Fix | null = null;
  let measuredUpTo = -Infinity;
  let unsaved: Fix[] = [];

  async function remeasure() {
    meter = live && new Meter(live);
    measuredUpTo = -Infinity;
    if (live) feed(await readLiveFixes(journal));
  }

  function feed(fixes: Fix[]) {
    for (const fix of fixes) meter?.add(fix);
    measuredUpTo = fixes.at(-1)?.t ?? measuredUpTo;
  }

  function report() {
    onChange(
      live &&
        meter && {
          ...live,
          isPaused: pausedAt(live) !== undefined,
          wasKilledRunning: wasKilledRunning && live.isInterrupted,
          measure: meter.read(journal.now()),
          hasUnsavedFixes: unsaved.length > 0,
          lastFix,
        },
    );
  }

  /** Memory follows the disk, so a write that fails changes nothing. */
  const change = (
    next: (walk: LiveWalk | null, tx: Writer) => LiveWalk | null | Promise<LiveWalk | null>,
  ) =>
    inTurn(async () => {
      const before = live;
      live = await journal.write(async (tx) => {
        await storeLiveFixes(tx, unsaved);
        const after = await next(before, tx);
        await storedLiveWalk.write(tx, after);
        await storedAliveAt.write(tx, tx.now());
        return after;
      });
      if (unsaved.splice(0).length > 0 || live?.pauses !== before?.pauses) await remeasure();
      if (!live) lastFix = null;
      report();
    });

  await remeasure();
  report();

  return {
    start: (dogIds: string[]) =>
      change((walk, tx) => {
        const now = tx.now();
        const lists = { pauses: [], marks: [], photos: [] };
        return (
          walk ?? {
            outingId: tx.newId(),
            dogIds,
            date: localDateAt(now),
            startedAt: now,
            confirmedAt: now,
            isInterrupted: false,
            ...lists,
          }
        );
      }),

    pause: () => change((walk, tx) => walk && withPause(walk, tx.now())),

    /** Also the answer to "Still walking?". */
    resume: () =>
      change(
        (walk, tx) =>
          walk && {
            ...walk,
            pauses: walk.pauses.map(({ from, to }) => ({ from, to: to ?? tx.now() })),
            confirmedAt: tx.now(),
            isInterrupted: false,
          },
      ),

    mark: (type: Mark['type'], dogId: string) =>
      change(
        (walk, tx) =>
          walk && {
            ...walk,
            marks: [...walk.marks, { type, dogId, at: pausedAt(walk) ?? tx.now() }],
          },
      ),

    undoMark: () => change((walk) => walk && { ...walk, marks: walk.marks.slice(0, -1) }),

    addPhoto: (photo: PhotoRef) =>
      change(async (walk, tx) => {
        if (!walk) return null;
        await tx.run('INSERT INTO photo_holders VALUES (?, ?)', [walk.outingId, photo.id]);
        return { ...walk, photos: [...walk.photos, { photo, at: tx.now() }] };
      }),

    /** Fixes that cannot be written wait for the next write. With none, it notes that the app is alive. */
    addFixes: (fixes: Fix[]) =>
      inTurn(async () => {
        if (!live) return;
        const { startedAt } = live;
        for (const fix of fixes) {
          if (fix.t >= (lastFix?.t ?? startedAt)) lastFix = fix;
          if (isUsable(fix) && fix.t >= startedAt) unsaved.push(roundFix(fix));
        }
        const fresh = await journal
          .write(async (tx) => {
            await storedAliveAt.write(tx, tx.now());
            return storeLiveFixes(tx, unsaved);
          })
          .catch(() => null);
        if (!fresh) return report();
        unsaved = [];
        // Only a fix that comes out of order needs the walk measured again.
        if (fresh.some((fix, index) => fix.t <= (fresh[index - 1]?.t ?? measuredUpTo)))
          await remeasure();
        else feed(fresh);
        report();
      }),

    /** Pass dogs where all of the walk's own were deleted meanwhile. */
    async finish(dogIds?: string[]): Promise<Saved> {
      let saved: Saved = fail({ code: 'gone' });
      await change(async (walk, tx) => {
        if (walk) saved = await saveLiveWalk(tx, { ...walk, dogIds: dogIds ?? walk.dogIds });
        return saved.ok ? null : walk;
      });
      return saved;
    },

    discard: () =>
      change(async (walk, tx) => {
        if (walk) await clearLiveWalk(tx, walk);
        return null;
      }),
  };
}
