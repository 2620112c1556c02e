import { distanceM, isPosition } from '../geo/position';
import { type Fix, Line, type Point } from './line';

export const MAX_ACCURACY_M = 30;
export const MAX_SPEED = 25 / 3.6;
/** This many fast segments in a row are a vehicle, not a jump of the signal. */
const DRIVE_SEGMENTS = 3;
/** Slow stretches this short between two fast ones are traffic. */
const TRAFFIC_MS = 180_000;

/** Across a longer gap in the signal only a brisk walk is believed: a subway averages under the limit. */
const GAP_MS = 60_000;
const MAX_GAP_SPEED = 9 / 3.6;

/** From `from` up to `to`, which is null while it lasts. */
export interface Pause {
  from: number;
  to: number | null;
}

/** Everything that a walk's figures follow from. */
export interface Track {
  startedAt: number;
  endedAt: number;
  pauses: Pause[];
  fixes: Fix[];
}

export interface Measure {
  distanceM: number;
  activeSeconds: number;
  sniffSeconds: number;
  lines: Point[][];
  /** When the walker was last in a vehicle. */
  droveAt: number | null;
}

export const isPausedAt = (pauses: Pause[], t: number): boolean =>
  pauses.some(({ from, to }) => from < t && t < (to ?? Infinity));

export function activeMs({ startedAt, endedAt, pauses }: Omit<Track, 'fixes'>): number {
  const paused = ({ from, to }: Pause) =>
    Math.max(0, Math.min(to ?? endedAt, endedAt) - Math.max(from, startedAt));
  return Math.max(
    0,
    pauses.reduce((left, pause) => left - paused(pause), endedAt - startedAt),
  );
}

/** A walk's figures. The live screen runs the same meter, one fix at a time. */
export function measureWalk(track: Track): Measure {
  const meter = new Meter(track);
  // Of two fixes with one time, the more accurate counts, whichever came first.
  const ordered = [...track.fixes].sort(
    (a, b) => a.t - b.t || a.accuracyM - b.accuracyM || a.lat - b.lat || a.lng - b.lng,
  );
  for (const fix of ordered) if (fix.t <= track.endedAt) meter.add(fix);
  return meter.read(track.endedAt);
}

/** Takes fixes in time order, at a cost that does not grow with the walk. */
export class Meter {
  private readonly closed: Line[] = [];
  private line: Line | null = null;
  private lastAt = -Infinity;
  private fastSegments = 0;
  private drive: { at: number; lineCount: number } | null = null;

  constructor(private readonly walk: Pick<Track, 'startedAt' | 'pauses'>) {}

  add(fix: Fix): void {
    const { startedAt, pauses } = this.walk;

    if (!isUsable(fix) || fix.t < startedAt || fix.t <= this.lastAt || isPausedAt(pauses, fix.t))
      return;
    this.lastAt = fix.t;

    const last = this.line?.last;
    if (!last || pauses.some(({ from }) => last.t <= from && from < fix.t))
      return this.startLine(fix);
    const metres = distanceM(last, fix);
    const maxSpeed = fix.t - last.t > GAP_MS ? MAX_GAP_SPEED : MAX_SPEED;
    if (metres <= (maxSpeed * (fix.t - last.t)) / 1000) {
      this.fastSegments = 0;
      return this.line?.add(fix);
    }
    // A jump that the two fixes' own errors explain is skipped; the next fix shows what it was.
    if (this.fastSegments === 0 && metres <= last.accuracyM + fix.accuracyM) return;
    this.startLine(fix);
    if (++this.fastSegments < DRIVE_SEGMENTS) return;
    if (this.drive && fix.t - this.drive.at < TRAFFIC_MS) this.closed.length = this.drive.lineCount;
    this.drive = { at: fix.t, lineCount: this.closed.length };
  }

  read(endedAt: number): Measure {
    const lines = this.line ? [...this.closed, this.line] : this.closed;
    const sum = (of: (line: Line) => number) => lines.reduce((total, line) => total + of(line), 0);
    return {
      distanceM: Math.round(sum((line) => line.distanceM)),
      activeSeconds: Math.round(activeMs({ ...this.walk, endedAt }) / 1000),
      sniffSeconds: Math.round(sum((line) => line.sniffMs) / 1000),
      lines: lines.map(({ points }) => points),
      droveAt: this.drive?.at ?? null,
    };
  }

  private startLine(fix: Fix): void {
    this.line?.close();
    if (this.line && (this.line.points.length > 1 || this.line.sniffMs > 0))
      this.closed.push(this.line);
    this.line = new Line(fix);
  }
}

/** A missing accuracy is stored as a negative one. */
export function isUsable(fix: Fix): boolean {
  return fix.accuracyM >= 0 && fix.accuracyM <= MAX_ACCURACY_M && isPosition(fix);
}
