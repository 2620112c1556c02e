import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AlertsButton } from '@/features/alerts/alerts-button';
import { RestoreOffer } from '@/features/backup/restore-offer';
import { DogSwitcher } from '@/features/dogs/dog-picker';
import { addDog, NoDogs } from '@/features/dogs/no-dogs';
import { useDogs, useSelectedDog } from '@/features/dogs/use-dogs';
import { LossNotice } from '@/features/household/loss-notice';
import { isInvited } from '@/features/shell/use-kept-link';
import { SyncNotices } from '@/features/sync/sync-notices';
import { useSession } from '@/session/session';
import { IconButton } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { SPACE } from '@/ui/tokens';
import { Timeline } from './timeline';

export function HomeScreen() {
  const { t } = useTranslation();
  const dogs = useDogs();
  const dog = useSelectedDog();
  const isNew = useSession((session) => session.isNew);
  useEffect(() => {
    if (!isNew) return;
    useSession.setState({ isNew: false });
    if (!isInvited()) router.push('/dogs/new?first=1');
  }, [isNew]);

  const chips = dog && (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ paddingLeft: SPACE.s, gap: SPACE.xs }}
    >
      <DogSwitcher dogs={dogs ?? []} shown={dog} />
      <IconButton icon="add" colour="inkSoft" label={t('dogs.add')} onPress={addDog} />
    </ScrollView>
  );
  return (
    <Screen
      isTab
      hasList
      title={dogs?.length === 0 ? t('common.appName') : undefined}
      left={chips ?? null}
      right={
        <>
          <AlertsButton />
          <IconButton
            icon="settings"
            colour="inkSoft"
            label={t('account.settings')}
            onPress={() => router.push('/settings')}
          />
        </>
      }
      notice={
        <>
          <SyncNotices />
          <LossNotice />
          <RestoreOffer />
        </>
      }
    >
      {dog ? <Timeline dog={dog} /> : dogs && <NoDogs />}
    </Screen>
  );
}
