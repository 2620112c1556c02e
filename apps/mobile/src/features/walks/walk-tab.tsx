import { fail } from '@doglife/domain/result';
import { MAX_GPX_BYTES } from '@doglife/domain/walks/gpx';
import { listWalks } from '@doglife/journal/walks/history';
import { importGpx } from '@doglife/journal/walks/import-gpx';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { NoDogs } from '@/features/dogs/no-dogs';
import { useDogNames, useDogs } from '@/features/dogs/use-dogs';
import { useAuthorOf } from '@/features/household/use-households';
import { useFormat } from '@/i18n/format';
import { pickDocument } from '@/platform/documents';
import { useJournal } from '@/session/journal-provider';
import { useMoments } from '@/session/queries';
import { useAction } from '@/session/use-action';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { ErrorBanner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SPACE } from '@/ui/tokens';
import { LiveWalkScreen } from './live-walk-screen';
import { useRecording } from './recording';
import { StartCard, useWalkDogIds } from './start-card';
import { WalkRow } from './walk-row';
import { WeeksChart } from './weeks-chart';

export function WalkTab() {
  const { t } = useTranslation();
  const walk = useRecording((recording) => recording.walk);
  const dogs = useDogs();
  if (walk) return <LiveWalkScreen walk={walk} />;
  return (
    <Screen isTab hasList title={t('walks.walk')}>
      {dogs && (dogs.length > 0 ? <History /> : <NoDogs />)}
    </Screen>
  );
}

function History() {
  const { t } = useTranslation();
  const format = useFormat();
  const authorOf = useAuthorOf();
  const namesOf = useDogNames();
  const { moments: walks, loadMore } = useMoments(['walks'], ['walk'], (journal, before) =>
    listWalks(journal, before),
  );
  return (
    <List
      data={walks}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ padding: SPACE.l, paddingTop: SPACE.xs }}
      onEndReached={loadMore}
      ListHeaderComponent={
        <Column gap="l">
          <StartCard />
          {!!walks?.length && <WeeksChart />}
          <AddWalk />
        </Column>
      }
      ListEmptyComponent={
        walks && (
          <EmptyState
            drawing="trail"
            title={t('walks.emptyTitle')}
            message={t('walks.emptyMessage')}
          />
        )
      }
      renderItem={({ item }) => (
        <WalkRow
          walk={item}
          details={[
            `${format.day(item.date, 'short')}, ${format.time(item.at)}`,
            namesOf(item.dogIds),
            authorOf(item),
          ]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
    />
  );
}

/** An imported walk goes to the dogs that are chosen above. */
function AddWalk() {
  const { t } = useTranslation();
  const journal = useJournal();
  const dogIds = useWalkDogIds();
  const action = useAction();

  async function importFile() {
    const file = await pickDocument();
    if (!file) return;
    return file.size > MAX_GPX_BYTES
      ? fail({ code: 'gpx-too-large' })
      : importGpx(journal, await file.text(), dogIds);
  }

  return (
    <Column gap="s">
      <Row wrap style={{ justifyContent: 'space-around' }}>
        <Button
          look="plain"
          icon="add"
          label={t('walks.add')}
          onPress={() => router.push('/walks/new')}
        />
        <Button
          look="plain"
          icon="upload"
          label={t('walks.import')}
          busy={action.isBusy}
          onPress={() => action.run(importFile, (id) => id && router.push(`/walks/${id}`))}
        />
      </Row>
      <ErrorBanner text={action.error} />
    </Column>
  );
}
