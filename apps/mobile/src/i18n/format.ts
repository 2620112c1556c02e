import { daysBetween, type LocalDate, monthsBetween, noonOf } from '@doglife/domain/local-date';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from './today';

const formatters = new Map<string, Intl.DateTimeFormat>();

function createFormat(t: TFunction, language: string, today: LocalDate) {
  /** A formatter is slow to make and keeps the zone it was made in, so it is kept per offset. */
  const format = (at: Date, options: Intl.DateTimeFormatOptions) => {
    const key = JSON.stringify([language, at.getTimezoneOffset(), options]);
    const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(language, options);
    formatters.set(key, formatter);
    return formatter.format(at);
  };
  const date = (day: LocalDate) =>
    format(noonOf(day), { year: 'numeric', month: 'long', day: 'numeric' });
  const inMonths = (months: number) =>
    [
      months >= 12 && t('common.years', { count: Math.floor(months / 12) }),
      months % 12 > 0 && t('common.months', { count: months % 12 }),
    ]
      .filter(Boolean)
      .join(' ');
  return {
    date,
    months: inMonths,
    month: (day: LocalDate) => format(noonOf(day), { year: 'numeric', month: 'long' }),
    monthName: (day: LocalDate) => format(noonOf(day), { month: 'short' }),
    bytes: (bytes: number) =>
      bytes < 1e9 ? `${Math.ceil(bytes / 1e6)} MB` : `${(bytes / 1e9).toFixed(1)} GB`,
    shortDate: (day: LocalDate) => format(noonOf(day), { month: 'numeric', day: 'numeric' }),
    weekday: (day: LocalDate) => format(noonOf(day), { weekday: 'narrow' }),
    weekdayName: (day: LocalDate) => format(noonOf(day), { weekday: 'long' }),
    time: (instant: number) => format(new Date(instant), { hour: 'numeric', minute: '2-digit' }),

    /** A day as one would say it: today, yesterday, and the year only if it is another. */
    day(day: LocalDate, length: 'long' | 'short' = 'long'): string {
      const ago = daysBetween(day, today);
      if (ago === 0 || ago === 1) return t(ago === 0 ? 'common.today' : 'common.yesterday');
      if (day.slice(0, 4) !== today.slice(0, 4)) return date(day);
      return format(noonOf(day), { weekday: length, month: length, day: 'numeric' });
    },

    /** A dog's age on a day. It stops when she dies, and is empty before she was born. */
    age(
      { birthDate, diedOn }: { birthDate: LocalDate | null; diedOn: LocalDate | null },
      day = today,
    ): string {
      const on = diedOn && diedOn < day ? diedOn : day;
      if (!birthDate || on < birthDate) return '';
      const days = daysBetween(birthDate, on);
      const months = monthsBetween(birthDate, on);
      if (months < 3)
        return days < 14
          ? t('common.days', { count: days })
          : t('common.weeks', { count: Math.floor(days / 7) });
      return inMonths(months);
    },
  };
}

export function useFormat() {
  const { t, i18n } = useTranslation();
  const today = useToday();
  return useMemo(() => createFormat(t, i18n.language, today), [t, i18n.language, today]);
}
