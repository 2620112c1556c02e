import { type Href, router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackupStatus } from '@/features/backup/use-backup-status';
import { VisibilityChoice } from '@/features/neighbours/opt-in';
import { cloud } from '@/platform/icloud';
import { useSession } from '@/session/session';
import { signOut } from '@/session/sign-in';
import { Button } from '@/ui/button';
import { Icon, type IconName } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { ListRow, RowGroup } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Confirm } from '@/ui/sheet';
import { DeviceSettings } from './device-settings';
import { EraseButton } from './erase-button';

const link = (icon: IconName, title: string, href: Href, detail?: string) => (
  <ListRow
    title={title}
    detail={detail}
    leading={<Icon name={icon} colour="accent" />}
    onPress={() => router.push(href)}
  />
);

export function SettingsScreen() {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  const backup = useBackupStatus();
  const [isAsking, setAsking] = useState(false);
  return (
    <Screen title={t('account.settings')}>
      <RowGroup>
        {link('edit', t('account.nickname'), '/nickname', account?.nickname ?? undefined)}
        {link('household', t('household.title'), '/household')}
        {link(
          'backup',
          t('backup.title'),
          '/backup',
          cloud ? (backup.problem ?? backup.summary) : undefined,
        )}
        {link('album', t('story.import'), '/import')}
        {link('block', t('neighbours.blocked'), '/friends/blocked')}
        {link('private', t('community.about'), '/privacy')}
      </RowGroup>
      <Card padded>
        <VisibilityChoice />
      </Card>
      <DeviceSettings />
      <Section
        title={t('backup.account')}
        message={t('account.signedInAs', { email: account?.email })}
      >
        <Button look="secondary" label={t('account.signOut')} onPress={() => setAsking(true)} />
        <EraseButton />
        <Button
          look="danger"
          label={t('backup.deleteAccount')}
          onPress={() => router.push('/delete-account')}
        />
      </Section>
      {isAsking && (
        <Confirm
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          action={t('account.signOut')}
          onClose={() => setAsking(false)}
          onConfirm={() => void signOut().catch(console.warn)}
        />
      )}
    </Screen>
  );
}
