/**
 * A measure as people type it: "4.5", "4,5", "４.５" or "4.5 kg", given the unit's spellings. Null
 * if nothing was typed, and NaN if it is not such a number.
 */
export function parseTypedNumber(text: string, units: string[] = []): number | null {
  const typed = text.normalize('NFKC').trim().toLowerCase();
  if (typed === '') return null;
  const [, digits = '', unit = ''] = /^(\d+[.,]?\d*|[.,]\d+)\s*(.*)$/.exec(typed) ?? [];
  return digits && (unit === '' || units.includes(unit)) ? Number(digits.replace(',', '.')) : NaN;
}
