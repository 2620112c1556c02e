import { noonOf } from '@doglife/domain/local-date';
import { dueAfter } from '@doglife/domain/records/reminder';
import { listReminders, REMINDER_TOPICS } from '@doglife/journal/care/reminders';
import { createQueue } from '@doglife/journal/store/queue';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDogs } from '@/features/dogs/use-dogs';
import { type Planned, planNotifications } from '@/platform/notifications';
import { usePreferences } from '@/preferences/preferences';
import { useJournalQuery } from '@/session/queries';
import { useToday } from '@/i18n/today';

const HOUR = 9;
/** iOS keeps the 64 soonest. */
const MAX_PLANNED = 60;

const inTurn = createQueue();
const plan = (planned: Planned[]) =>
  void inTurn(() => planNotifications(planned)).catch(console.warn);

export const useReminders = () =>
  useJournalQuery(['reminders'], REMINDER_TOPICS, listReminders).data;

/** Keeps the phone's notifications in step with the reminders, also when another member does one. */
export function useReminderNotifications(): void {
  const { t } = useTranslation();
  const [reminders, dogs, today] = [useReminders(), useDogs(), useToday()];
  const isMuted = usePreferences(({ muted }) => muted.includes('reminders'));
  useEffect(() => {
    if (!reminders || !dogs) return;
    const planned = (isMuted ? [] : reminders).flatMap((reminder) => {
      const names = dogs
        .flatMap(({ id, name }) => (reminder.dogIds.includes(id) ? name : []))
        .join(', ');
      const turns: Planned[] = [];
      for (
        let day = reminder.dueOn;
        day && turns.length < MAX_PLANNED;
        day = dueAfter(reminder, day)
      ) {
        const at = new Date(noonOf(day).setHours(HOUR));
        if (+at > Date.now())
          turns.push({
            at,
            title: reminder.title,
            body: t('care.dueFor', { names }),
            data: { dogId: reminder.dogIds[0] ?? '' },
          });
      }
      return turns;
    });
    plan(planned.sort((a, b) => +a.at - +b.at).slice(0, MAX_PLANNED));
  }, [reminders, dogs, isMuted, today, t]);
  // At sign-out.
  useEffect(() => () => plan([]), []);
}
