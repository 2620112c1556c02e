import { fitPhoto, type PhotoSize } from '@doglife/domain/photo';
import { TAKEN_TAGS } from '@doglife/domain/photo-date';
import { fail, ok } from '@doglife/domain/result';
import type { PickedPhoto } from '@doglife/journal/photos/import';
import { chooseFiles } from './choose-files.web';
import type * as Phone from './photos';
import { JPEG_QUALITY, MAX_PICKED_BYTES, MAX_PICKED_PIXELS } from './picked-photo';
import { sha256 } from './sha256';

/** Not Expo's picker, which in a browser drops the whole choice for one file that is no photo. */
export const pickPhotos: typeof Phone.pickPhotos = async (source, limit) => {
  const files = await chooseFiles({
    accept: 'image/*,.heic,.heif',
    multiple: limit > 1,
    capture: source === 'camera' ? 'environment' : undefined,
  });
  return ok(
    files.map((file) => ({
      name: file.name,
      inspect: () => inspect(file),
      prepare: () => prepare(file),
    })),
  );
};

export const recoverPickedPhotos: typeof Phone.recoverPickedPhotos = () => Promise.resolve([]);

async function inspect(file: File): ReturnType<PickedPhoto['inspect']> {
  if (file.size > MAX_PICKED_BYTES) return fail({ code: 'photo-too-large' });
  const bytes = await file.arrayBuffer().catch(() => null);
  if (!bytes) return fail({ code: 'not-a-photo' });
  const { load } = await import('exifreader');
  const tags = await Promise.resolve()
    .then(() => load(bytes))
    .catch(() => null);
  return ok({
    fingerprint: await sha256(new Uint8Array(bytes)),
    takenAt: TAKEN_TAGS.map((tag) => tags?.[tag]?.description),
  });
}

export const shrink: typeof Phone.shrink = async (full) => {
  const image = await createImageBitmap(new Blob([full as Uint8Array<ArrayBuffer>])).catch(
    () => null,
  );
  if (!image) return null;
  const [medium, small] = await Promise.all([
    encode(image, 'medium'),
    encode(image, 'small'),
  ]).finally(() => image.close());
  return { medium, small };
};

async function prepare(file: File): ReturnType<PickedPhoto['prepare']> {
  const image = await createImageBitmap(file)
    .catch(() => decodeHeic(file))
    .catch(() => null);
  if (!image) return fail({ code: 'not-a-photo' });
  try {
    if (image.width * image.height > MAX_PICKED_PIXELS) return fail({ code: 'photo-too-large' });
    const [full, medium, small] = await Promise.all([
      encode(image, 'full'),
      encode(image, 'medium'),
      encode(image, 'small'),
    ]);
    return ok({ ...fitPhoto(image, 'full'), files: { full, medium, small } });
  } finally {
    image.close();
  }
}

/** Only Safari decodes HEIC itself. The decoder is large, so it loads when it is needed. */
async function decodeHeic(file: File): Promise<ImageBitmap | null> {
  if ((await file.slice(4, 8).text()) !== 'ftyp') return null;
  const { HeifDecoder } = (await import('libheif-js/wasm-bundle')).default;
  const images = new HeifDecoder().decode(new Uint8Array(await file.arrayBuffer()));
  const [image] = images;
  if (!image) return null;
  const target = new ImageData(image.get_width(), image.get_height());
  const pixels = await new Promise<ImageData | null>((resolve) => image.display(target, resolve));
  for (const each of images) each.free();
  return pixels && createImageBitmap(pixels);
}

async function encode(image: ImageBitmap, size: PhotoSize): Promise<Uint8Array> {
  const { width, height } = fitPhoto(image, size);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('A new canvas always has a context.');
  Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY[size] });
  return new Uint8Array(await jpeg.arrayBuffer());
}
