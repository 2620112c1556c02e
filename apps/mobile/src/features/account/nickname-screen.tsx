import { NICKNAME_MAX } from '@doglife/domain/account';
import { setNickname } from '@doglife/journal/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '@/session/journal-provider';
import { useSession } from '@/session/session';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';

export function NicknameScreen() {
  const { t } = useTranslation();
  const journal = useJournal();
  const [before] = useState(useSession.getState().account?.nickname);
  const [name, setName] = useState(before ?? '');
  const action = useAction();
  const save = () =>
    action.run(
      () => setNickname(journal, name),
      before ? goBack : () => useSession.setState({ isNew: true }),
    );
  return (
    <Screen
      left={before ? undefined : null}
      footer={<Button large label={t(before ? 'common.save' : 'common.continue')} onPress={save} />}
    >
      <Text variant="display" role="heading">
        {t('account.nicknameTitle')}
      </Text>
      <TextField
        autoFocus
        label={t('account.nickname')}
        hint={t('account.nicknameHint')}
        limit={NICKNAME_MAX}
        error={action.error}
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
        autoComplete="nickname"
        enterKeyHint="done"
      />
    </Screen>
  );
}
