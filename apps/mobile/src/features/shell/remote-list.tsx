import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProblemText } from '@/i18n/problems';
import type { Remote } from '@/session/remote';
import { useAction } from '@/session/use-action';
import { Button, FAB_CLEARANCE } from '@/ui/button';
import { EmptyState, Loading } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Banner, ErrorBanner } from '@/ui/notice';
import { SPACE } from '@/ui/tokens';

type AnyRemote = Pick<Remote<unknown>, 'pages' | 'problem' | 'reload' | 'loadMore'>;

/** Says that what is shown is not fresh, and why. */
export function StaleNotice({ remote: { pages, problem } }: { remote: AnyRemote }) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  if (!problem || !pages) return null;
  return problem.code === 'offline' ? (
    <Banner icon="offline" text={t('neighbours.offline')} />
  ) : (
    <ErrorBanner text={problemText(problem)} />
  );
}

/** For when there is nothing to show yet: a spinner, or the reason with Retry. */
export function NotLoadedYet({ remote: { problem, reload } }: { remote: AnyRemote }) {
  const { t } = useTranslation();
  const problemText = useProblemText();
  if (!problem) return <Loading />;
  return (
    <EmptyState
      drawing="trail"
      title={t('neighbours.notLoadedTitle')}
      message={problemText(problem)}
    >
      <Button icon="retry" label={t('common.retry')} onPress={() => void reload()} />
    </EmptyState>
  );
}

interface Props<Item> {
  remote: AnyRemote;
  items: Item[] | undefined;
  renderItem: ListRenderItem<Item>;
  header?: ReactElement;
  empty: ReactElement;
  underFab?: boolean;
}

/** A list of other people's data, with its loading, failed and empty states and pull to refresh. */
export function RemoteList<Item extends { id: string }>({
  remote,
  items,
  renderItem,
  header,
  empty,
  underFab,
}: Props<Item>) {
  const refresh = useAction();
  return (
    <List
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? empty : <NotLoadedYet remote={remote} />}
      contentContainerStyle={{
        padding: SPACE.l,
        paddingTop: SPACE.xs,
        paddingBottom: underFab ? FAB_CLEARANCE : SPACE.l,
      }}
      onEndReached={remote.loadMore}
      refreshing={refresh.isBusy}
      onRefresh={() => refresh.run(remote.reload)}
    />
  );
}
