import { RADII_KM } from '@doglife/domain/api/places';
import { distanceM, type Position } from '@doglife/domain/geo/position';
import { Category, fitsDogs } from '@doglife/domain/places/place';
import { foldForSearch } from '@doglife/domain/text';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLivingDogs } from '@/features/dogs/use-dogs';
import { HiddenBadge } from '@/features/moderation/hidden-badge';
import { RemoteList, StaleNotice } from '@/features/shell/remote-list';
import { useLocationAccess } from '@/features/walks/use-location-access';
import { useWalkFormat } from '@/features/walks/use-walk-format';
import { useJournal } from '@/session/journal-provider';
import { Fab } from '@/ui/button';
import { Chip, ChipStrip, Segments } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Card, Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { RouteMap } from '@/ui/map/map';
import { Banner } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { useWhenShown } from '@/ui/use-when-shown';
import { PlaceTile } from './place-tile';
import {
  DEFAULT_CENTRE,
  type RadiusKm,
  usePlacesAround,
  usePosition,
  useRatingText,
} from './use-places';

/** More would cover each other. They are numbered like the list. */
const PINNED = 20;

const openPlace = (id: string) => router.push(`/places/${id}`);

export function PlacesTab() {
  const { t } = useTranslation();
  const journal = useJournal();
  const { distance } = useWalkFormat();
  const ratingOf = useRatingText();
  const { access, ask } = useLocationAccess();
  useWhenShown(useCallback(() => void (access && journal.announce('position')), [journal, access]));
  const position = usePosition();
  const [mapCentre, setMapCentre] = useState<Position>(DEFAULT_CENTRE);
  // A new radius draws the map afresh, around where it has been moved to.
  const [{ radiusKm, anchor }, setFrame] = useState({ radiusKm: 3 as RadiusKm, anchor: mapCentre });
  const setRadiusKm = (radiusKm: RadiusKm) => setFrame({ radiusKm, anchor: mapCentre });
  const [category, setCategory] = useState<Category | 'all'>('all');
  const [onlyFitting, setOnlyFitting] = useState(false);
  const [query, setQuery] = useState('');
  const weights = useLivingDogs()?.map(({ weightKg }) => weightKg) ?? [];

  const centre = position === null ? mapCentre : position;
  const { remote, places } = usePlacesAround(centre, radiusKm);
  const words = foldForSearch(query.trim());
  const items =
    centre &&
    places
      ?.map((place) => ({
        ...place,
        metres: distanceM(centre, place),
        fits: fitsDogs(place, weights),
      }))
      .filter(
        (place) =>
          place.metres <= radiusKm * 1000 &&
          (category === 'all' || place.category === category) &&
          (!onlyFitting || place.fits !== false),
      )
      .filter(({ name, address }) => !words || foldForSearch(`${name}\n${address}`).includes(words))
      .sort((a, b) => a.metres - b.metres);

  // Around the owner, the map closes in on the pinned places. Around its own centre it must hold still.
  const farthestM = (position && items?.slice(0, PINNED).at(-1)?.metres) ?? radiusKm * 1000;
  const spanM = Math.max(400, farthestM * 2.3);

  const header = (
    <Column gap="m">
      <SearchField label={t('places.search')} value={query} onChange={setQuery} />
      <Card style={{ height: 210 }}>
        {centre && (
          <RouteMap
            label={t('places.map')}
            lines={[]}
            around={{ at: position ?? anchor, spanM }}
            pins={items?.slice(0, PINNED).map((place, index) => ({
              at: { lat: place.lat, lng: place.lng },
              text: String(index + 1),
              onPress: () => openPlace(place.id),
            }))}
            onMoved={setMapCentre}
          />
        )}
      </Card>
      {position === null && (
        <Banner
          icon="neighbourhood"
          text={t('places.aroundMap')}
          action={
            access === 'undecided'
              ? {
                  label: t('neighbours.useLocation'),
                  onPress: () => void ask().catch(console.warn),
                }
              : undefined
          }
        />
      )}
      <Row wrap>
        <Column style={{ flexGrow: 1, maxWidth: '100%' }}>
          <Segments
            label={t('places.radius')}
            value={radiusKm}
            options={RADII_KM}
            labelOf={(km) => t('places.km', { km })}
            onChange={setRadiusKm}
          />
        </Column>
        <Chip
          role="checkbox"
          label={t('places.fits')}
          selected={onlyFitting}
          onPress={() => setOnlyFitting(!onlyFitting)}
        />
      </Row>
      <ChipStrip
        label={t('places.category')}
        value={category}
        options={['all', ...Category.options]}
        labelOf={(option) => t(`places.category-${option}`)}
        onChange={(option) => setCategory(option)}
      />
    </Column>
  );
  return (
    <Screen
      isTab
      hasList
      title={t('places.tab')}
      notice={
        places && !remote.data ? (
          <Banner icon="offline" text={t('places.bundledOnly')} />
        ) : (
          <StaleNotice remote={remote} />
        )
      }
    >
      <RemoteList
        underFab
        remote={remote}
        items={items}
        header={header}
        empty={
          <EmptyState
            drawing="trail"
            title={t('places.emptyTitle')}
            message={t('places.emptyMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <ListRow
            title={item.name}
            detail={[
              t(`places.category-${item.category}`),
              distance(item.metres),
              ratingOf(item),
              onlyFitting && item.fits === null && t('places.fitUnknown'),
            ]
              .filter(Boolean)
              .join(' · ')}
            leading={<PlaceTile place={item} number={index + 1} />}
            trailing={item.isHidden && <HiddenBadge />}
            onPress={() => openPlace(item.id)}
          />
        )}
      />
      <Fab icon="add" label={t('places.add')} onPress={() => router.push('/places/new')} />
    </Screen>
  );
}
