import type { Fix } from '@doglife/domain/walks/line';
import type { Track } from '@doglife/domain/walks/meter';
import * as v from 'valibot';
import type { Reader, Transaction } from '../store/database';
import { isUnsettled } from '../sync/progress';

/** A walk's route, with when each of its photos was taken. */
export interface WalkTrack extends Track {
  photoTimes: Record<string, number>;
}

/** Stored per fix as whole-number differences from the fix before: a third of the size. */
type Step = [ms: number, lat: number, lng: number, accuracy: number];

const scaled = ({ t, lat, lng, accuracyM }: Fix) =>
  [t, lat * 1e7, lng * 1e7, accuracyM * 10].map(Math.round) as Step;
const unscaled = ([t, lat, lng, accuracy]: Step): Fix => ({
  t,
  lat: lat / 1e7,
  lng: lng / 1e7,
  accuracyM: accuracy / 10,
});

/** A fix as it will be stored (to a centimetre), so that it measures the same before and after. */
export const roundFix = (fix: Fix): Fix => unscaled(scaled(fix));

export async function storeTrack(
  tx: Transaction,
  outingId: string,
  { fixes, ...track }: WalkTrack,
): Promise<void> {
  const steps = fixes
    .map(scaled)
    .map((fix, index, all) => fix.map((value, part) => value - (all[index - 1]?.[part] ?? 0)));
  await tx.run('REPLACE INTO tracks VALUES (?, ?)', [
    outingId,
    JSON.stringify({ ...track, steps }),
  ]);
  tx.changed('walk');
}

/** Null for a walk entered by hand, or recorded on another device. */
export async function readTrack(db: Reader, outingId: string): Promise<WalkTrack | null> {
  const row = await db.get<{ track: string }>('SELECT track FROM tracks WHERE outing_id = ?', [
    outingId,
  ]);
  return row ? unpackTrack(JSON.parse(row.track) as StoredTrack) : null;
}

const Span = v.object({ from: v.number(), to: v.nullable(v.number()) });

/** As it lies in the database and in an archive. */
export const StoredTrack = v.object({
  startedAt: v.number(),
  endedAt: v.number(),
  pauses: v.array(Span),
  photoTimes: v.record(v.string(), v.number()),
  steps: v.array(v.tuple([v.number(), v.number(), v.number(), v.number()])),
});
type StoredTrack = v.InferOutput<typeof StoredTrack>;

export function unpackTrack({ steps, ...track }: StoredTrack): WalkTrack {
  let at: Step = [0, 0, 0, 0];
  return {
    ...track,
    fixes: steps.map((step) =>
      unscaled((at = step.map((value, part) => value + (at[part] ?? 0)) as Step)),
    ),
  };
}

/** Removes the routes of walks that were deleted on another device, or with their dog. */
export async function sweepTracks(tx: Transaction): Promise<void> {
  if (await isUnsettled(tx)) return;
  await tx.run(
    `DELETE FROM tracks WHERE outing_id IN (SELECT outing_id FROM loose_tracks) AND NOT EXISTS (
       SELECT 1 FROM records WHERE kind IN ('walk', 'care') AND fields ->> 'outingId' = +outing_id AND +kind = 'walk')`,
  );
  await tx.run('DELETE FROM loose_tracks');
}
