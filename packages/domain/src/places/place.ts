import { distance as editDistance } from 'fastest-levenshtein';
import * as v from 'valibot';
import { distanceM, type Position } from '../geo/position';
import { photoList } from '../photo';
import { foldForSearch, limitedText, requiredLine } from '../text';

export const PLACE_NAME_MAX = 80;
export const ADDRESS_MAX = 200;
export const SAME_PLACE_M = 30;

/** The heaviest dog of each size. */
export const SIZE_KG = { small: 10, medium: 25, any: Infinity };

export const Category = v.picklist(
  ['cafe', 'restaurant', 'park', 'lodging', 'vet', 'other'],
  'required',
);
export type Category = v.InferOutput<typeof Category>;

const degrees = (limit: number) =>
  v.pipe(v.number('no-point'), v.minValue(-limit, 'no-point'), v.maxValue(limit, 'no-point'));

/** A rule that is null is unknown. */
export const PlaceFields = v.object({
  name: requiredLine(PLACE_NAME_MAX),
  category: Category,
  lat: degrees(90),
  lng: degrees(180),
  address: limitedText(ADDRESS_MAX),
  sizeLimit: v.nullable(v.picklist(['any', 'small', 'medium'])),
  /** Where a source gives the limit as a weight. It then decides, and not the size. */
  maxWeightKg: v.nullable(v.pipe(v.number(), v.minValue(0), v.maxValue(200))),
  indoorAllowed: v.nullable(v.boolean()),
  leashRequired: v.nullable(v.boolean()),
  photos: photoList(1),
});
export type PlaceFields = v.InferOutput<typeof PlaceFields>;

export const UNKNOWN_RULES = {
  sizeLimit: null,
  maxWeightKg: null,
  indoorAllowed: null,
  leashRequired: null,
};

/** Null where the place's limit, or a weight that matters, is not known. */
export function fitsDogs(
  { sizeLimit, maxWeightKg }: Pick<PlaceFields, 'sizeLimit' | 'maxWeightKg'>,
  weightsKg: (number | null)[],
): boolean | null {
  const limitKg = maxWeightKg ?? (sizeLimit && SIZE_KG[sizeLimit]);
  if (limitKg === null) return null;
  if (weightsKg.some((kg) => kg !== null && kg > limitKg)) return false;
  return limitKg === Infinity || !weightsKg.includes(null) ? true : null;
}

const bare = (name: string) => foldForSearch(name).replace(/[^\p{L}\p{N}]/gu, '') || name;

/** Within 30 m, with names that are equal, one within the other, or a letter in four apart. */
export function isSamePlace(
  a: Position & { name: string },
  b: Position & { name: string },
): boolean {
  if (distanceM(a, b) > SAME_PLACE_M) return false;
  const one = bare(a.name);
  const other = bare(b.name);
  return (
    one.includes(other) ||
    other.includes(one) ||
    editDistance(one, other) * 4 <= Math.max(one.length, other.length)
  );
}
