import { angleBetween, distanceM, offsetM, type Position } from '../geo/position';

/** A smaller change of heading within a straight's length is the signal wobbling sideways. */
const TURN_RADIANS = Math.PI / 4;
const STRAIGHT_M = 30;
/** People round a corner within about this distance, where a straight line cuts it. */
const CORNER_M = 5;

/** Adds up a route's length from its points, straightening wobble and rounding corners. */
export class Odometer {
  private passedM = 0;
  private beforeTurn: Position | null = null;
  private turn: Position;
  private last: Position;

  constructor(start: Position) {
    this.turn = this.last = start;
  }

  get metres(): number {
    return this.passedM + distanceM(this.turn, this.last) + this.cornerM();
  }

  add(point: Position): void {
    const { turn, last } = this;
    if (
      distanceM(turn, last) > STRAIGHT_M ||
      angleBetween(offsetM(turn, last), offsetM(last, point)) > TURN_RADIANS
    ) {
      this.passedM = this.metres;
      [this.beforeTurn, this.turn] = [turn, last];
    }
    this.last = point;
  }

  /** An arc that turns by twice `half` is longer than its chord by `half / sin(half)`. */
  private cornerM(): number {
    const { beforeTurn, turn, last } = this;
    if (!beforeTurn) return 0;
    const half = angleBetween(offsetM(beforeTurn, turn), offsetM(turn, last)) / 2;
    const chordM = Math.min(distanceM(beforeTurn, turn), distanceM(turn, last), CORNER_M);
    return half > 0 ? chordM * (half / Math.sin(half) - 1) : 0;
  }
}
