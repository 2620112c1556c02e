import { fitPhoto, type PhotoSize } from '@doglife/domain/photo';
import { TAKEN_TAGS } from '@doglife/domain/photo-date';
import { fail, ok, type Result } from '@doglife/domain/result';
import type { PickedPhoto } from '@doglife/journal/photos/import';
import type { Ports } from '@doglife/journal/ports';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { Platform } from 'react-native';
import { cacheFolder } from './cache';
import {
  JPEG_QUALITY,
  MAX_PICKED_BYTES,
  MAX_PICKED_PIXELS,
  type PhotoSource,
} from './picked-photo';
import { sha256 } from './sha256';

/** `limit` is at least 1: to the picker, 0 means no limit. */
export async function pickPhotos(
  source: PhotoSource,
  limit: number,
): Promise<Result<PickedPhoto[], { code: 'camera-denied' | 'photos-not-loaded' }>> {
  if (source === 'camera') {
    if (!(await Picker.requestCameraPermissionsAsync()).granted)
      return fail({ code: 'camera-denied' });
    return ok(photosOf(await Picker.launchCameraAsync({ mediaTypes: 'images' })));
  }
  const options = {
    allowsMultipleSelection: limit > 1,
    // Android's picker throws for a limit above its own, which is 100.
    selectionLimit: Platform.OS === 'android' ? Math.min(limit, 100) : limit,
    orderedSelection: true,
    exif: true,
  };
  // On iOS the picker fails a whole selection for one picture that it cannot load.
  const picked = await Picker.launchImageLibraryAsync({ mediaTypes: 'images', ...options }).catch(
    () => null,
  );
  return picked ? ok(photosOf(picked)) : fail({ code: 'photos-not-loaded' });
}

/** What was picked while Android had the app destroyed. */
export async function recoverPickedPhotos(): Promise<PickedPhoto[]> {
  const pending = await Picker.getPendingResultAsync();
  return pending && 'assets' in pending ? photosOf(pending) : [];
}

function photosOf({ assets }: Picker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map((asset, index) => ({
    name: asset.fileName ?? `#${index + 1}`,
    inspect: () => inspect(asset),
    prepare: () => prepare(asset),
    // The picker's copy of the original still has its position in it.
    release: () => {
      const file = new File(asset.uri);
      if (file.exists) file.delete();
    },
  }));
}

async function inspect(asset: Picker.ImagePickerAsset): ReturnType<PickedPhoto['inspect']> {
  if ((asset.fileSize ?? 0) > MAX_PICKED_BYTES || asset.width * asset.height > MAX_PICKED_PIXELS)
    return fail({ code: 'photo-too-large' });
  const bytes = await new File(asset.uri).bytes().catch(() => null);
  return bytes
    ? ok({
        fingerprint: await sha256(bytes),
        takenAt: TAKEN_TAGS.map((tag): unknown => asset.exif?.[tag]),
      })
    : fail({ code: 'not-a-photo' });
}

export const shrink: Ports['shrink'] = async (full) => {
  const file = new File(cacheFolder('ImageManipulator'), `${randomUUID()}.jpg`);
  file.write(full);
  const image = await render(file.uri).catch(() => null);
  try {
    return image && { medium: await encode(image, 'medium'), small: await encode(image, 'small') };
  } finally {
    image?.release();
    file.delete();
  }
};

async function prepare(asset: Picker.ImagePickerAsset): ReturnType<PickedPhoto['prepare']> {
  // Decoding also turns the picture upright.
  const image = await render(asset.uri).catch(() => null);
  if (!image) return fail({ code: 'not-a-photo' });
  try {
    const full = await encode(image, 'full');
    const medium = await encode(image, 'medium');
    const small = await encode(image, 'small');
    return ok({ ...fitPhoto(image, 'full'), files: { full, medium, small } });
  } catch {
    return fail({ code: 'disk-full' });
  } finally {
    image.release();
  }
}

async function render(source: string | ImageRef, size?: { width: number; height: number }) {
  const context = ImageManipulator.manipulate(source);
  if (size) context.resize(size);
  return context.renderAsync().finally(() => context.release());
}

async function encode(image: ImageRef, size: PhotoSize): Promise<Uint8Array> {
  const resized = await render(image, fitPhoto(image, size));
  const { uri } = await resized
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY[size] })
    .finally(() => resized.release());
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}
