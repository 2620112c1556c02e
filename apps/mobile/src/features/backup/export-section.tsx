import { exportJournal, type ExportProgress } from '@doglife/journal/archive/export';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWalkFormat } from '@/features/walks/use-walk-format';
import { useFormat } from '@/i18n/format';
import { today } from '@/i18n/today';
import { createLargeDocument } from '@/platform/documents';
import { useJournal } from '@/session/journal-provider';
import { useAction } from '@/session/use-action';
import { useLongAction } from '@/session/use-long-action';
import { Button } from '@/ui/button';
import { Banner, ErrorBanner } from '@/ui/notice';
import { Progress } from '@/ui/progress';
import { Section } from '@/ui/section';

export function ExportSection() {
  const { t, i18n } = useTranslation();
  const journal = useJournal();
  const format = useFormat();
  const { totals } = useWalkFormat();
  const exporting = useLongAction<ExportProgress>();
  const sharing = useAction();
  // The share sheet does not tell whether it was cancelled, so the file can be handed over again.
  const [made, setMade] = useState<{ share: () => Promise<void> } | null>(null);
  const [lacksServer, setLacksServer] = useState(false);
  const { progress, result } = exporting;
  const words = {
    language: i18n.language,
    title: t('common.appName'),
    private: t('entries.visibility-private'),
    route: t('backup.route'),
    month: format.month,
    date: format.date,
    walk: totals,
  };
  const start = (withoutServer: boolean) =>
    exporting.start(async (options) => {
      const file = await createLargeDocument(`dog-life-${today()}.zip`, 'application/zip');
      let isWhole = false;
      try {
        const exported = await exportJournal(journal, file.append, {
          ...options,
          words,
          withoutServer,
        }).finally(file.close);
        isWhole = exported.ok;
        setLacksServer(!exported.ok && exported.problem.code === 'export-offline');
        setMade(file);
        if (isWhole) await file.share();
        return exported;
      } finally {
        if (!isWhole) await file.discard();
      }
    });
  const missing = result?.missing
    ? t('backup.photosMissing', { count: result.missing })
    : undefined;
  return (
    <Section title={t('backup.export')} message={t('backup.exportMessage')}>
      {result && made && (
        <Banner
          icon="check"
          text={t('backup.exported', { count: result.photos })}
          action={{ label: t('backup.saveAgain'), onPress: () => sharing.run(made.share) }}
        />
      )}
      <ErrorBanner text={exporting.error ?? sharing.error ?? missing} />
      {exporting.isBusy ? (
        <Progress
          label={t('dogs.photos', { count: progress?.photos ?? 0 })}
          done={progress?.done ?? 0}
          onStop={exporting.stop}
        />
      ) : (
        <>
          <Button
            look="secondary"
            icon="share"
            label={t('backup.exportStart')}
            onPress={() => start(false)}
          />
          {lacksServer && (
            <Button look="plain" label={t('backup.exportLocal')} onPress={() => start(true)} />
          )}
        </>
      )}
    </Section>
  );
}
