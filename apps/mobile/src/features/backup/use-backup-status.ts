import { localDateAt } from '@doglife/domain/local-date';
import { BACKUP_STATUS_TOPICS, readBackupStatus } from '@doglife/journal/backup/state';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/format';
import { useProblemText } from '@/i18n/problems';
import { useJournalQuery } from '@/session/queries';

/** When the backup last succeeded, what is waiting and what failed. */
export function useBackupStatus() {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  const { data: status } = useJournalQuery(
    ['backup-status'],
    BACKUP_STATUS_TOPICS,
    readBackupStatus,
  );
  if (!status?.isOn) return { isOn: false, summary: status ? t('backup.off') : '' };
  const { backedUpAt: at, waitingFiles, problem } = status;
  const lines = [
    at
      ? t('backup.last', { when: `${format.day(localDateAt(at))}, ${format.time(at)}` })
      : t('backup.never'),
    waitingFiles > 0 && problem !== 'icloud-off' && t('backup.waiting', { count: waitingFiles }),
  ];
  return {
    isOn: true,
    summary: lines.filter(Boolean).join(' '),
    problem: problem ? problemText({ code: problem }) : undefined,
  };
}
