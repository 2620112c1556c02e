import { type PhotoRef, PhotoSize } from '@doglife/domain/photo';
import { fail, ok, type Result } from '@doglife/domain/result';
import type { Journal } from '../journal';
import type { ApiResult } from '../ports';

/** A picture as the device re-encoded it: upright JPEGs with no metadata. */
export interface PreparedPhoto {
  width: number;
  height: number;
  files: Record<PhotoSize, Uint8Array>;
}

export const photoFileName = (id: string, size: PhotoSize): string => `${id}.${size}.jpg`;

/** Stores a new photo. Unless a record, draft or other holder names it, the next start removes it. */
export async function addPhoto(
  journal: Journal,
  { width, height, files }: PreparedPhoto,
  id = journal.newId(),
): Promise<Result<PhotoRef, { code: 'disk-full' }>> {
  try {
    await journal.write((tx) => tx.run('INSERT OR IGNORE INTO loose_photos VALUES (?)', [id]));
    await writePhotoFiles(journal, id, files);
    return ok({ id, width, height });
  } catch {
    await removePhotoFiles(journal, id);
    return fail({ code: 'disk-full' });
  }
}

/** The full size goes last, so a photo that has it has them all. */
export async function writePhotoFiles(
  journal: Journal,
  id: string,
  files: PreparedPhoto['files'],
): Promise<void> {
  for (const size of PhotoSize.options)
    await journal.files.write(photoFileName(id, size), files[size]);
}

const fetching = new WeakMap<Journal, Map<string, Promise<ApiResult<string>>>>();

/** The name of a photo's file on this device, fetched once and kept if it is not here yet. */
export function ensurePhoto(
  journal: Journal,
  id: string,
  size: PhotoSize,
): Promise<ApiResult<string>> {
  const underWay = fetching.get(journal) ?? new Map<string, Promise<ApiResult<string>>>();
  const result =
    underWay.get(id + size) ??
    fetchPhoto(journal, id, size).finally(() => underWay.delete(id + size));
  fetching.set(journal, underWay.set(id + size, result));
  return result;
}

async function fetchPhoto(
  journal: Journal,
  id: string,
  size: PhotoSize,
): Promise<ApiResult<string>> {
  const name = photoFileName(id, size);
  if (await journal.files.has(name)) return ok(name);
  const download = await journal.api.downloadPhoto(id, size);
  if (!download.ok) return download;
  return journal.files.write(name, download.value).then(
    () => ok(name),
    () => fail({ kind: 'unreachable', code: 'disk-full', message: 'This device is full.' }),
  );
}

/** Brings every size of these photos onto this device. */
export async function ensureWholePhotos(
  journal: Journal,
  photos: PhotoRef[],
): Promise<ApiResult<null>> {
  for (const { id } of photos) {
    const files = await Promise.all(
      PhotoSize.options.map((size) => ensurePhoto(journal, id, size)),
    );
    for (const file of files) if (!file.ok) return file;
  }
  return ok(null);
}

export async function removePhotoFiles(journal: Journal, id: string): Promise<void> {
  for (const size of PhotoSize.options) await journal.files.remove(photoFileName(id, size));
}
