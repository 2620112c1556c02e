import { expect, test } from 'vitest';
import { METRES_PER_DEGREE } from '../geo/position';
import { fitsDogs, isSamePlace } from './place';

test.each([
  ['Maru Café', 'maru-cafe', 29, true],
  ['Maru Café', 'Maru', 10, true],
  ['Maru Café', 'Maru Caffe', 10, true],
  ['마루 카페', '마루까페', 10, true],
  ['Maru Café', 'Maru Café', 31, false],
  ['Maru Café', 'Nabi Bakery', 1, false],
  ['!!!', 'Nabi', 1, false],
])('%s and %s, %i m apart, are one place: %s', (a, b, metres, isSame) => {
  expect(
    isSamePlace(
      { name: a, lat: 37, lng: 127 },
      { name: b, lat: 37 + metres / METRES_PER_DEGREE, lng: 127 },
    ),
  ).toBe(isSame);
});

test.each([
  ['small', null, [4, 10], true],
  ['small', null, [4, 10.1], false],
  ['small', 4.99, [5], false],
  ['medium', null, [4, null], null],
  ['medium', null, [30, null], false],
  ['any', null, [null], true],
  [null, null, [2], null],
])('a limit of %s and %s kg, for dogs of %j, fits: %s', (sizeLimit, maxWeightKg, weights, fits) => {
  expect(fitsDogs({ sizeLimit, maxWeightKg }, weights)).toBe(fits);
});
