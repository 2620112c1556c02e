import { Code, Email, requestCode } from '@doglife/domain/api/auth';
import { fail } from '@doglife/domain/result';
import { callServer } from '@doglife/journal/api/client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { server } from '@/platform/server';
import { languageOf, usePreferences } from '@/preferences/preferences';
import { useSession } from '@/session/session';
import { signIn } from '@/session/sign-in';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

async function sendCode(email: string) {
  if (!v.is(Email, email)) return fail({ code: 'invalid-email' });
  return callServer(server, requestCode, {
    email,
    language: languageOf(usePreferences.getState()),
  });
}

export function SignInScreen({ onSignedIn }: { onSignedIn?: () => void }) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(useSession.getState().account?.email ?? '');
  const [isSent, setSent] = useState(false);
  const action = useAction();
  const send = () =>
    action.run(
      () => sendCode(email),
      () => setSent(true),
    );

  if (isSent)
    return (
      <CodeStep
        email={email.trim()}
        onSignedIn={onSignedIn}
        onOtherAddress={() => setSent(false)}
      />
    );
  return (
    <Screen
      footer={<Button large label={t('account.sendCode')} busy={action.isBusy} onPress={send} />}
    >
      <Text variant="display" role="heading">
        {t('account.emailTitle')}
      </Text>
      <TextField
        autoFocus
        label={t('account.email')}
        hint={t('account.emailMessage')}
        error={action.error}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={send}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
    </Screen>
  );
}

function CodeStep({
  email,
  onSignedIn,
  onOtherAddress,
}: {
  email: string;
  onSignedIn?: () => void;
  onOtherAddress: () => void;
}) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const [isResent, setResent] = useState(false);
  const action = useAction();
  const submit = () =>
    action.run(
      async () => (v.is(Code, code) ? signIn(email, code) : fail({ code: 'invalid-code' })),
      onSignedIn,
    );
  const resend = () =>
    action.run(
      () => sendCode(email),
      () => {
        setCode('');
        setResent(true);
      },
    );
  return (
    <Screen
      footer={<Button large label={t('account.signIn')} busy={action.isBusy} onPress={submit} />}
    >
      <Text variant="display" role="heading">
        {t('account.codeTitle')}
      </Text>
      <Text colour="inkSoft">{t('account.codeMessage', { email })}</Text>
      <TextField
        autoFocus
        label={t('account.code')}
        hint={isResent ? t('account.resent') : undefined}
        error={action.error}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={{ fontSize: 28, letterSpacing: 8, textAlign: 'center' }}
      />
      <Button look="secondary" label={t('account.resend')} onPress={resend} />
      <Button look="plain" label={t('account.otherEmail')} onPress={onOtherAddress} />
    </Screen>
  );
}
