import { searchNeighbourhood } from '@doglife/domain/api/neighbours';
import { boundsOf, cellOf, cellsAround } from '@doglife/domain/geo/cell';
import { fail, ok } from '@doglife/domain/result';
import type { Journal } from '@doglife/journal/journal';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AlertsButton } from '@/features/alerts/alerts-button';
import { useSelectedDog } from '@/features/dogs/use-dogs';
import { RemoteList, StaleNotice } from '@/features/shell/remote-list';
import { LocationSettingsButton } from '@/features/walks/location-settings-button';
import { useLocationAccess } from '@/features/walks/use-location-access';
import { currentPosition } from '@/platform/location';
import { useRemote } from '@/session/remote';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Card, Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { RouteMap } from '@/ui/map/map';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { CardAvatar, openDog, useCardFacts } from './dog-card';
import { OptInCard } from './opt-in';

async function search(journal: Journal) {
  const position = await currentPosition();
  if (!position) return fail({ code: 'no-position' });
  const cell = cellOf(position);
  const found = await journal.api.call(searchNeighbourhood, { cell });
  return found.ok ? ok({ ...found.value, cell }) : found;
}

export function NeighbourhoodTab() {
  const { t } = useTranslation();
  const factsOf = useCardFacts();
  const ownDog = useSelectedDog();
  const { access, ask } = useLocationAccess();
  // An approximate position is as good as a cell needs.
  const isLocated = access === 'granted' || access === 'approximate';
  const remote = useRemote(['neighbours'], search, { enabled: isLocated, topics: ['blocks'] });
  const found = isLocated ? remote.data : null;

  const areas = (found ? cellsAround(found.cell) : []).map((cell) => {
    const dogs = found?.cells.find((each) => each.cell === cell);
    return {
      bounds: boundsOf(cell),
      text:
        dogs && (dogs.count ? t('neighbours.count', { count: dogs.count }) : t('neighbours.few')),
    };
  });
  const header = (
    <Column gap="m">
      <Shortcuts />
      {found && (
        <Card style={{ aspectRatio: 1.5 }}>
          <RouteMap label={t('neighbours.map')} lines={[]} areas={areas} />
        </Card>
      )}
      <OptInCard />
      {ownDog && (
        <Button
          look="plain"
          icon="preview"
          label={t('neighbours.preview')}
          onPress={() => openDog(ownDog.id)}
        />
      )}
      {!!found?.dogs.length && <Text variant="heading">{t('neighbours.nearby')}</Text>}
    </Column>
  );
  const empty = isLocated ? (
    <EmptyState
      drawing="dog"
      title={t('neighbours.emptyTitle')}
      message={t('neighbours.emptyMessage')}
    />
  ) : (
    <EmptyState
      drawing="trail"
      title={t('neighbours.locationTitle')}
      message={t(access === 'undecided' ? 'neighbours.locationMessage' : 'neighbours.locationOff')}
    >
      {access === 'undecided' ? (
        <Button
          label={t('neighbours.useLocation')}
          onPress={() => void ask().catch(console.warn)}
        />
      ) : (
        <LocationSettingsButton ask={ask} />
      )}
    </EmptyState>
  );
  return (
    <Screen
      isTab
      hasList
      title={t('neighbours.tab')}
      right={
        <>
          <IconButton
            icon="hello"
            colour="inkSoft"
            label={t('neighbours.hello')}
            onPress={() => router.push('/friends/hello')}
          />
          <AlertsButton />
        </>
      }
      notice={isLocated && <StaleNotice remote={remote} />}
    >
      <RemoteList
        remote={remote}
        items={isLocated ? found?.dogs : []}
        header={header}
        empty={empty}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            detail={factsOf(item)}
            leading={<CardAvatar dog={item} size={56} />}
            onPress={() => openDog(item.id)}
          />
        )}
      />
    </Screen>
  );
}

function Shortcuts() {
  const { t } = useTranslation();
  const shared = { look: 'secondary', style: { flexGrow: 1 } } as const;
  return (
    <Row wrap>
      <Button
        {...shared}
        icon="friends"
        label={t('neighbours.friends')}
        onPress={() => router.push('/friends')}
      />
      <Button
        {...shared}
        icon="album"
        label={t('neighbours.feed')}
        onPress={() => router.push('/friends/moments')}
      />
    </Row>
  );
}
