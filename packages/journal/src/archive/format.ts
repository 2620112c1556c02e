import { Kind } from '@doglife/domain/records/kinds';
import { parseFields } from '@doglife/domain/records/rules';
import { fail, ok, type Result } from '@doglife/domain/result';
import { Trail } from '@doglife/domain/sync/trail';
import { Id } from '@doglife/domain/values';
import * as v from 'valibot';
import type { Ports } from '../ports';
import type { Portable } from '../records/take-in';

export const ARCHIVE_VERSION = 1;

const Hash = v.pipe(v.string(), v.regex(/^[0-9a-f]{32}$/));
/** The dogs, the deletions that the server does not know of, or a month's moments or care. */
const PartKey = v.pipe(v.string(), v.regex(/^(dogs|deleted|\d{4}-\d\d(-care)?)$/));

const Header = v.looseObject({ format: v.literal('doglife-journal'), version: v.number() });
const Manifest = v.object({
  ...Header.entries,
  accountId: Id,
  createdAt: v.number(),
  parts: v.record(PartKey, Hash),
});
export type Manifest = v.InferOutput<typeof Manifest>;

const Part = v.object({
  records: v.array(
    v.object({
      id: Id,
      householdId: Id,
      kind: Kind,
      isPrivate: v.boolean(),
      trail: Trail,
      fields: v.unknown(),
    }),
  ),
  /** The hash of each file that it brings, by outing and by photo. */
  tracks: v.record(Id, Hash),
  photos: v.record(Id, Hash),
});
export type Part = Omit<v.InferOutput<typeof Part>, 'records'> & { records: Portable[] };

// Every name is built from checked ids and hashes, so none can lead out of its folder.
export const partName = (key: string, hash: string): string => `parts/${key}.${hash}.json`;
export const trackName = (outingId: string, hash: string): string =>
  `tracks/${outingId}.${hash}.json`;
export const photoName = (id: string): string => `photos/${id}.jpg`;

export const hashOf = async (
  { sha256 }: Pick<Ports, 'sha256'>,
  bytes: Uint8Array,
): Promise<string> => (await sha256(bytes)).slice(0, 32);
export const encodeText = (text: string): Uint8Array => new TextEncoder().encode(text);

export function writeManifest(
  accountId: string,
  createdAt: number,
  parts: Manifest['parts'],
): Uint8Array {
  return encodeText(
    JSON.stringify({
      format: 'doglife-journal',
      version: ARCHIVE_VERSION,
      accountId,
      createdAt,
      parts,
    }),
  );
}

export function readJsonAs<Schema extends v.GenericSchema>(
  schema: Schema,
  bytes: Uint8Array | null,
): v.InferOutput<Schema> | null {
  const parsed = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema),
    bytes && new TextDecoder().decode(bytes),
  );
  return parsed.success ? parsed.output : null;
}

export function readManifest(
  bytes: Uint8Array | null,
): Result<Manifest, { code: 'archive-newer' | 'archive-damaged' }> {
  if ((readJsonAs(Header, bytes)?.version ?? 0) > ARCHIVE_VERSION)
    return fail({ code: 'archive-newer' });
  const manifest = readJsonAs(Manifest, bytes);
  return manifest ? ok(manifest) : fail({ code: 'archive-damaged' });
}

/** Null unless every record in it is valid. */
export function readPart(bytes: Uint8Array | null): Part | null {
  const part = readJsonAs(Part, bytes);
  const records: Portable[] = [];
  for (const record of part?.records ?? []) {
    const parsed = record.fields === null ? ok(null) : parseFields(record.kind, record.fields);
    if (!parsed.ok) return null;
    const isPrivate =
      record.kind === 'entry' &&
      (parsed.value
        ? 'visibility' in parsed.value && parsed.value.visibility === 'private'
        : record.isPrivate);
    records.push({ ...record, isPrivate, fields: parsed.value });
  }
  return part && { ...part, records };
}

/** Where an archive's files are read. It rejects if a file may be readable later. */
export interface Source {
  /** Newest first. A part that is damaged in one is taken from the next. */
  manifests: Manifest[];
  read(name: string): Promise<Uint8Array | null>;
}
