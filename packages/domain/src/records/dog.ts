import * as v from 'valibot';
import { LocalDate } from '../local-date';
import { PhotoRef } from '../photo';
import { limitedText, requiredLine } from '../text';
import { Id, Instant } from '../values';
import { DogVisibility } from '../visibility';

export const DOG_NAME_MAX = 20;
export const BREED_NAME_MAX = 40;
export const WEIGHT_MAX_KG = 160;

export const WeightKg = v.pipe(
  v.number('not-a-number'),
  v.gtValue(0, 'too-small'),
  v.maxValue(WEIGHT_MAX_KG, 'too-large'),
);

export const DogFields = v.object({
  name: requiredLine(DOG_NAME_MAX),
  /** An id from the breed list, `mixed` or `other`. */
  breed: v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,80}$/, 'required')),
  /** The owner's own words for a mixed or other breed. */
  breedName: limitedText(BREED_NAME_MAX),
  birthDate: v.nullable(LocalDate),
  sex: v.picklist(['m', 'f'], 'required'),
  neutered: v.boolean(),
  weightKg: v.nullable(WeightKg),
  photo: v.nullable(PhotoRef),
  visibility: DogVisibility,
  adoptedOn: v.nullable(LocalDate),
  diedOn: v.nullable(LocalDate),
  /** Set on the private copy that a member gets of a dog they no longer share. */
  copyOf: v.nullable(Id),
  createdAt: Instant,
});
export type DogFields = v.InferOutput<typeof DogFields>;

const LIFE_DATES = ['birthDate', 'adoptedOn', 'diedOn'] as const;

/** The first of a profile's dates that cannot be. */
export function impossibleDateOf(
  dog: Pick<DogFields, (typeof LIFE_DATES)[number]>,
  today: LocalDate,
) {
  for (const field of LIFE_DATES) {
    const date = dog[field];
    if (date && date > today) return { code: 'future-date', field };
    if (date && dog.birthDate && date < dog.birthDate) return { code: 'before-birth', field };
  }
  return null;
}
