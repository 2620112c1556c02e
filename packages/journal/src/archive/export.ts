import { ok, type Result } from '@doglife/domain/result';
import { writeGpx } from '@doglife/domain/walks/gpx';
import { storedAccountDeleted } from '../account';
import { listDogs } from '../dogs/dogs';
import type { Journal } from '../journal';
import { readTrack } from '../walks/tracks';
import { readOuting } from '../walks/walks';
import {
  encodeManifest,
  encodeText,
  hashOf,
  type Manifest,
  MANIFEST_NAME,
  manifestOf,
  partName,
  photoName,
  trackName,
} from './format';
import { listPartKeys, momentsOfPart, packPart, type Target, trackBytes } from './pack';
import { createPage, type PageWords, routeName } from './page';
import { fullPhotoReader, readLocalPhoto } from './photo-copies';
import { Stopped, unlessStopped } from './stopped';
import { writeZip } from './zip';

export interface ExportProgress {
  done: number;
  /** Photos at their full size. */
  photos: number;
  /** Photos that are left out, or in as the smaller copy that this device has. */
  missing: number;
}

export interface ExportOptions {
  words: PageWords;
  /** Makes do with the photos on this device, for when the server is gone. */
  withoutServer?: boolean;
  signal?: AbortSignal;
  onProgress?: (progress: ExportProgress) => void;
}

/** Writes the ZIP one file at a time. */
export async function exportJournal(
  journal: Journal,
  append: (bytes: Uint8Array) => Promise<void>,
  { words, withoutServer, signal, onProgress }: ExportOptions,
): Promise<Result<ExportProgress, { code: string }>> {
  const zip = writeZip(append);
  const page = createPage(await listDogs(journal), words);
  const progress = { done: 0, photos: 0, missing: 0 };
  const readFullPhoto = fullPhotoReader(journal, {
    withoutServer: withoutServer || !!(await storedAccountDeleted.read(journal)),
  });

  async function addPhoto(id: string) {
    const full = await readFullPhoto(id);
    progress[full ? 'photos' : 'missing']++;
    const bytes = full ?? (await readLocalPhoto(journal, id));
    if (!bytes) return null;
    await zip.add(photoName(id), bytes);
    return hashOf(journal, bytes);
  }
  async function addTrack(id: string) {
    const bytes = await trackBytes(journal, id);
    const track = await readTrack(journal, id);
    const [walk] = (await readOuting(journal, id)).walks;
    if (!bytes || !track || !walk) return null;
    const hash = await hashOf(journal, bytes);
    const gpx = writeGpx(track, { date: walk.date, name: words.date(walk.date) });
    await zip.add(trackName(id, hash), bytes);
    await zip.add(routeName(walk), encodeText(gpx));
    return hash;
  }
  // Two parts can name one file, and a ZIP cannot hold a name twice.
  const hashes = new Map<string, string | null>();
  const once = (add: (id: string) => Promise<string | null>) => async (id: string) => {
    if (signal?.aborted) throw new Stopped('stopped');
    if (!hashes.has(id)) hashes.set(id, await add(id));
    onProgress?.({ ...progress });
    return hashes.get(id) ?? null;
  };
  const target: Target = { photo: once(addPhoto), track: once(addTrack) };

  const parts: Manifest['parts'] = {};
  const keys = await listPartKeys(journal);
  const stopped = await unlessStopped(async () => {
    for (const [index, key] of keys.entries()) {
      progress.done = index / keys.length;
      const part = await packPart(journal, key, target);
      if (!part) continue;
      parts[key] = part.hash;
      await zip.add(partName(key, part.hash), part.bytes);
      page.addMonth(await momentsOfPart(journal, key), part);
    }
  });
  if (stopped) return stopped;
  await zip.add('index.html', encodeText(page.html()));
  await zip.add(MANIFEST_NAME, encodeManifest(manifestOf(journal, parts)));
  await zip.close();
  return ok({ ...progress, done: 1 });
}
