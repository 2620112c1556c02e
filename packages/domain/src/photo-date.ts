import { addDays, isLocalDate, type LocalDate } from './local-date';

export interface Taken {
  date: LocalDate;
  /** Seconds since that day's midnight. */
  seconds: number;
}

/**
 * EXIF's date and time, as the camera's clock had them: no zone is applied, so 23:00 stays on its
 * day. A clock that was never set, or one in the future, gives no date.
 */
export function takenFromExif(text: unknown, today: LocalDate): Taken | null {
  const [, year, month, day, hour = 0, minute = 0, second = 0] =
    /^(\d{4})[:/.-](\d\d)[:/.-](\d\d)(?:[ T](\d\d):(\d\d)(?::(\d\d))?)?/.exec(
      String(text).trim(),
    ) ?? [];
  const date = `${year}-${month}-${day}`;
  const isUnset = ['1970-01-01', '1980-01-01', '2000-01-01'].includes(date);
  if (!isLocalDate(date) || isUnset || date > addDays(today, 1)) return null;
  return { date, seconds: +hour * 3600 + +minute * 60 + +second };
}
