import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { areNotificationsAllowed, turnOnNotifications } from '@/platform/notifications';
import { usePreferences } from '@/preferences/preferences';
import { useJournal } from '@/session/journal-provider';
import { Banner } from '@/ui/notice';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { useWhenShown } from '@/ui/use-when-shown';
import { offerPush } from './use-push';

/** A switch for each kind, and the way to the permission without which none of them is heard. */
export function NotificationSettings() {
  const { t } = useTranslation();
  const journal = useJournal();
  const muted = usePreferences((preferences) => preferences.muted);
  const [isAllowed, setAllowed] = useState(true);
  const read = useCallback(() => {
    areNotificationsAllowed().then((answer) => {
      setAllowed(answer);
      // A phone that had refused has no push token yet.
      if (answer && !isAllowed) offerPush(journal);
    }, console.warn);
  }, [journal, isAllowed]);
  useWhenShown(read);
  return (
    <Section title={t('backup.notifications')}>
      {!isAllowed && (
        <Banner
          icon="alerts"
          text={t('backup.notificationsSilent')}
          action={{
            label: t('backup.allowNotifications'),
            onPress: () => void turnOnNotifications().then(read, console.warn),
          }}
        />
      )}
      {(['friends', 'comments', 'reminders', 'walk'] as const).map((kind) => (
        <SwitchRow
          key={kind}
          label={t(`backup.notify-${kind}`)}
          value={!muted.includes(kind)}
          onChange={(isOn) =>
            usePreferences.setState({
              muted: isOn ? muted.filter((other) => other !== kind) : [...muted, kind],
            })
          }
        />
      ))}
    </Section>
  );
}
