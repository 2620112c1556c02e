import {
  angleBetween,
  distanceM,
  lengthM,
  type Offset,
  offsetM,
  type Position,
} from '../geo/position';
import { Odometer } from './odometer';

export interface Point extends Position {
  t: number;
}

export interface Fix extends Point {
  accuracyM: number;
}

/** Below the slowest amble, in metres a second. */
const STANDING_SPEED = 0.3;
/** An easy pace, to tell how much of a long stop's leg was spent getting there. */
const WALKING_SPEED = 1;
/** A walker keeps roughly one heading from fix to fix; jitter doubles back. */
const STEADY_RADIANS = Math.PI / 3;
/** Jitter can look steady by chance, but seldom for this long. */
const STEADY_MS = 5000;
/** A receiver under open sky is about this good. Its error then drifts slowly and hardly jumps. */
const GOOD_ACCURACY_M = 10;
/** Shorter legs would measure the swing of the hand that holds the phone. */
const MIN_LEG_M = 2;
/** No jitter reaches this far, so one fix is enough where fixes are sparse. */
const FAR_CIRCLES = 3;
/** A receiver that has just been switched on settles within this time. */
const SETTLING_MS = 20_000;

/**
 * An unbroken stretch of a walk. It keeps the fixes at which the walker had clearly moved, and
 * measures between those: a steady heading shows movement early, and otherwise the walker must
 * leave the circle in which a phone at rest would report itself.
 */
export class Line {
  readonly points: Point[] = [];
  private corner!: Fix;
  private lastStep: Offset | null = null;
  /** The steps in a row that have kept one heading, and when they began. */
  private run = { steps: 0, since: 0 };
  private isWalking = false;
  private odometer: Odometer;
  private settledSniffMs = 0;
  /** The fixes since the last corner: their number, summed offset, and how many lately lay outside. */
  private stay = { count: 0, x: 0, y: 0, outside: 0 };
  private first: Fix;
  private readonly startedAt: number;

  constructor(public last: Fix) {
    this.startedAt = last.t;
    this.first = last;
    this.odometer = new Odometer(last);
    this.turnAt(last);
  }

  get distanceM(): number {
    return this.odometer.metres + (this.isUnderWay ? distanceM(this.corner, this.last) : 0);
  }

  get sniffMs(): number {
    return this.settledSniffMs + sniffMsOf(this.corner, this.last);
  }

  /** Whether every fix since the last corner was part of one steady movement. */
  private get isUnderWay(): boolean {
    return this.isWalking && this.stay.count > 1 && this.run.since <= this.corner.t;
  }

  add(fix: Fix): void {
    const step = offsetM(this.last, fix);
    const isMoving = lengthM(step) >= (STANDING_SPEED * (fix.t - this.last.t)) / 1000;
    if (!isMoving || !this.lastStep || angleBetween(this.lastStep, step) > STEADY_RADIANS) {
      this.close();
      // One sharp turn is a corner; a second at once is no longer walking.
      this.isWalking &&= isMoving && this.run.steps > 1;
      this.run = { steps: 0, since: isMoving ? this.last.t : fix.t };
    }
    if (isMoving) this.run.steps++;
    this.isWalking ||= this.run.steps >= fixesToTrust(fix) && fix.t - this.run.since >= STEADY_MS;
    this.lastStep = isMoving ? step : null;
    this.last = fix;

    if (this.isSettling(fix)) {
      this.first = fix;
      this.points.length = 0;
      this.odometer = new Odometer(fix);
      this.turnAt(fix);
    } else if (this.hasMovedTo(fix)) this.walkTo(fix);
  }

  /** Counts a steady movement that ends before it has made a whole leg. */
  close(): void {
    if (this.isUnderWay) this.walkTo(this.last);
  }

  /** While a coarse first fix is being corrected, it is the fix that moves. */
  private isSettling(fix: Fix): boolean {
    const { accuracyM } = this.first;
    return (
      fix.t - this.startedAt < SETTLING_MS &&
      accuracyM > GOOD_ACCURACY_M &&
      fix.accuracyM < accuracyM
    );
  }

  private hasMovedTo(fix: Fix): boolean {
    const { stay } = this;
    const offset = offsetM(this.corner, fix);
    const accuracyM = Math.max(fix.accuracyM, this.corner.accuracyM);
    // Accuracy is the radius that holds two fixes in three; twice that holds nearly all.
    const circleM = 2 * Math.max(accuracyM, MIN_LEG_M);
    // Fixes jump by a fraction of their accuracy in the open, and by all of it under cover.
    const legM = Math.min(circleM, Math.max(MIN_LEG_M, accuracyM ** 2 / GOOD_ACCURACY_M));
    const fromCentre = lengthM({
      x: offset.x - stay.x / stay.count,
      y: offset.y - stay.y / stay.count,
    });
    this.stay = {
      count: stay.count + 1,
      x: stay.x + offset.x,
      y: stay.y + offset.y,
      outside: fromCentre > circleM ? stay.outside + 1 : 0,
    };
    const hasLeft = this.stay.outside >= fixesToTrust(fix) || fromCentre > FAR_CIRCLES * circleM;
    return hasLeft || (this.isWalking && lengthM(offset) >= legM);
  }

  private walkTo(fix: Fix): void {
    this.odometer.add(fix);
    this.settledSniffMs += sniffMsOf(this.corner, fix);
    this.turnAt(fix);
  }

  private turnAt(fix: Fix): void {
    this.corner = fix;
    this.points.push({ t: fix.t, lat: fix.lat, lng: fix.lng });
    this.stay = { count: 1, x: 0, y: 0, outside: 0 };
  }
}

/** A fix or two can be a reflection, and more of them where the signal is poor. */
const fixesToTrust = ({ accuracyM }: Fix) => (accuracyM < GOOD_ACCURACY_M ? 3 : 6);

function sniffMsOf(from: Point, to: Point): number {
  const metres = distanceM(from, to);
  const seconds = (to.t - from.t) / 1000;
  return metres < STANDING_SPEED * seconds ? (seconds - metres / WALKING_SPEED) * 1000 : 0;
}
