import { turnsToNotify } from '@doglife/domain/records/reminder';
import { listReminders, REMINDER_TOPICS } from '@doglife/journal/care/reminders';
import { createQueue } from '@doglife/journal/store/queue';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDogs } from '@/features/dogs/use-dogs';
import { useToday } from '@/i18n/today';
import { type Planned, planNotifications } from '@/platform/notifications';
import { usePreferences } from '@/preferences/preferences';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useSession } from '@/session/session';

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
  const reminders = useReminders();
  const dogs = useDogs();
  const today = useToday();
  const isMuted = usePreferences(({ muted }) => muted.includes('reminders'));
  useEffect(() => {
    if (!reminders || !dogs) return;
    const turns = turnsToNotify(isMuted ? [] : reminders, Date.now(), MAX_PLANNED);
    plan(
      turns.map(({ reminder: { title, dogIds }, at }) => {
        const names = dogs.flatMap(({ id, name }) => (dogIds.includes(id) ? name : [])).join(', ');
        const data = { dogId: dogIds[0] ?? '' };
        return { at: new Date(at), title, body: t('care.dueFor', { names }), data };
      }),
    );
  }, [reminders, dogs, isMuted, today, t]);
  // Only at sign-out: the screens also go when Android ends their activity.
  const { userId } = useJournal();
  useEffect(
    () => () => {
      if (useSession.getState().account?.id !== userId) plan([]);
    },
    [userId],
  );
}
