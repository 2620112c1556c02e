import { fail, ok, type Result } from '@doglife/domain/result';
import type { Journal } from '../journal';
import { MANIFEST_NAME, readLocalPhoto } from './export';
import {
  hashOf,
  type Manifest,
  partName,
  photoName,
  readManifest,
  type Source,
  trackName,
  writeManifest,
} from './format';
import { listPartKeys, packPart, trackBytes } from './pack';
import { type LargeFile, readZip } from './zip';

/** An export, also after it was unpacked and zipped again inside a folder. */
export async function openExport(file: LargeFile): Promise<Result<Source, { code: string }>> {
  const zip = await readZip(file);
  const [name, other] = zip?.names.filter((each) => each.split('/').at(-1) === MANIFEST_NAME) ?? [];
  if (!zip || name === undefined) return fail({ code: 'not-an-export' });
  if (other) return fail({ code: 'two-exports' });
  const folder = name.slice(0, -MANIFEST_NAME.length);
  const manifest = readManifest(await zip.read(name));
  return manifest.ok
    ? ok({ manifests: [manifest.value], read: (each) => zip.read(folder + each) })
    : manifest;
}

/** Another account's journal on this device, as the export that it would make. */
export async function sourceOfJournal(journal: Journal): Promise<Source> {
  const files = new Map<string, () => Promise<Uint8Array | null>>();
  const offer = async (
    nameOf: (hash: string) => string,
    read: () => Promise<Uint8Array | null>,
  ) => {
    const bytes = await read();
    const hash = bytes && (await hashOf(journal, bytes));
    if (hash) files.set(nameOf(hash), read);
    return hash;
  };
  const parts: Manifest['parts'] = {};
  for (const key of await listPartKeys(journal)) {
    const part = await packPart(journal, key, {
      photo: (id) =>
        offer(
          () => photoName(id),
          () => readLocalPhoto(journal, id),
        ),
      track: (id) =>
        offer(
          (hash) => trackName(id, hash),
          () => trackBytes(journal, id),
        ),
    });
    if (part) files.set(partName(key, (parts[key] = part.hash)), () => Promise.resolve(part.bytes));
  }
  const manifest = readManifest(writeManifest(journal.userId, journal.now(), parts));
  return {
    manifests: manifest.ok ? [manifest.value] : [],
    read: async (name) => (await files.get(name)?.()) ?? null,
  };
}
