import { readAccount } from '@doglife/journal/account';
import type { Journal } from '@doglife/journal/journal';
import { countOnlyHere, ONLY_HERE_TOPICS } from '@doglife/journal/only-here';
import { useTranslation } from 'react-i18next';
import { useBackupStatus } from '@/features/backup/use-backup-status';
import { DeleteButton } from '@/features/shell/delete-button';
import { cloud } from '@/platform/icloud';
import { eraseHere } from '@/session/erase';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { finishSignOuts } from '@/session/sign-in';

export async function eraseAndSignOut(journal: Journal): Promise<void> {
  await eraseHere(await readAccount(journal));
  await finishSignOuts();
}

/** Says first what exists nowhere else. */
export function EraseButton() {
  const { t } = useTranslation();
  const journal = useJournal();
  const backup = useBackupStatus();
  const { data: counts } = useJournalQuery(['only-here'], ONLY_HERE_TOPICS, countOnlyHere);
  if (!counts) return null;
  const message = Object.values(counts).some(Boolean)
    ? [
        t(counts.isEverything ? 'backup.onlyCopy' : 'backup.onlyHere', counts),
        cloud && backup.summary,
        cloud && backup.problem,
      ]
    : [t('backup.allOnServer')];
  return (
    <DeleteButton
      label={t('backup.erase')}
      confirmLabel={t('backup.eraseConfirm')}
      title={t('backup.eraseTitle')}
      message={message.filter(Boolean).join('\n\n')}
      remove={() => eraseAndSignOut(journal)}
    />
  );
}
