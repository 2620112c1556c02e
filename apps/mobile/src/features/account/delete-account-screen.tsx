import { deleteAccount } from '@doglife/domain/api/account';
import { fail } from '@doglife/domain/result';
import { deleteBackup } from '@doglife/journal/backup/delete-backup';
import { storedInstall } from '@doglife/journal/backup/state';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDogs } from '@/features/dogs/use-dogs';
import { useHouseholds, useMemberName } from '@/features/household/use-households';
import { DeleteButton } from '@/features/shell/delete-button';
import { cloud } from '@/platform/icloud';
import { useJournal } from '@/session/journal-provider';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/chip';
import { Screen } from '@/ui/screen';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { eraseAndSignOut } from './erase-button';

const DELETE = 'delete';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const journal = useJournal();
  const nameOf = useMemberName();
  const dogs = useDogs();
  const shared =
    useHouseholds()?.filter(
      ({ keeperId, members }) => keeperId === journal.userId && members.length > 1,
    ) ?? [];
  const [choices, setChoices] = useState<Record<string, string>>({});
  const [takesBackup, setTakesBackup] = useState(true);

  async function remove() {
    const successors = Object.fromEntries(
      Object.entries(choices).map(([id, choice]) => [id, choice === DELETE ? null : choice]),
    );
    const reachable = takesBackup && (await cloud?.deviceId()) ? cloud : null;
    // Afterwards no screen could reach that account's folder.
    if (takesBackup && !reachable && (await storedInstall.read(journal)))
      return fail({ code: 'icloud-needed' });
    const deleted = await journal.api.call(deleteAccount, { successors });
    // After a lost answer, the repeat finds it done.
    if (!deleted.ok && deleted.problem.code !== 'account-deleted') return deleted;
    const removed = reachable && (await deleteBackup(journal, reachable).catch(() => null));
    if (reachable && !removed?.ok) return fail({ code: 'icloud-kept' });
    return eraseAndSignOut(journal);
  }
  return (
    <Screen
      title={t('backup.deleteAccount')}
      footer={
        <DeleteButton
          label={t('backup.deleteForGood')}
          title={t('backup.deleteAccountTitle')}
          message={t('backup.deleteAccountFinal')}
          remove={remove}
        />
      }
    >
      <Text>{t('backup.deleteAccountMessage')}</Text>
      <Button
        look="secondary"
        icon="share"
        label={t('backup.exportFirst')}
        onPress={() => router.push('/backup')}
      />
      {shared.map(({ id, members }) => (
        <Choice
          key={id}
          label={t('household.successor', {
            names: dogs?.flatMap((dog) => (dog.householdId === id ? dog.name : [])).join(', '),
          })}
          options={[
            ...members.flatMap((member) => (member.id === journal.userId ? [] : member.id)),
            DELETE,
          ]}
          labelOf={(option) => (option === DELETE ? t('household.deleteIt') : nameOf(option))}
          hint={t('household.successorHint')}
          value={choices[id] ?? null}
          onChange={(choice) => setChoices({ ...choices, [id]: choice })}
        />
      ))}
      {cloud && (
        <SwitchRow label={t('backup.alsoICloud')} value={takesBackup} onChange={setTakesBackup} />
      )}
    </Screen>
  );
}
