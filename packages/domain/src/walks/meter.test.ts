import fc from 'fast-check';
import { expect, test } from 'vitest';
import { route } from '../../test/support/routes';
import { METRES_PER_DEGREE } from '../geo/position';
import { measureWalk } from './meter';
import { doubtAbout, suggestTrim, trimTrack } from './rules';

const measure = (builder) => measureWalk(builder.track());
const drawn = ({ lines }) => lines.filter((line) => line.length > 1);
const seeds = { seed: 1, numRuns: 40 };

test.each([1, 10])(
  '1.4 km in 12 minutes is 1,400 m at any accuracy, with a fix every %i s',
  (stepSeconds) => {
    for (let accuracyM = 0; accuracyM <= 30; accuracyM++) {
      expect(
        measure(route({ stepSeconds, accuracyM }).go(1400, 720)),
        `${accuracyM} m`,
      ).toMatchObject({ distanceM: 1400, activeSeconds: 720, sniffSeconds: 0 });
    }
  },
);

test('nothing spans a pause', () => {
  const walk = measure(route().go(500, 300).paused(800, 600).go(500, 300));
  expect(walk).toMatchObject({ distanceM: 1000, activeSeconds: 600 });
  expect(drawn(walk)).toHaveLength(2);
});

test('ten minutes of standing in poor signal add under 20 m, and are sniff time', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.constantFrom(1, 5),
      fc.integer({ min: 15, max: 30 }),
      (seed, stepSeconds, accuracyM) => {
        const walk = measure(
          route({ seed, stepSeconds, accuracyM, jitterM: accuracyM * 0.7 }).go(0, 600),
        );
        expect(walk.distanceM).toBeLessThan(20);
        expect(walk.sniffSeconds).toBeGreaterThan(540);
      },
    ),
    seeds,
  );
});

test('a 2 km/h amble is kept, clean or with jitter', () => {
  expect(measure(route().go(500, 900)).distanceM).toBe(500);
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: 5, max: 15 }), (seed, accuracyM) => {
      const { distanceM } = measure(
        route({ seed, accuracyM, jitterM: accuracyM * 0.4 }).go(500, 900),
      );
      expect(Math.abs(distanceM - 500)).toBeLessThan(100);
    }),
    seeds,
  );
});

test('tight circles are distance', () => {
  const [radius, speed] = [3, 1.1];
  const fixes = Array.from({ length: 241 }, (_, second) => {
    const angle = (second * speed) / radius;
    return {
      t: second * 1000,
      lat: (radius * Math.sin(angle)) / METRES_PER_DEGREE,
      lng: (radius * Math.cos(angle)) / METRES_PER_DEGREE,
      accuracyM: 4,
    };
  });
  expect(
    measureWalk({ startedAt: 0, endedAt: 240_000, pauses: [], fixes }).distanceM / (240 * speed),
  ).toBeCloseTo(1, 1);
});

test.each([1, 10])(
  'a drive adds nothing, its traffic lights included, with a fix every %i s',
  (stepSeconds) => {
    const walk = route({ stepSeconds })
      .go(300, 200)
      .go(600, 60)
      .go(80, 20)
      .go(0, 60)
      .go(80, 20)
      .go(1200, 60)
      .go(300, 200);
    expect(measure(walk).distanceM).toBe(600);
  },
);

test('a fix over 30 m adds nothing, and a walk crosses the antimeridian', () => {
  expect(measure(route({ accuracyM: 31 }).go(500, 300)).distanceM).toBe(0);
  const fixes = Array.from({ length: 101 }, (_, n) => ({
    t: n * 1000,
    lat: 0,
    lng: ((359.9995 + n / METRES_PER_DEGREE) % 360) - 180,
    accuracyM: 5,
  }));
  expect(measureWalk({ startedAt: 0, endedAt: 100_000, pauses: [], fixes }).distanceM).toBe(100);
});

test('order, repeats, invalid fixes and fixes outside the walk change nothing', () => {
  const track = route({ startedAt: 10_000, stepSeconds: 5, jitterM: 2 })
    .go(200, 150)
    .paused(50, 50)
    .go(100, 100)
    .track();
  const far = { lat: 37.51, lng: 127, accuracyM: 5 };
  const junk = [
    { ...far, t: 0 },
    { ...far, t: 1e9 },
    { ...far, t: 20_500, accuracyM: -1 },
    { ...far, t: 30_500, accuracyM: NaN },
    { ...far, t: 40_500, lat: NaN },
  ];
  const all = [...track.fixes, ...track.fixes, ...junk];
  fc.assert(
    fc.property(fc.shuffledSubarray(all, { minLength: all.length }), (fixes) => {
      expect(measureWalk({ ...track, fixes })).toEqual(measureWalk(track));
    }),
    seeds,
  );
});

test('a long stillness or a drive raises a doubt, and the suggested trim cuts it', () => {
  const walk = () => route({ stepSeconds: 5 }).go(0, 300).go(900, 600);
  for (const [track, doubt] of [
    [walk().go(0, 600).track(), 'still'],
    [walk().go(5000, 300).go(30, 30).track(), 'drive'],
  ]) {
    const whole = measureWalk(track);
    expect(doubtAbout(whole, 0, track.endedAt)).toBe(doubt);
    expect(doubtAbout(whole, track.endedAt, track.endedAt)).toBeNull();
    const trimmed = measureWalk(trimTrack(track, suggestTrim(track, whole.lines)));
    expect(Math.abs(trimmed.activeSeconds - 600)).toBeLessThanOrEqual(15);
    expect(Math.abs(trimmed.distanceM - 900)).toBeLessThanOrEqual(25);
  }
  const plain = route().go(900, 600).go(0, 300).go(900, 600).track();
  expect(suggestTrim(plain, measureWalk(plain).lines)).toBeNull();
});

test.each([
  ['a ride', 3000, 600],
  ['a walk', 800, 1400],
])('ten minutes of %s with no signal, over %i m, leave a walk of %i m', (_, metres, expected) => {
  const track = route({ stepSeconds: 5 }).go(300, 200).go(metres, 600).go(300, 200).track();
  const fixes = track.fixes.filter(({ t }) => t <= 200_000 || t >= 800_000);
  expect(measureWalk({ ...track, fixes }).distanceM).toBe(expected);
});
