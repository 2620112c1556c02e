import { derivedId } from '@doglife/domain/derived-id';
import { type LocalDate, localDateAt, noonOf } from '@doglife/domain/local-date';
import type { PhotoRef } from '@doglife/domain/photo';
import { takenFromTags } from '@doglife/domain/photo-date';
import type { EntryFields } from '@doglife/domain/records/entry';
import { PHOTOS_MAX } from '@doglife/domain/records/moment';
import { ok, type Result } from '@doglife/domain/result';
import { createEntry } from '../entries/entries';
import type { Journal } from '../journal';
import { LIST, type Reader } from '../store/database';
import { addPhoto, type PreparedPhoto } from './files';

export const MAX_PHOTOS_PER_PICK = 2000;
export const IMPORT_TOPIC = 'staged-photos';

/** A picture that the owner picked. Its bytes are read only when they are needed. */
export interface PickedPhoto {
  name: string;
  /** The original's SHA-256, and the values of its `TAKEN_TAGS`. */
  inspect(): Promise<
    Result<{ fingerprint: string; takenAt: unknown[] }, { code: 'not-a-photo' | 'photo-too-large' }>
  >;
  /** Re-encodes the picture, which drops its metadata. */
  prepare(): Promise<
    Result<PreparedPhoto, { code: 'not-a-photo' | 'photo-too-large' | 'disk-full' }>
  >;
  /** Removes a copy that the picker made. */
  release?(): void;
}

/** Stores a photo for one record, with the day on which it was taken. */
export async function addPickedPhoto(journal: Journal, file: PickedPhoto) {
  const original = await file.inspect();
  if (!original.ok) return original;
  const prepared = await file.prepare();
  const added = prepared.ok ? await addPhoto(journal, prepared.value) : prepared;
  if (!added.ok) return added;
  await journal.write((tx) =>
    tx.run('INSERT INTO photo_origins VALUES (?, ?)', [original.value.fingerprint, added.value.id]),
  );
  return ok({
    photo: added.value,
    date: takenFromTags(original.value.takenAt, localDateAt(journal.now()))?.date ?? null,
  });
}

export interface Staging {
  total: number;
  added: number;
  duplicates: number;
  failed: { name: string; code: string }[];
}

/** One photo at a time, each stored before the next is read. A full disk ends the run. */
export async function stagePhotos(
  journal: Journal,
  files: PickedPhoto[],
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (staging: Staging) => void } = {},
): Promise<Staging> {
  const staging: Staging = { total: files.length, added: 0, duplicates: 0, failed: [] };
  const waiting = [...files];
  try {
    for (const file of files) {
      if (signal?.aborted) break;
      const staged = await stagePhoto(journal, file);
      waiting.shift()?.release?.();
      if (staged.ok) staging[staged.value]++;
      else staging.failed.push({ name: file.name, code: staged.problem.code });
      onProgress?.({ ...staging });
      if (!staged.ok && staged.problem.code === 'disk-full') break;
    }
    return staging;
  } finally {
    for (const file of waiting) file.release?.();
    journal.announce(IMPORT_TOPIC);
  }
}

async function stagePhoto(
  journal: Journal,
  file: PickedPhoto,
): Promise<Result<'added' | 'duplicates', { code: string }>> {
  const original = await file.inspect();
  if (!original.ok) return original;
  const { fingerprint, takenAt } = original.value;
  // Its id comes from its content, so it is also known again after a restore or on another device.
  const id = derivedId(journal.userId, fingerprint);
  if (await isInJournal(journal, id, fingerprint)) return ok('duplicates');
  const prepared = await file.prepare();
  const added = prepared.ok ? await addPhoto(journal, prepared.value, id) : prepared;
  if (!added.ok) return added;
  const taken = takenFromTags(takenAt, localDateAt(journal.now()));
  await journal.write((tx) =>
    tx.run('INSERT INTO staged_photos VALUES (?, ?, ?, ?, ?)', [
      id,
      added.value.width,
      added.value.height,
      taken?.date ?? null,
      taken?.seconds ?? 0,
    ]),
  );
  return ok('added');
}

/** A dog's portrait does not count, or the favourite photo would be the one that the timeline lacks. */
async function isInJournal(db: Reader, id: string, fingerprint: string): Promise<boolean> {
  return !!(await db.get(
    `SELECT 1 FROM photo_holders LEFT JOIN records r ON r.id = holder_id
     WHERE photo_id IN (SELECT ? UNION SELECT photo_id FROM photo_origins WHERE fingerprint = ?)
       AND r.kind IS NOT 'dog'`,
    [id, fingerprint],
  ));
}

export interface StagedDay {
  date: LocalDate | null;
  photos: PhotoRef[];
}

/** Those with no date first, then the newest day. */
export async function listStagedDays(db: Reader): Promise<StagedDay[]> {
  const days: StagedDay[] = [];
  for (const { date, ...photo } of await db.all<PhotoRef & Pick<StagedDay, 'date'>>(
    'SELECT id, width, height, date FROM staged_photos ORDER BY date NOT NULL, date DESC, seconds, id',
  )) {
    if (days.at(-1)?.date === date) days.at(-1)?.photos.push(photo);
    else days.push({ date, photos: [photo] });
  }
  return days;
}

/** Gives photos a date, or with null leaves them out. */
export function reviewStaged(
  journal: Journal,
  photos: PhotoRef[],
  date: LocalDate | null,
): Promise<void> {
  const ids = JSON.stringify(photos.map(({ id }) => id));
  return journal.write(async (tx) => {
    await (date
      ? tx.run(`UPDATE staged_photos SET date = ? WHERE id IN ${LIST}`, [date, ids])
      : tx.run(`DELETE FROM staged_photos WHERE id IN ${LIST}`, [ids]));
    tx.changed(IMPORT_TOPIC);
  });
}

const DAYS_PER_TRANSACTION = 20;

/** An entry for each day's ten photos. Those with no date stay for the review. Returns how many entries. */
export async function saveStaged(
  journal: Journal,
  choice: Pick<EntryFields, 'dogIds' | 'visibility'>,
): Promise<Result<number, { code: string }>> {
  const days = await listStagedDays(journal);
  let count = 0;
  while (days.length > 0) {
    const refused = await journal.write(async (tx) => {
      tx.changed(IMPORT_TOPIC);
      for (const { date, photos: ofDay } of days.splice(0, DAYS_PER_TRANSACTION)) {
        for (let start = 0; date && start < ofDay.length; start += PHOTOS_MAX) {
          const photos = ofDay.slice(start, start + PHOTOS_MAX);
          const saved = await createEntry(tx, {
            ...choice,
            date,
            at: Math.max(0, noonOf(date).getTime()) + start,
            photos,
            imported: true,
          });
          if (!saved.ok) return saved;
          await tx.run(`DELETE FROM staged_photos WHERE id IN ${LIST}`, [
            JSON.stringify(photos.map(({ id }) => id)),
          ]);
          count++;
        }
      }
    });
    if (refused) return refused;
  }
  return ok(count);
}
