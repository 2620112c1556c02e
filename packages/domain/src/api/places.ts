import * as v from 'valibot';
import { Cell } from '../geo/cell';
import { PlaceFields } from '../places/place';
import { limitedText } from '../text';
import { Id, wholeNumber } from '../values';
import { After, byline, pageOf, Stored } from './community';
import { endpoint } from './endpoint';

export const RADII_KM = [1, 3, 10] as const;
export const REVIEW_MAX = 500;

/** With no reviews, the rating is null. */
export const Place = v.object({
  ...byline,
  ...PlaceFields.entries,
  rating: v.nullable(v.number()),
  ratingCount: v.number(),
  /** Whoever added it has deleted their account. */
  isFromFormerMember: v.boolean(),
});
export type Place = v.InferOutput<typeof Place>;

export const Review = v.object({ ...byline, rating: v.number(), text: v.string() });
export type Review = v.InferOutput<typeof Review>;

export const searchPlaces = endpoint({
  method: 'POST',
  path: '/api/places/search',
  summary: 'The places within a radius of any point of a cell. The caller sorts by true distance',
  access: 'signed-in',
  input: v.object({ cell: Cell, radiusKm: v.picklist(RADII_KM) }),
  /** The hidden ones among the bundled places, so that the app leaves them out offline too. */
  output: v.object({ places: v.array(Place), hiddenStarterIds: v.array(Id) }),
});

export const getPlace = endpoint({
  method: 'GET',
  path: '/api/places/:id',
  summary: 'One place, with your review of it',
  access: 'signed-in',
  input: v.object({ id: Id }),
  output: v.object({ ...Place.entries, myReview: v.nullable(Review) }),
});

export const savePlace = endpoint({
  method: 'PUT',
  path: '/api/places/:id',
  summary: 'Add a place, or correct one that you added. Its position is public',
  access: 'signed-in',
  input: v.object({ id: Id, ...PlaceFields.entries }),
  output: Stored,
});

export const listReviews = endpoint({
  method: 'POST',
  path: '/api/places/:id/reviews',
  summary: "A place's reviews, newest first",
  access: 'signed-in',
  input: v.object({ id: Id, after: After }),
  output: pageOf(Review),
});

export const saveReview = endpoint({
  method: 'PUT',
  path: '/api/reviews/:id',
  summary: 'Write your one review of a place, or replace it',
  access: 'signed-in',
  input: v.object({
    id: Id,
    placeId: Id,
    rating: wholeNumber(1, 5),
    text: limitedText(REVIEW_MAX),
  }),
  output: Stored,
});
