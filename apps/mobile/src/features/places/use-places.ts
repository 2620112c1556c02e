import { getPlace, type Place, type RADII_KM, searchPlaces } from '@doglife/domain/api/places';
import { cellOf } from '@doglife/domain/geo/cell';
import type { Position } from '@doglife/domain/geo/position';
import { STARTER_PLACES } from '@doglife/domain/places/starter';
import { storedValue } from '@doglife/journal/store/state';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { SHARED_TOPICS } from '@/features/community/use-contribution';
import { currentPosition } from '@/platform/location';
import { useJournalQuery } from '@/session/queries';
import { useRemote } from '@/session/remote';

export type RadiusKm = (typeof RADII_KM)[number];

/** Seoul City Hall, among the bundled places. */
export const DEFAULT_CENTRE: Position = { lat: 37.5665, lng: 126.978 };

const hiddenStarters = storedValue<string[]>('hidden-starter-places');

const STARTERS: Place[] = STARTER_PLACES.map(({ id, fields }) => ({
  ...fields,
  id,
  nickname: null,
  isMine: false,
  isHidden: false,
  createdAt: 0,
  rating: null,
  ratingCount: 0,
  isFromFormerMember: false,
}));

export const isStarter = (id: string): boolean => STARTERS.some((place) => place.id === id);

/** Leaves out the bundled places that the server last said were hidden. */
function useUnhidden(places: Place[] | undefined): Place[] | undefined {
  const { data: hiddenIds } = useJournalQuery(['hidden-starters'], [hiddenStarters.topic], (db) =>
    hiddenStarters.read(db),
  );
  return hiddenIds === undefined ? undefined : places?.filter(({ id }) => !hiddenIds?.includes(id));
}

/** Undefined while it is sought, and null with location off. It stays on the phone. */
export const usePosition = () => useJournalQuery(['position'], ['position'], currentPosition).data;

/** Only the centre's cell is sent. With no server and nothing kept, the bundled places stand in. */
export function usePlacesAround(centre: Position | undefined, radiusKm: RadiusKm) {
  const cell = centre ? cellOf(centre) : '';

  const remote = useRemote(
    ['places', cell, radiusKm],
    async (journal) => {
      const found = await journal.api.call(searchPlaces, { cell, radiusKm });
      if (found.ok)
        await journal.write((tx) => hiddenStarters.write(tx, found.value.hiddenStarterIds));
      return found;
    },
    { topics: SHARED_TOPICS, enabled: !!centre },
  );
  return {
    remote,
    places: useUnhidden(remote.data?.places ?? (remote.problem ? STARTERS : undefined)),
  };
}

/** The place that the route's `id` names. */
export function usePlace() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const starter = useUnhidden(STARTERS)?.find((place) => place.id === id);
  const remote = useRemote(['place', id], ({ api }) => api.call(getPlace, { id }), {
    topics: SHARED_TOPICS,
  });
  return remote.data === undefined && starter
    ? { ...remote, data: { ...starter, myReview: null } }
    : remote;
}

export function useRatingText() {
  const { t } = useTranslation();
  return ({ rating, ratingCount: count }: Place) =>
    rating === null
      ? t('places.noRating')
      : t('places.rating', { rating: rating.toFixed(1), count });
}
