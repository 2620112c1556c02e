import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import * as v from 'valibot';
import { isPosition } from '../geo/position';
import { LocalDate } from '../local-date';
import { MAX_WALK_SECONDS } from '../records/walk';
import { fail, ok, type Result } from '../result';
import type { Fix } from './line';
import type { Track } from './meter';

/** About 24 hours at a fix a second. */
export const MAX_GPX_BYTES = 30_000_000;

/** Most apps write no accuracy, having dropped their poor fixes. This is a phone's in the open. */
const ASSUMED_ACCURACY_M = 5;

export type GpxProblem =
  'not-gpx' | 'gpx-no-track' | 'gpx-no-times' | 'gpx-too-long' | 'gpx-too-large';

const LISTS = ['trk', 'trkseg', 'trkpt', 'pause'];
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  isArray: (name) => LISTS.includes(name),
});

/** GPX times are UTC, also where the Z is left out. */
const Time = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/),
  v.transform((text) =>
    Date.parse(text.replace(' ', 'T') + (/(Z|[+-]\d\d:?\d\d)$/i.test(text) ? '' : 'Z')),
  ),
  v.minValue(0),
);
const Decimal = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.transform((text) => Number(text.replace(',', '.'))),
  v.finite(),
);
const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.optional(v.array(v.fallback(v.nullable(item), null)), []);
const ifValid = <Item extends v.GenericSchema>(item: Item) =>
  v.fallback(v.optional(item), undefined);

const TrackPoint = v.object({
  lat: Decimal,
  lon: Decimal,
  time: ifValid(Time),
  extensions: ifValid(v.object({ hAcc: Decimal })),
});
/** Our own extension: what a walk's totals depend on besides its points. */
const OwnWalk = v.object({
  date: LocalDate,
  start: Time,
  end: Time,
  pause: listOf(v.object({ from: Time, to: Time })),
});
const Gpx = v.object({
  gpx: v.union([
    v.object({
      trk: listOf(v.object({ trkseg: listOf(v.object({ trkpt: listOf(TrackPoint) })) })),
      extensions: ifValid(v.object({ walk: OwnWalk })),
    }),
    v.pipe(
      v.string(),
      v.transform(() => null),
    ),
  ]),
});

/** All of a file's tracks as one walk. The time between segments is a pause. */
export function readGpx(text: string): Result<Track & { date?: LocalDate }, { code: GpxProblem }> {
  if (text.length > MAX_GPX_BYTES) return fail({ code: 'gpx-too-large' });
  const parsed = v.safeParse(Gpx, parseXml(text));
  if (!parsed.success) return fail({ code: 'not-gpx' });
  const { gpx } = parsed.output;
  const points = (gpx?.trk ?? [])
    .flatMap((track) => track?.trkseg ?? [])
    .map((segment) => segment?.trkpt ?? []);
  if (!points.some((segment) => segment.some(Boolean))) return fail({ code: 'gpx-no-track' });

  const segments = points
    .map((segment) =>
      segment
        .flatMap((point): Fix[] =>
          point?.time === undefined
            ? []
            : [
                {
                  t: point.time,
                  lat: point.lat,
                  lng: point.lon,
                  accuracyM: point.extensions?.hAcc ?? ASSUMED_ACCURACY_M,
                },
              ],
        )
        .filter(isPosition)
        .sort((a, b) => a.t - b.t),
    )
    .flatMap((fixes) =>
      fixes[0] ? [{ fixes, from: fixes[0].t, to: (fixes.at(-1) ?? fixes[0]).t }] : [],
    )
    .sort((a, b) => a.from - b.from);

  const fixes = segments.flatMap((segment) => segment.fixes);
  const own = gpx?.extensions?.walk;
  const track = own
    ? {
        fixes,
        date: own.date,
        startedAt: own.start,
        endedAt: own.end,
        pauses: own.pause.flatMap((pause) => pause ?? []),
      }
    : { fixes, ...spanOf(segments) };
  const isMostlyTimed = fixes.length * 2 > points.flat().length;
  if (!isMostlyTimed || track.endedAt <= track.startedAt) return fail({ code: 'gpx-no-times' });
  return track.endedAt - track.startedAt > MAX_WALK_SECONDS * 1000
    ? fail({ code: 'gpx-too-long' })
    : ok(track);
}

function parseXml(text: string): unknown {
  try {
    return parser.parse(text.trim(), true);
  } catch {
    return null;
  }
}

function spanOf(segments: { from: number; to: number }[]): Omit<Track, 'fixes'> {
  const startedAt = segments[0]?.from ?? 0;
  const pauses = [];
  let endedAt = startedAt;
  for (const { from, to } of segments) {
    if (from > endedAt) pauses.push({ from: endedAt, to: from });
    endedAt = Math.max(endedAt, to);
  }
  return { startedAt, endedAt, pauses };
}

export function writeGpx(
  { startedAt, endedAt, pauses, fixes }: Track,
  walk: { date: LocalDate; name: string },
): string {
  const time = (t: number) => new Date(t).toISOString();
  const segments: Fix[][] = [[], ...pauses.map(() => [])];
  for (const fix of fixes) segments[pauses.filter(({ from }) => from < fix.t).length]?.push(fix);
  const point = ({ t, lat, lng, accuracyM }: Fix) => ({
    '@_lat': lat.toFixed(7),
    '@_lon': lng.toFixed(7),
    time: time(t),
    extensions: { 'doglife:hAcc': accuracyM },
  });
  return new XMLBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Dog Life',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_xmlns:doglife': 'urn:doglife:gpx:1',
      trk: {
        name: walk.name,
        type: 'walking',
        trkseg: segments
          .filter(({ length }) => length)
          .map((segment) => ({ trkpt: segment.map(point) })),
      },
      extensions: {
        'doglife:walk': {
          '@_date': walk.date,
          '@_start': time(startedAt),
          '@_end': time(endedAt),
          'doglife:pause': pauses.map(({ from, to }) => ({
            '@_from': time(from),
            '@_to': time(to ?? endedAt),
          })),
        },
      },
    },
  });
}
