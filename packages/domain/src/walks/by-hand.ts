import { instantOf, isLocalDate } from '../local-date';
import type { FieldProblem } from '../records/rules';
import { fail, ok, type Result } from '../result';
import { parseTypedNumber } from '../typed-number';
import { MAX_SPEED } from './meter';
import { type DistanceUnit, METRES_PER_UNIT } from './rules';

/** A walk's figures as a form holds them. `time` is `HH:MM` on this device's clock. */
export interface TypedWalk {
  date: string;
  time: string;
  minutes: string;
  distance: string;
  unit: DistanceUnit;
}

const UNIT_WORDS = { km: ['km', '킬로'], mi: ['mi', 'mile', 'miles', '마일'] };

export function parseTypedWalk({
  date,
  time,
  minutes,
  distance,
  unit,
}: TypedWalk): Result<
  { date: string; at: number; endedAt: number; activeSeconds: number; distanceM: number },
  FieldProblem
> {
  if (!isLocalDate(date)) return fail({ code: 'invalid-date', field: 'date' });
  if (!/^\d\d:\d\d/.test(time)) return fail({ code: 'invalid-time', field: 'at' });
  const duration = parseTypedNumber(minutes, ['min', 'minutes', '분']) ?? NaN;
  if (!(duration >= 1 && duration <= 1440))
    return fail({ code: 'not-a-number', field: 'activeSeconds' });
  const length = parseTypedNumber(distance, UNIT_WORDS[unit]) ?? 0;
  if (Number.isNaN(length)) return fail({ code: 'not-a-number', field: 'distanceM' });

  const activeSeconds = Math.round(duration * 60);
  // Miles round up, so that one typed mile never reads back as 0.99.
  const distanceM = (unit === 'km' ? Math.round : Math.ceil)(length * METRES_PER_UNIT[unit]);
  if (distanceM > MAX_SPEED * activeSeconds) return fail({ code: 'too-fast', field: 'distanceM' });
  const at = instantOf(date, time);
  return ok({ date, at, endedAt: at + activeSeconds * 1000, activeSeconds, distanceM });
}
