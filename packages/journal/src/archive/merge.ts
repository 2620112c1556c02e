import { derivedId } from '@doglife/domain/derived-id';
import { photosOf } from '@doglife/domain/records/kinds';
import { FORMER_MEMBER } from '@doglife/domain/records/rescue';
import { ok, type Result } from '@doglife/domain/result';
import { trimTrack } from '@doglife/domain/walks/rules';
import { readAccount } from '../account';
import type { Journal } from '../journal';
import { photoFileName, writePhotoFiles } from '../photos/files';
import { privateRecordsOf } from '../records/private-records';
import { type Portable, takeIn } from '../records/take-in';
import { LIST } from '../store/database';
import { readShared } from '../sync/replay';
import { syncNow } from '../sync/sync-now';
import { StoredTrack, storeTrack, unpackTrack, type WalkTrack } from '../walks/tracks';
import { readOuting } from '../walks/walks';
import { adopt } from './adopt';
import {
  hashOf,
  type Part,
  partName,
  photoName,
  readJsonAs,
  readPart,
  type Source,
  trackName,
} from './format';
import { Stopped, unlessStopped } from './stopped';
import { listDogs } from '../dogs/dogs';

export interface MergeProgress {
  /** From 0 to 1. */
  done: number;
  records: number;
  photos: number;
  routes: number;
  /** Files that are damaged or not there. Another run looks for them again. */
  missing: number;
}

export interface MergeOptions {
  /** For another account's archive. */
  shareAgain?: boolean;
  signal?: AbortSignal;
  onProgress?: (progress: MergeProgress) => void;
}

export type Merged = Result<MergeProgress, { code: string }>;

/** Holds the photos whose records have yet to be merged, so that an interruption keeps them. */
const HOLDER = 'archive';

/**
 * Merges archives into the journal after a pull. Each part is one transaction and is noted as done,
 * so running it again after any interruption goes on where it stopped.
 */
export async function mergeArchives(
  journal: Journal,
  sources: Source[],
  options: MergeOptions = {},
): Promise<Merged> {
  const pulled = await syncNow(journal, 'records');
  if (!pulled.ok) return pulled;
  // Tombstones and dogs come before the records that depend on them, and then the newest months.
  const steps = sources
    .flatMap((source) =>
      Object.keys(source.manifests[0]?.parts ?? {}).map((key) => ({
        source,
        key,
        rank: key === 'deleted' ? 'z' : key,
      })),
    )
    .sort((a, b) => (a.rank < b.rank ? 1 : a.rank > b.rank ? -1 : 0));
  const progress: MergeProgress = { done: 0, records: 0, photos: 0, routes: 0, missing: 0 };
  const withoutDogs = new Set<Source>();
  const stopped = await unlessStopped(async () => {
    for (const [index, { source, key }] of steps.entries()) {
      const run = { journal, source, options, progress, lacksDogs: withoutDogs.has(source) };
      const isWhole = await mergePart(run, key, (share) => {
        options.onProgress?.({ ...progress, done: (index + share) / steps.length });
      });
      if (key === 'dogs' && !isWhole) withoutDogs.add(source);
    }
  });
  if (stopped) return stopped;
  await journal.write((tx) => tx.run('DELETE FROM photo_holders WHERE holder_id = ?', [HOLDER]));
  return ok({ ...progress, done: 1 });
}

interface Run {
  journal: Journal;
  source: Source;
  options: MergeOptions;
  progress: MergeProgress;
  /** The newest list of dogs was not read, so some records cannot be placed yet. */
  lacksDogs: boolean;
}

async function readChecked(
  { journal, source, options, progress }: Run,
  name: string,
  hash: string,
) {
  if (options.signal?.aborted) throw new Stopped('stopped');
  const bytes = await source
    .read(name)
    .catch(() => Promise.reject(new Stopped('archive-unreachable')));
  if (bytes && (await hashOf(journal, bytes)) === hash) return bytes;
  progress.missing++;
  return null;
}

