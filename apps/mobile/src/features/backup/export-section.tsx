import { exportJournal, type ExportProgress } from '@doglife/journal/archive/export';
import { useTranslation } from 'react-i18next';
import { useWalkFormat } from '@/features/walks/use-walk-format';
import { useFormat } from '@/i18n/format';
import { today } from '@/i18n/today';
import { createLargeDocument } from '@/platform/documents';
import { useJournal } from '@/session/journal-provider';
import { useLongAction } from '@/session/use-long-action';
import { Button } from '@/ui/button';
import { Banner, ErrorBanner } from '@/ui/notice';
import { Progress } from '@/ui/progress';
import { Section } from '@/ui/section';

export function ExportSection() {
  const { t, i18n } = useTranslation();
  const [journal, format, { totals }, action] = [
    useJournal(),
    useFormat(),
    useWalkFormat(),
    useLongAction<ExportProgress>(),
  ];
  const { progress, result } = action;
  const words = {
    language: i18n.language,
    title: t('common.appName'),
    private: t('entries.visibility-private'),
    route: t('backup.route'),
    month: format.month,
    date: format.date,
    walk: totals,
  };
  const start = () =>
    action.start(async (options) => {
      const file = await createLargeDocument(`dog-life-${today()}.zip`, 'application/zip');
      let isWhole = false;
      try {
        const exported = await exportJournal(journal, file.append, { ...options, words }).finally(
          file.close,
        );
        if ((isWhole = exported.ok)) await file.share();
        return exported;
      } finally {
        if (!isWhole) await file.discard();
      }
    });
  return (
    <Section title={t('backup.export')} message={t('backup.exportMessage')}>
      {result && <Banner icon="check" text={t('backup.exported', { count: result.photos })} />}
      <ErrorBanner
        text={
          action.error ??
          (result?.missing ? t('backup.photosMissing', { count: result.missing }) : undefined)
        }
      />
      {action.isBusy ? (
        <Progress
          label={t('dogs.photos', { count: progress?.photos ?? 0 })}
          done={progress?.done ?? 0}
          onStop={action.stop}
        />
      ) : (
        <Button look="secondary" icon="share" label={t('backup.exportStart')} onPress={start} />
      )}
    </Section>
  );
}
