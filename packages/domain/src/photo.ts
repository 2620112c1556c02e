import * as v from 'valibot';
import { Id, wholeNumber } from './values';

/** The box, in pixels, that each size fits into. Every size is an upright JPEG with no metadata. */
export const PHOTO_SIZES = {
  small: { width: 400, height: 800 },
  medium: { width: 1080, height: 2160 },
  full: { width: 2560, height: 2560 },
} as const;
export type PhotoSize = keyof typeof PHOTO_SIZES;
export const PhotoSize = v.picklist(['small', 'medium', 'full']);

/** What the server takes. The app sends at most 2,560 × 2,560 pixels, about 2 MB. */
export const MAX_UPLOAD_BYTES = 15_000_000;
export const MAX_UPLOAD_PIXELS = 50_000_000;

/** How a record names a photo. The shape keeps the layout still while the picture loads. */
export const PhotoRef = v.object({
  id: Id,
  width: wholeNumber(1, PHOTO_SIZES.full.width),
  height: wholeNumber(1, PHOTO_SIZES.full.height),
});
export type PhotoRef = v.InferOutput<typeof PhotoRef>;

export const photoList = (max: number) =>
  v.pipe(
    v.array(PhotoRef),
    v.maxLength(max, 'too-many-photos'),
    v.check((photos) => new Set(photos.map(({ id }) => id)).size === photos.length, 'repeated'),
  );

/** The pixels of a photo at a size. Nothing is enlarged. */
export function fitPhoto(photo: { width: number; height: number }, size: PhotoSize) {
  const box = PHOTO_SIZES[size];
  const scale = Math.min(1, box.width / photo.width, box.height / photo.height);
  return {
    width: Math.max(1, Math.round(photo.width * scale)),
    height: Math.max(1, Math.round(photo.height * scale)),
  };
}
