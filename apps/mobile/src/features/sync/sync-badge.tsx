import type { JournalRecord } from '@doglife/journal/records/read';
import { retryRecord } from '@doglife/journal/sync/failed-writes';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '@/i18n/problems';
import { useJournal } from '@/session/journal-provider';
import { Badge, Banner } from '@/ui/notice';

const ICONS = { local: 'device', pending: 'pending', failed: 'alert', synced: 'check' } as const;

/** A list leaves out "Synced", which is nearly everything. */
export function SyncBadge({
  record: { syncState },
  always,
}: {
  record: JournalRecord;
  always?: boolean;
}) {
  const { t } = useTranslation();
  if (syncState === 'synced' && !always) return null;
  return (
    <Badge
      icon={ICONS[syncState]}
      text={t(`entries.state-${syncState}`)}
      isProblem={syncState === 'failed'}
    />
  );
}

/** Why the server refused a record, with Retry. */
export function RefusalBanner({ record: { id, refusal } }: { record: JournalRecord }) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  const journal = useJournal();
  if (!refusal) return null;
  const retry = {
    label: t('common.retry'),
    onPress: () => void retryRecord(journal, id).catch(journal.reportError),
  };
  return (
    <Banner
      isProblem
      icon="alert"
      text={t('entries.notSent', { reason: problemText({ code: refusal }) })}
      action={retry}
    />
  );
}
