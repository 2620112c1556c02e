import { getStorage } from '@doglife/domain/api/account';
import { useTranslation } from 'react-i18next';
import { NotificationSettings } from '@/features/alerts/notification-settings';
import { useFormat } from '@/i18n/format';
import { hasNotifications } from '@/platform/notifications';
import { type Preferences, usePreferences } from '@/preferences/preferences';
import { useOpenAccount } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useRemote } from '@/session/remote';
import { Choice } from '@/ui/chip';
import { Card } from '@/ui/layout';
import { Section } from '@/ui/section';

const set = (change: Partial<Preferences>) => void usePreferences.setState(change);

export function DeviceSettings() {
  const { t } = useTranslation();
  const { language, theme, distanceUnit, weightUnit } = usePreferences();

  return (
    <>
      <Card padded gap="l">
        <Choice
          label={t('account.language')}
          options={['system', 'en', 'ko'] as const}
          labelOf={(option) => t(`account.language-${option}`)}
          value={language}
          onChange={(language) => set({ language })}
        />
        <Choice
          label={t('account.theme')}
          options={['system', 'light', 'dark'] as const}
          labelOf={(option) => t(`account.theme-${option}`)}
          value={theme}
          onChange={(theme) => set({ theme })}
        />
        <Choice
          label={t('walks.units')}
          options={['km', 'mi'] as const}
          labelOf={(unit) => t(`walks.units-${unit}`)}
          value={distanceUnit}
          onChange={(distanceUnit) => set({ distanceUnit })}
        />
        <Choice
          label={t('care.weight')}
          options={['kg', 'lb'] as const}
          labelOf={(unit) => t(`care.units-${unit}`)}
          value={weightUnit}
          onChange={(weightUnit) => set({ weightUnit })}
        />
      </Card>
      {hasNotifications && <NotificationSettings />}
      <Storage />
    </>
  );
}

function Storage() {
  const { t } = useTranslation();
  const { photos } = useOpenAccount();
  const { bytes } = useFormat();
  const { data: here } = useJournalQuery(['storage'], ['entry'], () => photos.usedBytes());
  const { data: there } = useRemote(['storage'], ({ api }) => api.call(getStorage, {}));
  const lines = [
    here !== undefined && t('backup.usedHere', { used: bytes(here) }),
    there &&
      t('backup.usedThere', { used: bytes(there.usedBytes), quota: bytes(there.quotaBytes) }),
  ];
  return <Section title={t('backup.storage')} message={lines.filter(Boolean).join('\n')} />;
}
