import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/preferences/preferences';
import { useSession } from '@/session/session';
import { signOut } from '@/session/sign-in';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/chip';
import { Screen } from '@/ui/screen';
import { SelectField } from '@/ui/select-field';
import { Confirm } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { VisibilityChoice } from '@/features/neighbours/opt-in';

export function SettingsScreen() {
  const { t } = useTranslation();
  const account = useSession((session) => session.account);
  const preferences = usePreferences();
  const [isAsking, setAsking] = useState(false);
  return (
    <Screen title={t('account.settings')}>
      <SelectField
        label={t('account.nickname')}
        value={account?.nickname ?? null}
        placeholder={t('common.notSet')}
        onPress={() => router.push('/nickname')}
      />
      <VisibilityChoice />
      <Button
        look="secondary"
        icon="block"
        label={t('neighbours.blocked')}
        onPress={() => router.push('/friends/blocked')}
      />
      <Choice
        label={t('account.language')}
        options={['system', 'en', 'ko'] as const}
        labelOf={(language) => t(`account.language-${language}`)}
        value={preferences.language}
        onChange={(language) => usePreferences.setState({ language })}
      />
      <Choice
        label={t('account.theme')}
        options={['system', 'light', 'dark'] as const}
        labelOf={(theme) => t(`account.theme-${theme}`)}
        value={preferences.theme}
        onChange={(theme) => usePreferences.setState({ theme })}
      />
      <Choice
        label={t('walks.units')}
        options={['km', 'mi'] as const}
        labelOf={(unit) => t(`walks.units-${unit}`)}
        value={preferences.distanceUnit}
        onChange={(distanceUnit) => usePreferences.setState({ distanceUnit })}
      />
      <Button look="plain" label={t('community.about')} onPress={() => router.push('/privacy')} />
      <Text variant="caption" colour="inkSoft">
        {t('account.signedInAs', { email: account?.email })}
      </Text>
      <Button look="secondary" label={t('account.signOut')} onPress={() => setAsking(true)} />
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
