import type { OutputOf } from '@doglife/domain/api/endpoint';
import { acceptInvitation, previewInvitation } from '@doglife/domain/api/households';
import { callAndSync } from '@doglife/journal/sync/call-and-sync';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ErrorBanner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { TextField } from '@/ui/text-field';

/** Opened by an invitation's link, or with the link pasted in. */
export function JoinScreen() {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const [code, setCode] = useState(useLocalSearchParams<{ code?: string }>().code ?? '');
  const [invitation, setInvitation] = useState<OutputOf<typeof previewInvitation>>();
  const look = () => action.run(() => journal.api.call(previewInvitation, { code }), setInvitation);
  const lookIfLinked = useEffectEvent(() => void (code && look()));
  useEffect(() => lookIfLinked(), []);
  const join = () =>
    action.run(
      () => callAndSync(journal, acceptInvitation, { code }),
      () => router.dismissTo('/'),
    );
  return (
    <Screen
      title={t('household.joinTitle')}
      footer={
        <Button
          large
          busy={action.isBusy}
          label={t(
            invitation
              ? invitation.isMember
                ? 'common.goHome'
                : 'household.join'
              : 'common.continue',
          )}
          onPress={invitation ? join : look}
        />
      }
    >
      {invitation ? (
        <EmptyState
          drawing="dog"
          title={t(invitation.isMember ? 'household.already' : 'household.invitedBy', {
            name: invitation.nickname ?? '',
          })}
          message={[invitation.dogNames.join(', '), t('household.joinMessage')]
            .filter(Boolean)
            .join('\n\n')}
        >
          <ErrorBanner text={action.error} />
        </EmptyState>
      ) : (
        <TextField
          label={t('household.link')}
          hint={t('household.linkHint')}
          error={action.error}
          value={code}
          onChangeText={setCode}
          onSubmitEditing={look}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </Screen>
  );
}
