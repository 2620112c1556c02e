import { formatDistance, type WalkTotals } from '@doglife/domain/walks/rules';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/preferences/preferences';

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');

/** As a stopwatch shows it. */
export function clock(seconds: number): string {
  const rest = `${twoDigits((seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
  return seconds < 3600 ? rest : `${Math.floor(seconds / 3600)}:${rest}`;
}

export function useWalkFormat() {
  const { t } = useTranslation();
  const unit = usePreferences((preferences) => preferences.distanceUnit);
  const distance = (metres: number) => t(`walks.${unit}`, { value: formatDistance(metres, unit) });
  /** Rounded down, so that "10 min" always earns its footprint. */
  const duration = (seconds: number) => {
    const hours = Math.floor(seconds / 3600);
    const minutes = Math.floor(seconds / 60) % 60;
    return t(hours > 0 ? 'walks.hours' : 'walks.minutes', { hours, minutes });
  };
  return {
    distance,
    totals: (walk: WalkTotals) => `${distance(walk.distanceM)} · ${duration(walk.activeSeconds)}`,
  };
}
