import { AlertTarget, registerPushToken } from '@doglife/domain/api/alerts';
import { Id } from '@doglife/domain/values';
import type { Journal } from '@doglife/journal/journal';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { openDog } from '@/features/neighbours/dog-card';
import { onNotificationTap, pushToken } from '@/platform/notifications';
import { languageOf, usePreferences } from '@/preferences/preferences';
import { useJournal } from '@/session/journal-provider';
import { useSyncStatus } from '@/session/queries';

export function openAlert({ type, id }: AlertTarget): void {
  if (type === 'request') router.push('/friends');
  else if (type === 'comment') router.push(`/posts/${id}`);
  else openDog(id);
}

/** Nothing waits for this: getting a token needs the network, and the list of alerts is the truth. */
function register(journal: Journal, ask: boolean) {
  const language = languageOf(usePreferences.getState());
  const muted = usePreferences
    .getState()
    .muted.filter((kind) => kind === 'friends' || kind === 'comments');
  pushToken(ask)
    .then((token) =>
      token ? journal.api.call(registerPushToken, { token, language, muted }) : null,
    )
    .catch(() => undefined);
}

/** Asks for permission, at a moment when the owner can see what it is for. */
export const offerPush = (journal: Journal): void => register(journal, true);

/** Keeps this device registered, and opens what a tapped notification is about, also at a cold start. */
export function usePush(): void {
  const journal = useJournal();
  const { language } = useTranslation().i18n;
  const muted = usePreferences((preferences) => preferences.muted);
  const isReachable = useSyncStatus()?.problem === null;
  useEffect(() => {
    if (isReachable) register(journal, false);
  }, [journal, language, muted, isReachable]);
  useEffect(
    () =>
      onNotificationTap((data) => {
        if (v.is(AlertTarget, data)) openAlert(data);
        else if (v.is(v.object({ dogId: Id }), data)) router.push(`/dogs/${data.dogId}/care`);
        // From a screen above the tabs, `navigate` would open them a second time.
        else if (router.canDismiss()) router.dismissTo('/walk');
        else router.navigate('/walk');
      }),
    [],
  );
}
