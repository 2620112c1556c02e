import { readAccount } from '../account';
import { listDogs } from '../dogs/dogs';
import { type Portable, takeIn } from '../records/take-in';
import { adopt } from './adopt';
import { bringPhotos, settlePhotos } from './bring-photos';
import { bringTracks } from './bring-tracks';
import { partName, readPart } from './format';
import { isForeign, type Merging, readChecked } from './merging';

/**
 * Merges a part from the newest generation in which it can be read, and tells whether nothing was
 * missing. With `lacksDogs`, records of unknown dogs are left for a run that has the list of dogs.
 */
export async function mergePart(
  merging: Merging,
  key: string,
  { lacksDogs }: { lacksDogs: boolean },
): Promise<boolean> {
  const { journal, source, progress } = merging;
  const missingBefore = progress.missing;
  const isWhole = () => progress.missing === missingBefore;

  for (const hash of new Set(source.manifests.flatMap(({ parts }) => parts[key] ?? []))) {
    if (await journal.get('SELECT 1 FROM merged_parts WHERE hash = ?', [hash])) break;
    const part = await readChecked(merging, { name: partName(key, hash), hash }, readPart);
    if (!part) continue;
    if (part.hasInvalid) progress.missing++;

    let records = await asOwn(merging, part.records);
    if (lacksDogs) records = await withKnownDogs(merging, records);
    const photoIds = await bringPhotos(merging, part, records);
    progress.records += await journal.write(async (tx) => {
      // While a file is missing, a shared entry that was made private may hold the only copy of it.
      const count = await takeIn(
        tx,
        records.filter(({ fields, isPrivate }) => isWhole() || fields || isPrivate),
      );
      await settlePhotos(tx, photoIds);
      return count;
    });
    await bringTracks(merging, part);
    // The dogs are read each time: their records cannot be placed without them.
    if (isWhole() && key !== 'dogs' && !lacksDogs)
      await journal.write((tx) => tx.run('INSERT OR IGNORE INTO merged_parts VALUES (?)', [hash]));
    break;
  }
  return isWhole();
}

async function asOwn({ journal, source, options }: Merging, records: Portable[]) {
  if (!isForeign(journal, source)) return records;
  const { id: userId, householdId } = await readAccount(journal);
  return records.map((record) =>
    adopt(record, { userId, householdId, shareAgain: !!options.shareAgain }),
  );
}

async function withKnownDogs({ journal }: Merging, records: Portable[]) {
  const known = new Set((await listDogs(journal)).map(({ id }) => id));
  return records.filter(({ fields }) => (fields?.dogIds ?? []).every((id) => known.has(id)));
}
