export interface Position {
  lat: number;
  lng: number;
}

/** Metres east and north. */
export interface Offset {
  x: number;
  y: number;
}

export const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

/** On a flat map around the two points, the short way round. True to 0.1% within 100 km. */
export function offsetM(from: Position, to: Position): Offset {
  const east = ((to.lng - from.lng + 540) % 360) - 180;
  const narrowing = Math.cos(((from.lat + to.lat) * Math.PI) / 360);
  return { x: east * narrowing * METRES_PER_DEGREE, y: (to.lat - from.lat) * METRES_PER_DEGREE };
}

export const lengthM = ({ x, y }: Offset): number => Math.hypot(x, y);

export const distanceM = (from: Position, to: Position): number => lengthM(offsetM(from, to));

export const isPosition = ({ lat, lng }: Position): boolean =>
  Math.abs(lat) <= 90 && Math.abs(lng) <= 180;

/** In radians, from 0 for the same heading to π for the opposite one. */
export const angleBetween = (a: Offset, b: Offset): number =>
  Math.abs(Math.atan2(a.x * b.y - a.y * b.x, a.x * b.x + a.y * b.y));
