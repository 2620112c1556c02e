import { addDays, isLocalDate, type LocalDate } from './local-date';

export interface Taken {
  date: LocalDate;
  /** Seconds since that day's midnight. */
  seconds: number;
}

/** The best first. `DateTime` and XMP's `CreateDate` are left out, since an editor sets them. */
export const TAKEN_TAGS = ['DateTimeOriginal', 'DateCreated', 'DateTimeDigitized'];

const DATE_AND_TIME =
  /^(\d{4})[:/.-] ?(\d\d?)[:/.-] ?(\d\d?)(?:[ T:]+(\d\d?): ?(\d\d?)(?:: ?(\d\d?))?)?/;

/** Where clocks start. The Unix epoch falls on the day before, west of Greenwich. */
const UNSET_DAYS = ['1904-01-01', '1969-12-31', '1970-01-01', '1980-01-01', '2000-01-01'];

/**
 * When a photo was taken, from the values of its `TAKEN_TAGS`, as the camera's clock had it: no zone
 * is applied, so 23:00 stays on its day. A clock that was never set, or is in the future, gives none.
 */
export function takenFromTags(values: unknown[], today: LocalDate): Taken | null {
  // A camera in a zone ahead of this one is on tomorrow already.
  const latest = addDays(today, 1);
  return (
    values.map(parse).find((taken) => taken && !isUnset(taken) && taken.date <= latest) ?? null
  );
}

function parse(value: unknown): Taken | null {
  const [, year, month = '', day = '', hour = 12, minute = 0, second = 0] =
    DATE_AND_TIME.exec(String(value).trim()) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // Some phones write the first hour of a day as 24.
  return isLocalDate(date) ? { date, seconds: (+hour % 24) * 3600 + +minute * 60 + +second } : null;
}

/** A reset camera starts at some New Year, and many Android phones stamp one noon of 2002 on everything. */
const isUnset = ({ date, seconds }: Taken) =>
  UNSET_DAYS.includes(date) ||
  (date.endsWith('-01-01') && seconds === 0) ||
  (date === '2002-12-08' && seconds === 12 * 3600);
