import { EntryFields } from '@doglife/domain/records/entry';
import { Kind } from '@doglife/domain/records/kinds';
import { parseFields } from '@doglife/domain/records/rules';
import { fail, ok, type Result } from '@doglife/domain/result';
import { Trail } from '@doglife/domain/sync/trail';
import { Id } from '@doglife/domain/values';
import * as v from 'valibot';
import type { Journal } from '../journal';
import type { Ports } from '../ports';
import type { Portable } from '../records/take-in';

const ARCHIVE_VERSION = 1;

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

const ArchivedRecord = v.object({
  id: Id,
  householdId: Id,
  kind: Kind,
  isPrivate: v.boolean(),
  trail: Trail,
  fields: v.unknown(),
});

const Private = v.object({ visibility: v.literal('private') });
/** A private entry outlives its dog, so unlike any other record it may have none. */
const PrivateEntryFields = v.object({
  ...EntryFields.entries,
  dogIds: v.union([EntryFields.entries.dogIds, v.strictTuple([])]),
});

const Part = v.object({
  records: v.array(ArchivedRecord),
  /** The hash of each file that it brings, by outing and by photo. */
  tracks: v.record(Id, Hash),
  photos: v.record(Id, Hash),
});
export type Part = Omit<v.InferOutput<typeof Part>, 'records'> & {
  records: Portable[];
  /** Whether it had a record that breaks its kind's rules, which is left out. */
  hasInvalid: boolean;
};

/** The manifest's name in an export. */
export const MANIFEST_NAME = 'journal.json';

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

export function manifestOf({ userId, now }: Journal, parts: Manifest['parts']): Manifest {
  return {
    format: 'doglife-journal',
    version: ARCHIVE_VERSION,
    accountId: userId,
    createdAt: now(),
    parts,
  };
}

export const encodeManifest = (manifest: Manifest): Uint8Array =>
  encodeText(JSON.stringify(manifest));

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

export function readPart(bytes: Uint8Array): Part | null {
  const part = readJsonAs(Part, bytes);
  if (!part) return null;
  const records = part.records.flatMap((record) => readRecord(record) ?? []);
  return { ...part, records, hasInvalid: records.length < part.records.length };
}

/** An entry's own visibility says whether it is private, whatever the file claims beside it. */
function readRecord(record: v.InferOutput<typeof ArchivedRecord>): Portable | null {
  const isEntry = record.kind === 'entry';
  if (record.fields === null)
    return { ...record, isPrivate: isEntry && record.isPrivate, fields: null };
  const isPrivate = isEntry && v.is(Private, record.fields);
  if (isPrivate) {
    const parsed = v.safeParse(PrivateEntryFields, record.fields);
    return parsed.success ? { ...record, isPrivate, fields: parsed.output } : null;
  }
  const parsed = parseFields(record.kind, record.fields);
  return parsed.ok ? { ...record, isPrivate, fields: parsed.value } : null;
}

/** Where an archive's files are read. It rejects if a file may be readable later. */
export interface Source {
  /** Newest first. A part that is damaged in one is taken from the next. */
  manifests: Manifest[];
  read(name: string): Promise<Uint8Array | null>;
}
