import geohash from 'ngeohash';
import * as v from 'valibot';
import type { Position } from './position';

const CELL_LENGTH = 6;

/** An area of about 1 km: a six-character geohash. It is all that the server learns of a position. */
export const Cell = v.pipe(v.string(), v.regex(/^[0-9b-hjkmnp-z]{6}$/, 'invalid-cell'));

export const cellOf = ({ lat, lng }: Position): string => geohash.encode(lat, lng, CELL_LENGTH);

export function boundsOf(cell: string) {
  const [south, west, north, east] = geohash.decode_bbox(cell);
  return { south, west, north, east };
}

/** A cell and those that touch it, across the antimeridian too: nine, or six beside a pole. */
export function cellsAround(cell: string): string[] {
  const { south, west, north, east } = boundsOf(cell);
  return [-0.5, 0.5, 1.5].flatMap((row) => {
    const lat = south + row * (north - south);
    const cellAt = (column: number) =>
      cellOf({ lat, lng: ((west + column * (east - west) + 540) % 360) - 180 });
    return Math.abs(lat) < 90 ? [-0.5, 0.5, 1.5].map(cellAt) : [];
  });
}
