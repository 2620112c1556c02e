import * as v from 'valibot';
import { parseTypedNumber } from '../typed-number';
import { WeightKg } from './dog';
import { momentFields } from './moment';

export const WeightFields = v.object({ ...momentFields, weightKg: WeightKg });

export type WeightUnit = 'kg' | 'lb';
const UNITS = {
  kg: { kg: 1, spellings: ['kg', 'kgs', '킬로'] },
  lb: { kg: 0.45359237, spellings: ['lb', 'lbs', '파운드'] },
};

/** Unrounded, so that it reads back as typed. A typed unit wins over the setting. */
export function parseWeightKg(text: string, unit: WeightUnit): number | null {
  if (parseTypedNumber(text) === null) return null;
  const readings = [UNITS[unit], ...Object.values(UNITS)].map(
    ({ kg, spellings }) => (parseTypedNumber(text, spellings) ?? NaN) * kg,
  );
  return readings.find((kg) => !Number.isNaN(kg)) ?? NaN;
}

export const weightIn = (weightKg: number, unit: WeightUnit): number =>
  Math.round((weightKg / UNITS[unit].kg) * 100) / 100;
