import { ok, type Result } from '@doglife/domain/result';
import { writeGpx } from '@doglife/domain/walks/gpx';
import { listDogs } from '../dogs/dogs';
import type { Journal } from '../journal';
import { photoFileName } from '../photos/files';
import { selectRecords } from '../records/read';
import { readTrack } from '../walks/tracks';
import { readOuting } from '../walks/walks';
import {
  encodeText,
  hashOf,
  type Manifest,
  partName,
  photoName,
  trackName,
  writeManifest,
} from './format';
import { listPartKeys, packPart, recordsOfPart, type Target, trackBytes } from './pack';
import { createPage, type PageWords, routeName } from './page';
import { writeZip } from './zip';
import { Stopped, unlessStopped } from './stopped';

export const MANIFEST_NAME = 'journal.json';

export interface ExportProgress {
  done: number;
  photos: number;
  /** Photos that neither this device nor the server has. */
  missing: number;
}

/** The largest copy that is here. */
export async function readLocalPhoto({ files }: Journal, id: string): Promise<Uint8Array | null> {
  return (
    (await files.read(photoFileName(id, 'full'))) ??
    (await files.read(photoFileName(id, 'medium'))) ??
    files.read(photoFileName(id, 'small'))
  );
}

/** Writes the ZIP one file at a time. Photos that only the server has pass through and are not kept. */
export async function exportJournal(
  journal: Journal,
  append: (bytes: Uint8Array) => Promise<void>,
  {
    words,
    signal,
    onProgress,
  }: { words: PageWords; signal?: AbortSignal; onProgress?: (progress: ExportProgress) => void },
): Promise<Result<ExportProgress, { code: string }>> {
  const zip = writeZip(append);
  const page = createPage(await listDogs(journal), words);
  const progress = { done: 0, photos: 0, missing: 0 };
  const written = new Map<string, string | null>();
  let isSignedIn = true;

  async function fetchPhoto(id: string) {
    const here = await journal.files.read(photoFileName(id, 'full'));
    const download = here || !isSignedIn ? null : await downloadPatiently(journal, id);
    if (download?.ok) return download.value;
    if (download?.problem.kind === 'unreachable') throw new Stopped('export-offline');
    if (download?.problem.kind === 'signed-out') isSignedIn = false;
    return here ?? readLocalPhoto(journal, id);
  }
  async function once(id: string, write: () => Promise<string | null>) {
    if (signal?.aborted) throw new Stopped('stopped');
    if (!written.has(id)) written.set(id, await write());
    onProgress?.({ ...progress });
    return written.get(id) ?? null;
  }
  const target: Target = {
    photo: (id) =>
      once(id, async () => {
        const bytes = await fetchPhoto(id);
        progress[bytes ? 'photos' : 'missing']++;
        if (bytes) await zip.add(photoName(id), bytes);
        return bytes && hashOf(journal, bytes);
      }),
    track: (id) =>
      once(id, async () => {
        const [
          bytes,
          track,
          {
            walks: [walk],
          },
        ] = [
          await trackBytes(journal, id),
          await readTrack(journal, id),
          await readOuting(journal, id),
        ];
        if (!bytes || !track || !walk) return null;
        const hash = await hashOf(journal, bytes);
        await zip.add(trackName(id, hash), bytes);
        await zip.add(
          routeName(walk),
          encodeText(writeGpx(track, { date: walk.date, name: words.date(walk.date) })),
        );
        return hash;
      }),
  };

  const parts: Manifest['parts'] = {};
  const keys = await listPartKeys(journal);
  const stopped = await unlessStopped(async () => {
    for (const [index, key] of keys.entries()) {
      progress.done = index / keys.length;
      const part = await packPart(journal, key, target);
      if (!part) continue;
      await zip.add(partName(key, (parts[key] = part.hash)), part.bytes);
      const [where, values] = recordsOfPart(key, journal.userId);
      if (/^\d{4}-\d\d$/.test(key))
        page.addMonth(
          await selectRecords<'entry' | 'walk'>(
            journal,
            `records r WHERE ${where} ORDER BY date, at`,
            values,
          ),
          part,
        );
    }
  });
  if (stopped) return stopped;
  await zip.add('index.html', encodeText(page.html()));
  await zip.add(MANIFEST_NAME, writeManifest(journal.userId, journal.now(), parts));
  await zip.close();
  return ok({ ...progress, done: 1 });
}

/** One of thousands of downloads will fail, and would take the whole export with it. */
async function downloadPatiently(journal: Journal, id: string) {
  for (let waitMs = 500; ; waitMs *= 2) {
    const download = await journal.api.downloadPhoto(id, 'full');
    if (download.ok || download.problem.kind !== 'unreachable' || waitMs > 2000) return download;
    await new Promise((resolve) => setTimeout(resolve, waitMs));
  }
}
