import fc from 'fast-check';
import { METRES_PER_DEGREE } from '../../src/geo/position';

/** Builds fixes by moving north from Seoul, with seeded jitter. */
export function route({
  startedAt = 0,
  stepSeconds = 1,
  accuracyM = 5,
  jitterM = 0,
  seed = 1,
  lng = 127,
} = {}) {
  const noise = fc.sample(fc.noBias(fc.integer({ min: -1000, max: 1000 })), {
    seed,
    numRuns: jitterM ? 4000 : 0,
  });
  const jitter = () => ((noise.pop() ?? 0) * jitterM) / 1000 / METRES_PER_DEGREE;
  const at = { t: startedAt, north: 0 };
  const fixes = [];
  const note = () =>
    fixes.push({
      t: at.t,
      lat: 37.5 + at.north / METRES_PER_DEGREE + jitter(),
      lng: lng + jitter(),
      accuracyM,
    });
  const pauses = [];
  note();
  const builder = {
    go(metres, seconds) {
      for (let step = 0; step < seconds / stepSeconds; step++) {
        at.t += stepSeconds * 1000;
        at.north += (metres * stepSeconds) / seconds;
        note();
      }
      return builder;
    },
    paused(metres, seconds) {
      pauses.push({ from: at.t, to: at.t + seconds * 1000 });
      return builder.go(metres, seconds);
    },
    track: () => ({ startedAt, endedAt: at.t, pauses, fixes }),
  };
  return builder;
}
