import * as v from 'valibot';
import { addDays, addMonths, daysBetween, LocalDate, monthsBetween, noonOf } from '../local-date';
import { requiredLine } from '../text';
import { Id, wholeNumber } from '../values';
import { momentFields } from './moment';

export const REMINDER_TITLE_MAX = 40;
export const RepeatUnit = v.picklist(['days', 'weeks', 'months', 'years']);

/** `date` is the day on which it is first due. */
export const ReminderFields = v.object({
  ...momentFields,
  title: requiredLine(REMINDER_TITLE_MAX),
  every: v.nullable(v.object({ count: wholeNumber(1, 365), unit: RepeatUnit })),
});
export type ReminderFields = v.InferOutput<typeof ReminderFields>;

/** A record of its own, so that any member can tick off another's reminder. */
export const DoneFields = v.object({
  ...momentFields,
  reminderId: Id,
  /** The reminder's first day at the time. Giving it another starts it afresh. */
  since: LocalDate,
  dueOn: LocalDate,
});

type Schedule = Pick<ReminderFields, 'date' | 'every'>;

/** The first due day after `day`. Each is counted from the first, so the 31st stays the 31st. */
export function dueAfter({ date, every }: Schedule, day: LocalDate | null): LocalDate | null {
  if (day === null || day < date) return date;
  if (!every) return null;
  const step = every.count * { days: 1, weeks: 7, months: 1, years: 12 }[every.unit];
  const [between, add] =
    every.unit === 'days' || every.unit === 'weeks'
      ? [daysBetween, addDays]
      : [monthsBetween, addMonths];
  return add(date, (Math.floor(between(date, day) / step) + 1) * step);
}

const NOTIFIED_HOUR = 9;

/**
 * When to notify, soonest first. Where there is not room for all, each reminder's next turn comes
 * before another's later ones, so that a daily tablet never crowds out a yearly vaccine.
 */
export function turnsToNotify<Reminder extends Schedule & { dueOn: LocalDate | null }>(
  reminders: Reminder[],
  now: number,
  room: number,
): { reminder: Reminder; at: number }[] {
  return reminders
    .flatMap((reminder) => {
      const times: number[] = [];
      for (let day = reminder.dueOn; day && times.length < room; day = dueAfter(reminder, day)) {
        const at = noonOf(day).setHours(NOTIFIED_HOUR);
        if (at > now) times.push(at);
      }
      return times.map((at, turn) => ({ reminder, at, isLater: turn > 0 }));
    })
    .sort((a, b) => +a.isLater - +b.isLater || a.at - b.at)
    .slice(0, room)
    .sort((a, b) => a.at - b.at);
}
