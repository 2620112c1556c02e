import * as v from 'valibot';
import { parseTypedNumber } from '../typed-number';
import { WeightKg } from './dog';
import { momentFields } from './moment';

export const WeightFields = v.object({ ...momentFields, weightKg: WeightKg });

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const UNITS = {
  kg: {
    kg: 1,
    spellings: ['kg', 'kgs', 'kilo', 'kilos', 'kilogram', 'kilograms', '킬로', '키로', '킬로그램'],
  },
  g: { kg: 0.001, spellings: ['g', 'gram', 'grams', '그램'] },
  lb: { kg: 0.45359237, spellings: ['lb', 'lbs', 'pound', 'pounds', '파운드'] },
  oz: { kg: 0.45359237 / 16, spellings: ['oz', 'ounce', 'ounces'] },
};
type Unit = keyof typeof UNITS;

const FRACTIONS: Record<string, string> = { '¼': '.25', '½': '.5', '¾': '.75' };

/**
 * Unrounded, so that it reads back as typed. Typed units win over the setting, and may come in two
 * parts, as in "10 lb 4 oz". Null if nothing was typed, and NaN if it is no weight.
 */
export function parseWeightKg(text: string, setting: WeightUnit): number | null {
  const typed = text
    .replace(/\s*([¼½¾])/, (_, fraction: string) => FRACTIONS[fraction] ?? '')
    .normalize('NFKC')
    .trim()
    .toLowerCase();
  const bare = parseTypedNumber(typed);
  if (!Number.isNaN(bare)) return bare && bare * UNITS[setting].kg;

  const [, first = '', second] = /^([\d.,]+\D+)(\d.*)?$/.exec(typed) ?? [];
  const whole = readMeasure(first);
  if (second === undefined) return whole.kg;
  const rest = readMeasure(second);
  return ['kg g', 'lb oz'].includes(`${whole.unit} ${rest.unit}`) ? whole.kg + rest.kg : NaN;
}

function readMeasure(text: string): { unit?: Unit; kg: number } {
  const typed = text.replace(/[\s.,]+$/, '');
  for (const unit of Object.keys(UNITS) as Unit[]) {
    // No scale for dogs shows thousandths of a gram, so "1,200 g" is twelve hundred.
    const digits = unit === 'g' ? typed.replace(/[.,](?=\d{3})/, '') : typed;
    const amount = parseTypedNumber(digits, UNITS[unit].spellings) ?? NaN;
    if (!Number.isNaN(amount) && /\D$/.test(typed)) return { unit, kg: amount * UNITS[unit].kg };
  }
  return { kg: NaN };
}

/** As it was typed, if that was in this unit. A converted weight has two decimals. */
export function weightIn(weightKg: number, unit: WeightUnit): number {
  const exact = weightKg / UNITS[unit].kg;
  const asTyped = +exact.toFixed(4);
  return Math.abs(exact - asTyped) < 1e-11 ? asTyped : +exact.toFixed(2);
}
