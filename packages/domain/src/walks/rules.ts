import { distanceM } from '../geo/position';
import { addDays, daysBetween, type LocalDate } from '../local-date';
import type { WalkFields } from '../records/walk';
import type { Point } from './line';
import { isPausedAt, type Measure, type Track } from './meter';
import { isCountedElsewhere } from './same-walk';

export type WalkTotals = Pick<WalkFields, 'activeSeconds' | 'distanceM'>;

export const METRES_PER_UNIT = { km: 1000, mi: 1609.344 };
export type DistanceUnit = keyof typeof METRES_PER_UNIT;

const STILL_MS = 10 * 60_000;
/** A gap this long parts two stretches of walking, and a shorter stretch is only milling about. */
const GAP_MS = 120_000;
const STRETCH_M = 100;

/** Such a walk is saved like any other, and the owner is offered to discard it. */
export const isTooShort = ({ activeSeconds, distanceM }: WalkTotals): boolean =>
  activeSeconds < 60 || distanceM < 50;

/** To two decimals, but never up across a whole unit: "1.00 km" always earns its footprint. */
export function formatDistance(metres: number, unit: DistanceUnit): string {
  const size = METRES_PER_UNIT[unit];
  return (
    Math.min(Math.round((metres * 100) / size), Math.floor(metres / size) * 100 + 99) / 100
  ).toFixed(2);
}

/** The Monday of a date's week. */
export function weekOf(date: LocalDate): LocalDate {
  return addDays(date, -(daysBetween('1900-01-01', date) % 7));
}

/** By the days that the walks store, so no change of zone or clock moves one. Each outing counts once. */
export function weeklyTotals(
  walks: (WalkTotals & Pick<WalkFields, 'date' | 'outingId' | 'sameAs'>)[],
  weeks: LocalDate[],
) {
  const counted = walks.filter((walk) => !walk.sameAs || !isCountedElsewhere(walk, walks));
  const outings = [...new Map(counted.map((walk) => [walk.outingId, walk])).values()];
  return weeks.map((week) => {
    const next = addDays(week, 7);
    const inWeek = outings.filter(({ date }) => week <= date && date < next);
    const sum = (name: keyof WalkTotals) => inWeek.reduce((total, walk) => total + walk[name], 0);
    return {
      week,
      count: inWeek.length,
      distanceM: sum('distanceM'),
      activeSeconds: sum('activeSeconds'),
    };
  });
}

/** Why a running walk may have been forgotten. `since` is the owner's last start, resume or answer. */
export function doubtAbout(
  { lines, droveAt }: Measure,
  since: number,
  now: number,
): 'drive' | 'still' | null {
  if (droveAt !== null && droveAt > since) return 'drive';
  const movedAt = lines.findLast((line) => line.length > 1)?.at(-1)?.t ?? since;
  return now - Math.max(since, movedAt) >= STILL_MS ? 'still' : null;
}

export interface Span {
  startedAt: number;
  endedAt: number;
}

/** From the first real stretch of walking to the last, if that leaves out a wait or a drive. */
export function suggestTrim(walk: Span, lines: Point[][]): Span | null {
  const stretches: (Span & { metres: number })[] = [];
  for (const line of lines) {
    line.forEach((to, index) => {
      const from = line[index - 1];
      if (!from || to.t - from.t >= GAP_MS) return;
      const last = stretches.at(-1);
      if (last && from.t - last.endedAt < GAP_MS)
        Object.assign(last, { endedAt: to.t, metres: last.metres + distanceM(from, to) });
      else stretches.push({ startedAt: from.t, endedAt: to.t, metres: distanceM(from, to) });
    });
  }
  const real = stretches.filter(({ metres }) => metres >= STRETCH_M);
  const first = real[0] ?? walk;
  const last = real.at(-1) ?? walk;
  const startedAt = first.startedAt - walk.startedAt >= GAP_MS ? first.startedAt : walk.startedAt;
  const endedAt = walk.endedAt - last.endedAt >= GAP_MS ? last.endedAt : walk.endedAt;
  return startedAt === walk.startedAt && endedAt === walk.endedAt ? null : { startedAt, endedAt };
}

/** The part of a track within a span, without the fixes of its pauses, which say where someone was. */
export function trimTrack({ fixes, pauses }: Track, { startedAt, endedAt }: Span): Track {
  const kept = pauses.filter(({ from, to }) => from < endedAt && (to ?? Infinity) > startedAt);
  return {
    startedAt,
    endedAt,
    pauses: kept,
    fixes: fixes.filter(({ t }) => t >= startedAt && t <= endedAt && !isPausedAt(kept, t)),
  };
}
