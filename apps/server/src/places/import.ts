import { readFileSync, statSync } from 'node:fs';
import { fail, ok, type Result } from '@doglife/domain/result';
import { Presets, SingleBar } from 'cli-progress';
import type { Services } from '../services';
import { addPlaces, type ListedPlace } from './load';
import { placeFrom } from './map-listing';
import { readListings } from './read-file';

const MAX_FILE_BYTES = 200_000_000;

/** Loads a city from CSV or GeoJSON. Returns the lines that say what was added and skipped. */
export async function importPlaces(
  { db, now }: Services,
  path: string,
): Promise<Result<string[], string>> {
  const file = statSync(path, { throwIfNoEntry: false });
  if (!file?.isFile()) return fail(`There is no file ${path}.`);
  if (file.size > MAX_FILE_BYTES) return fail('The file is over 200 MB. Split it.');
  const listings = readListings(new TextDecoder().decode(readFileSync(path)));
  if (!listings.ok) return listings;

  const places: ListedPlace[] = [];
  const skipped = new Map<string, { count: number; first: string }>();
  for (const listing of listings.value) {
    const place = placeFrom(listing);
    if (place.ok) places.push(place.value);
    else {
      const { count = 0, first = listing.where } = skipped.get(place.problem) ?? {};
      skipped.set(place.problem, { count: count + 1, first });
    }
  }
  const bar = new SingleBar({ clearOnComplete: true }, Presets.shades_classic);
  bar.start(places.length, 0);
  const added = await addPlaces(db, places, now(), (done) => bar.update(done)).finally(() =>
    bar.stop(),
  );
  return ok([
    `Added ${added} of ${listings.value.length}.`,
    ...(added < places.length ? [`Skipped ${places.length - added}: is there already.`] : []),
    ...[...skipped]
      .sort()
      .map(([why, { count, first }]) => `Skipped ${count}: ${why} (first: ${first}).`),
  ]);
}
