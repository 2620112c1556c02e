import { listBlocks, unblockOwner } from '@doglife/domain/api/friends';
import { useTranslation } from 'react-i18next';
import { RemoteList, StaleNotice } from '@/features/shell/remote-list';
import { useJournal } from '@/session/journal-provider';
import { useRemote } from '@/session/remote';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { ErrorBanner } from '@/ui/notice';
import { Screen } from '@/ui/screen';

export function BlockedScreen() {
  const { t } = useTranslation();
  const journal = useJournal();
  const action = useAction();
  const remote = useRemote(['blocks'], ({ api }) => api.call(listBlocks, {}));
  const unblock = (id: string) =>
    action.run(
      () => journal.api.call(unblockOwner, { id }),
      () => journal.announce('blocks'),
    );
  return (
    <Screen
      hasList
      title={t('neighbours.blocked')}
      notice={action.error ? <ErrorBanner text={action.error} /> : <StaleNotice remote={remote} />}
    >
      <RemoteList
        remote={remote}
        items={remote.data?.blocks}
        empty={
          <EmptyState
            drawing="dog"
            title={t('neighbours.noBlocks')}
            message={t('neighbours.noBlocksMessage')}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={
              item.named === 'dog' ? t('neighbours.blockedOwner', { name: item.name }) : item.name
            }
            trailing={
              <Button
                look="secondary"
                label={t('neighbours.unblock')}
                onPress={() => unblock(item.id)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
