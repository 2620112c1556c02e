import { METRES_PER_DEGREE, type Position } from '@doglife/domain/geo/position';
import { sql } from 'kysely';

/** A condition for the places in the box around a circle, across the antimeridian and the poles too. */
export function isNear({ lat, lng }: Position, radiusM: number) {
  const north = radiusM / METRES_PER_DEGREE;
  const east = Math.min(
    180,
    north / Math.cos((Math.min(90, Math.abs(lat) + north) * Math.PI) / 180),
  );
  return sql<boolean>`lat BETWEEN ${lat - north} AND ${lat + north}
    AND (lng BETWEEN ${lng - east} AND ${lng + east} OR lng >= ${lng - east + 360} OR lng <= ${lng + east - 360})`;
}
