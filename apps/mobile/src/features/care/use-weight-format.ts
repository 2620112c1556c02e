import { weightIn } from '@doglife/domain/records/weight';
import { usePreferences } from '@/preferences/preferences';

export function useWeightFormat() {
  const unit = usePreferences((preferences) => preferences.weightUnit);
  const typed = (kg: number | null) => (kg === null ? '' : String(weightIn(kg, unit)));
  return { unit, typed, weight: (kg: number) => `${typed(kg)} ${unit}` };
}
