import fc from 'fast-check';
import { expect, test } from 'vitest';
import { boundsOf, cellOf, cellsAround } from './cell';
import { distanceM } from './position';

test('a cell in Seoul is 968 by 611 m', () => {
  const cell = cellOf({ lat: 37.5665, lng: 126.978 });
  const { south, west, north, east } = boundsOf(cell);
  expect(cell).toBe('wydm9q');
  expect(distanceM({ lat: south, lng: west }, { lat: south, lng: east })).toBeCloseTo(968, -0.5);
  expect(distanceM({ lat: south, lng: west }, { lat: north, lng: west })).toBeCloseTo(611, -0.5);
});

test('a position lies in its cell, and a step across any border leads to a neighbour that agrees', () => {
  const near = (...centres) =>
    fc
      .tuple(fc.constantFrom(...centres), fc.integer({ min: -9, max: 9 }))
      .map(([centre, steps]) => centre + steps * 0.001373291015625);
  const wrapped = (lng) => ((lng + 540) % 360) - 180;
  fc.assert(
    fc.property(
      near(0, 37.529296875, -33.75, 78.75, 89.9),
      near(0, 180, 126.9140625, -90),
      fc.integer({ min: -1, max: 1 }),
      fc.integer({ min: -1, max: 1 }),
      (lat, east, up, right) => {
        const lng = wrapped(east);
        const cell = cellOf({ lat, lng });
        const bounds = boundsOf(cell);
        expect(
          bounds.south <= lat && lat <= bounds.north && bounds.west <= lng && lng <= bounds.east,
        ).toBe(true);
        const other = cellOf({ lat: lat + up * 0.005, lng: wrapped(lng + right * 0.01) });
        expect(new Set(cellsAround(cell)).size).toBe(9);
        expect(cellsAround(cell)).toContain(other);
        expect(cellsAround(other)).toContain(cell);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([90, -90])('nothing lies beyond latitude %i', (lat) => {
  expect(new Set(cellsAround(cellOf({ lat, lng: 10 }))).size).toBe(6);
});
