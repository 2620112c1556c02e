import { markAlertsRead } from '@doglife/domain/api/alerts';
import { localDateAt } from '@doglife/domain/local-date';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDogNames } from '@/features/dogs/use-dogs';
import { CardAvatar } from '@/features/neighbours/dog-card';
import { RemoteList, StaleNotice } from '@/features/shell/remote-list';
import { useFormat } from '@/i18n/format';
import { useJournal } from '@/session/journal-provider';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Badge } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useAlerts } from './alerts-button';
import { openAlert } from './use-push';

export function AlertsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const namesOf = useDogNames();
  const journal = useJournal();
  const remote = useAlerts();
  const alerts = remote.data?.alerts;

  // Seeing them reads them, and they stay marked as new for as long as this screen is open.
  const [newIds, setNewIds] = useState<string[]>([]);
  const unseen = alerts?.filter(({ id, isRead }) => !isRead && !newIds.includes(id)) ?? [];
  if (unseen.length > 0) setNewIds([...unseen.map(({ id }) => id), ...newIds]);
  useEffect(() => {
    if (newIds.length > 0)
      void journal.api
        .call(markAlertsRead, { ids: newIds })
        .then(({ ok }) => ok && journal.announce('alerts'));
  }, [journal, newIds]);

  return (
    <Screen hasList title={t('neighbours.alerts')} notice={<StaleNotice remote={remote} />}>
      <RemoteList
        remote={remote}
        items={alerts}
        empty={
          <EmptyState
            drawing="dog"
            title={t('neighbours.alertsEmptyTitle')}
            message={t('neighbours.alertsEmptyMessage')}
          />
        }
        renderItem={({ item }) => (
          <ListRow
            title={
              item.type === 'comment'
                ? t('community.alert', { name: item.nickname })
                : t(`neighbours.alert-${item.type}`, {
                    from: item.dog.name,
                    to: namesOf([item.ownDogId]),
                  })
            }
            detail={`${format.day(localDateAt(item.at))}, ${format.time(item.at)}`}
            leading={<CardAvatar dog={item.type === 'comment' ? undefined : item.dog} size={48} />}
            trailing={
              newIds.includes(item.id) && <Badge icon="alerts" text={t('neighbours.new')} />
            }
            onPress={() =>
              openAlert({
                type: item.type,
                id: item.type === 'comment' ? item.postId : item.dog.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
