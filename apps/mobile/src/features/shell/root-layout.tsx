import './use-kept-link';
import '@/i18n/i18n';
import { Stack } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { followSignIn } from '@/features/walks/recording';
import { followToday } from '@/i18n/today';
import { claimDevice } from '@/platform/launch';
import { watchNetwork } from '@/platform/network';
import { finishErasures } from '@/session/erase';
import { useSession } from '@/session/session';
import { finishSignOuts } from '@/session/sign-in';
import { EmptyState } from '@/ui/empty-state';
import { Themed, useStackOptions } from './themed';

export function RootLayout() {
  return (
    <Themed>
      <OnlyCopy>
        <Routes />
      </OnlyCopy>
    </Themed>
  );
}

function Routes() {
  const isSignedIn = useSession(({ account }) => !!account);
  useEffect(() => {
    const finish = () => void finishSignOuts().catch(console.warn);
    finish();
    finishErasures().catch(console.error);
    return watchNetwork(finish);
  }, []);
  useEffect(followSignIn, []);
  useEffect(followToday, []);
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(journal)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

function OnlyCopy({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [state, setState] = useState<'starting' | 'waiting' | 'ready' | Error>('starting');
  useEffect(() => {
    claimDevice(() => setState('waiting'))
      // The other copy may have signed in or out meanwhile.
      .then(() => useSession.persist.rehydrate())
      .then(() => setState('ready'), setState);
  }, []);
  if (state instanceof Error) throw state;
  if (state === 'waiting')
    return (
      <EmptyState
        drawing="dog"
        title={t('common.otherTabTitle')}
        message={t('common.otherTabMessage')}
      />
    );
  return state === 'ready' && children;
}
