import * as v from 'valibot';

const DAY_MS = 86_400_000;

/** A day on the writer's own calendar, `YYYY-MM-DD`. It is never read as an instant. */
export const LocalDate = v.pipe(v.string(), v.check(isLocalDate, 'invalid-date'));
export type LocalDate = string;

export function isLocalDate(text: string): boolean {
  return (
    /^(19|2\d)\d\d-(0[1-9]|1[012])-\d\d$/.test(text) &&
    new Date(dayNumber(text) * DAY_MS).getUTCDate() === +text.slice(8)
  );
}

export function dateParts(date: LocalDate): { year: number; month: number; day: number } {
  return { year: +date.slice(0, 4), month: +date.slice(5, 7), day: +date.slice(8, 10) };
}

/** The day that this device's calendar shows at an instant. */
export function localDateAt(instant: number): LocalDate {
  const at = new Date(instant);
  return fromDayNumber(Date.UTC(at.getFullYear(), at.getMonth(), at.getDate()) / DAY_MS);
}

/** The time that this device's clock shows at an instant, `HH:MM`. */
export const localTimeAt = (instant: number): string =>
  new Date(instant).toTimeString().slice(0, 5);

/** When this device's clock shows `HH:MM` on that day. */
export function instantOf(date: LocalDate, time: string): number {
  const { year, month, day } = dateParts(date);
  return new Date(year, month - 1, day, +time.slice(0, 2), +time.slice(3, 5)).getTime();
}

/** Noon of that day in this device's zone, for date pickers and formatters. */
export const noonOf = (date: LocalDate): Date => new Date(instantOf(date, '12:00'));

export const addDays = (date: LocalDate, days: number): LocalDate =>
  fromDayNumber(dayNumber(date) + days);

/** A day that the month lacks becomes its last. */
export function addMonths(date: LocalDate, months: number): LocalDate {
  const { year, month, day } = dateParts(date);
  const lastDay = Date.UTC(year, month + months, 0);
  return fromDayNumber(Math.min(Date.UTC(year, month - 1 + months, day), lastDay) / DAY_MS);
}

export const firstOfMonth = (date: LocalDate): LocalDate => `${date.slice(0, 8)}01`;

/** How many years ago `date` was, if `today` is its anniversary; otherwise 0. */
export function anniversaryOf(date: LocalDate, today: LocalDate): number {
  const years = dateParts(today).year - dateParts(date).year;
  return years > 0 && addMonths(date, years * 12) === today ? years : 0;
}

export const daysBetween = (from: LocalDate, to: LocalDate): number =>
  dayNumber(to) - dayNumber(from);

/** Whole months lived. A birthday that a short month lacks falls on that month's last day. */
export function monthsBetween(from: LocalDate, to: LocalDate): number {
  const start = dateParts(from);
  const end = dateParts(to);
  const endsMonth = dateParts(addDays(to, 1)).day === 1;
  const months = (end.year - start.year) * 12 + end.month - start.month;
  return end.day >= start.day || endsMonth ? months : months - 1;
}

function dayNumber(date: LocalDate): number {
  const { year, month, day } = dateParts(date);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

function fromDayNumber(days: number): LocalDate {
  return new Date(days * DAY_MS).toISOString().slice(0, 10);
}
