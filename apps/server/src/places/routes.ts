import {
  getPlace,
  listReviews,
  type Place,
  type Review,
  savePlace,
  saveReview,
  searchPlaces,
} from '@doglife/domain/api/places';
import { boundsOf } from '@doglife/domain/geo/cell';
import { distanceM } from '@doglife/domain/geo/position';
import type { PlaceFields } from '@doglife/domain/places/place';
import { STARTER_PLACES } from '@doglife/domain/places/starter';
import { FORMER_MEMBER } from '@doglife/domain/records/rescue';
import type { Viewer } from '../auth/sign-ins';
import {
  readPage,
  readSeen,
  type Seen,
  selectOwnReview,
  selectSeen,
  shownAs,
} from '../community/read';
import { saveContribution } from '../community/write';
import { notFound } from '../http/refusal';
import { route } from '../http/route';
import { isNear } from './near';

/** About twice what central Seoul has within 10 km. */
const MAX_PLACES = 3000;

/** Nobody is named as a place's adder: its pin may be near their home. */
const placeOf = (row: Seen, viewer: Viewer): Place => ({
  ...shownAs<PlaceFields>(row, viewer),
  nickname: null,
  rating: row.child_count > 0 ? row.rating_sum / row.child_count : null,
  ratingCount: row.child_count,
  isFromFormerMember: row.author_id === FORMER_MEMBER,
});

const reviewOf = (row: Seen, viewer: Viewer): Review =>
  shownAs<Pick<Review, 'rating' | 'text'>>(row, viewer);

export const placeRoutes = [
  route(searchPlaces, async ({ input, viewer, services: { db } }) => {
    const { south, west, north, east } = boundsOf(input.cell);
    const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
    const reachM = input.radiusKm * 1000 + distanceM(centre, { lat: south, lng: west }) + 1;
    const rows = await selectSeen(db, viewer).where(isNear(centre, reachM)).execute();
    const hidden = await db
      .selectFrom('contributions')
      .select('id')
      .where(
        'id',
        'in',
        STARTER_PLACES.map(({ id }) => id),
      )
      .where('state', '!=', 'shown')
      .execute();
    const places = rows
      .map((row) => placeOf(row, viewer))
      .filter((place) => distanceM(centre, place) <= reachM)
      .sort((a, b) => distanceM(centre, a) - distanceM(centre, b));
    return { places: places.slice(0, MAX_PLACES), hiddenStarterIds: hidden.map(({ id }) => id) };
  }),

  route(getPlace, async ({ input: { id }, viewer, services: { db } }) => {
    const row = await readSeen(db, viewer, id, 'place');
    if (!row) return notFound();
    const mine = await selectOwnReview(db, viewer, id).executeTakeFirst();
    return {
      ...placeOf(row, viewer),
      myReview: mine ? reviewOf({ ...mine, nickname: viewer.nickname }, viewer) : null,
    };
  }),

  route(savePlace, ({ input: { id, ...fields }, viewer, services }) =>
    saveContribution(services, viewer, { id, kind: 'place', parentId: '', fields }),
  ),

  route(listReviews, async ({ input: { id, after }, viewer, services: { db } }) => {
    if (!(await readSeen(db, viewer, id, 'place'))) return notFound();
    const reviews = selectSeen(db, viewer)
      .where('c.parent_id', '=', id)
      .where('c.kind', '=', 'review');
    return readPage(reviews, 'desc', after, (row) => reviewOf(row, viewer));
  }),

  route(saveReview, ({ input: { id, placeId, ...fields }, viewer, services }) =>
    saveContribution(services, viewer, { id, kind: 'review', parentId: placeId, fields }),
  ),
];
