import { fail, ok, type Result } from '@doglife/domain/result';
import Papa from 'papaparse';
import * as v from 'valibot';

/** A row's or feature's values by plain name, with where it stands in the file. */
export interface Listing {
  where: string;
  values: Map<string, string>;
}

export const plainName = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]/g, '');

export const LATITUDE = ['lat', 'latitude', '위도'];
export const LONGITUDE = ['lng', 'lon', 'long', 'longitude', '경도'];

const listing = (where: string, entries: [string, unknown][]): Listing => ({
  where,
  values: new Map(
    entries.flatMap(([name, value]) =>
      ['string', 'number', 'boolean'].includes(typeof value)
        ? [[plainName(name), String(value).normalize('NFKC').trim()]]
        : [],
    ),
  ),
});

export function readListings(text: string): Result<Listing[], string> {
  if (!text.trim()) return fail('The file is empty.');
  if (text.includes('\ufffd'))
    return fail('The file is not UTF-8. Save it as "CSV UTF-8" or as UTF-8 GeoJSON.');
  return /^\s*[{[]/.test(text) ? readGeoJson(text) : readCsv(text);
}

function readCsv(text: string): Result<Listing[], string> {
  const lines = text.split(/\r\n?|\n/);
  const isHeader = (line: string) => {
    const names = line
      .replaceAll('"', '')
      .split(/[,;\t|]/)
      .map(plainName);
    return [LATITUDE, LONGITUDE].every((spellings) =>
      spellings.some((name) => names.includes(name)),
    );
  };
  const headerAt = lines.findIndex(isHeader);
  if (headerAt < 0)
    return fail(
      'The file does not start as GeoJSON, and no header row has a latitude and a longitude column (lat and lng, or 위도 and 경도).',
    );
  const delimiter = /[,;\t|]/.exec(lines[headerAt] ?? '')?.[0];
  const { data, errors } = Papa.parse<string[]>(lines.slice(headerAt).join('\n'), { delimiter });
  const [header = [], ...rows] = data;
  const [error] = errors;
  if (error) return fail(`Row ${headerAt + (error.row ?? 0) + 1}: ${error.message}.`);
  return ok(
    rows.flatMap((row, index) =>
      row.some((cell) => cell.trim())
        ? [
            listing(
              `Row ${headerAt + index + 2}`,
              header.map((name, column) => [name, row[column]]),
            ),
          ]
        : [],
    ),
  );
}

const Features = v.object({
  features: v.array(
    v.object({
      id: v.optional(v.unknown()),
      properties: v.nullish(v.record(v.string(), v.unknown()), {}),
      geometry: v.nullish(v.object({ coordinates: v.optional(v.unknown()) })),
    }),
  ),
});

function readGeoJson(text: string): Result<Listing[], string> {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), Features), text);
  if (!parsed.success)
    return fail(
      `The file is not a GeoJSON FeatureCollection: ${parsed.issues[0].message.slice(0, 200)}`,
    );
  return ok(
    parsed.output.features.map(({ id, properties, geometry }, index) => {
      const points = pointsOf(geometry?.coordinates);
      // A shape's pin is the middle of the box around it.
      const middle = (axis: 0 | 1) => {
        const sorted = points.map((point) => point[axis]).sort((a, b) => a - b);
        return sorted.includes(NaN) ? NaN : ((sorted[0] ?? NaN) + (sorted.at(-1) ?? NaN)) / 2;
      };
      return listing(`Feature ${index + 1}`, [
        ['@id', id],
        ...Object.entries(properties),
        ['lng', middle(0)],
        ['lat', middle(1)],
      ]);
    }),
  );
}

const degreesOf = (value: unknown) =>
  typeof value === 'number' ? value : typeof value === 'string' && value ? Number(value) : NaN;

function pointsOf(coordinates: unknown): [number, number][] {
  if (!Array.isArray(coordinates)) return [];
  return Array.isArray(coordinates[0])
    ? coordinates.flatMap(pointsOf)
    : [[degreesOf(coordinates[0]), degreesOf(coordinates[1])]];
}
