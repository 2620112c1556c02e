import type { MergeProgress } from '@doglife/journal/archive/merging';
import { backUp } from '@doglife/journal/backup/back-up';
import { deleteBackup, dropRestoredBackups } from '@doglife/journal/backup/delete-backup';
import { hasRestoredBackups, RESTORE_OFFER_TOPICS } from '@doglife/journal/backup/other-installs';
import { restoreBackup } from '@doglife/journal/backup/restore';
import { setBackupOn } from '@doglife/journal/backup/state';
import type { Cloud } from '@doglife/journal/ports';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/features/shell/delete-button';
import { useJournal } from '@/session/journal-provider';
import { useJournalQuery } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { useLongAction } from '@/session/use-long-action';
import { Button } from '@/ui/button';
import { Banner, ErrorBanner } from '@/ui/notice';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { MergeStatus } from './merge-status';
import { useBackupStatus } from './use-backup-status';

export function ICloudSection({ cloud }: { cloud: Cloud }) {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const restoring = useLongAction<MergeProgress>();
  const status = useBackupStatus();
  const { data: hasRestored } = useJournalQuery(
    ['restored'],
    RESTORE_OFFER_TOPICS,
    hasRestoredBackups,
  );
  const isAsked = !!useLocalSearchParams<{ restore?: string }>().restore;
  const restore = () => restoring.start((options) => restoreBackup(journal, cloud, options));
  const backUpNow = () => action.run(async () => void (await backUp(journal, cloud)));
  const arrive = useEffectEvent(() => (isAsked ? restore() : backUpNow()));
  useEffect(() => arrive(), []);
  return (
    <Section title={t('backup.icloud')} message={t('backup.icloudMessage')}>
      <SwitchRow
        label={t('backup.switch')}
        value={status.isOn}
        onChange={(isOn) => void setBackupOn(journal, isOn).catch(journal.reportError)}
      />
      {!!status.summary && <Banner icon="backup" text={status.summary} />}
      <ErrorBanner text={action.error ?? status.problem} />
      {status.isOn && (
        <Button look="secondary" label={t('backup.now')} busy={action.isBusy} onPress={backUpNow} />
      )}
      <MergeStatus action={restoring} />
      {!restoring.isBusy && (
        <Button look="secondary" icon="download" label={t('backup.restore')} onPress={restore} />
      )}
      {hasRestored && (
        <DeleteButton
          label={t('backup.dropOld')}
          title={t('backup.dropOld')}
          message={t('backup.dropOldMessage')}
          remove={() => dropRestoredBackups(journal, cloud)}
        />
      )}
      <DeleteButton
        label={t('backup.delete')}
        title={t('backup.deleteTitle')}
        message={t('backup.deleteMessage')}
        remove={() => deleteBackup(journal, cloud)}
      />
    </Section>
  );
}
