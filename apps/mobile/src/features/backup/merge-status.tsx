import type { MergeProgress } from '@doglife/journal/archive/merging';
import { useTranslation } from 'react-i18next';
import type { useLongAction } from '@/session/use-long-action';
import { Banner, ErrorBanner } from '@/ui/notice';
import { Progress } from '@/ui/progress';

/** How a restore or an import is going, or how it ended. */
export function MergeStatus({
  action: { isBusy, progress, result, error, stop },
}: {
  action: ReturnType<typeof useLongAction<MergeProgress>>;
}) {
  const { t } = useTranslation();
  const counts = ({ records, photos, routes }: Omit<MergeProgress, 'done' | 'missing'>) =>
    t('backup.counts', { records, photos, routes });
  if (isBusy)
    return (
      <Progress
        label={progress ? counts(progress) : t('backup.looking')}
        done={progress?.done ?? 0}
        onStop={stop}
      />
    );
  return (
    <>
      {result && (
        <Banner
          icon="check"
          text={
            result.records + result.photos + result.routes > 0
              ? `${t('backup.merged')} ${counts(result)}`
              : t('backup.nothingNew')
          }
        />
      )}
      <ErrorBanner
        text={
          error ?? (result?.missing ? t('backup.missing', { count: result.missing }) : undefined)
        }
      />
    </>
  );
}
