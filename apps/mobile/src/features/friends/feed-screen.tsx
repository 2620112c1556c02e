import { listFriendEntries } from '@doglife/domain/api/friends';
import { useTranslation } from 'react-i18next';
import { nextEntries, SharedEntries } from '@/features/neighbours/shared-entries';
import { StaleNotice } from '@/features/shell/remote-list';
import { useRemote } from '@/session/remote';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

export function FeedScreen() {
  const { t } = useTranslation();
  const remote = useRemote(['feed'], ({ api }, before) => api.call(listFriendEntries, { before }), {
    nextOf: nextEntries,
  });
  return (
    <Screen hasList title={t('neighbours.feed')} notice={<StaleNotice remote={remote} />}>
      <SharedEntries
        withDogs
        remote={remote}
        empty={
          <EmptyState
            drawing="photos"
            title={t('neighbours.feedEmptyTitle')}
            message={t('neighbours.feedEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}
