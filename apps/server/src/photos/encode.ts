import { MAX_UPLOAD_PIXELS, PHOTO_SIZES, type PhotoSize } from '@doglife/domain/photo';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../http/refusal';
import type { PhotoFiles } from './files';

// No other decoder ever sees an upload: sharp would otherwise render SVG, for one.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

// No picture is ever decoded twice, so a cache would only hold memory.
sharp.cache(false);

/** A decoded photo takes up to 200 MB, so only a few are worked on at once. */
const inTurn = pLimit(2);

const fitted = (image: Sharp, size: PhotoSize) =>
  image.resize({ ...PHOTO_SIZES[size], fit: 'inside', withoutEnlargement: true });

/** Every size as an upright sRGB JPEG with no metadata, from one decode. */
export async function encodePhoto(upload: Buffer): Promise<PhotoFiles | Refusal> {
  try {
    const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
    if (width * height > MAX_UPLOAD_PIXELS) {
      return new Refusal(
        413,
        'too-many-pixels',
        `The photo is over ${MAX_UPLOAD_PIXELS / 1e6} megapixels.`,
      );
    }
    return await inTurn(encodeSizes, upload);
  } catch {
    return new Refusal(415, 'not-a-photo', 'The file is not a whole JPEG, PNG or WebP picture.');
  }
}

async function encodeSizes(upload: Buffer): Promise<PhotoFiles> {
  const upright = sharp(upload, { failOn: 'error' })
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb');
  const { data, info } = await fitted(upright, 'full').raw().toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  const encode = (size: PhotoSize, quality: number) =>
    fitted(sharp(data, { raw }), size).jpeg({ quality }).toBuffer();
  return {
    full: await encode('full', 88),
    medium: await encode('medium', 80),
    small: await encode('small', 78),
  };
}
