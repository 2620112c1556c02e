import * as v from 'valibot';
import { LocalDate } from '../local-date';
import { photoList } from '../photo';
import { limitedText } from '../text';
import { Id, Instant } from '../values';

export const MAX_DOGS_PER_RECORD = 50;
export const TEXT_MAX = 2000;
export const PHOTOS_MAX = 10;

/** Merging two devices' edits can pass the editor's limits, so a stored record has more room. */
const STORED_PHOTOS_MAX = 100;
const OTHER_TEXTS_MAX = 100;

export const DogIds = v.pipe(
  v.array(Id),
  v.minLength(1, 'no-dog'),
  v.maxLength(MAX_DOGS_PER_RECORD, 'too-many-dogs'),
  v.transform((ids) => [...new Set(ids)]),
);

/** Fields of everything that happened to some dogs on a day. `at` orders the day. */
export const momentFields = { dogIds: DogIds, date: LocalDate, at: Instant };

/** Fields of everything that carries the owner's words and pictures. */
export const storyFields = {
  text: limitedText(TEXT_MAX),
  /** Versions written on other devices at the same time, kept until the owner chooses. */
  otherTexts: v.pipe(v.array(limitedText(TEXT_MAX)), v.maxLength(OTHER_TEXTS_MAX)),
  photos: photoList(STORED_PHOTOS_MAX),
};