async function mergePart(run: Run, key: string, report: (share: number) => void) {
  const { journal, source, options, progress, lacksDogs } = run;
  const missingBefore = progress.missing;
  const isForeign = source.manifests[0]?.accountId !== journal.userId;
  const own = (id: string) => (isForeign ? derivedId(journal.userId, id) : id);
  const adoption = {
    ...(await readAccount(journal)),
    userId: journal.userId,
    shareAgain: !!options.shareAgain,
  };

  for (const hash of new Set(source.manifests.flatMap(({ parts }) => parts[key] ?? []))) {
    if (await journal.get('SELECT 1 FROM merged_parts WHERE hash = ?', [hash])) break;
    const part = readPart(await readChecked(run, partName(key, hash), hash));
    if (!part) continue;
    const dogIds = lacksDogs ? (await listDogs(journal)).map(({ id }) => id) : null;
    const records = part.records
      .map((record) => (isForeign ? adopt(record, adoption) : record))
      .filter(({ fields }) => !dogIds || !fields?.dogIds?.some((id) => !dogIds.includes(id)));
    const broughtIds = await bringPhotos(
      run,
      part,
      await wantedPhotoIds(journal, records),
      own,
      report,
    );
    progress.records += await journal.write(async (tx) => {
      // While a file is missing, the shared entry may be the only holder of a photo.
      const isWhole = progress.missing === missingBefore;
      const count = await takeIn(
        tx,
        records.filter(({ fields, isPrivate }) => isWhole || fields || isPrivate),
      );
      // As if sent: the next sync then says which of them the server lacks.
      await tx.run(
        `INSERT OR IGNORE INTO uploads (photo_id, sent) SELECT photo_id, 1 FROM photo_holders h JOIN records r ON r.id = h.holder_id
         WHERE photo_id IN ${LIST} AND NOT r.is_private`,
        [JSON.stringify(broughtIds)],
      );
      if (broughtIds.length > 0) tx.changed('outbox', 'entry');
      return count;
    });
    await bringTracks(run, part, own);
    // The dogs are read each time: their records cannot be placed without them.
    if (progress.missing === missingBefore && key !== 'dogs' && !lacksDogs)
      await journal.write((tx) => tx.run('INSERT OR IGNORE INTO merged_parts VALUES (?)', [hash]));
    break;
  }
  report(1);
  return progress.missing === missingBefore;
}

/** The photos of those records that were not deleted. */
async function wantedPhotoIds(journal: Journal, records: Portable[]): Promise<Set<string>> {
  const pictured = records.filter(({ fields }) => photosOf(fields).length > 0);
  const ids = pictured.map(({ id }) => id);
  const shared = [...(await readShared(journal, ids)).values()].filter(
    ({ authorId }) => authorId !== FORMER_MEMBER,
  );
  const deletedIds = new Set(
    [...shared, ...(await privateRecordsOf(journal, ids))].flatMap(({ id, fields }) =>
      fields ? [] : id,
    ),
  );
  return new Set(
    pictured.flatMap(({ id, fields }) =>
      deletedIds.has(id) ? [] : photosOf(fields).map((photo) => photo.id),
    ),
  );
}

async function bringPhotos(
  run: Run,
  part: Part,
  wantedIds: Set<string>,
  own: (id: string) => string,
  report: (share: number) => void,
) {
  const { journal, progress } = run;
  const photos = Object.entries(part.photos)
    .map(([id, hash]) => ({ name: photoName(id), id: own(id), hash }))
    .filter(({ id }) => wantedIds.has(id));
  const ids = photos.map(({ id }) => id);
  await journal.write((tx) =>
    tx.run('INSERT OR IGNORE INTO photo_holders SELECT ?, value FROM json_each(?)', [
      HOLDER,
      JSON.stringify(ids),
    ]),
  );
  for (const [index, { name, id, hash }] of photos.entries()) {
    if (await journal.files.has(photoFileName(id, 'full'))) continue;
    const full = await readChecked(run, name, hash);
    const smaller = full && (await journal.shrink(full));
    if (full && !smaller) progress.missing++;
    if (!full || !smaller) continue;
    await writePhotoFiles(journal, id, { ...smaller, full }).catch(() =>
      Promise.reject(new Stopped('disk-full')),
    );
    progress.photos++;
    report(index / photos.length);
  }
  return ids;
}

async function bringTracks(run: Run, part: Part, own: (id: string) => string) {
  const { journal } = run;
  const tracks = new Map<string, WalkTrack>();
  for (const [oldId, hash] of Object.entries(part.tracks)) {
    const outingId = own(oldId);
    const [walk] = (await readOuting(journal, outingId)).walks;
    if (!walk || (await journal.get('SELECT 1 FROM tracks WHERE outing_id = ?', [outingId])))
      continue;
    const stored = readJsonAs(StoredTrack, await readChecked(run, trackName(oldId, hash), hash));
    if (!stored) continue;
    const track = unpackTrack(stored);
    // What the owner has trimmed off since stays off.
    const wasTrimmed = walk.at >= track.startedAt && walk.endedAt <= track.endedAt;
    const photoTimes = Object.fromEntries(
      Object.entries(track.photoTimes).map(([id, at]) => [own(id), at]),
    );
    const kept = wasTrimmed
      ? trimTrack(track, { startedAt: walk.at, endedAt: walk.endedAt })
      : track;
    tracks.set(outingId, { ...kept, photoTimes });
  }
  if (tracks.size === 0) return;
  await journal.write(async (tx) => {
    for (const [outingId, track] of tracks) await storeTrack(tx, outingId, track);
  });
  run.progress.routes += tracks.size;
}
