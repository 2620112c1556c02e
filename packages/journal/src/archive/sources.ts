import { fail, ok, type Result } from '@doglife/domain/result';
import type { Journal } from '../journal';
import {
  hashOf,
  type Manifest,
  MANIFEST_NAME,
  manifestOf,
  partName,
  photoName,
  readManifest,
  type Source,
  trackName,
} from './format';
import { listPartKeys, packPart, trackBytes } from './pack';
import { readLocalPhoto } from './photo-copies';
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
  const offer = (nameOf: typeof trackName, read: typeof readLocalPhoto) => async (id: string) => {
    const bytes = await read(journal, id);
    const hash = bytes && (await hashOf(journal, bytes));
    if (hash) files.set(nameOf(id, hash), () => read(journal, id));
    return hash;
  };
  const target = { photo: offer(photoName, readLocalPhoto), track: offer(trackName, trackBytes) };
  const parts: Manifest['parts'] = {};
  for (const key of await listPartKeys(journal)) {
    const part = await packPart(journal, key, target);
    if (!part) continue;
    parts[key] = part.hash;
    files.set(partName(key, part.hash), () => Promise.resolve(part.bytes));
  }
  return {
    manifests: [manifestOf(journal, parts)],
    read: async (name) => (await files.get(name)?.()) ?? null,
  };
}
