import { FAILED_WRITE_TOPICS, listFailedWrites } from '@doglife/journal/sync/failed-writes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useJournalQuery, useSyncStatus } from '@/session/queries';
import { Banner } from '@/ui/notice';

export const useFailedWrites = () =>
  useJournalQuery(['failed-writes'], FAILED_WRITE_TOPICS, listFailedWrites).data;

/** Says when nothing is reaching the server, and when something needs the owner's decision. */
export function SyncNotices() {
  const { t } = useTranslation();
  const problem = useSyncStatus()?.problem;
  const failedCount = useFailedWrites()?.length ?? 0;
  return (
    <>
      {problem?.code === 'account-deleted' ? (
        <Banner
          isProblem
          icon="alert"
          text={t('backup.accountDeleted')}
          action={{ label: t('backup.export'), onPress: () => router.push('/backup') }}
        />
      ) : problem?.kind === 'signed-out' ? (
        <Banner
          icon="alert"
          text={t('account.ended')}
          action={{ label: t('account.signIn'), onPress: () => router.push('/sign-in-again') }}
        />
      ) : (
        problem && (
          <Banner
            icon="offline"
            text={t(problem.code === 'server-full' ? 'account.serverFull' : 'account.offline')}
          />
        )
      )}
      {failedCount > 0 && (
        <Banner
          isProblem
          icon="alert"
          text={t('entries.unsentCount', { count: failedCount })}
          action={{ label: t('entries.review'), onPress: () => router.push('/unsent') }}
        />
      )}
    </>
  );
}
